import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import Card from '../Common/Card';
import EmptyState from '../Common/EmptyState';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import QueryResult from '../Common/QueryResult';
import Section from '../Common/Section';
import { describeDateAndVenue } from '../Events/describeEvent';
import EventThumbnail from '../Events/EventThumbnail';

const RECENT_EVENTS = {
  where: { status: ['live', 'ended', 'archived'] },
  orderBy: '-date',
  limit: 8,
};

const EventLinks = () => {
  const navigation = useNavigation();
  return (
    <Section title="Recent events">
      <QueryResult
        query={useRecords('event', RECENT_EVENTS)}
        empty={
          <Card>
            <EmptyState
              icon="bar-chart-outline"
              title="No events have run yet"
              message="Start a booth, and its sessions, prints and shares appear here."
            />
          </Card>
        }
      >
        {(events) => (
          <ListCard>
            {events.map((event) => (
              <ListRow
                key={event.id}
                leading={<EventThumbnail event={event} />}
                title={event.name}
                subtitle={describeDateAndVenue(event)}
                onPress={() => navigation.navigate('EventAnalytics', { eventId: event.id })}
              />
            ))}
          </ListCard>
        )}
      </QueryResult>
    </Section>
  );
};

export default EventLinks;
