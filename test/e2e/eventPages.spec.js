import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createSurvey,
  getGalleryUrl,
  getSlideshowUrl,
  getVirtualBoothUrl,
  getWebSlide,
  sendRecap,
  startVirtualCamera,
  uploadCapture,
} from './support/galleries';
import { expectAccessibleLayout, NARROW_VIEWPORT } from './support/publicPages';

const EVENT_NAME = '<script>alert("1")</script>';

test.use({ viewport: NARROW_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } });

/** Opens `url`, and checks its policy, its escaping of the event's name, and its layout. */
const openCheckedPage = async (page, url) => {
  const policy = (await page.goto(url)).headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none'; script-src 'self';");
  expect(policy).not.toContain('unsafe');
  await expect(page.getByText(EVENT_NAME, { exact: true })).toBeVisible();
  const messages = (await page.consoleMessages()).map((message) => message.text());
  expect(messages.join()).not.toContain('Content Security Policy');
  await expectAccessibleLayout(page);
};

test('the capture page passes the checks', async ({ account, page }) => {
  const capture = await uploadCapture(account, await account.createEvent({ name: EVENT_NAME }));

  await openCheckedPage(page, `${API_URL}/c/${capture.guestToken}`);
});

test('the gallery and its viewer pass the checks', async ({ account, page }) => {
  const event = await account.createEvent({ name: EVENT_NAME });
  await uploadCapture(account, event);

  await openCheckedPage(page, getGalleryUrl(event));
  await page.getByRole('link', { name: 'Photo' }).click();
  await expectAccessibleLayout(page);
});

test('the slideshow passes the checks', async ({ account, device, page }) => {
  const event = await account.createEvent({ name: EVENT_NAME });
  const capture = await uploadCapture(account, event);

  await openCheckedPage(page, getSlideshowUrl(event));
  await expect(getWebSlide(device, capture)).toBeInViewport({ ratio: 1 });
});

test('the recap passes the checks', async ({ account, page }) => {
  const event = await account.createEvent({ name: EVENT_NAME });
  await uploadCapture(account, event);

  await openCheckedPage(page, (await sendRecap(account, event)).pageUrl);
});

test('the empty, processing and closed pages pass the checks', async ({ account, page }) => {
  const event = await account.createEvent({ name: EVENT_NAME });
  const guestToken = crypto.randomUUID();
  await account.createRecord('capture', { eventId: event.id, mode: 'photo', guestToken });

  await openCheckedPage(page, `${API_URL}/c/${guestToken}`);
  for (const getUrl of [getGalleryUrl, getSlideshowUrl, getVirtualBoothUrl]) {
    await openCheckedPage(page, getUrl(event));
  }
});

test('each step of the virtual booth passes the checks', async ({ account, device, page }) => {
  const surveyId = (await createSurvey(account)).id;
  const event = await account.createEvent({ name: EVENT_NAME, virtualEnabled: true, surveyId });

  await openCheckedPage(page, getVirtualBoothUrl(event));
  await startVirtualCamera(device);
  await expectAccessibleLayout(page);
  for (const [buttonName, nextHeading] of [
    ['I’m ready', 'Looking good!'],
    ['Keep this photo', 'Get your photo'],
    ['Done', 'Before you go'],
    ['Skip', 'Thanks for joining in!'],
  ]) {
    await device.pressButton(buttonName);
    await device.expectText(nextHeading);
    await expectAccessibleLayout(page);
  }
});
