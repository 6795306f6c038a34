import moment from 'moment-timezone';
import { useAccount, useIsOwner } from '../tools/contexts/AccountContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { getToday } from '../tools/dates';
import { loadEventOverview } from '../tools/events/overview';
import HeroLayout from './Common/HeroLayout';
import LowSpaceBanner from './Common/LowSpaceBanner';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import Section from './Common/Section';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import LiveBooths from './Dashboard/LiveBooths';
import NextEventCard from './Dashboard/NextEventCard';
import NoEventCard from './Dashboard/NoEventCard';
import SyncIndicator from './Dashboard/SyncIndicator';
import TextsToSendBanner from './Dashboard/TextsToSendBanner';
import UpcomingEvents from './Dashboard/UpcomingEvents';
import Checklist from './Help/Checklist';
import NewInquiries from './Inquiries/NewInquiries';
import AreaTiles from './More/AreaTiles';
import ProposalCounts from './Proposals/ProposalCounts';

const Dashboard = ({ navigation }) => {
  const account = useAccount();
  const isOwner = useIsOwner();
  const today = getToday(account.timeZone);
  const overviewQuery = useLiveQuery(['event'], today, (database) =>
    loadEventOverview(database, today),
  );
  const [nextEvent, ...laterEvents] = overviewQuery.data?.events ?? [];
  const isFirstEvent = overviewQuery.data?.eventCount === 0;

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
      <HeroLayout
        hero={
          <QueryResult query={overviewQuery}>
            {() =>
              nextEvent ? (
                <NextEventCard event={nextEvent} />
              ) : (
                <NoEventCard isFirstEvent={isFirstEvent} />
              )
            }
          </QueryResult>
        }
        first={
          (isOwner || laterEvents.length > 0) && (
            <>
              {isOwner && isFirstEvent && <Checklist isCollapsible />}
              {isOwner && <ProposalCounts />}
              {isOwner && <NewInquiries />}
              {laterEvents.length > 0 && <UpcomingEvents events={laterEvents} />}
            </>
          )
        }
        second={
          <Section title="Shortcuts">
            <AreaTiles screenNames={['Portfolio', 'Contacts', 'Analytics', 'Help']} />
          </Section>
        }
      />
    </Screen>
  );
};

export default Dashboard;
