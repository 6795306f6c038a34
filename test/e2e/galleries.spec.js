import { readFile } from 'node:fs/promises';
import { generateEmail } from './support/apiAccount';
import { openNewBooth } from './support/booth';
import { expect, test } from './support/fixtures';
import {
  getAppSlide,
  getGalleryUrl,
  getSlideshowUrl,
  getVirtualBoothUrl,
  getWebSlide,
  openEvent,
  startVirtualCamera,
  uploadCapture,
} from './support/galleries';
import { getEmailLink, waitForEmail } from './support/inbox';
import { connectPrinter, readPrintedSheet } from './support/printer';

test('captures from the booth and a virtual guest reach the station, the slideshow and the gallery', async ({
  account,
  device,
  openDevice,
}) => {
  test.slow();
  const [station, television, guest] = [await openDevice(), await openDevice(), await openDevice()];
  const event = await openNewBooth({ account, device }, { virtualEnabled: true });
  await openEvent(station, account, 'Sharing station');
  await television.page.goto(getSlideshowUrl(event));

  await device.takeCapture();
  await device.pressButton('Done');
  const boothCapture = await account.waitForCapture();
  await expect(getWebSlide(television, boothCapture)).toBeVisible();

  const address = generateEmail();
  await station.pressButton('Photo');
  await station.pressButton('Share');
  await station.sendEmail(address, { hasConsent: true });
  await station.pressButton('Done');
  expect(getEmailLink(await waitForEmail(address))).toContain(boothCapture.guestToken);
  expect(await account.listRecords('contact')).toMatchObject([{ source: 'station' }]);

  await guest.page.goto(getVirtualBoothUrl(event));
  await startVirtualCamera(guest);
  await guest.pressButton('I’m ready');
  await guest.page.getByRole('checkbox').check();
  await guest.pressButton('Keep this photo');
  await expect(station.getButton('Photo')).toHaveCount(2);
  const virtualCapture = (await account.listRecords('capture')).find(
    ({ id }) => id !== boothCapture.id,
  );
  await expect(getWebSlide(television, virtualCapture)).toBeVisible({ timeout: 40000 });

  await guest.page.goto(await television.decodeQrCode());
  await expect(guest.page.getByRole('link', { name: 'Photo' })).toHaveCount(2);
});

test('a hidden capture leaves the station, both slideshows and the gallery', async ({
  account,
  device,
  openDevice,
}) => {
  test.slow();
  const event = await account.createEvent();
  const capture = await uploadCapture(account, event);
  const [station, projector, television] = [
    await openDevice(),
    await openDevice(),
    await openDevice(),
  ];
  await openEvent(station, account, 'Sharing station');
  await openEvent(projector, account, 'Slideshow');
  await television.page.goto(getSlideshowUrl(event));
  await expect(station.getButton('Photo')).toBeVisible();
  await expect(getAppSlide(projector, capture)).toBeVisible();
  await expect(getWebSlide(television, capture)).toBeVisible();

  await openEvent(device, account, 'Photo, approved');
  await device.pressButton('Hide');

  for (const screen of [station, projector, television]) {
    await screen.expectText('Photos coming soon');
  }
  await television.page.goto(await projector.decodeQrCode());
  await television.expectText('Photos coming soon');
});

for (const [screenName, buttonNames] of [
  ['the station', [/^Sharing station/, 'Photo', 'Print']],
  ['moderation', ['Photo, approved', 'Reprint', 'Print']],
]) {
  test(`${screenName} prints another device’s capture`, async ({ account, device }) => {
    await uploadCapture(account, await account.createEvent());
    await device.signIn(account);
    await connectPrinter(device);

    for (const buttonName of [/Ava & Noah/, ...buttonNames]) {
      await device.pressButton(buttonName);
    }

    expect((await readPrintedSheet(device)).bitmap.height).toBe(1800);
  });
}

test('an empty gallery shows its first capture by itself', async ({ account, device, page }) => {
  const event = await account.createEvent();
  await page.goto(getGalleryUrl(event));
  await device.expectText('Photos coming soon');

  await uploadCapture(account, event);

  await expect(page.getByRole('link', { name: 'Photo' })).toBeVisible();
});

test('the viewer swipes to the next capture and downloads it', async ({ account, page }) => {
  const event = await account.createEvent();
  await uploadCapture(account, event, { photoIndex: 0 });
  await uploadCapture(account, event, { photoIndex: 1 });
  await page.goto(getGalleryUrl(event));
  await page.getByRole('link', { name: 'Photo' }).first().click();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();

  const content = await readFile(await (await downloadEvent).path());
  expect(content.equals(await readFile('assets/sample-photos/guests-1.jpg'))).toBe(true);
});

test('scrolling the gallery loads its next page', async ({ account, page }) => {
  const event = await account.createEvent();
  for (let index = 0; index < 49; index += 1) {
    await uploadCapture(account, event);
  }
  await page.goto(getGalleryUrl(event));
  await expect(page.getByRole('listitem')).toHaveCount(48);

  await page.keyboard.press('End');

  await expect(page.getByRole('listitem')).toHaveCount(49);
});

test('the client downloads everything from the emailed recap', async ({
  account,
  device,
  page,
}) => {
  const clientEmail = generateEmail();
  await uploadCapture(account, await account.createEvent({ clientEmail }));
  await openEvent(device, account, 'Client handover');

  await device.pressButton('Email the recap');
  await page.goto(getEmailLink(await waitForEmail(clientEmail)));
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download all' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Ava & Noah.zip');
  expect(await readFile(await download.path(), 'latin1')).toContain('Captures/00001-photo.jpg');
});
