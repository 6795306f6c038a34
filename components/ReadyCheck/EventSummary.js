import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import DesignPreview from '../DesignCanvas/DesignPreview';
import { describeDateAndVenue } from '../Events/describeEvent';
import EventCard from '../Events/EventCard';

const PREVIEW_BOUNDS = { width: 108, height: 72 };

const EventSummary = ({ event, design }) =>
  useScreenSize().isWide ? (
    <EventCard isHero event={event} />
  ) : (
    <View style={styles.row}>
      <DesignPreview design={design} event={event} bounds={PREVIEW_BOUNDS} />
      <View style={styles.text}>
        <AppText variant="subtitle" numberOfLines={2}>
          {event.name}
        </AppText>
        <AppText variant="caption" tone="textMuted" numberOfLines={2}>
          {describeDateAndVenue(event)}
        </AppText>
      </View>
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

export default EventSummary;
