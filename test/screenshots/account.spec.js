import { randomUUID } from 'node:crypto';
import {
  addOperator,
  openArea,
  submitPasswordPage,
  waitForLink,
} from '../e2e/support/accountPages';
import { generateEmail } from '../e2e/support/apiAccount';
import { exitBooth, startBooth } from '../e2e/support/booth';
import { test } from './support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad';

test('team and devices', async ({ account, device, saveScreenshot }) => {
  await device.signIn(account);
  await openArea(device, 'Team');
  await saveScreenshot('team-empty');
  await device.pressButton('Invite an operator');
  await device.fillField('Name', 'Maya Torres');
  await device.fillField('Email', account.email);
  await device.pressButton('Send invitation');
  await device.expectText(/already an account/);
  await saveScreenshot('team-invite-error');
  await device.pressButton('Close');

  const operator = await addOperator(account);
  await account.http.post('/auth/login', {
    ...operator,
    device: { label: 'Booth iPad', kind: 'tablet' },
  });
  await account.createEvent({ venue: 'The Glasshouse', operatorIds: [operator.id] });
  await account.createEvent({ name: 'Winter Gala', designId: 'builtin:deco-gold:portrait-1' });
  await account.http.post('/operators', { name: LONG_NAME, email: generateEmail() });
  await device.expectText(LONG_NAME);
  await saveScreenshot('team');
  await device.pressButton(/^Maximiliana/);
  await saveScreenshot('team-operator');
  await device.page.reload();
  await openArea(device, 'Devices');
  await saveScreenshot('devices');
  await device.pressButton('Sign out Booth iPad');
  await saveScreenshot('devices-sign-out');
  await device.page.reload();
  await device.openTab('Events');
  await device.pressButton(/^Ava & Noah/);
  await device.pressButton('Edit event');
  await device.pressButton(/^Staff /);
  await saveScreenshot('event-editor-staff');
});

test('settings', async ({ account, device, saveScreenshot }) => {
  await device.signIn(account);
  await openArea(device, 'Settings');
  await saveScreenshot('settings');
  await device.pressButton(/^Exit PIN/);
  await device.enterPin('97539753');
  await device.pressButton(/^Exit PIN/);
  await saveScreenshot('settings-toast-above-sheet');
  await device.pressButton('Close');
  await device.pressButton(/^Business profile/);
  await saveScreenshot('settings-business');
  await device.pressButton('Back');
  await device.pressButton('Change password');
  await device.fillField('Current password', 'not the password');
  await device.fillField('New password', 'a brand new password');
  await device.pressButton('Save password');
  await device.expectText('That isn’t your current password.');
  await saveScreenshot('settings-password-error');
  await device.pressButton('Back');
  await device.pressButton('Delete account');
  await saveScreenshot('settings-delete-account');
});

test('password pages', async ({ account, device, page, saveScreenshot }) => {
  await page.goto('/');
  await device.pressButton('Forgot password?');
  await device.fillField('Account email', account.email);
  await saveScreenshot('password-reset');
  await device.pressButton('Email me a link');
  await device.expectText(/a link is on its way/);
  await saveScreenshot('password-reset-sent');

  const email = generateEmail();
  await account.http.post('/operators', { name: 'Riley Chen', email });
  const link = await waitForLink(email);
  await page.goto(link);
  await saveScreenshot('password-page-invitation');
  await submitPasswordPage(device, account.password);
  await saveScreenshot('password-page-done');
  await page.goto(link);
  await saveScreenshot('password-page-expired');
});

test('texts to send', async ({ account, device, saveScreenshot }) => {
  const { id: eventId } = await account.createEvent();
  const capture = await account.createRecord('capture', {
    eventId,
    mode: 'photo',
    guestToken: randomUUID(),
  });
  const text = { eventId, captureId: capture.id, channel: 'sms' };
  for (const recipient of ['+14155550101', '+14155550147', '+447700900123']) {
    await account.createRecord('share', { ...text, recipient });
  }
  await device.signIn(account);
  await device.expectText('3 texts to send');
  await saveScreenshot('texts-banner');
  await device.pressButton('Send texts');
  await saveScreenshot('texts');
  await device.pressButton('Send all');
  await device.expectText('No texts are waiting');
  await saveScreenshot('texts-empty');
});

test('sync and storage', async ({ account, device, page, saveScreenshot }) => {
  await account.createEvent();
  await device.signIn(account);
  await device.pressButton('Everything is synced');
  await saveScreenshot('sync-empty');
  await device.pressButton('Back');
  await startBooth(device);
  await device.setControl('Network', 'offline');
  await device.takeCapture();
  await device.pressButton('Done');
  await exitBooth(device);
  await device.openTab('More');
  await device.pressButton('Sign out');
  await saveScreenshot('sign-out-unsent');
  await device.pressButton('Stay signed in');
  await device.pressButton('Sync');
  await saveScreenshot('sync-offline');

  await page.route('**/captures/*/upload', (route) =>
    route.fulfill({ status: 413, json: { error: { code: 'too_large', message: 'too large' } } }),
  );
  await device.setControl('Network', 'online');
  await device.expectText('Nothing else is queued');
  await saveScreenshot('sync-failed');
  await device.pressButton('Back');
  await device.setControl('Free space', '800 MB');
  await device.pressButton('Storage');
  await saveScreenshot('storage');
});
