import { formatPhone } from '../../tools/addresses';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatAge } from '../../tools/dates';
import { joinLines } from '../../tools/formatting';
import ActionCard from '../Common/ActionCard';
import CaptureListRow from '../Common/CaptureListRow';

const TextCard = ({ share, canSend, onSend }) => {
  const event = useRecord('event', share.eventId).data;
  const capture = useRecord('capture', share.captureId).data;
  const { store } = useWorkspace();
  const { confirmAction } = useFeedback();
  const phoneNumber = formatPhone(share.recipient);

  const [discardText] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Discard this text?',
      message: 'The guest won’t get it. Their photo stays in the event.',
      confirmLabel: 'Discard text',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('share', share.id);
    }
  });

  return (
    <ActionCard
      actions={[
        {
          icon: 'trash-outline',
          title: 'Discard',
          label: `Discard the text to ${phoneNumber}`,
          onPress: discardText,
        },
        canSend && {
          icon: 'send-outline',
          title: 'Send',
          label: `Send to ${phoneNumber}`,
          onPress: () => onSend(share),
        },
      ]}
    >
      <CaptureListRow
        capture={capture}
        icon="chatbubble-outline"
        title={phoneNumber}
        subtitle={joinLines(event?.name, formatAge(share.createdAt))}
      />
    </ActionCard>
  );
};

export default TextCard;
