import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { listEventsUsingDesign } from '../../tools/designs/designDeletion';
import { formatCount } from '../../tools/formatting';
import AppText from '../Common/AppText';
import ListCard from '../Common/ListCard';
import Section from '../Common/Section';
import EventRow from '../Events/EventRow';

const MAX_LISTED_EVENT_COUNT = 5;

/** The latest events that an edit of the owner's design with `designId` would change. */
const DesignEvents = ({ designId }) => {
  const { data: events } = useLiveQuery(['event'], designId, (database) =>
    listEventsUsingDesign(database, designId),
  );
  if (!events) {
    return null;
  }
  return events.length === 0 ? (
    <AppText tone="textMuted">No event uses this design yet.</AppText>
  ) : (
    <Section overline={`Used by ${formatCount(events.length, 'event')}`}>
      <ListCard>
        {events.slice(0, MAX_LISTED_EVENT_COUNT).map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </ListCard>
    </Section>
  );
};

export default DesignEvents;
