import { useAction, useFeedback } from '../../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../../tools/contexts/useServerCalls';

/** Returns `[sendEmail, isSending]` for a proposal that is already sent. */
export const useProposalEmail = (proposal) => {
  const { callAndPull } = useServerCalls();
  const { showToast } = useFeedback();
  return useAction(async () => {
    await callAndPull((api) => api.proposals.resendProposal(proposal.id));
    showToast(`On its way to ${proposal.clientEmail}`);
  });
};
