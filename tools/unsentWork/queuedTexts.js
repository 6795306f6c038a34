import { buildTextMessage } from '../booth/sharing';
import { getRecord } from '../database/records';

export const QUEUED_TEXTS = {
  where: { status: 'queued', channel: 'sms', recipient: { not: null } },
  orderBy: 'createdAt',
};

const buildMessage = async ({ database, publicBaseUrl }, share) => {
  const event = await getRecord(database, 'event', share.eventId);
  const capture = await getRecord(database, 'capture', share.captureId);
  return event && capture && buildTextMessage({ publicBaseUrl, event, capture });
};

/**
 * Opens the composer for each of `shareIds` in turn, and stops at the first text that is not sent.
 * `confirmSent(share)` resolves to the outcome where the composer reports none, as on Android.
 */
export const sendQueuedTexts = async (dependencies, shareIds) => {
  const { database, store, smsComposer, confirmSent } = dependencies;
  for (const shareId of shareIds) {
    // Another device may have sent or deleted the share while the composer was open.
    const share = await getRecord(database, 'share', shareId);
    const message = share?.status === 'queued' && (await buildMessage(dependencies, share));
    if (!message) {
      continue;
    }
    const result = await smsComposer.composeMessage(share.recipient, message);
    const isSent = result === 'unknown' ? await confirmSent(share) : result === 'sent';
    if (!isSent) {
      return;
    }
    await store.updateRecord('share', shareId, { status: 'sent' });
  }
};
