import { useNavigation } from '@react-navigation/native';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import { buildNewEvent } from '../../tools/events/eventRules';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import EmptyState from '../Common/EmptyState';
import EventCover from '../Events/EventCover';

const NoEventCard = ({ isFirstEvent }) => {
  const navigation = useNavigation();
  if (!useIsOwner()) {
    return (
      <Card>
        <EmptyState
          icon="calendar-outline"
          title="Nothing coming up"
          message="Events appear here when the owner assigns them to you."
        />
      </Card>
    );
  }
  return (
    <Card>
      <EventCover isHero event={{ ...buildNewEvent(), name: 'Your event' }} />
      <AppText role="heading" variant="subtitle">
        {isFirstEvent ? 'Create your first event' : 'Plan your next event'}
      </AppText>
      <AppText tone="textMuted">
        All it needs is a name. The design, printing and sharing are ready to go.
      </AppText>
      <Button icon="add" title="Create event" onPress={() => navigation.navigate('EventEditor')} />
    </Card>
  );
};

export default NoEventCard;
