import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, sizes } from '../../../constants/theme';
import Touchable from '../../Common/Touchable';

/** `iconPath` is an SVG path in a 24 by 24 box, because Ionicons has no alignment icons. */
const ControlButton = ({ iconPath, isActive, ...props }) => (
  <Touchable aria-checked={isActive} style={[styles.button, isActive && styles.active]} {...props}>
    <Svg width={24} height={24}>
      <Path
        d={iconPath}
        fill="none"
        stroke={isActive ? colors.background : colors.textSecondary}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  active: { backgroundColor: colors.white },
});

export default ControlButton;
