import {
  applyEffect,
  buildFace,
  createBands,
  getColor,
  loadTestEffect,
  measureChange,
} from '../../../test/effectImages';
import { loadSkia } from '../../../test/skia';
import { FILTER_PRESETS } from '../../../tools/effects/filterPresets';
import { MASKS } from '../../../tools/effects/masks';

const FACE = buildFace({ x: 80, y: 110, scale: 0.25 });
const LEFT_HALF = { x: 0, y: 0, width: 160, height: 180 };
const RIGHT_HALF = { ...LEFT_HALF, x: 160 };

const createPhoto = () => createBands(['#B05030'], { width: 320, height: 180 });
const drawEffect = async (modeId, choiceId, analysis) =>
  applyEffect(await loadTestEffect(modeId, choiceId), createPhoto(), analysis);

beforeAll(loadSkia);

describe('masks', () => {
  test.each(MASKS)('$id is drawn on the face and nowhere else', async ({ id }) => {
    const result = await drawEffect('mask', id, { faces: [FACE] });

    expect(measureChange(createPhoto(), result, LEFT_HALF)).toBeGreaterThan(0.03);
    expect(measureChange(createPhoto(), result, RIGHT_HALF)).toBe(0);
  });

  test('every face gets the mask', async () => {
    const faces = [FACE, buildFace({ x: 240, y: 110, scale: 0.25 })];

    const result = await drawEffect('mask', 'topHat', { faces });

    expect(Math.max(...getColor(result, 80, 50), ...getColor(result, 240, 50))).toBeLessThan(80);
  });

  test('a hat turns with the head', async () => {
    const result = await drawEffect('mask', 'topHat', { faces: [{ ...FACE, angle: 90 }] });

    expect(getColor(result, 80, 50)).toEqual([176, 80, 48]);
    expect(Math.max(...getColor(result, 140, 110))).toBeLessThan(80);
  });

  test('the photo is kept as it is when the face model fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const modelRuntime = { loadModel: () => Promise.reject(new Error('Out of memory.')) };
    const effect = await loadTestEffect('mask', 'crown', { services: { modelRuntime } });

    const result = await applyEffect(effect, createPhoto());

    expect(measureChange(createPhoto(), result)).toBe(0);
  });
});

describe('filters', () => {
  test.each(FILTER_PRESETS)('$id grades the whole photo, even with no face', async ({ id }) => {
    const result = await drawEffect('ar', id, { faces: [] });

    expect(measureChange(createPhoto(), result)).toBeGreaterThan(0.9);
  });

  test.each(['sparkle', 'sweetheart', 'neon', 'butterflies'])(
    '%s adds artwork above the head',
    async (id) => {
      const withoutFace = await drawEffect('ar', id, { faces: [] });

      const withFace = await drawEffect('ar', id, { faces: [FACE] });

      const aboveHead = { x: 55, y: 48, width: 50, height: 20 };
      expect(measureChange(withoutFace, withFace, aboveHead)).toBeGreaterThan(0.25);
    },
  );

  test('confetti never covers a face', async () => {
    const faces = [buildFace({ x: 160, y: 70, scale: 0.5 })];

    const first = await drawEffect('ar', 'confetti', { faces, timeS: 0 });
    const second = await drawEffect('ar', 'confetti', { faces, timeS: 1 });

    expect(measureChange(first, second, { x: 110, y: 20, width: 100, height: 110 })).toBe(0);
    expect(measureChange(first, second)).toBeGreaterThan(0.02);
  });
});
