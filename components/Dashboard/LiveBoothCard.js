import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  checkBattery,
  checkPrinter,
  checkStorage,
  checkUnsentItems,
} from '../../tools/booth/deviceChecks';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { formatAge } from '../../tools/dates';
import { joinDetails } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Grid from '../Common/Grid';
import Icon from '../Common/Icon';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';

// A booth reports every minute.
const MAX_REPORT_AGE_MS = 3 * 60 * 1000;

const ACTIVITY_BADGES = {
  open: { label: 'Open', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  outside_hours: { label: 'Closed', tone: 'textMuted' },
  finished: { label: 'Finished', tone: 'textMuted' },
  storage_full: { label: 'Storage full', tone: 'danger' },
  camera_unavailable: { label: 'No camera', tone: 'danger' },
};
const SILENT_BADGE = { label: 'No signal', tone: 'danger' };
const NO_PRINTS = { detail: 'No prints', isPassed: true };

const Reading = ({ icon, detail, isPassed }) => {
  const tone = isPassed ? 'textSecondary' : 'warning';
  return (
    <View style={styles.reading}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.readingText}>
        {detail}
      </AppText>
    </View>
  );
};

const LiveBoothCard = ({ status, now, readingColumnCount }) => {
  const navigation = useNavigation();
  const event = useRecord('event', status.eventId).data;
  const isSilent = Date.parse(now) - Date.parse(status.lastSeenAt) > MAX_REPORT_AGE_MS;

  return (
    <ListCard style={styles.card}>
      <ListRow
        title={event?.name}
        subtitle={joinDetails(status.deviceLabel, `seen ${formatAge(status.lastSeenAt)}`)}
        trailing={<Badge {...(isSilent ? SILENT_BADGE : ACTIVITY_BADGES[status.activity])} />}
        onPress={() => navigation.navigate('EventDetail', { eventId: status.eventId })}
      />
      <View style={styles.readings}>
        <Grid columnCount={readingColumnCount}>
          <Reading icon="battery-half-outline" {...checkBattery(status)} />
          <Reading icon="server-outline" {...checkStorage(status)} />
          <Reading
            icon="print-outline"
            {...(status.printerState ? checkPrinter(status) : NO_PRINTS)}
          />
          <Reading icon="cloud-upload-outline" {...checkUnsentItems(status)} />
        </Grid>
      </View>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  readings: { paddingVertical: spacing.lg },
  reading: { flexDirection: 'row', gap: spacing.sm },
  readingText: { flex: 1 },
});

export default LiveBoothCard;
