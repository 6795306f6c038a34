import { getMimeType } from '../../constants/mimeTypes';
import { getEventTitle } from '../designs/designText';
import { getTranslator } from '../translations';

/** The link works before the capture has synced: the page shows "Processing" until then. */
export const getCapturePageUrl = (publicBaseUrl, capture) =>
  `${publicBaseUrl}/c/${capture.guestToken}`;

export const buildTextMessage = ({ publicBaseUrl, event, capture }) =>
  getTranslator(event.language)('share.sms.message', {
    title: getEventTitle(event),
    url: getCapturePageUrl(publicBaseUrl, capture),
  });

const createShare = async ({ store, files }, capture, fields) => {
  const shareId = await store.createRecord('share', {
    eventId: capture.eventId,
    captureId: capture.id,
    ...fields,
  });
  await files.prioritizeUpload(capture.id);
  return shareId;
};

/**
 * Queues an email or a text to a normalized `recipient`, and returns the share's id.
 * `consentText` is the wording that the guest ticked, or null, which saves no contact.
 */
export const queueShare = async (
  workspace,
  { capture, channel, recipient, consentText, source },
) => {
  const hasConsent = consentText !== null;
  if (hasConsent) {
    await workspace.store.createRecord('contact', {
      eventId: capture.eventId,
      [channel === 'email' ? 'email' : 'phone']: recipient,
      consentAt: workspace.clock.getServerTime(),
      consentText,
      source,
    });
  }
  return createShare(workspace, capture, {
    channel,
    recipient,
    hasConsent,
    source,
    status: 'queued',
  });
};

/** Opens the composer for a queued text. Resolves to false if the text is still queued. */
export const composeText = async ({ store, smsComposer }, { shareId, recipient, message }) => {
  if (!(await smsComposer.isAvailable())) {
    return false;
  }
  // The composer rejects on iOS when sending fails, and on Android when no messaging app is set.
  const result = await smsComposer.composeMessage(recipient, message).catch(() => 'failed');
  // Android reports "unknown" whether or not the message was sent.
  const isSent = result === 'sent' || result === 'unknown';
  if (isSent) {
    await store.updateRecord('share', shareId, { status: 'sent' });
  }
  return isSent;
};

/** Opens the share sheet for the local file at `uri`. Resolves to whether it was shared. */
export const shareNearby = async (workspace, { shareSheet, capture, uri, source }) => {
  const isShared = await shareSheet.shareFile({ uri, mimeType: getMimeType(uri) });
  if (isShared) {
    await createShare(workspace, capture, { channel: 'nearby', source, status: 'sent' });
  }
  return isShared;
};
