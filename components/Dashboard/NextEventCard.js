import { useNavigation } from '@react-navigation/native';
import EventCard from '../Events/EventCard';
import StartBoothButton from '../Events/StartBoothButton';

const NextEventCard = ({ event }) => {
  const navigation = useNavigation();
  return (
    <EventCard
      isHero
      event={event}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <StartBoothButton event={event} />
    </EventCard>
  );
};

export default NextEventCard;
