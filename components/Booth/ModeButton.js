import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { useGuest } from '../Guest/GuestContext';

export const MODE_BUTTON_WIDTHS = { phone: 90, tablet: 124 };
const DIAMETERS = { phone: 72, tablet: 100 };

const ModeButton = ({ modeId, isHighlighted, ...props }) => {
  const { translate } = useGuest();
  const deviceKind = useScreenSize().isTablet ? 'tablet' : 'phone';
  const diameter = DIAMETERS[deviceKind];
  const { icon } = CAPTURE_MODES[modeId];

  return (
    <Touchable style={[styles.button, { minWidth: MODE_BUTTON_WIDTHS[deviceKind] }]} {...props}>
      <View style={[styles.halo, isHighlighted && styles.visibleHalo]}>
        <View
          style={[
            styles.circle,
            isHighlighted && styles.highlightedCircle,
            { width: diameter, height: diameter },
          ]}
        >
          <Icon
            name={isHighlighted ? icon : `${icon}-outline`}
            size={diameter * 0.42}
            tone={isHighlighted ? 'background' : 'text'}
          />
        </View>
      </View>
      <AppText variant="guestLabel">{translate(`booth.modes.${modeId}`)}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  halo: { padding: 3, borderWidth: 4, borderColor: colors.transparent, borderRadius: radii.pill },
  visibleHalo: { borderColor: applyOpacity(colors.white, 0.35) },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: applyOpacity(colors.white, 0.35),
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.white, 0.14),
  },
  highlightedCircle: { backgroundColor: colors.white },
});

export default ModeButton;
