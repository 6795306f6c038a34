import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import OfflineBanner from '../Common/OfflineBanner';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import Section from '../Common/Section';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import EventActions from './EventActions';
import EventActivity from './EventActivity';
import EventAudience from './EventAudience';
import EventCard from './EventCard';
import EventRecords from './EventRecords';
import EventSetup from './EventSetup';
import StartBoothButton from './StartBoothButton';

const EventDetail = ({ navigation, route }) => {
  const eventQuery = useRecord('event', route.params.eventId);
  const event = eventQuery.data;
  const isOwner = useIsOwner();

  return (
    <Screen
      title="Event"
      onBack={navigation.goBack}
      actions={
        isOwner &&
        event && (
          <IconButton
            icon="create-outline"
            label="Edit event"
            onPress={() => navigation.navigate('EventEditor', { event })}
          />
        )
      }
      footer={event && event.status !== 'archived' && <StartBoothButton event={event} />}
      refreshControl={useSyncRefreshControl()}
    >
      <OfflineBanner />
      <QueryResult
        query={eventQuery}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="This event is gone"
            message="It was deleted, or is no longer assigned to you."
            actionTitle="Go back"
            onAction={navigation.goBack}
          />
        }
      >
        {() => (
          <Columns
            first={
              <>
                <EventCard event={event} />
                <EventActivity event={event} />
                <EventRecords event={event} />
              </>
            }
            second={
              <>
                {Boolean(event.notes) && (
                  <Section title="Notes for staff">
                    <Card>
                      <AppText selectable tone="textSecondary">
                        {event.notes}
                      </AppText>
                    </Card>
                  </Section>
                )}
                <EventAudience event={event} />
                <EventSetup event={event} />
                {isOwner && <EventActions event={event} />}
              </>
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
};

export default EventDetail;
