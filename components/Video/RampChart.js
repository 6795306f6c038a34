import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { buildTimeline } from '../../tools/video/timeline';

const RECORDING_S = 10;
const MAX_RATE = 3;

export const buildSampleTimeline = (speedRamps) =>
  buildTimeline({ speedRamps, recordingS: RECORDING_S });

export const getSegmentColor = ({ rate }) =>
  [colors.warning, colors.white, colors.accent][Math.sign(rate) + 1];

const getBarStyle = ({ rate, durationS }) => ({
  flexGrow: durationS,
  height: `${12 + 88 * Math.min(1, Math.abs(rate) / MAX_RATE) ** 0.8}%`,
  backgroundColor: getSegmentColor({ rate }),
});

/** Speed over time: taller is faster, amber is reversed and white is a freeze. */
const RampChart = ({ speedRamps, style }) => (
  <View aria-hidden style={[styles.chart, style]}>
    {buildSampleTimeline(speedRamps).map((segment, index) => (
      <View key={index} style={[styles.bar, getBarStyle(segment)]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chart: {
    width: 76,
    height: 44,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { borderRadius: 2 },
});

export default RampChart;
