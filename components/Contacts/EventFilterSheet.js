import { useRecords } from '../../tools/contexts/useLiveQuery';
import SelectSheet from '../Common/SelectSheet';
import { describeDateAndVenue } from '../Events/describeEvent';

/** Its `value` is an event's id, or null for all events. */
const EventFilterSheet = (props) => {
  const { data: events = [] } = useRecords('event', { orderBy: '-date' });
  const options = events.map((event) => ({
    value: event.id,
    label: event.name,
    detail: describeDateAndVenue(event),
  }));
  return (
    <SelectSheet
      title="Event"
      options={[{ value: null, label: 'All events' }, ...options]}
      {...props}
    />
  );
};

export default EventFilterSheet;
