import { openBrowserAsync } from 'expo-web-browser';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { getServerRecord, listRecords } from '../../tools/database/records';
import { hasEmailFailed } from '../../tools/proposals/proposalRules';
import Button from '../Common/Button';
import Columns from '../Common/Columns';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import OfflineBanner from '../Common/OfflineBanner';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import EmailFailure from './ProposalDetail/EmailFailure';
import Payments from './ProposalDetail/Payments';
import ProposalActions from './ProposalDetail/ProposalActions';
import ProposalContents from './ProposalDetail/ProposalContents';
import ProposalSummary from './ProposalDetail/ProposalSummary';
import Timeline from './ProposalDetail/Timeline';

// The server's record is what the client sees; it excludes an edit that arrived after sending.
const loadDetail = async (database, proposalId) => {
  const proposal = await getServerRecord(database, 'proposal', proposalId);
  const payments = await listRecords(database, 'recordedPayment', {
    where: { proposalId },
    orderBy: 'receivedOn',
  });
  return proposal && { proposal, payments };
};

const ProposalDetail = ({ navigation, route }) => {
  const { proposalId } = route.params;
  const detailQuery = useLiveQuery(['proposal', 'recordedPayment'], proposalId, (database) =>
    loadDetail(database, proposalId),
  );
  const { previewUrl, bookedEventId } = detailQuery.data?.proposal ?? {};
  const [openPreview] = useAction(() => openBrowserAsync(previewUrl));

  return (
    <Screen
      title="Proposal"
      onBack={navigation.goBack}
      actions={
        previewUrl && <IconButton icon="eye-outline" label="Preview" onPress={openPreview} />
      }
      footer={
        bookedEventId && (
          <Button
            icon="calendar"
            title="Open event"
            onPress={() => navigation.navigate('EventDetail', { eventId: bookedEventId })}
          />
        )
      }
      refreshControl={useSyncRefreshControl()}
    >
      <OfflineBanner message="Your client’s latest steps appear when you reconnect." />
      <QueryResult
        query={detailQuery}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="This proposal is gone"
            message="It was deleted on another device."
            actionTitle="Go back"
            onAction={navigation.goBack}
          />
        }
      >
        {({ proposal, payments }) => (
          <Columns
            first={
              <>
                {hasEmailFailed(proposal) && <EmailFailure proposal={proposal} />}
                <ProposalSummary proposal={proposal} payments={payments} />
                <Timeline proposal={proposal} />
                <Payments proposal={proposal} payments={payments} />
              </>
            }
            second={
              <>
                <ProposalContents proposal={proposal} />
                <ProposalActions proposal={proposal} />
              </>
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
};

export default ProposalDetail;
