import { useState } from 'react';
import { UPCOMING_EVENTS_QUERY } from '../constants/events';
import { useIsOwner } from '../tools/contexts/AccountContext';
import { usePagedRecords } from '../tools/contexts/useLiveQuery';
import { useScreenSize } from '../tools/screenSize';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import ListCard from './Common/ListCard';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import TopTabs from './Common/TopTabs';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import EventRow from './Events/EventRow';

const FILTERS = [
  {
    value: 'upcoming',
    label: 'Upcoming',
    query: UPCOMING_EVENTS_QUERY,
    emptyMessage: 'An event holds a booth’s design, settings and photos.',
  },
  {
    value: 'past',
    label: 'Past',
    query: { where: { status: 'ended' }, orderBy: '-date' },
    emptyMessage: 'Events move here when they end.',
  },
  {
    value: 'archived',
    label: 'Archived',
    query: { where: { status: 'archived' }, orderBy: '-date' },
    emptyMessage: 'Archive an event to tidy it away and keep its photos.',
  },
];

const Events = ({ navigation }) => {
  const { isWide } = useScreenSize();
  const [filterValue, setFilterValue] = useState('upcoming');
  const [search, setSearch] = useState('');
  const filter = FILTERS.find(({ value }) => value === filterValue);
  const eventsQuery = usePagedRecords(
    'event',
    search ? { search, orderBy: '-date' } : filter.query,
  );
  const openEditor = useIsOwner() ? () => navigation.navigate('EventEditor') : undefined;

  return (
    <Screen
      title="Events"
      isScrollable={false}
      actions={
        openEditor && <Button icon="add" title="New" label="New event" onPress={openEditor} />
      }
    >
      <SearchField label="Search events" value={search} onChange={setSearch} />
      {!search && <TopTabs options={FILTERS} value={filterValue} onChange={setFilterValue} />}
      <PagedList
        query={eventsQuery}
        columnCount={isWide ? 2 : 1}
        refreshControl={useSyncRefreshControl()}
        renderItem={(event) => (
          <ListCard>
            <EventRow event={event} />
          </ListCard>
        )}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="No events match"
              message="Search by name or venue."
            />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={`No ${filterValue} events`}
              message={filter.emptyMessage}
              actionTitle="Create event"
              onAction={filterValue === 'upcoming' ? openEditor : undefined}
            />
          )
        }
      />
    </Screen>
  );
};

export default Events;
