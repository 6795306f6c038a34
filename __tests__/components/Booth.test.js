import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderBooth, takePhoto } from '../../test/boothActions';
import { advanceTime, pressButton } from '../../test/renderApp';

test('the shutter fires when the countdown reaches zero', async () => {
  const { services } = await renderBooth({ countdownS: 5 });

  await pressButton('Photo');

  await advanceTime(4750);
  expect(services.camera.takePhoto).not.toHaveBeenCalled();
  await advanceTime(250);
  expect(services.camera.takePhoto).toHaveBeenCalledTimes(1);
});

test('a guest who walks away from review keeps their capture', async () => {
  const { server } = await renderBooth();
  await takePhoto();

  await advanceTime(31000);

  expect(screen.getByText('Tap to start')).toBeVisible();
  expect(server.listRecords('capture')).toHaveLength(1);
});

test('Retake discards the capture', async () => {
  const { server } = await renderBooth();
  await takePhoto();

  await pressButton('Retake');
  await pressButton('Cancel');

  expect(server.listRecords('capture')).toEqual([]);
});

test('a camera failure shows the guest no technical error', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { services } = await renderBooth();
  services.camera.takePhoto.mockRejectedValueOnce(new Error('E_CAMERA_CLOSED'));

  await takePhoto();

  expect(screen.getByText('That one didn’t come out')).toBeVisible();
});

test('"Camera access needed" links to the system settings', async () => {
  const { services } = await renderBooth(
    {},
    { configure: (app) => Object.assign(app.services.camera.permissions, { camera: 'denied' }) },
  );

  await pressButton('Open Settings');

  expect(services.camera.openSettings).toHaveBeenCalled();
});

test('a warning appears below 1 GB of free space', async () => {
  const { services } = await renderBooth();

  services.fileSystem.getFreeBytes = () => 900e6;
  await advanceTime(6000);

  expect(screen.getByText(/Storage is low: 900 MB/)).toBeVisible();
});

test('the back button does not leave the booth', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBooth();
  await screen.findByText('Tap to start');
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(screen.getByText('Tap to start')).toBeVisible();
});
