import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { getToday } from '../../tools/dates';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Card from '../Common/Card';
import Touchable from '../Common/Touchable';
import { describeDateAndVenue } from './describeEvent';
import EventCover from './EventCover';
import EventStatusBadge from './EventStatusBadge';

const EventCard = ({ event, isHero, onPress, children }) => {
  const today = getToday(useAccount().timeZone);
  const isToday = event.status === 'scheduled' && event.date === today;
  const summary = (
    <>
      <EventCover event={event} isHero={isHero} />
      <View style={styles.heading}>
        <AppText variant="subtitle" numberOfLines={onPress ? 2 : undefined} style={styles.name}>
          {event.name}
        </AppText>
        {isToday ? <Badge label="Today" tone="success" /> : <EventStatusBadge event={event} />}
      </View>
      <AppText variant="caption" tone="textMuted">
        {describeDateAndVenue(event)}
      </AppText>
    </>
  );
  return (
    <Card>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : <View>{summary}</View>}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  // A name that needs the full width moves the badge above it.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.md,
  },
  name: { flexShrink: 1 },
});

export default EventCard;
