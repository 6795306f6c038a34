import { CLOSED_STATUSES } from '../../../constants/proposals';
import { useAction, useFeedback } from '../../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../../tools/contexts/useServerCalls';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import DeleteProposalRow from '../DeleteProposalRow';
import { useProposalEmail } from './useProposalEmail';

const ProposalActions = ({ proposal, onDuplicate, onDeleted }) => {
  const { callAndPull } = useServerCalls();
  const { confirmAction, showToast } = useFeedback();
  const [sendEmail, isSending] = useProposalEmail(proposal);

  const [replaceLink] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Replace the link?',
      message: 'The link your client has now will stop working, so send them the new one.',
      confirmLabel: 'Replace link',
    });
    if (isConfirmed) {
      await callAndPull((api) => api.proposals.regenerateProposalLink(proposal.id));
      showToast('Link replaced');
    }
  });

  return (
    <ListCard>
      {proposal.clientEmail && !CLOSED_STATUSES.includes(proposal.status) && (
        <ListRow
          icon="mail-outline"
          title={proposal.emailedAt ? 'Email again' : 'Send by email'}
          subtitle={proposal.clientEmail}
          disabled={isSending}
          onPress={sendEmail}
        />
      )}
      <ListRow
        icon="copy-outline"
        title="Duplicate"
        subtitle="A sent proposal can’t be edited, but its copy can."
        onPress={onDuplicate}
      />
      <ListRow icon="refresh-outline" title="Replace link" onPress={replaceLink} />
      <DeleteProposalRow
        proposalId={proposal.id}
        warning={
          proposal.acceptedAt
            ? 'You lose the signed terms and the payment history, and your client’s link stops working. No payment is refunded and no event is deleted.'
            : 'Your client’s link will stop working.'
        }
        onDeleted={onDeleted}
      />
    </ListCard>
  );
};

export default ProposalActions;
