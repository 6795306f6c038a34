import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { colors, radii } from '../../constants/theme';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import Icon from './Icon';

const CaptureThumbnail = ({ capture, style }) => {
  const { files } = useWorkspace();
  const { icon, label, isVideo } = CAPTURE_MODES[capture.mode];
  const uri = capture.localPath && !isVideo ? files.getUri(capture) : capture.thumbnailUrl;

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={uri}
          alt={label}
          recyclingKey={capture.id}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={`${icon}-outline`} size={28} tone="textMuted" />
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
});

export default CaptureThumbnail;
