import { useNavigation } from '@react-navigation/native';
import ListCard from '../Common/ListCard';
import Section from '../Common/Section';
import EventRow from '../Events/EventRow';

const UpcomingEvents = ({ events }) => {
  const navigation = useNavigation();
  return (
    <Section title="Coming up" actionTitle="See all" onAction={() => navigation.navigate('Events')}>
      <ListCard>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </ListCard>
    </Section>
  );
};

export default UpcomingEvents;
