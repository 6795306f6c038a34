import { intToRGBA, Jimp } from 'jimp';
import { openNewBooth } from './support/booth';
import { expect, test } from './support/fixtures';

const STRIP_DESIGN = { printSize: '2x6', designId: 'builtin:eucalyptus:strip-3' };
// Its slot is 1056 by 792 at (72, 72), so a 1600 by 1200 sample photo is scaled by 0.66.
const SQUARE_DESIGN = { printSize: 'none', designId: 'builtin:eucalyptus:square-1' };

const openMode = (fixtures, modeId, eventFields = SQUARE_DESIGN) =>
  openNewBooth(fixtures, { modes: [modeId], defaultMode: modeId, ...eventFields });

const takeEffectPhoto = async (device, modeLabel, choiceName) => {
  await device.pressButton(modeLabel);
  await device.page.getByRole('radio', { name: choiceName, exact: true }).click();
  await expect(device.page.getByTestId('live-effect').locator('canvas')).toBeVisible();
  await device.takeCapture('Start');
};

/** Follows the booth's QR code on a guest's phone, and returns the file that the page shows. */
const downloadGuestResult = async (device, guest) => {
  await device.pressButton('Share');
  await guest.page.goto(await device.decodeQrCode());
  const url = await guest.page.getByAltText(/^Your photo/).getAttribute('src', { timeout: 90000 });
  return (await guest.page.request.get(url)).body();
};

const readGuestImage = async (device, openDevice) =>
  Jimp.read(await downloadGuestResult(device, await openDevice()));

const getColor = (image, x, y) => intToRGBA(image.getPixelColor(x, y));

test('a GIF reaches the guest as a 720 px animation with a print', async ({
  account,
  device,
  openDevice,
}) => {
  await openMode({ account, device }, 'gif', STRIP_DESIGN);
  const guest = await openDevice();

  await device.takeCapture('GIF');

  const bytes = await downloadGuestResult(device, guest);
  const frames = await guest.page.evaluate(async (base64) => {
    const decoder = new ImageDecoder({ data: Uint8Array.fromBase64(base64), type: 'image/gif' });
    await decoder.tracks.ready;
    const { image } = await decoder.decode();
    return [decoder.tracks.selectedTrack.frameCount, image.displayWidth, image.duration];
  }, bytes.toString('base64'));
  expect(frames).toEqual([4, 720, 500000]);
  await guest.expectText('Save the print');
});

test('Best of sends the guest the shot they picked', async ({ account, device, openDevice }) => {
  await openMode({ account, device }, 'multi');
  await device.pressButton('Best of');

  await device.page.getByRole('checkbox', { name: 'Photo 3' }).click();
  await device.takeCapture('Continue');

  // Only the third sample photo has a yellow shirt on the left.
  const { r, b } = getColor(await readGuestImage(device, openDevice), 250, 740);
  expect(r - b).toBeGreaterThan(140);
});

test('a group photo reaches the guest whole', async ({ account, device, openDevice }) => {
  await openMode({ account, device }, 'group', {
    singlePhotoDesignId: 'builtin:eucalyptus:landscape-1',
  });

  await device.takeCapture('Group');

  // The white tip of the first sample photo's party hat, which the slot's crop would move.
  const { r, g, b } = getColor(await readGuestImage(device, openDevice), 638, 239);
  expect(Math.min(r, g, b)).toBeGreaterThan(235);
});

test('glam reaches the guest in black and white', async ({ account, device, openDevice }) => {
  await openMode({ account, device }, 'glam');

  await takeEffectPhoto(device, 'Glam', 'Black and white');

  const { r, g, b } = getColor(await readGuestImage(device, openDevice), 560, 720);
  expect(Math.max(r, g, b) - Math.min(r, g, b)).toBeLessThan(4);
});

test('the green screen is replaced on the guest’s page', async ({
  account,
  device,
  openDevice,
}) => {
  await openMode({ account, device }, 'greenscreen');
  await device.setControl('Camera source', 'green screen');

  await takeEffectPhoto(device, 'Backdrops', 'Red carpet');

  const { r, g } = getColor(await readGuestImage(device, openDevice), 205, 300);
  expect(r).toBeGreaterThan(2 * g);
});

test('a filter taken offline reaches the guest', async ({ account, device, openDevice }) => {
  await openMode({ account, device }, 'ar');
  await device.setControl('Network', 'offline');

  await takeEffectPhoto(device, 'Filters', 'Neon');
  await device.setControl('Network', 'online');

  // The sample photo's right edge has a blue below 100, and Neon adds blue light there.
  const { b } = getColor(await readGuestImage(device, openDevice), 1110, 300);
  expect(b).toBeGreaterThan(160);
});

test('the face model puts a mask on each of three guests', async ({
  account,
  device,
  openDevice,
}) => {
  await openMode({ account, device }, 'mask');

  await takeEffectPhoto(device, 'Masks', 'Top hat');

  // Each point is above a head, where the orange wall was.
  const image = await readGuestImage(device, openDevice);
  const reds = [getColor(image, 290, 290), getColor(image, 610, 240), getColor(image, 872, 300)];
  expect(Math.max(...reds.map(({ r }) => r))).toBeLessThan(90);
});
