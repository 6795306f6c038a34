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
      <View style={styles.titleRow}>
        <AppText variant="subtitle" style={styles.name}>
          {event.name}
        </AppText>
        <EventStatusBadge event={event} />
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
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  name: { flex: 1 },
});

export default EventCard;
