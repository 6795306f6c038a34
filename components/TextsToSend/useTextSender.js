import { useEffect, useState } from 'react';
import { formatPhone } from '../../tools/addresses';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import { useSession } from '../../tools/contexts/SessionContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { listRecords } from '../../tools/database/records';
import { QUEUED_TEXTS, sendQueuedTexts } from '../../tools/unsentWork/queuedTexts';

/** `canText` is null until the composer has reported its availability. */
export const useTextSender = () => {
  const { database, store } = useWorkspace();
  const { smsComposer } = useServices();
  const { publicBaseUrl } = useSession().profile;
  const { confirmAction } = useFeedback();
  const [canText, setCanText] = useState(null);

  useEffect(() => {
    smsComposer.isAvailable().then(setCanText, () => setCanText(false));
  }, [smsComposer]);

  const confirmSent = ({ recipient }) =>
    confirmAction({
      title: 'Did you send it?',
      message: `Your messages app doesn’t tell us whether the text to ${formatPhone(recipient)} went out.`,
      confirmLabel: 'Yes, I sent it',
      cancelLabel: 'No, keep it in the list',
    });

  const [sendTexts, isSending] = useAction(async (query) => {
    const shareIds = (await listRecords(database, 'share', query)).map(({ id }) => id);
    await sendQueuedTexts({ database, store, smsComposer, publicBaseUrl, confirmSent }, shareIds);
  });

  return {
    canText,
    isSending,
    sendText: ({ id }) => sendTexts({ where: { ...QUEUED_TEXTS.where, id } }),
    sendAllTexts: () => sendTexts(QUEUED_TEXTS),
  };
};
