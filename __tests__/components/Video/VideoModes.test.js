import { act, screen } from '@testing-library/react-native';
import { renderBooth } from '../../../test/boothActions';
import { onSoundPlayed } from '../../../test/fakes/expoAudio';
import { advanceTime, openTab, pressButton } from '../../../test/renderApp';

const renderVideoBooth = (modeId, videoSettings = {}, options) =>
  renderBooth({ modes: [modeId], defaultMode: modeId, videoSettings }, options);

const turnArm = async ({ motionSensor }, speeds) => {
  await act(async () => motionSensor.emitRotations(speeds));
  await advanceTime(250);
};

const recordBoomerang = async (options) => {
  const app = await renderVideoBooth('boomerang', {}, options);
  await pressButton('Boomerang');
  await advanceTime(6000);
  return app;
};

test.each([
  ['boomerang', 'Boomerang', {}, 2],
  ['slowmo', 'Slow-mo', { slowmoDurationS: 6 }, 6],
  ['video', 'Video', { videoDurationS: 15 }, 15],
])('%s records for its set length', async (modeId, label, settings, durationS) => {
  const { services } = await renderVideoBooth(modeId, settings);

  await pressButton(label);
  await advanceTime(3000);

  expect(services.camera.recordVideo).toHaveBeenCalledWith({ durationS });
});

test('a denied microphone disables video modes and says why', async () => {
  const configure = ({ services }) =>
    Object.assign(services.camera.permissions, { microphone: 'denied' });

  await renderBooth({ modes: ['photo', 'video'] }, { configure });

  expect(await screen.findByRole('button', { name: 'Video' })).toBeDisabled();
  expect(screen.getByText('Videos are off because the microphone isn’t allowed.')).toBeVisible();
});

test('360 starts when its delay has passed', async () => {
  const { services } = await renderVideoBooth('v360', { spinDelayS: 7 });

  await pressButton('360');

  await advanceTime(6750);
  expect(services.camera.recordVideo).not.toHaveBeenCalled();
  await advanceTime(250);
  expect(services.camera.recordVideo).toHaveBeenCalledWith({ durationS: 10 });
});

test('360 with the tap trigger waits for a tap', async () => {
  const { services } = await renderVideoBooth('v360', { spinTrigger: 'tap' });
  await pressButton('360');
  await advanceTime(8000);
  expect(services.camera.recordVideo).not.toHaveBeenCalled();

  await pressButton('Tap anywhere to start recording.');

  expect(services.camera.recordVideo).toHaveBeenCalledTimes(1);
});

test('360 with the motion trigger starts with no touch when the arm turns', async () => {
  const { services } = await renderVideoBooth('v360', { spinTrigger: 'motion' });
  await screen.findByRole('button', { name: '360' });

  await turnArm(services, [0, 0, 0, 1, 1, 1]);
  await turnArm(services, [1, 1, 1]);

  expect(services.camera.recordVideo).toHaveBeenCalledTimes(1);
});

test('the motion trigger asks for a tap on a device with no gyroscope', async () => {
  const configure = ({ services }) => services.motionSensor.isAvailable.mockResolvedValue(false);
  await renderVideoBooth('v360', { spinTrigger: 'motion' }, { configure });

  await pressButton('360');

  expect(screen.getByText('Tap anywhere to start recording.')).toBeVisible();
});

test('sounds mark the start and the end of a 360 recording', async () => {
  await renderVideoBooth('v360', { spinTrigger: 'tap', spinDurationS: 5, isSpinCaptureOnly: true });
  await pressButton('360');
  onSoundPlayed.mockClear();

  await pressButton('Tap anywhere to start recording.');

  await advanceTime(4750);
  expect(onSoundPlayed).toHaveBeenCalledTimes(1);
  await advanceTime(250);
  expect(onSoundPlayed).toHaveBeenCalledTimes(2);
});

test('capture-only 360 saves the clip and returns straight to ready', async () => {
  const settings = { spinDelayS: 3, spinDurationS: 5, isSpinCaptureOnly: true };
  const { server } = await renderVideoBooth('v360', settings);

  await pressButton('360');
  await advanceTime(9500);

  expect(screen.getByText('Tap to start')).toBeVisible();
  expect(server.listRecords('capture')).toMatchObject([
    {
      mode: 'v360',
      durationS: 5,
      frameRate: 60,
      renderSettings: { templateId: 'builtin:classic-spin', isStabilized: true },
    },
  ]);
});

test('the recording is stored once, beside a print made from its still', async () => {
  const { server, services } = await recordBoomerang();

  await pressButton('Share');
  await advanceTime(1000);

  const files = [...services.fileSystem.contents.values()].map(String);
  expect(files.filter((content) => content === 'recording')).toHaveLength(1);
  expect(server.listRecords('asset').filter(({ captureId }) => captureId)).toMatchObject([
    { kind: 'print' },
  ]);
});

test('review opens even if no still can be extracted', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const configure = ({ services }) =>
    services.videoFrameExtractor.extractFrames.mockRejectedValueOnce(new Error('E_DECODER'));

  await recordBoomerang({ configure });

  expect(screen.getByText('Looking good!')).toBeVisible();
});

describe('nearby transfer', () => {
  const readSharedFile = ({ shareSheet, fileSystem }) =>
    String(fileSystem.contents.get(shareSheet.shareFile.mock.lastCall[0].uri));

  test('offers the original, and says so, before the render has finished', async () => {
    const { services } = await recordBoomerang();
    await pressButton('Share');
    await openTab('Nearby');
    expect(screen.getByText(/original recording now, without effects/)).toBeVisible();

    await pressButton('Send the original');

    expect(readSharedFile(services)).toBe('recording');
  });

  test('sends the finished video after the render', async () => {
    const { server, services } = await recordBoomerang();
    await pressButton('Share');
    await advanceTime(1000);
    const [capture] = server.listRecords('capture');
    server.downloadFile = async () => 'render';
    server.saveRecord('capture', { ...capture, mediaType: 'video/mp4', remoteUrl: '/media' });
    await advanceTime(31000);
    await openTab('Nearby');

    await pressButton('Send to my phone');

    expect(readSharedFile(services)).toBe('render');
  });
});
