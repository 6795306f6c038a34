import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFreeSpace } from '../../tools/contexts/useFreeSpace';
import { formatByteSize } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Section from '../Common/Section';

const UsageSummary = ({ totalBytes, removableBytes, unsentBytes }) => {
  const { freeBytes } = useFreeSpace();
  const segments = [
    { label: 'Backed up, safe to remove', color: colors.success, byteCount: removableBytes },
    { label: 'Only on this device', color: colors.warning, byteCount: unsentBytes },
    {
      label: 'Needed to work offline',
      color: colors.accent,
      byteCount: totalBytes - removableBytes - unsentBytes,
    },
  ];

  return (
    <Section overline="This device">
      <Card>
        <View>
          <AppText variant="title">{formatByteSize(totalBytes)}</AppText>
          <AppText tone="textMuted">used by Boothlight · {formatByteSize(freeBytes)} free</AppText>
        </View>
        <View aria-hidden style={styles.bar}>
          {segments.map(({ label, color, byteCount }) => (
            <View key={label} style={{ flexGrow: byteCount, backgroundColor: color }} />
          ))}
        </View>
        {segments.map(({ label, color, byteCount }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText tone="textSecondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="bodyStrong">{formatByteSize(byteCount)}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 12,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
});

export default UsageSummary;
