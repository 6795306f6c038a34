import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import { useMountProgress } from '../Common/useMountProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 47, strokeWidth: 4 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Empties over one second; remount it with a `key` for each number. */
const CountdownRing = ({ seconds, diameter }) => {
  const progress = useMountProgress(1000, Easing.linear);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * progress.value,
  }));

  return (
    <View
      role="timer"
      aria-live="assertive"
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg viewBox="0 0 100 100" width={diameter} height={diameter}>
          <Circle
            {...RING}
            fill={applyOpacity(colors.background, 0.5)}
            stroke={applyOpacity(colors.white, 0.2)}
          />
          <AnimatedCircle
            {...RING}
            fill="none"
            stroke={colors.white}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{
          fontSize: diameter * 0.56,
          lineHeight: diameter * 0.72,
          marginTop: -diameter * 0.06,
        }}
      >
        {seconds}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', marginTop: spacing.lg },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});

export default CountdownRing;
