import { useState } from 'react';
import { UPCOMING_EVENTS_QUERY } from '../constants/events';
import { sizes } from '../constants/theme';
import { useIsOwner } from '../tools/contexts/AccountContext';
import { usePagedRecords } from '../tools/contexts/useLiveQuery';
import { useScreenSize } from '../tools/screenSize';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import TopTabs from './Common/TopTabs';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import EventListCard from './Events/EventListCard';

const MIN_CARD_WIDTH = 300;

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
  const { width, isTablet } = useScreenSize();
  const columnCount = isTablet
    ? Math.floor(Math.min(width, sizes.contentWidth) / MIN_CARD_WIDTH)
    : 1;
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
        columnCount={columnCount}
        refreshControl={useSyncRefreshControl()}
        renderItem={(event) => <EventListCard event={event} />}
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
