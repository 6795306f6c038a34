import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { colors, radii, spacing } from '../../constants/theme';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import Icon from './Icon';

const CaptureThumbnail = ({ capture, style }) => {
  const { files } = useWorkspace();
  const { icon, label, isVideo } = CAPTURE_MODES[capture.mode];
  const uri = capture.localPath && !isVideo ? files.getUri(capture) : capture.thumbnailUrl;

  return (
    <View style={[styles.frame, style]}>
      <Icon name={`${icon}-outline`} size={28} tone="textMuted" />
      {uri && (
        <Image
          source={uri}
          alt={label}
          recyclingKey={capture.id}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && (isVideo || capture.mode === 'gif') && (
        <View style={styles.modeBadge}>
          <Icon name={isVideo ? 'play' : icon} size={14} tone="text" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  modeBadge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});

export default CaptureThumbnail;
