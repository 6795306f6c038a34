import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { joinDetails } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Section from '../Common/Section';
import RampChart, { buildSampleTimeline, getSegmentColor } from './RampChart';

const describeSpeed = (rate) => {
  if (rate === 0) {
    return 'Freeze';
  }
  if (rate < 0) {
    return 'Rewind';
  }
  return ['Slow motion', 'Real time', 'Fast forward'][Math.sign(rate - 1) + 1];
};

const describeSegment = ({ rate, ramp: { hasFlash, startZoom, endZoom } }) =>
  joinDetails(
    describeSpeed(rate),
    ![0, 1].includes(Math.abs(rate)) && `${Math.abs(rate)}×`,
    hasFlash && 'Flash',
    startZoom !== endZoom && (endZoom > startZoom ? 'Zoom in' : 'Zoom out'),
  );

/** The chart of `speedRamps`, and each of its steps in words. */
const RampSteps = ({ speedRamps }) => (
  <Section overline="Step by step">
    <Card>
      <RampChart speedRamps={speedRamps} style={styles.chart} />
      {buildSampleTimeline(speedRamps).map((segment, index) => (
        <View key={index} style={styles.step}>
          <View style={[styles.dot, { backgroundColor: getSegmentColor(segment) }]} />
          <AppText tone="textSecondary" style={styles.description}>
            {describeSegment(segment)}
          </AppText>
        </View>
      ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  chart: { width: '100%', height: 96, gap: spacing.xs, padding: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  description: { flex: 1 },
});

export default RampSteps;
