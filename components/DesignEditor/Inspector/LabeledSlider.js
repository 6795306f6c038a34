import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../constants/theme';
import AppText from '../../Common/AppText';

/** `trackColors`, if given, are drawn as a gradient in place of the plain track. */
const LabeledSlider = ({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  trackColors,
  onChange,
  ...props
}) => {
  // The slider counts steps from 1, because it takes a value of 0 to mean "unset".
  const toPosition = (number) => Math.round((number - min) / step) + 1;
  const position = toPosition(clamp(value, min, max));
  const handlePositionChange = (nextPosition) => {
    if (nextPosition !== position) {
      onChange(round(min + (nextPosition - 1) * step, 3));
    }
  };

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="caption" tone="textMuted" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="captionStrong">{valueText}</AppText>
      </View>
      <View style={styles.track}>
        {trackColors && (
          <LinearGradient
            colors={trackColors}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.gradient}
          />
        )}
        <Slider
          accessibilityLabel={label}
          minimumValue={1}
          maximumValue={toPosition(max)}
          step={1}
          value={position}
          onValueChange={handlePositionChange}
          tapToSeek
          thumbTintColor={colors.white}
          minimumTrackTintColor={trackColors ? colors.transparent : colors.accent}
          maximumTrackTintColor={trackColors ? colors.transparent : colors.borderStrong}
          style={styles.slider}
          {...props}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { justifyContent: 'center' },
  gradient: { position: 'absolute', width: '100%', height: 12, borderRadius: radii.pill },
  slider: { height: 34 },
});

export default LabeledSlider;
