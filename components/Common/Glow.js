import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';

const RADIUS = 380;

const Glow = ({ color = colors.accent }) => {
  const gradientId = `glow${useId().replace(/\W/g, '')}`;
  return (
    <View style={styles.glow}>
      <Svg width={RADIUS} height={RADIUS}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={RADIUS}
            cy={0}
            r={RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={RADIUS} height={RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

export default Glow;
