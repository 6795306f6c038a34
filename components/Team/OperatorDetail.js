import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import EventAssignments from './EventAssignments';
import MemberRow from './MemberRow';
import { useSendInvitation } from './useSendInvitation';

const OperatorDetail = ({ operator }) => {
  const { api, sync } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const [sendInvitation, isSending] = useAction(useSendInvitation());

  const [removeOperator, isRemoving] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Remove this operator?',
      message: `${operator.name} loses access at once. Their uploaded photos stay with you. Photos still on their device can only upload if you invite the same email again.`,
      confirmLabel: 'Remove operator',
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.operators.removeOperator(operator.id);
      await sync.syncRecords();
      showToast(`${operator.name} was removed`);
    }
  });

  return (
    <>
      <ListCard>
        <MemberRow user={operator} />
        {operator.invitedEmail && (
          <ListRow
            icon="mail-outline"
            title="Send the invitation again"
            subtitle="The earlier link stops working."
            disabled={isSending}
            onPress={() => sendInvitation({ name: operator.name, email: operator.invitedEmail })}
          />
        )}
      </ListCard>
      <EventAssignments operator={operator} />
      <ListCard>
        <ListRow
          icon="person-remove-outline"
          tone="danger"
          title="Remove from team"
          disabled={isRemoving}
          onPress={removeOperator}
        />
      </ListCard>
    </>
  );
};

export default OperatorDetail;
