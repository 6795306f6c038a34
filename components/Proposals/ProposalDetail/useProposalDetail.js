import { openBrowserAsync } from 'expo-web-browser';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../../../tools/contexts/useLiveQuery';
import { getServerRecord, listRecords } from '../../../tools/database/records';

// The server's record is what the client sees; it excludes an edit that arrived after sending.
const loadDetail = async (database, proposalId) => {
  const proposal = await getServerRecord(database, 'proposal', proposalId);
  const payments = await listRecords(database, 'recordedPayment', {
    where: { proposalId },
    orderBy: 'receivedOn',
  });
  return proposal && { proposal, payments };
};

/** `detailQuery` has `{proposal, payments}`, or null once the proposal is deleted. */
export const useProposalDetail = (proposalId) => {
  const detailQuery = useLiveQuery(['proposal', 'recordedPayment'], proposalId, (database) =>
    loadDetail(database, proposalId),
  );
  const proposal = detailQuery.data?.proposal;
  const [openPreview] = useAction(() => openBrowserAsync(proposal.previewUrl));
  return { detailQuery, proposal, openPreview };
};
