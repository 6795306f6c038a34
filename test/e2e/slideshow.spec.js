import { readFile } from 'node:fs/promises';
import { Jimp } from 'jimp';
import { expect, test } from './support/fixtures';
import {
  createSlideshowLink,
  getAppSlide,
  getSlideshowUrl,
  getWebSlide,
  openEvent,
  uploadCapture,
} from './support/galleries';

// More than the page's cache holds, so that every slide is downloaded and later evicted.
const CAPTURE_COUNT = 70;

/** Runs in the page: shortens each slide to a few milliseconds, and counts slides and blob URLs. */
const instrumentPage = () => {
  const { setTimeout: startTimer } = window;
  const { createObjectURL, revokeObjectURL } = URL;
  window.slideCount = 0;
  window.blobUrls = new Set();
  window.setTimeout = (callback, delayMs) => startTimer(callback, delayMs === 6000 ? 5 : delayMs);
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    window.blobUrls.add(url);
    return url;
  };
  URL.revokeObjectURL = (url) => {
    window.blobUrls.delete(url);
    revokeObjectURL(url);
  };
  new MutationObserver((records) => {
    window.slideCount += records.filter(
      ({ addedNodes }) => addedNodes[0]?.dataset?.captureId,
    ).length;
  }).observe(document, { childList: true, subtree: true });
};

const measureAfterSlides = async (page, slideCount) => {
  await page.waitForFunction((count) => window.slideCount >= count, slideCount, { timeout: 0 });
  await page.requestGC();
  const session = await page.context().newCDPSession(page);
  return {
    heapBytes: (await session.send('Runtime.getHeapUsage')).usedSize,
    nodeCount: (await session.send('Memory.getDOMCounters')).nodes,
    blobCount: await page.evaluate(() => window.blobUrls.size),
  };
};

test('the web slideshow’s memory stays flat over 2,000 slides', async ({ account, page }) => {
  test.slow();
  const event = await account.createEvent();
  const content = await new Jimp({ width: 60, height: 40 }).getBuffer('image/jpeg');
  for (let index = 0; index < CAPTURE_COUNT; index += 1) {
    await uploadCapture(account, event, { content });
  }
  await page.addInitScript(instrumentPage);
  await page.goto(getSlideshowUrl(event));

  const baseline = await measureAfterSlides(page, 200);
  const usage = await measureAfterSlides(page, 2200);

  expect(usage.heapBytes - baseline.heapBytes).toBeLessThan(500000);
  expect(usage.nodeCount - baseline.nodeCount).toBeLessThan(500);
  // 60 cached captures, and the two drawings of the frame.
  expect(usage.blobCount).toBeLessThanOrEqual(62);
});

test('both slideshows play a clip, then move on', async ({ account, device, openDevice }) => {
  const event = await account.createEvent();
  const still = await uploadCapture(account, event);
  const television = await openDevice();
  await television.page.goto(getSlideshowUrl(event));
  await openEvent(device, account, 'Slideshow');

  const content = await readFile('assets/video/sample-spin.mp4');
  const clip = await uploadCapture(account, event, { mode: 'video', content });

  for (const [screen, getSlide] of [
    [device, getAppSlide],
    [television, getWebSlide],
  ]) {
    await expect(getSlide(screen, clip)).toBeInViewport({ timeout: 120000 });
    await screen.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.5);
    await expect(getSlide(screen, still)).toBeInViewport();
  }
});

test('the web slideshow keeps playing without a network', async ({ account, device, page }) => {
  const event = await account.createEvent();
  const olderCapture = await uploadCapture(account, event);
  const newerCapture = await uploadCapture(account, event);
  await page.goto(getSlideshowUrl(event));
  await expect(getWebSlide(device, olderCapture)).toBeVisible();

  await page.context().setOffline(true);

  for (const capture of [newerCapture, olderCapture]) {
    await getWebSlide(device, capture).evaluate((image) => image.decode());
    await expect(getWebSlide(device, capture)).toBeVisible();
  }
});

test('the gallery’s own slideshow closes when the gallery is switched off', async ({
  account,
  device,
  page,
}) => {
  const event = await account.createEvent();
  await page.goto(getSlideshowUrl(event));
  await device.expectText('Photos coming soon');

  await account.updateRecord('event', event.id, { galleryEnabled: false });

  await device.expectText('This gallery is closed');
});

test('the TV link plays on without a QR code when the gallery is switched off', async ({
  account,
  device,
  page,
}) => {
  const event = await account.createEvent();
  await page.goto((await createSlideshowLink(account, event)).pageUrl);
  await device.expectText('Scan to see every photo');

  await account.updateRecord('event', event.id, { galleryEnabled: false });
  const capture = await uploadCapture(account, event);

  await expect(page.getByText('Scan to see every photo')).toBeHidden();
  await expect(getWebSlide(device, capture)).toBeVisible();
});

test('a playing TV closes when the owner switches its link off', async ({
  account,
  device,
  openDevice,
}) => {
  await account.createEvent();
  await openEvent(device, account, 'Gallery and TV');
  await device.openTab('For a TV');
  await device.pressButton('Turn on');
  const television = await openDevice();
  await television.page.goto(await device.getText(/\/tv\//).textContent());
  await television.expectText('Photos coming soon');

  await device.page.getByRole('switch', { name: 'TV link' }).click();

  await television.expectText('We can’t find that page');
});
