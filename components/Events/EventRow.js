import { useNavigation } from '@react-navigation/native';
import ListRow from '../Common/ListRow';
import { describeDateAndVenue } from './describeEvent';
import EventStatusBadge from './EventStatusBadge';
import EventThumbnail from './EventThumbnail';

const EventRow = ({ event }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<EventThumbnail event={event} />}
      title={event.name}
      subtitle={describeDateAndVenue(event)}
      trailing={<EventStatusBadge event={event} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
};

export default EventRow;
