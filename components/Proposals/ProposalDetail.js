import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import OfflineBanner from '../Common/OfflineBanner';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import OpenEventButton from './ProposalDetail/OpenEventButton';
import ProposalSections from './ProposalDetail/ProposalSections';
import { useProposalDetail } from './ProposalDetail/useProposalDetail';

const ProposalDetail = ({ navigation, route }) => {
  const { detailQuery, proposal, openPreview } = useProposalDetail(route.params.proposalId);

  return (
    <Screen
      title="Proposal"
      onBack={navigation.goBack}
      actions={proposal && <IconButton icon="eye-outline" label="Preview" onPress={openPreview} />}
      footer={proposal?.bookedEventId && <OpenEventButton eventId={proposal.bookedEventId} />}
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
        {(detail) => (
          <ProposalSections
            {...detail}
            onDuplicate={() => navigation.replace('ProposalBuilder', { initialFields: proposal })}
            onDeleted={navigation.goBack}
          />
        )}
      </QueryResult>
    </Screen>
  );
};

export default ProposalDetail;
