import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';

/** Returns `sendInvitation({name, email})`, which resolves to the invited user. */
export const useSendInvitation = () => {
  const { api, sync } = useWorkspace();
  const { showToast } = useFeedback();
  return async (invitation) => {
    const user = await api.operators.inviteOperator(invitation);
    await sync.syncRecords();
    showToast(`Invitation sent to ${user.invitedEmail}`);
    return user;
  };
};
