import { readFileSync } from 'node:fs';
import { openNewBooth } from './support/booth';
import { expect, test } from './support/fixtures';

const SOUNDTRACK_DIRECTORY = 'server/boothlight/videos/catalog/soundtracks';

/** Returns the correlation of the first 5 s of the page's video with a built-in soundtrack. */
const correlateAudio = (page, soundtrackName) =>
  page.evaluate(
    async (soundtrackBase64) => {
      const sampleRate = 8000;
      const context = new OfflineAudioContext(1, 1, sampleRate);
      const decodeSamples = async (bytes) =>
        (await context.decodeAudioData(bytes.buffer)).getChannelData(0).slice(0, 5 * sampleRate);
      const response = await fetch(document.querySelector('video').src);
      const actual = await decodeSamples(await response.bytes());
      const expected = await decodeSamples(Uint8Array.fromBase64(soundtrackBase64));
      const sumProducts = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);
      return (
        sumProducts(actual, expected) /
        Math.sqrt(sumProducts(actual, actual) * sumProducts(expected, expected))
      );
    },
    readFileSync(`${SOUNDTRACK_DIRECTORY}/${soundtrackName}.m4a`, 'base64'),
  );

test('acceptance 8: 360 starts after the delay, stops at 10 s and has the template soundtrack', async ({
  account,
  device,
  openDevice,
}) => {
  const videoSettings = { spinDelayS: 4, spinDurationS: 10, spinTemplateId: 'builtin:rewind' };
  await openNewBooth({ account, device }, { modes: ['v360'], defaultMode: 'v360', videoSettings });

  const pressTime = Date.now();
  await device.pressButton('360');
  await device.expectText('Recording');
  expect(Date.now() - pressTime).toBeGreaterThanOrEqual(4000);
  await device.pressButton('Share');

  // The server measures `durationS` from the frames of the uploaded recording.
  const { durationS } = await account.waitForCapture();
  expect(durationS).toBeCloseTo(10, 0);
  const guest = await openDevice();
  await guest.page.goto((await account.waitForCapture()).remoteUrl.replace('/media', ''));
  expect(await correlateAudio(guest.page, 'neon-drive')).toBeGreaterThan(0.95);
  expect(await correlateAudio(guest.page, 'mirror-ball')).toBeLessThan(0.2);
});

test('a clip recorded offline plays for review, and reaches the guest’s page later', async ({
  account,
  device,
  openDevice,
}) => {
  const videoSettings = { slowmoDurationS: 3 };
  await openNewBooth(
    { account, device },
    { modes: ['slowmo'], defaultMode: 'slowmo', videoSettings },
  );
  await device.setControl('Network', 'offline');

  await device.takeCapture('Slow-mo');

  await device.page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video?.playbackRate === 0.5 && video.currentTime > 1;
  });
  await device.pressButton('Share');
  const guest = await openDevice();
  await guest.page.goto(await device.decodeQrCode());
  await guest.expectText('Processing');
  await device.setControl('Network', 'online');
  await expect(guest.page.locator('video')).toHaveJSProperty('videoWidth', 1200, {
    timeout: 120000,
  });
});
