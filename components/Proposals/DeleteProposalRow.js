import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import ListRow from '../Common/ListRow';

const DeleteProposalRow = ({ proposalId, warning, onDeleted }) => {
  const { store } = useWorkspace();
  const { confirmAction } = useFeedback();

  const [deleteProposal] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this proposal?',
      message: warning,
      confirmLabel: 'Delete proposal',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('proposal', proposalId);
      onDeleted();
    }
  });

  return <ListRow icon="trash-outline" tone="danger" title="Delete" onPress={deleteProposal} />;
};

export default DeleteProposalRow;
