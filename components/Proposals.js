import { useState } from 'react';
import { PROPOSAL_STATUSES } from '../constants/proposals';
import { usePagedRecords } from '../tools/contexts/useLiveQuery';
import { buildStatusQuery } from '../tools/proposals/queries';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import IconButton from './Common/IconButton';
import OfflineBanner from './Common/OfflineBanner';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import TopTabs from './Common/TopTabs';
import ProposalList from './Proposals/ProposalList';

const FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(PROPOSAL_STATUSES).map(([value, { label }]) => ({ value, label })),
];

/** Route params: `status` selects a tab. */
const Proposals = ({ navigation, route }) => {
  const [search, setSearch] = useState('');
  const status = route.params?.status ?? null;
  const proposalsQuery = usePagedRecords(
    'proposal',
    status && !search ? buildStatusQuery(status) : { search },
  );
  const openBuilder = () => navigation.navigate('ProposalBuilder');

  return (
    <Screen
      title="Proposals"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="file-tray-outline"
            label="Inquiries"
            onPress={() => navigation.navigate('Inquiries')}
          />
          <Button icon="add" title="New" label="New proposal" onPress={openBuilder} />
        </>
      }
    >
      <OfflineBanner message="You can write drafts, and send them when you reconnect." />
      <SearchField label="Search proposals" value={search} onChange={setSearch} />
      {!search && (
        <TopTabs
          options={FILTERS}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      )}
      <ProposalList
        query={proposalsQuery}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="No proposals match"
              message="Search by client name, email or venue."
            />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={status ? `No ${status} proposals` : 'Win your next booking'}
              message="Send a price your client can accept from their phone. The event is then scheduled for you."
              actionTitle="Create proposal"
              onAction={openBuilder}
            />
          )
        }
      />
    </Screen>
  );
};

export default Proposals;
