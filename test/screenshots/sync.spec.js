import { randomUUID } from 'node:crypto';
import { openArea } from '../e2e/support/accountPages';
import { exitBooth, startBooth } from '../e2e/support/booth';
import { test } from './support';

const EVENT_NAME = 'Featherstonehaugh & Cholmondeley Winter Charity Gala';

const takeCapturesOffline = async ({ account, device }, captureCount) => {
  await account.createEvent({ name: EVENT_NAME });
  await device.signIn(account);
  await startBooth(device);
  await device.setControl('Network', 'offline');
  for (let index = 0; index < captureCount; index += 1) {
    await device.takeCapture();
    await device.pressButton('Done');
  }
  await exitBooth(device);
  await openArea(device, 'Sync');
};

/** Replaces each item of the list `key` in the real server's replies to `url`. */
const editReplies = (page, url, key, editItem) =>
  page.route(url, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, [key]: body[key].map(editItem) } });
  });

test('sync uploads', async ({ account, device, page, saveScreenshot }) => {
  await takeCapturesOffline({ account, device }, 2);
  await saveScreenshot('sync-waiting');

  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 20000,
  });
  await device.setControl('Network', 'online');
  await device.expectText(/^Uploading · [1-9]\d%$/, { timeout: 60000 });
  await saveScreenshot('sync-uploading', { delay: 0 });
});

test('sync rejections', async ({ account, device, page, saveScreenshot }) => {
  await takeCapturesOffline({ account, device }, 1);
  await editReplies(page, '**/sync/push', 'results', (result) =>
    ['event', 'capture'].includes(result.change?.entity)
      ? { id: result.id, status: 'rejected', error: { code: 'forbidden', message: 'forbidden' } }
      : result,
  );
  await device.setControl('Network', 'online');
  await device.expectText('Your role doesn’t allow this change.');
  await saveScreenshot('sync-rejected');
  await device.pressButton('Discard');
  await saveScreenshot('sync-discard');
});

test('sync failed emails', async ({ account, device, page, saveScreenshot }) => {
  const { id: eventId } = await account.createEvent();
  const fields = { eventId, mode: 'photo', guestToken: randomUUID() };
  const { id: captureId } = await account.createRecord('capture', fields);
  const errorsByRecipient = {
    'ana@exmaple.com': 'recipient_refused',
    'maximiliana.featherstonehaugh@example.com': 'mail_server_unavailable',
    'jonah@example.com': 'server_restored',
  };
  for (const recipient of Object.keys(errorsByRecipient)) {
    const share = { eventId, captureId, channel: 'email', recipient, hasConsent: true };
    await account.createRecord('share', share);
  }
  await editReplies(page, '**/sync/pull*', 'changes', (change) => {
    const error = errorsByRecipient[change.payload.recipient];
    return error ? { ...change, payload: { ...change.payload, status: 'failed', error } } : change;
  });
  await device.signIn(account);
  await device.pressButton('3 failed to sync');
  await saveScreenshot('sync-failed-emails');
});
