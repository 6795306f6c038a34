import { generateEmail } from './support/apiAccount';
import { exitBooth, openNewBooth } from './support/booth';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';

test.beforeEach(async ({ account, device }) => {
  await openNewBooth({ account, device });
  await device.takeCapture();
});

test('acceptance 5: an offline email is queued, then sent within a minute', async ({
  account,
  device,
}) => {
  const guestEmail = generateEmail();
  await device.setControl('Network', 'offline');
  await device.pressButton('Share');
  await device.sendEmail(guestEmail, { hasConsent: true });
  await device.expectText('Saved! We’ll send it as soon as we can.');
  expect(await account.listRecords('share')).toEqual([]);

  await device.setControl('Network', 'online');

  expect((await waitForEmail(guestEmail)).subject).toBe('Your photos from Ava & Noah');
  await expect.poll(() => account.listRecords('share')).toMatchObject([{ status: 'sent' }]);
});

test('acceptance 6: without consent, no contact is created', async ({ account, device }) => {
  const guestEmail = generateEmail();
  await device.pressButton('Share');

  await device.sendEmail(guestEmail, { hasConsent: false });

  await waitForEmail(guestEmail);
  expect(await account.listRecords('contact')).toEqual([]);
});

test('acceptance 7: the same email twice is one contact', async ({ account, device }) => {
  await device.pressButton('Share');

  await device.sendEmail(' Ana@Example.COM ', { hasConsent: true });
  await device.pressButton('Send to someone else');
  await device.sendEmail('ana@example.com', { hasConsent: true });

  await expect.poll(() => account.listRecords('share')).toHaveLength(2);
  expect(await account.listRecords('contact')).toMatchObject([{ email: 'ana@example.com' }]);
  await device.pressButton('Done');
  await exitBooth(device);
  await device.pressButton('Contacts');
  await expect(device.page.getByText('ana@example.com')).toHaveCount(1);
});

test('the QR code shows "Processing" offline, then the photo without a reload', async ({
  device,
  openDevice,
}) => {
  await device.setControl('Network', 'offline');
  await device.pressButton('Share');
  const guest = await openDevice();
  await guest.page.goto(await device.decodeQrCode());
  await guest.expectText('Processing');

  await device.setControl('Network', 'online');

  await expect(guest.page.getByAltText('Your photo from Ava & Noah')).toHaveJSProperty(
    'naturalWidth',
    1800,
  );
});
