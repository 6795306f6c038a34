import {
  choosePhotoFiles,
  createSlideshowLink,
  createSurvey,
  getGalleryUrl,
  getSamplePhotoPath,
  getVirtualBoothUrl,
  openEvent,
  sendRecap,
  startVirtualCamera,
  uploadCapture,
  waitForDesignExport,
} from '../e2e/support/galleries';
import { test } from './support';

const CAPTURE_COUNT = 8;
const EVENT_FIELDS = {
  virtualEnabled: true,
  clientEmail: 'ava@example.com',
  venue: 'The Glasshouse',
};
const STRIP_DESIGN = { printSize: '2x6', designId: 'builtin:eucalyptus:strip-3' };

/** Uses the virtual booth to make captures that wear the event's design. */
const addFramedCaptures = async (guest, event) => {
  await waitForDesignExport(guest.page, event);
  for (let index = 0; index < CAPTURE_COUNT; index += 1) {
    await guest.page.goto(getVirtualBoothUrl(event));
    const slotOffsets = event.printSize === '2x6' ? [0, 3, 5] : [0];
    await choosePhotoFiles(
      guest,
      slotOffsets.map((offset) => getSamplePhotoPath(index + offset)),
    );
    await guest.page.getByRole('checkbox').check();
    await guest.pressButton('Keep this photo');
    await guest.expectText('Get your photo');
  }
};

test('the owner’s screens', async ({ account, device, openDevice, saveScreenshot }) => {
  const event = await account.createEvent(EVENT_FIELDS);
  await openEvent(device, account, 'Client handover');
  await device.expectText('Nothing to hand over yet');
  await saveScreenshot('handover-empty');
  await addFramedCaptures(await openDevice(), event);
  await uploadCapture(account, event, { approved: false });
  await account.createRecord('capture', {
    eventId: event.id,
    mode: 'gif',
    guestToken: crypto.randomUUID(),
  });
  await sendRecap(account, event);
  await device.expectText('Sent to');
  await saveScreenshot('handover');
  await device.pressButton('Email the recap');
  await saveScreenshot('handover-warning');
  await device.pressButton('Wait');
  await device.pressButton('Back');
  await saveScreenshot('event-audience');

  await device.pressButton(/^Gallery and TV/);
  await saveScreenshot('gallery-link');
  await device.openTab('For a TV');
  await saveScreenshot('tv-link-off');
  await device.pressButton('Turn on');
  await device.expectText('Copy link');
  await saveScreenshot('tv-link');
  await device.pressButton('Back');
  await device.pressButton(/^Virtual booth/);
  await device.page.getByRole('switch', { name: 'Virtual booth' }).click();
  await saveScreenshot('virtual-booth-off');
  await device.pressButton('Back');

  await device.pressButton('Review all');
  await saveScreenshot('moderation');
  await device.pressButton('Photo, approved');
  await saveScreenshot('moderation-detail');
  await device.pressButton('Back');
  await device.setControl('Network', 'offline');
  await device.pressButton('Select');
  await device.page.getByRole('checkbox').nth(2).click();
  await device.page.getByRole('checkbox').nth(4).click();
  await saveScreenshot('moderation-selection-offline');
  await device.pressButton('Share');
  await saveScreenshot('moderation-share');
});

test('the slideshow and the station', async ({ account, device, openDevice, saveScreenshot }) => {
  const event = await account.createEvent({ ...EVENT_FIELDS, ...STRIP_DESIGN });
  await openEvent(device, account, 'Slideshow');
  await saveScreenshot('slideshow-empty');
  await addFramedCaptures(await openDevice(), event);
  await saveScreenshot('slideshow');
  await device.pressButton('Close slideshow');

  await device.pressButton(/^Sharing station/);
  await device.expectText('Tap one to make it yours.');
  await saveScreenshot('station');
  await device.pressButton('Photo');
  await saveScreenshot('station-preview');
  await device.pressButton('Share');
  await saveScreenshot('station-share');
  for (const { id } of await account.listRecords('capture')) {
    await account.updateRecord('capture', id, { approved: false });
  }
  await device.expectText('Photos coming soon');
  await device.setControl('Network', 'offline');
  await saveScreenshot('station-empty-offline');
});

test('the public pages', async ({ account, device, openDevice, page, saveScreenshot }) => {
  const surveyId = (await createSurvey(account)).id;
  const event = await account.createEvent({ ...EVENT_FIELDS, ...STRIP_DESIGN, surveyId });
  const { pageUrl: slideshowUrl } = await createSlideshowLink(account, event);
  const saveFullPage = (name) => saveScreenshot(name, { fullPage: true });
  await (await openDevice()).signIn(account);
  await waitForDesignExport(page, event);
  await page.goto(getGalleryUrl(event));
  await saveScreenshot('page-gallery-empty');
  await page.goto(slideshowUrl);
  await saveScreenshot('page-slideshow-empty');

  await page.goto(getVirtualBoothUrl(event));
  await saveFullPage('page-virtual-intro');
  await startVirtualCamera(device);
  await device.pressButton('I’m ready');
  await saveScreenshot('page-virtual-countdown');
  await device.pressButton('Cancel');
  await choosePhotoFiles(device, [0, 1, 2].map(getSamplePhotoPath));
  await saveFullPage('page-virtual-review');
  await uploadCapture(account, event);
  await addFramedCaptures(device, event);
  await device.pressButton('Send');
  await saveFullPage('page-virtual-share-invalid');
  await device.pressButton('Done');
  await page.getByRole('radio', { name: '5' }).check();
  await saveFullPage('page-virtual-survey');
  await device.pressButton('Send answers');
  await saveFullPage('page-virtual-thanks');

  await page.goto(getGalleryUrl(event));
  await saveFullPage('page-gallery');
  await page.getByRole('link', { name: 'Photo' }).first().click();
  await saveScreenshot('page-gallery-viewer');
  await page.goto(slideshowUrl);
  await saveScreenshot('page-slideshow', { delay: 2000 });
  await page.goto((await sendRecap(account, event)).pageUrl);
  await saveFullPage('page-recap');
  await account.updateRecord('event', event.id, {
    status: 'ended',
    galleryEnabled: false,
    name: 'The Annual Harbor Lights Charity Fundraiser and Silent Auction Evening',
  });
  await page.goto(getVirtualBoothUrl(event));
  await saveScreenshot('page-virtual-closed-long-name');
  await page.goto(slideshowUrl);
  await saveScreenshot('page-slideshow-gallery-off', { delay: 2000 });
});
