import { intToRGBA } from 'jimp';
import { exitBooth, openNewBooth, startBooth } from './support/booth';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { connectPrinter, openPrinterScreen, readPrintedSheet } from './support/printer';

test('an empty printer emails the owner, and the print resumes after a refill', async ({
  account,
  device,
}) => {
  await account.createEvent({ dropOffLock: true });
  await device.signIn(account);
  await connectPrinter(device);
  await startBooth(device);
  await device.setControl('Printer', 'out of paper');
  await device.takeCapture();

  await device.pressButton('Print');

  await device.expectText(/Out of paper/);
  expect((await waitForEmail(account.email)).subject).toBe(
    'The booth at Ava & Noah is out of paper',
  );
  await device.setControl('Printer', 'ready');
  await expect.poll(() => account.listRecords('printJob')).toMatchObject([{ status: 'done' }]);
});

test('the owner’s Dashboard shows a booth until its exit', async ({
  account,
  device,
  openDevice,
}) => {
  const tablet = await openDevice();
  await openNewBooth({ account, device: tablet });
  await device.signIn(account);

  await tablet.setControl('Battery', '9%');

  await device.expectText('9%, not charging');
  await exitBooth(tablet);
  await expect(device.getText('Live booths')).toBeHidden();
});

test('the alignment sheet prints with the saved offset', async ({ account, device }) => {
  await device.signIn(account);
  await connectPrinter(device);
  await openPrinterScreen(device);
  await device.getText('Alignment').click();
  await device.pressButton('Increase Move right');
  await device.pressButton('Increase Move right');

  await device.pressButton('Print test sheet');

  // 1 mm is 12 pixels, so the red cut line moves from x=600 to x=612.
  const sheet = await readPrintedSheet(device);
  const isRed = (x) => {
    const { r, g } = intToRGBA(sheet.getPixelColor(x, 102));
    return r - g > 60;
  };
  expect([isRed(600), isRed(612)]).toEqual([false, true]);
});
