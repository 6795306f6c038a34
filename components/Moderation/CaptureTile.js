import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { colors, radii, spacing } from '../../constants/theme';
import { isApproved } from '../../tools/galleries/approval';
import { hasMedia } from '../../tools/galleries/captureMedia';
import AppText from '../Common/AppText';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { describeVisibility } from './describeVisibility';

/** Opens the capture. With `isSelected` true or false, it is a checkbox instead. */
const CaptureTile = ({ event, capture, isSelected, onToggle }) => {
  const navigation = useNavigation();
  const isSelectable = isSelected !== undefined;
  const isHidden = !isApproved(capture, event) || !hasMedia(capture);
  const { icon, title } = describeVisibility(capture, event);
  const openCapture = () => navigation.navigate('CaptureDetail', { event, captureId: capture.id });

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      label={`${CAPTURE_MODES[capture.mode].label}, ${title.toLowerCase()}`}
      aria-checked={isSelected}
      onPress={isSelectable ? onToggle : openCapture}
      onLongPress={onToggle}
    >
      <CaptureThumbnail
        capture={capture}
        style={[isHidden && styles.dimmed, isSelected && styles.selected]}
      />
      {isHidden && (
        <View style={[styles.badge, styles.visibility]}>
          <Icon name={icon} size={14} tone="warning" />
          <AppText variant="captionStrong" tone="warning">
            {title}
          </AppText>
        </View>
      )}
      {isSelectable && (
        <View style={[styles.badge, styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon name="checkmark" size={18} tone="text" />}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
  selected: { borderWidth: 3, borderColor: colors.accent },
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  visibility: {
    bottom: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  checkbox: {
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colors.white,
  },
  checked: { backgroundColor: colors.buttonFill },
});

export default CaptureTile;
