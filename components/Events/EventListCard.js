import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Touchable from '../Common/Touchable';
import { describeDateAndVenue } from './describeEvent';
import EventCover from './EventCover';
import EventStatusBadge from './EventStatusBadge';
import EventThumbnail from './EventThumbnail';

const THUMBNAIL_SIZE = 92;

/** An item of the Events list: under its cover on a tablet, and beside a thumbnail on a phone. */
const EventListCard = ({ event }) => {
  const navigation = useNavigation();
  const { isTablet } = useScreenSize();

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.grow}
    >
      <Card style={[styles.grow, !isTablet && styles.row]}>
        {isTablet ? (
          <EventCover event={event} />
        ) : (
          <EventThumbnail event={event} size={THUMBNAIL_SIZE} />
        )}
        <View style={[styles.text, !isTablet && styles.rowText]}>
          <AppText variant="heading" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText variant="caption" tone="textMuted" numberOfLines={2} style={styles.details}>
            {describeDateAndVenue(event)}
          </AppText>
          <EventStatusBadge event={event} />
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flexGrow: 1, alignItems: 'flex-start' },
  rowText: { flex: 1 },
  details: { flexGrow: 1, marginBottom: spacing.sm },
});

export default EventListCard;
