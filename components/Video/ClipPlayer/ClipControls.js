import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes } from '../../../constants/theme';
import { getTranslator } from '../../../tools/translations';
import Icon from '../../Common/Icon';
import Touchable from '../../Common/Touchable';

const ControlButton = ({ icon, ...props }) => (
  <Touchable style={[styles.centered, styles.target]} {...props}>
    <View style={[styles.centered, styles.circle]}>
      <Icon name={icon} size={18} tone="text" />
    </View>
  </Touchable>
);

const ClipControls = ({
  isPaused,
  isMuted,
  hasSound,
  onTogglePause,
  onToggleMute,
  translate = getTranslator(),
}) => (
  <View style={styles.row}>
    <ControlButton
      icon={isPaused ? 'play' : 'pause'}
      label={translate(isPaused ? 'video.play' : 'video.pause')}
      onPress={onTogglePause}
    />
    {hasSound && (
      <ControlButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={translate(isMuted ? 'video.unmute' : 'video.mute')}
        onPress={onToggleMute}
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
  circle: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.background, 0.65),
  },
});

export default ClipControls;
