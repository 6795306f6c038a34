import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import OfflineBanner from '../Common/OfflineBanner';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import Section from '../Common/Section';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import { describeModes, describePrinting, describeSharing } from './describeEvent';
import EventActions from './EventActions';
import EventActivity from './EventActivity';
import EventAudience from './EventAudience';
import EventCard from './EventCard';
import StartBoothButton from './StartBoothButton';

const EventDetail = ({ navigation, route }) => {
  const eventQuery = useRecord('event', route.params.eventId);
  const event = eventQuery.data;
  const isOwner = useIsOwner();
  const openScreen = (screenName) => navigation.navigate(screenName, { eventId: event.id });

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
                <ListCard>
                  {isOwner && (
                    <ListRow
                      icon="bar-chart-outline"
                      title="Event analytics"
                      onPress={() => openScreen('EventAnalytics')}
                    />
                  )}
                  {isOwner && (
                    <ListRow
                      icon="id-card-outline"
                      title="Event contacts"
                      onPress={() => openScreen('Contacts')}
                    />
                  )}
                  <ListRow
                    icon="print-outline"
                    title="Print queue"
                    onPress={() => openScreen('PrintQueue')}
                  />
                </ListCard>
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
                <Section title="Booth set-up">
                  <ListCard>
                    <ListRow
                      icon="camera-outline"
                      title="Capture"
                      subtitle={describeModes(event)}
                    />
                    <ListRow
                      icon="print-outline"
                      title="Printing"
                      subtitle={describePrinting(event)}
                    />
                    <ListRow
                      icon="share-outline"
                      title="Sharing"
                      subtitle={describeSharing(event)}
                    />
                    <ListRow
                      icon="lock-closed-outline"
                      title="Drop-off lock"
                      subtitle={event.dropOffLock ? 'On' : 'Off'}
                    />
                  </ListCard>
                </Section>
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
