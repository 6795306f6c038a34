import { fireEvent, screen } from '@testing-library/react-native';
import { createBands } from '../../test/effectImages';
import { buildEvent } from '../../test/factories';
import {
  advanceTime,
  flushPromises,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../../test/renderApp';
import { loadSkia } from '../../test/skia';
import { pickImage } from '../../tools/pickImage';

jest.mock('../../tools/pickImage');
// The effects' own tests check their pixels, and a large sample is slow with no GPU.
jest.mock('../../tools/effects/effectSample');

const openOptions = async (modeId, title, stillSettings = {}) => {
  const event = buildEvent({ modes: [modeId], defaultMode: modeId, stillSettings });
  const app = await renderApp({ records: { event: [event] } });
  await openTab('Events');
  await pressButton(/Ava & Noah/);
  await pressButton('Edit event');
  await pressButton(/Capture/);
  await pressButton(title);
  return app;
};

const saveSettings = async (server) => {
  await pressButton('Close');
  await pressButton('Done');
  await pressButton(/^Save/);
  await advanceTime(1000);
  return server.listRecords('event')[0].stillSettings;
};

const writeImage = async ({ fileSystem }, color) => ({
  uri: await fileSystem.writeTemporaryFile('image.png', createBands([color]).encodeToBytes()),
  extension: 'png',
});

const sampleBackdrop = async (services, color) => {
  services.camera.takePhoto.mockResolvedValue(await writeImage(services, color));
  await pressButton('Try my backdrop');
  await pressButton('Sample this backdrop');
};

beforeAll(loadSkia);

test.each([
  ['gif', 'GIF options', 'Frame length', { gifFrameMs: 750 }],
  ['group', 'Group options', 'Extra time', { groupExtraCountdownS: 6 }],
  ['glam', 'Glam options', 'Smoothing', { glamStrength: 70 }],
  ['greenscreen', 'Green screen options', 'Removal', { keyStrength: 60 }],
])('a %s setting is saved with the event', async (modeId, title, label, expectedSettings) => {
  const { server } = await openOptions(modeId, title);

  await pressButton(`Increase ${label}`);

  expect(await saveSettings(server)).toEqual(expectedSettings);
});

test('the owner hides a mask from guests', async () => {
  const { server } = await openOptions('mask', 'Mask options');

  await pressByRole('radio', 'Pirate');
  fireEvent(screen.getByLabelText('Offer “Pirate”'), 'valueChange', false);
  await flushPromises();

  expect(await saveSettings(server)).toEqual({ hiddenEffectIds: ['pirate'] });
});

test('the last offered look cannot be hidden', async () => {
  await openOptions('glam', 'Glam options', { hiddenEffectIds: ['glamColor'] });

  expect(screen.UNSAFE_getByProps({ title: 'Offer “Black and white”' }).props.disabled).toBe(true);
});

test('an added background becomes an asset that every device keeps', async () => {
  const { server, services } = await openOptions('greenscreen', 'Green screen options');
  pickImage.mockResolvedValue(await writeImage(services, '#FFFFFF'));

  await pressButton('Add a background');

  const { backgroundAssetIds } = await saveSettings(server);
  expect(server.listRecords('asset')).toContainEqual(
    expect.objectContaining({ id: backgroundAssetIds[0], kind: 'designImage' }),
  );
});

test('the key colour is sampled from the real backdrop', async () => {
  const { server, services } = await openOptions('greenscreen', 'Green screen options');

  await sampleBackdrop(services, '#1E50C8');

  expect(await saveSettings(server)).toEqual({ keyColor: '#1e50c8' });
});

test('sampling a wall that is neither green nor blue says so', async () => {
  const { services } = await openOptions('greenscreen', 'Green screen options');

  await sampleBackdrop(services, '#C8B4A0');

  expect(screen.getByText(/No green or blue backdrop found/)).toBeVisible();
});

test('trying the backdrop with the camera denied points to Settings', async () => {
  const { services } = await openOptions('greenscreen', 'Green screen options');
  services.camera.permissions.camera = 'denied';

  await pressButton('Try my backdrop');

  expect(screen.getByText(/Allow camera access in Settings/)).toBeVisible();
});
