import {
  applyEffect,
  createBands,
  getColor,
  listColors,
  loadPortrait,
  loadTestEffect,
  measureChange,
} from '../../../test/effectImages';
import { loadSkia } from '../../../test/skia';
import { createTestDevice } from '../../../test/testDevice';
import { BACKGROUNDS } from '../../../tools/effects/backgrounds';
import { readPixels } from '../../../tools/effects/images';

const WHITE = [255, 255, 255];

const keyOntoWhite = async (photo, stillSettings) => {
  const { services, launchApp } = createTestDevice();
  const workspace = await launchApp();
  const bytes = createBands(['#FFFFFF']).encodeToBytes();
  const uri = await services.fileSystem.writeTemporaryFile('white.png', bytes);
  const assetId = await workspace.files.createAsset({ uri, extension: 'png', kind: 'designImage' });
  const effect = await loadTestEffect('greenscreen', assetId, {
    stillSettings: { backgroundAssetIds: [assetId], ...stillSettings },
    services,
    workspace,
  });
  return applyEffect(effect, photo);
};

const keyMiddleBand = async (backdropColor, color, stillSettings) =>
  getColor(
    await keyOntoWhite(createBands([backdropColor, color, backdropColor]), stillSettings),
    60,
    45,
  );

beforeAll(loadSkia);

describe('a portrait on a dull, unevenly lit screen', () => {
  let result;
  beforeAll(async () => {
    result = await keyOntoWhite(loadPortrait());
  });

  test.each([
    ['bright', { x: 4, y: 4, width: 130, height: 150 }],
    ['shaded', { x: 345, y: 4, width: 78, height: 278 }],
  ])('the %s side of the screen is removed', (_, rect) => {
    expect(listColors(result, rect).filter((color) => Math.min(...color) < 250)).toHaveLength(0);
  });

  test('the face is unchanged', () => {
    const face = { x: 212, y: 90, width: 60, height: 100 };

    expect(measureChange(loadPortrait(), result, face)).toBeLessThan(0.001);
  });

  test('no green spill remains', () => {
    const greens = listColors(result).filter(
      ([red, green, blue]) => green > Math.max(red, blue) + 6,
    );

    expect(greens).toHaveLength(0);
  });
});

test('a blue backdrop is removed', async () => {
  expect(await keyMiddleBand('#1E50C8', '#1E50C8')).toEqual(WHITE);
});

test('a shadow on the backdrop is removed', async () => {
  expect(await keyMiddleBand('#28B446', '#145A23')).toEqual(WHITE);
});

test('a pixel that is part backdrop is part transparent', async () => {
  const [red] = await keyMiddleBand('#28B446', '#405F46');

  expect(red).toBeGreaterThan(100);
  expect(red).toBeLessThan(220);
});

test.each([
  ['turquoise', '#28BEC8', [40, 190, 200]],
  ['yellow', '#FFC85A', [255, 200, 90]],
  ['black', '#0A0A0C', [10, 10, 12]],
  ['dark brown', '#3A312A', [58, 49, 42]],
])('%s in front of a green screen keeps its colour', async (_, color, expectedColor) => {
  expect(await keyMiddleBand('#28B446', color)).toEqual(expectedColor);
});

test('teal, which is close to the key, stays opaque and loses only its excess green', async () => {
  expect(await keyMiddleBand('#28B446', '#28C8BE')).toEqual([40, 190, 190]);
});

test('a sampled key colour replaces the automatic one', async () => {
  expect(await keyMiddleBand('#28B446', '#1E50C8', { keyColor: '#1E50C8' })).toEqual(WHITE);
});

test('with no green or blue backdrop the photo is kept as it is', async () => {
  const photo = createBands(['#C8B4A0', '#803020']);

  expect(measureChange(photo, await keyOntoWhite(photo))).toBe(0);
});

test.each(BACKGROUNDS)('the $id background replaces the whole screen', async ({ id }) => {
  const photo = createBands(['#28B446']);

  const result = await applyEffect(await loadTestEffect('greenscreen', id), photo);

  expect(measureChange(photo, result)).toBe(1);
  expect(readPixels(result).some((value, index) => index % 4 === 3 && value < 230)).toBe(false);
});

test('a background that has not reached the device gives way to a built-in one', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { services, launchApp } = createTestDevice();
  const effect = await loadTestEffect('greenscreen', 'missing', {
    stillSettings: { backgroundAssetIds: ['missing'] },
    services,
    workspace: await launchApp(),
  });
  const photo = createBands(['#28B446']);

  expect(measureChange(photo, await applyEffect(effect, photo))).toBe(1);
});
