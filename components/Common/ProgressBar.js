import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

const ProgressBar = ({ fraction, label, color = colors.accent }) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(fraction * 100)}
    style={styles.track}
  >
    <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});

export default ProgressBar;
