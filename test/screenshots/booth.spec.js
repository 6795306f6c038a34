import { openNewBooth } from '../e2e/support/booth';
import { API_URL } from '../e2e/support/environment';
import { showQrCode } from './showQrCode';
import { test } from './support';

test('a guest session', async ({ account, device, openDevice, saveScreenshot }) => {
  await openNewBooth(
    { account, device },
    { printSize: '2x6', designId: 'builtin:eucalyptus:strip-3' },
  );
  await saveScreenshot('booth-attract');
  await device.pressButton('Staff only');
  await device.enterPin('0000');
  await saveScreenshot('booth-wrong-pin');
  await device.pressButton('Close');
  await device.pressButton('Photo');
  await device.expectText('Photo 2 of 3');
  await saveScreenshot('booth-countdown', { delay: 300 });
  await device.expectText('Looking good!', { timeout: 60000 });
  await saveScreenshot('booth-review');
  await device.setControl('Network', 'offline');
  await device.pressButton('Print');
  await device.expectText(/^Printer unavailable/);
  await saveScreenshot('booth-printer-unavailable');
  await device.pressButton('Share');
  await device.fillField('Your email', 'jordan@example');
  await saveScreenshot('booth-share');
  await device.pressButton('Send');
  await saveScreenshot('booth-share-invalid');
  await device.fillField('Your email', 'jordan@example.com');
  await device.pressButton('Done');
  await saveScreenshot('booth-share-unsent');
  await device.pressButton('Keep editing');
  await device.sendEmail('jordan@example.com', { hasConsent: true });
  await saveScreenshot('booth-share-queued');
  await device.openTab('Nearby');
  await saveScreenshot('booth-share-nearby');
  await showQrCode(device);
  await saveScreenshot('booth-share-code');

  const guest = await openDevice(device.page.viewportSize());
  await guest.page.goto(await device.decodeQrCode());
  await saveScreenshot('page-capture-processing', { page: guest.page });
  await device.setControl('Network', 'online');
  await guest.expectText('Save photo 3');
  await saveScreenshot('page-capture', { page: guest.page, fullPage: true });
  await guest.page.goto(`${API_URL}/c/unknown`);
  await saveScreenshot('page-not-found', { page: guest.page });
});

test('camera denied', async ({ account, device, saveScreenshot }) => {
  await account.createEvent();
  await device.signIn(account);
  await device.setControl('Camera', 'denied');
  await device.pressButton('Start Booth');
  await saveScreenshot('booth-camera-denied');
});
