import { diff } from 'jimp';
import { openNewBooth, startBooth } from './support/booth';
import { expect, test } from './support/fixtures';
import { connectPrinter, readPrintedSheet } from './support/printer';

const enterWrongPinFiveTimes = async (device) => {
  await device.pressButton('Staff only');
  await device.enterPin('0000'.repeat(5));
};

test('acceptance 2: a denied camera shows "Camera access needed"', async ({ account, device }) => {
  await account.createEvent();
  await device.signIn(account);
  await device.setControl('Camera', 'denied');

  await device.pressButton('Start Booth');

  await device.expectText('Camera access needed');
  await expect(device.getButton('Open Settings')).toBeVisible();
});

test('acceptance 3: with no printer, Print says so and Share still works', async ({
  account,
  device,
}) => {
  await openNewBooth({ account, device });
  await device.takeCapture();

  await device.pressButton('Print');

  await device.expectText(/Printer unavailable/);
  await device.pressButton('Share');
  await device.sendEmail('ana@example.com', { hasConsent: false });
  await expect.poll(() => account.listRecords('share')).toMatchObject([{ status: 'sent' }]);
});

test('acceptance 4: a 2x6 design prints as two strips on 4x6 paper', async ({
  account,
  device,
}) => {
  await account.createEvent({ printSize: '2x6', designId: 'builtin:eucalyptus:strip-3' });
  await device.signIn(account);
  await connectPrinter(device);
  await startBooth(device);
  await device.takeCapture();

  await device.pressButton('Print');

  const sheet = await readPrintedSheet(device);
  const [leftHalf, rightHalf] = [0, 600].map((x) =>
    sheet.clone().crop({ x, y: 0, w: 600, h: 1800 }),
  );
  expect([sheet.width, sheet.height]).toEqual([1200, 1800]);
  expect(diff(leftHalf, rightHalf).percent).toBeLessThan(0.001);
  expect(diff(leftHalf, await account.readCaptureImage()).percent).toBeLessThan(0.001);
});

test('acceptance 11: five wrong PINs block entry for 60 s', async ({ account, device }) => {
  await openNewBooth({ account, device }, { dropOffLock: true });
  const startTime = Date.now();
  await device.page.clock.setFixedTime(startTime);

  await enterWrongPinFiveTimes(device);

  await device.page.clock.setFixedTime(startTime + 59000);
  await device.expectText('Too many tries. Try again in 1 s.');
  await expect(device.getButton('1')).toBeDisabled();
  await device.page.clock.setFixedTime(startTime + 60000);
  await expect(device.getButton('1')).toBeEnabled();
});

test('the PIN block survives a restart', async ({ account, device }) => {
  await openNewBooth({ account, device }, { dropOffLock: true });
  await enterWrongPinFiveTimes(device);

  await device.page.reload();
  await device.pressButton('Staff only');

  await device.expectText(/Too many tries/);
});

test('a capture in review survives a restart', async ({ account, device }) => {
  await openNewBooth({ account, device });
  await device.takeCapture();

  await device.page.reload();

  const image = await account.readCaptureImage();
  expect([image.width, image.height]).toEqual([1800, 1200]);
});
