import { useState } from 'react';
import { normalizeEmail, normalizePhone } from '../../../tools/addresses';
import { buildTextMessage, composeText, queueShare } from '../../../tools/booth/sharing';
import { useAccount } from '../../../tools/contexts/AccountContext';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useServices } from '../../../tools/contexts/ServicesContext';
import { useSession } from '../../../tools/contexts/SessionContext';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { useGuest } from '../GuestContext';

// `errorKey` and `outcomeKey` are translation keys.
const EMPTY_FORM = { text: '', hasConsent: false, errorKey: null, outcomeKey: null };

export const useRecipientForm = ({ capture, channel }) => {
  const { event, source, isTestMode, translate } = useGuest();
  const { businessName, country } = useAccount();
  const { publicBaseUrl } = useSession().profile;
  const { smsComposer } = useServices();
  const workspace = useWorkspace();
  const [form, setForm] = useState(EMPTY_FORM);
  const updateForm = (fields) => setForm((current) => ({ ...current, errorKey: null, ...fields }));
  const consentText = event.consentText || translate('share.consent', { businessName });

  /** Resolves to whether the share is leaving now, rather than waiting in the queue. */
  const sendShare = async (recipient) => {
    const shareId = await queueShare(workspace, {
      capture,
      channel,
      recipient,
      source,
      consentText: form.hasConsent ? consentText : null,
    });
    if (channel === 'email') {
      return workspace.sync.getStatus().isOnline;
    }
    const message = buildTextMessage({ publicBaseUrl, event, capture });
    // The composer shows the owner's contacts, so a locked booth leaves the text queued.
    return (
      !event.dropOffLock &&
      composeText({ store: workspace.store, smsComposer }, { shareId, recipient, message })
    );
  };

  const [submitForm, isSending] = useAction(
    async () => {
      const recipient =
        channel === 'email' ? normalizeEmail(form.text) : normalizePhone(form.text, country);
      if (!recipient) {
        updateForm({ errorKey: `share.${channel}.invalid` });
        return;
      }
      const isSent = isTestMode || (await sendShare(recipient));
      setForm({ ...EMPTY_FORM, outcomeKey: isSent ? 'share.sent' : 'share.queued' });
    },
    () => updateForm({ errorKey: 'share.failed' }),
  );

  const hasUnsentText = form.text.trim() !== '' && !isSending;
  return { form, consentText, hasUnsentText, isSending, updateForm, submitForm };
};
