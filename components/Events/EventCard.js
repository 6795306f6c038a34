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
      <AppText variant="subtitle" numberOfLines={onPress ? 2 : undefined} style={styles.name}>
        {event.name}
      </AppText>
      <View style={styles.detailRow}>
        <AppText variant="caption" tone="textMuted" style={styles.details}>
          {describeDateAndVenue(event)}
        </AppText>
        {isToday ? <Badge label="Today" tone="success" /> : <EventStatusBadge event={event} />}
      </View>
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
  name: { marginTop: spacing.md },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});

export default EventCard;
