import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../constants/theme';
import { getTranslator } from '../../../tools/translations';
import Icon from '../../Common/Icon';
import Touchable from '../../Common/Touchable';

const ControlButton = ({ icon, isCompact, compactStyle, ...props }) => (
  <Touchable style={[styles.target, isCompact ? compactStyle : styles.centered]} {...props}>
    <View style={[styles.centered, styles.circle, isCompact && styles.smallCircle]}>
      <Icon name={icon} size={isCompact ? 13 : 18} tone="text" />
    </View>
  </Touchable>
);

const ClipControls = ({
  isPaused,
  isMuted,
  hasSound,
  isCompact,
  onTogglePause,
  onToggleMute,
  translate = getTranslator(),
}) => (
  <View style={styles.row}>
    <ControlButton
      icon={isPaused ? 'play' : 'pause'}
      label={translate(isPaused ? 'video.play' : 'video.pause')}
      isCompact={isCompact}
      onPress={onTogglePause}
    />
    {hasSound && (
      <ControlButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={translate(isMuted ? 'video.unmute' : 'video.mute')}
        isCompact={isCompact}
        onPress={onToggleMute}
        compactStyle={styles.rightAligned}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: sizes.target, height: sizes.target },
  rightAligned: { alignItems: 'flex-end' },
  smallCircle: { width: 24, height: 24, margin: spacing.xs },
  circle: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.background, 0.65),
  },
});

export default ClipControls;
