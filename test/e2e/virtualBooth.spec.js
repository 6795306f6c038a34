import { intToRGBA, Jimp } from 'jimp';
import { BACKGROUND_LAYER, buildDesignFields, PHOTO_LAYER } from '../designFactories';
import { generateEmail } from './support/apiAccount';
import { expect, test } from './support/fixtures';
import {
  choosePhotoFiles,
  createSurvey,
  getSamplePhotoPath,
  getVirtualBoothUrl,
  startVirtualCamera,
  waitForDesignExport,
} from './support/galleries';
import { waitForEmail } from './support/inbox';

const STRIP_DESIGN = { printSize: '2x6', designId: 'builtin:deco-gold:strip-3' };

const openBooth = async ({ account, device }, eventFields) => {
  const event = await account.createEvent({ virtualEnabled: true, ...eventFields });
  await device.page.goto(getVirtualBoothUrl(event));
  return event;
};

const downloadPhoto = async ({ page }) => {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();
  return Jimp.read(await (await downloadEvent).path());
};

const buildSolidFile = async (color) => ({
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: await new Jimp({ width: 40, height: 30, color }).getBuffer('image/png'),
});

/** Returns the pixel's red, green and blue, each rounded to 0 or 1. */
const getRoundedColor = (image, x, y) => {
  const { r, g, b } = intToRGBA(image.getPixelColor(x, y));
  return [r, g, b].map((channel) => Math.round(channel / 255));
};

test('a guest takes a shot for each slot, emails the strip and answers the survey', async ({
  account,
  device,
  page,
}) => {
  const address = generateEmail();
  await openBooth(
    { account, device },
    { ...STRIP_DESIGN, surveyId: (await createSurvey(account)).id },
  );

  await startVirtualCamera(device);
  await device.pressButton('I’m ready');
  await device.expectText('Photo 3 of 3');
  await device.pressButton('Keep this photo');
  await device.fillField('Your email', address);
  await device.pressButton('Send');
  await device.expectText('On its way!');
  await device.pressButton('Done');
  await page.getByRole('radio', { name: '5' }).check();
  await device.pressButton('Send answers');
  await device.expectText('Thanks for joining in!');

  expect((await waitForEmail(address)).subject).toBe('Your photos from Ava & Noah');
  expect(await account.listRecords('capture')).toMatchObject([
    { width: 600, height: 1800, isPrivate: true },
  ]);
  expect(await account.listRecords('surveyResponse')).toMatchObject([{ answers: [{ value: 5 }] }]);
});

test('with the camera denied, uploaded photos fill the slots of the event’s design', async ({
  account,
  device,
  openDevice,
  page,
}) => {
  const event = await account.createEvent({ virtualEnabled: true, ...STRIP_DESIGN });
  await (await openDevice()).signIn(account);
  await waitForDesignExport(page, event);
  await page.context().grantPermissions([]);
  await page.goto(getVirtualBoothUrl(event));

  await device.pressButton('Start the camera');
  await expect(page.getByText('We can’t use your camera.')).toBeVisible();
  await choosePhotoFiles(device, await Promise.all([0xff0000ff, 0x00ff00ff].map(buildSolidFile)));

  const photo = await downloadPhoto(device);
  const [{ printComposition }] = await account.listRecords('event');
  expect(
    printComposition.slots.map(({ x, y, w, h }) => getRoundedColor(photo, x + w / 2, y + h / 2)),
  ).toEqual([
    [1, 0, 0],
    [0, 1, 0],
    [1, 0, 0],
  ]);
  expect(getRoundedColor(photo, 3, 3)).toEqual([0, 0, 0]);
});

test('an upper photo covers the border of the photo below it', async ({
  account,
  device,
  openDevice,
  page,
}) => {
  const layers = [
    BACKGROUND_LAYER,
    { ...PHOTO_LAYER, borderWidth: 40, borderColor: '#0000FF' },
    { ...PHOTO_LAYER, id: 'upper', slotIndex: 1, y: 300 },
  ];
  const design = await account.createRecord('design', buildDesignFields({ layers, photoSlots: 2 }));
  const event = await account.createEvent({ virtualEnabled: true, designId: design.id });
  await (await openDevice()).signIn(account);
  await waitForDesignExport(page, event);
  await page.goto(getVirtualBoothUrl(event));

  await choosePhotoFiles(device, await Promise.all([0xff0000ff, 0x00ff00ff].map(buildSolidFile)));

  // The lower photo's top border, its inside, and its covered bottom border.
  const photo = await downloadPhoto(device);
  expect([120, 200, 480].map((y) => getRoundedColor(photo, 400, y))).toEqual([
    [0, 0, 1],
    [1, 0, 0],
    [0, 1, 0],
  ]);
});

test('a file that is not a photo is reported', async ({ account, device }) => {
  await openBooth({ account, device });

  await choosePhotoFiles(device, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await device.expectText('We can’t open that file. Choose a JPEG or PNG photo.');
});

test('a photo survives a failed upload, and the retry saves it once', async ({
  account,
  device,
  page,
}) => {
  await openBooth({ account, device });
  await choosePhotoFiles(device, getSamplePhotoPath(0));

  await page.context().setOffline(true);
  await device.pressButton('Keep this photo');
  await expect(page.getByText('That didn’t go through.')).toBeVisible();
  await page.context().setOffline(false);
  await device.pressButton('Keep this photo');

  await device.expectText('Get your photo');
  expect(await account.listRecords('capture')).toHaveLength(1);
});

test('a guest whose booth closes mid-visit can still download the photo', async ({
  account,
  device,
}) => {
  const event = await openBooth({ account, device });
  await choosePhotoFiles(device, getSamplePhotoPath(0));

  await account.updateRecord('event', event.id, { status: 'ended' });
  await device.pressButton('Keep this photo');

  await device.expectText('The booth has just closed. You can still download your photo.');
  expect((await downloadPhoto(device)).width).toBe(1800);
  expect(await account.listRecords('capture')).toEqual([]);
});

test('the link of an ended event shows the closed page', async ({ account, device }) => {
  await openBooth({ account, device }, { status: 'ended' });

  await device.expectText('This booth has closed');
  await expect(device.getButton('Start the camera')).toHaveCount(0);
});

test('the camera fills the width of a portrait tablet', async ({ account, device, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openBooth({ account, device });

  await startVirtualCamera(device);

  expect((await page.locator('video').boundingBox()).width).toBeGreaterThan(700);
});
