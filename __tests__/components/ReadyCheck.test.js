import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { choosePrinter, enterPin, renderReadyCheck, takePhoto } from '../../test/boothActions';
import { BACKGROUND_LAYER, buildDesign, PHOTO_LAYER } from '../../test/designFactories';
import { advanceTime, fillField, pressButton } from '../../test/renderApp';

test('the event is not live until the booth starts', async () => {
  const { server } = await renderReadyCheck();
  expect(server.listRecords('event')).toMatchObject([{ status: 'scheduled' }]);

  await pressButton('Start Booth');

  expect(server.listRecords('event')).toMatchObject([{ status: 'live' }]);
});

test.each([
  ['Printer', 'Printer unavailable', () => {}],
  ['Storage', '900 MB free', ({ fileSystem }) => (fileSystem.getFreeBytes = () => 900e6)],
  [
    'Battery',
    '48%, not charging',
    ({ battery }) => (battery.status = { batteryPercent: 48, isCharging: false }),
  ],
  [
    'Microphone',
    'Not allowed, so video modes are off',
    ({ camera }) => (camera.permissions.microphone = 'denied'),
  ],
])('%s warns "%s", and the booth still starts', async (title, detail, causeProblem) => {
  await renderReadyCheck(
    { modes: ['photo', 'video'] },
    { configure: ({ services }) => causeProblem(services) },
  );
  expect(screen.getByText(detail)).toBeVisible();
  expect(screen.getByLabelText(`${title}: warning`)).toBeVisible();

  await pressButton('Start Booth');

  expect(await screen.findByText('Tap to start')).toBeVisible();
});

test.each([
  ['design picture', { designId: 'design' }],
  ['soundtrack', { modes: ['photo', 'slowmo'], videoSettings: { slowmoSoundtrackId: 'song' } }],
  [
    'backdrop',
    { modes: ['photo', 'greenscreen'], stillSettings: { backgroundAssetIds: ['file'] } },
  ],
])('a %s that is not on the device is a warning', async (_, eventFields) => {
  const layers = [{ ...BACKGROUND_LAYER, assetId: 'file' }, PHOTO_LAYER];
  const records = {
    design: [buildDesign({ id: 'design', layers })],
    soundtrack: [{ id: 'song', assetId: 'file' }],
    asset: [{ id: 'file' }],
  };

  await renderReadyCheck(eventFields, { records });

  expect(await screen.findByText('1 file not on this device yet')).toBeVisible();
});

test('offline, it names what will wait', async () => {
  const { server } = await renderReadyCheck({ shareChannels: ['email'], galleryEnabled: false });

  server.setFault('offline');

  expect(await screen.findByText(/reconnect: uploads, emails, booth status\./)).toBeVisible();
});

test('it explains the platform’s own app lock', async () => {
  await renderReadyCheck();

  await pressButton(/How to keep guests in the app/);

  expect(screen.getByText(Platform.OS === 'ios' ? /^Triple-click/ : /App pinning/)).toBeVisible();
});

test('the first start asks for an exit PIN', async () => {
  await renderReadyCheck({}, { account: { exitPin: null } });

  await pressButton('Start Booth');
  expect(screen.queryByText('Tap to start')).toBeNull();
  await enterPin('13571357');

  expect(await screen.findByText('Tap to start')).toBeVisible();
});

describe('test mode', () => {
  const runTestVisit = async () => {
    const app = await renderReadyCheck({ printSettings: { autoPrint: true } });
    await choosePrinter();
    await pressButton('Test shot');
    await takePhoto();
    await pressButton('Print');
    await advanceTime(4000);
    await pressButton('Share');
    return app;
  };

  test('prints a real sheet', async () => {
    const { services } = await runTestVisit();

    expect(services.printer.printedJobs).toHaveLength(1);
  });

  test('shows no QR code, whose link would never work', async () => {
    await runTestVisit();

    expect(screen.queryByLabelText('QR code')).toBeNull();
  });

  test('records nothing', async () => {
    const { server } = await runTestVisit();

    await fillField('Your email', 'ana@example.com');
    await pressButton('Send');
    await pressButton('Done');
    await pressButton('End test');

    const entities = ['boothSession', 'capture', 'share', 'printJob'];
    expect(entities.flatMap((entity) => server.listRecords(entity))).toEqual([]);
    expect(server.listRecords('event')).toMatchObject([{ status: 'scheduled' }]);
  });
});
