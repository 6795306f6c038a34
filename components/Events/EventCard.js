import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Touchable from '../Common/Touchable';
import { describeDateAndVenue } from './describeEvent';
import EventCover from './EventCover';
import EventStatusBadge from './EventStatusBadge';

const EventCard = ({ event, onPress, children }) => {
  const summary = (
    <>
      <EventCover event={event} />
      <AppText variant="subtitle" numberOfLines={onPress ? 2 : undefined} style={styles.name}>
        {event.name}
      </AppText>
      <View style={styles.detailRow}>
        <AppText variant="caption" tone="textMuted" style={styles.details}>
          {describeDateAndVenue(event)}
        </AppText>
        <EventStatusBadge event={event} />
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
