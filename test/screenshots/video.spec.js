import { openNewBooth } from '../e2e/support/booth';
import { API_URL } from '../e2e/support/environment';
import { openEvent, uploadCapture } from '../e2e/support/galleries';
import { showQrCode } from './showQrCode';
import { test } from './support';

const VIDEO_MODES = { modes: ['v360', 'boomerang', 'slowmo', 'video'], defaultMode: 'v360' };

test('a 360 session', async ({ account, device, openDevice, saveScreenshot }) => {
  const videoSettings = { spinTrigger: 'motion', spinDurationS: 5 };
  await openNewBooth({ account, device }, { ...VIDEO_MODES, videoSettings });
  await device.pressButton('360');
  await device.expectText('Step onto the platform');
  await saveScreenshot('video-spin-waiting');
  await device.setControl('360 arm', 'turning');
  await device.expectText('Recording');
  await saveScreenshot('video-recording');
  await device.expectText('Looking good!', { timeout: 60000 });
  await saveScreenshot('video-review');
  await device.setControl('Network', 'offline');
  await device.pressButton('Share');
  await showQrCode(device);
  const guest = await openDevice(device.page.viewportSize());
  await guest.page.goto(await device.decodeQrCode());
  await device.openTab('Nearby');
  await device.getButton('Send the original').scrollIntoViewIfNeeded();
  await saveScreenshot('video-nearby-original');
  await device.pressButton('Done');

  await device.setControl('Network', 'online');
  await guest.page.locator('progress, video').waitFor({ timeout: 90000 });
  await saveScreenshot('page-video-progress', { page: guest.page, delay: 0 });
  await guest.page.locator('video').waitFor({ timeout: 90000 });
  await saveScreenshot('page-video', { page: guest.page });
});

test('video settings and templates', async ({ account, device, saveScreenshot }) => {
  const { page } = device;
  await account.createEvent(VIDEO_MODES);
  await device.signIn(account);
  await device.openTab('Events');
  await page
    .getByRole('button', { name: /Ava & Noah/ })
    .last()
    .click();
  await device.pressButton('Edit event');
  await device.getText('Capture').click();
  await device.pressButton('Slow motion options');
  await device.getText('Steady the picture').scrollIntoViewIfNeeded();
  await saveScreenshot('video-settings');
  await device.pressButton('360 options');
  await device.getText(/^Skip review/).scrollIntoViewIfNeeded();
  await saveScreenshot('video-settings-spin');
  await device.getText('Template').click();
  await page.getByRole('radio', { name: 'First Dance' }).click();
  await saveScreenshot('video-templates', { delay: 1500 });
  await device.pressButton('Customize');
  await saveScreenshot('video-template-editor', { delay: 1500 });

  await device.getText('Music').click();
  const fileChooser = page.waitForEvent('filechooser');
  await device.pressButton('Add your own music');
  await (await fileChooser).setFiles('server/boothlight/videos/catalog/soundtracks/afterglow.m4a');
  await device.expectText('afterglow');
  await device.getText('Music').click();
  await device.expectText('Your music · 0:30 · 126 BPM');
  await device.pressButton('Play Block Party');
  await saveScreenshot('video-soundtracks');
  await device.pressButton('Close');
  await device.getText('Overlay').click();
  await page
    .getByRole('button', { name: /^Deco Gold/ })
    .first()
    .click();
  await device.fillField('Template name', 'The Harbor Lights Fundraiser grand entrance spin');
  await device.pressButton('Save template');
  await device.expectText('Your template');
  await device.expectText('afterglow');
  await saveScreenshot('video-templates-own', { delay: 1500 });
});

test('a failed render', async ({ account, device, openDevice, saveScreenshot }) => {
  const event = await account.createEvent(VIDEO_MODES);
  const capture = await uploadCapture(account, event, { mode: 'v360', content: 'not a video' });
  await openEvent(device, account, 'Review all');
  await device.pressButton(/^360/);
  await device.getButton('Try another template').scrollIntoViewIfNeeded();
  await saveScreenshot('video-render-failed');

  const guest = await openDevice(device.page.viewportSize());
  await guest.page.goto(`${API_URL}/c/${capture.guestToken}`);
  await saveScreenshot('page-video-failed', { page: guest.page });
});
