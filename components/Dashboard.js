import moment from 'moment-timezone';
import { useAccount, useIsOwner } from '../tools/contexts/AccountContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { getToday } from '../tools/dates';
import { loadEventOverview } from '../tools/events/overview';
import { useScreenSize } from '../tools/screenSize';
import HeroLayout from './Common/HeroLayout';
import LowSpaceBanner from './Common/LowSpaceBanner';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import LiveBooths from './Dashboard/LiveBooths';
import NextEventCard from './Dashboard/NextEventCard';
import NoEventCard from './Dashboard/NoEventCard';
import SyncIndicator from './Dashboard/SyncIndicator';
import TextsToSendBanner from './Dashboard/TextsToSendBanner';
import UpcomingEvents from './Dashboard/UpcomingEvents';
import NewInquiries from './Inquiries/NewInquiries';
import AreaTiles from './More/AreaTiles';
import ProposalCounts from './Proposals/ProposalCounts';

const Dashboard = ({ navigation }) => {
  const account = useAccount();
  const isOwner = useIsOwner();
  const { isWide } = useScreenSize();
  const today = getToday(account.timeZone);
  const overviewQuery = useLiveQuery(['event'], today, (database) =>
    loadEventOverview(database, today),
  );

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
          <HeroLayout
            hero={
              nextEvent ? (
                <NextEventCard event={nextEvent} />
              ) : (
                <NoEventCard isFirstEvent={eventCount === 0} />
              )
            }
            first={
              isOwner && (
                <>
                  <ProposalCounts />
                  <NewInquiries />
                </>
              )
            }
            second={laterEvents.length > 0 && <UpcomingEvents events={laterEvents} />}
          />
        )}
      </QueryResult>
      <AreaTiles
        screenNames={['Portfolio', 'Contacts', 'Analytics', 'Help']}
        columnCount={isWide ? 4 : 2}
      />
    </Screen>
  );
};

export default Dashboard;
