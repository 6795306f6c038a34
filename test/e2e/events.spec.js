import { generateEmail, PASSWORD } from './support/apiAccount';
import { exitBooth, openNewBooth, startBooth } from './support/booth';
import { expect, test } from './support/fixtures';
import { getEmailLink, waitForEmail } from './support/inbox';

const createAccount = async (device) => {
  await device.page.goto('/');
  await device.pressButton('New here? Create an account');
  await device.fillField('Your name', 'Maya Torres');
  await device.fillField('Email', generateEmail());
  await device.fillField('Password', PASSWORD);
  await device.pressButton('Create account');
  await device.fillField('Business name', 'Golden Hour Booths');
  await device.pressButton('Continue');
};

const fillNewEvent = async (device) => {
  await device.pressButton('Create event');
  await device.fillField('Event name', 'Ava & Noah');
  await device.pressButton(/^Date/);
  await device.pressButton('Today');
};

test('acceptance 1: the first event is listed as scheduled', async ({ device }) => {
  await createAccount(device);
  await device.expectText('Create your first event');

  await fillNewEvent(device);
  await device.pressButton(/^Printing/);
  await device.page.getByRole('radio', { name: '4×6 print' }).click();
  await device.pressButton('Done');
  await device.expectText('Eucalyptus · 4×6 · 1 photo');
  await device.pressButton('Save event');

  await device.openTab('Events');
  await expect(device.getButton(/^Ava & Noah.*Scheduled/)).toBeVisible();
});

test('acceptance 12: an edit on the phone appears on the tablet', async ({
  account,
  device,
  openDevice,
}) => {
  await account.createEvent();
  const tablet = await openDevice();
  await tablet.signIn(account);
  await tablet.expectText('Scheduled');
  await device.signIn(account);

  await device.pressButton(/^Ava & Noah/);
  await device.pressButton('Edit event');
  await device.fillField('Venue', 'Cedar Barn');
  await device.pressButton('Save event');

  await tablet.expectText(/Cedar Barn/);
});

test('a new owner’s guest takes a strip offline and receives it by email', async ({
  device,
  openDevice,
}) => {
  const guestEmail = generateEmail();
  await createAccount(device);
  await device.setControl('Network', 'offline');
  await fillNewEvent(device);
  await device.pressButton('Save event');
  await startBooth(device, { newPin: '1357' });
  await device.takeCapture();
  await device.pressButton('Share');
  await device.sendEmail(guestEmail, { hasConsent: false });

  await device.setControl('Network', 'online');

  const guest = await openDevice();
  await guest.page.goto(getEmailLink(await waitForEmail(guestEmail)));
  const photo = guest.page.getByAltText('Your photo from Ava & Noah');
  await expect(photo).toHaveJSProperty('naturalWidth', 600);
  await expect(photo).toHaveJSProperty('naturalHeight', 1800);
});

test('an event is live during its booth and ended after the PIN exit', async ({
  account,
  device,
}) => {
  const getStatus = async () => (await account.listRecords('event'))[0].status;
  await openNewBooth({ account, device });
  await expect.poll(getStatus).toBe('live');

  await exitBooth(device);

  await expect.poll(getStatus).toBe('ended');
});
