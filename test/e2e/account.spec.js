import { openArea, submitPasswordPage, waitForLink } from './support/accountPages';
import { generateEmail, PASSWORD } from './support/apiAccount';
import { exitBooth, openNewBooth, startBooth } from './support/booth';
import { expect, test } from './support/fixtures';

const takePhotoAndExit = async (device) => {
  await device.takeCapture();
  await device.pressButton('Done');
  await exitBooth(device);
};

test('an invited operator runs the booth of the assigned event only', async ({
  account,
  device,
  openDevice,
}) => {
  const event = await account.createEvent();
  await account.createEvent({ name: 'Private gala', date: '2099-01-01' });
  const email = generateEmail();
  await device.signIn(account);
  await openArea(device, 'Team');
  await device.pressButton('Invite an operator');
  await device.fillField('Name', 'Sam Lee');
  await device.fillField('Email', email);
  await device.pressButton('Send invitation');
  await device.page.getByRole('switch', { name: 'Ava & Noah' }).click();

  const tablet = await openDevice();
  await tablet.page.goto(await waitForLink(email));
  await submitPasswordPage(tablet, PASSWORD);
  await tablet.signIn({ email, password: PASSWORD });
  await tablet.expectText('Ava & Noah');
  await expect(tablet.getText('Private gala')).toBeHidden();
  await startBooth(tablet);
  await takePhotoAndExit(tablet);

  expect((await account.waitForCapture()).eventId).toBe(event.id);
});

test('a photo taken after a remote sign-out uploads at the next sign-in', async ({
  account,
  device,
}) => {
  const event = await openNewBooth({ account, device });
  const { deviceId } = (await account.http.get('/auth/profile')).data;
  const booth = (await account.listRecords('device')).find(({ id }) => id !== deviceId);
  await account.http.delete(`/auth/devices/${booth.id}`);

  await takePhotoAndExit(device);
  await device.expectText(/Your session has ended/);
  await device.signIn(account);

  expect((await account.waitForCapture()).eventId).toBe(event.id);
});

test('a forgotten password is reset through the emailed link', async ({ account, device }) => {
  await device.page.goto('/');
  await device.pressButton('Forgot password?');
  await device.fillField('Account email', account.email);
  await device.pressButton('Email me a link');

  await device.page.goto(await waitForLink(account.email));
  await submitPasswordPage(device, 'a brand new password');
  await device.signIn({ email: account.email, password: 'a brand new password' });

  await device.expectText('Golden Hour Booths');
});

test('freeing space keeps the guest’s photo on the server', async ({
  account,
  device,
  request,
}) => {
  await openNewBooth({ account, device });
  await takePhotoAndExit(device);
  const { remoteUrl } = await account.waitForCapture();

  await openArea(device, 'Storage');
  await device.pressButton('Free up space');
  await device.pressButton('Remove from this device');

  await device.expectText('No photos on this device');
  expect((await request.get(remoteUrl)).status()).toBe(200);
});

test('deleting the account stops a guest’s link', async ({ account, device, request }) => {
  await openNewBooth({ account, device });
  await takePhotoAndExit(device);
  const { remoteUrl } = await account.waitForCapture();

  await openArea(device, 'Settings');
  await device.pressButton('Delete account');
  await device.fillField('Password', account.password);
  await device.pressButton('Delete my account');
  await device.pressButton('Delete forever');

  await expect(device.getButton('Sign in')).toBeVisible();
  expect((await request.get(remoteUrl)).status()).toBe(404);
});
