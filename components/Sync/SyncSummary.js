import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatAge } from '../../tools/dates';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconTile from '../Common/IconTile';

const SyncSummary = ({ summary: { icon, tone, label, lastSyncAt } }) => (
  <Card style={styles.card}>
    <IconTile icon={icon} tone={tone} size={56} />
    <View style={styles.text}>
      <AppText role="heading" variant="heading">
        {label}
      </AppText>
      <AppText variant="caption" tone="textMuted">
        {lastSyncAt ? `Last synced ${formatAge(lastSyncAt)}` : 'Not synced since the app opened'}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});

export default SyncSummary;
