import moment from 'moment-timezone';
import { useAccount, useIsOwner } from '../tools/contexts/AccountContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { countRecords, listRecords } from '../tools/database/records';
import { getToday } from '../tools/dates';
import Columns from './Common/Columns';
import LowSpaceBanner from './Common/LowSpaceBanner';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import BookingSummary from './Dashboard/BookingSummary';
import LiveBooths from './Dashboard/LiveBooths';
import NextEventCard from './Dashboard/NextEventCard';
import NoEventCard from './Dashboard/NoEventCard';
import SyncIndicator from './Dashboard/SyncIndicator';
import TextsToSendBanner from './Dashboard/TextsToSendBanner';
import UpcomingEvents from './Dashboard/UpcomingEvents';
import AreaTiles from './More/AreaTiles';

const MAX_EVENT_COUNT = 5;

const loadOverview = async (database, today) => {
  const filters = [
    { status: 'live' },
    { status: 'scheduled', date: { from: today } },
    { status: 'draft' },
  ];
  const groups = await Promise.all(
    filters.map((where) =>
      listRecords(database, 'event', { where, orderBy: 'date', limit: MAX_EVENT_COUNT }),
    ),
  );
  return {
    events: groups.flat().slice(0, MAX_EVENT_COUNT),
    eventCount: await countRecords(database, 'event'),
  };
};

const Dashboard = ({ navigation }) => {
  const account = useAccount();
  const isOwner = useIsOwner();
  const today = getToday(account.timeZone);
  const overviewQuery = useLiveQuery(['event'], today, (database) => loadOverview(database, today));

  return (
    <Screen
      overline={moment(today).format('dddd, MMMM D')}
      title={account.businessName}
      actions={<SyncIndicator />}
      refreshControl={useSyncRefreshControl()}
    >
      <OfflineBanner />
      <LowSpaceBanner onFreeUp={() => navigation.navigate('Storage')} />
      {isOwner && <TextsToSendBanner />}
      {isOwner && <LiveBooths />}
      <QueryResult query={overviewQuery}>
        {({ events: [nextEvent, ...laterEvents], eventCount }) => (
          <Columns
            first={
              nextEvent ? (
                <NextEventCard event={nextEvent} />
              ) : (
                <NoEventCard isFirstEvent={eventCount === 0} />
              )
            }
            second={
              <>
                {isOwner && <BookingSummary />}
                {laterEvents.length > 0 && <UpcomingEvents events={laterEvents} />}
              </>
            }
          />
        )}
      </QueryResult>
      <AreaTiles screenNames={['Portfolio', 'Contacts', 'Analytics', 'Help']} />
    </Screen>
  );
};

export default Dashboard;
