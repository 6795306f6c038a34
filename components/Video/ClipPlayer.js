import { StyleSheet, View } from 'react-native';
import { shadows } from '../../constants/theme';
import { getDesignAspectRatio } from '../../tools/designs/geometry';
import { fitSize } from '../../tools/fitSize';
import DesignCanvas from '../DesignCanvas/DesignCanvas';
import { useLayerImageUris } from '../DesignCanvas/useLayerImageUris';
import ClipControls from './ClipPlayer/ClipControls';
import ClipSurface from './ClipPlayer/ClipSurface';
import { useClipPlayback } from './ClipPlayer/useClipPlayback';

// Full-size controls would cover the faces in a narrower picture.
const MIN_REGULAR_WIDTH = 200;

/**
 * Loops the raw recording at `uri` as its render will look, with no network. `playback` comes from
 * `loadModePlayback` or `loadTemplatePlayback`.
 */
const ClipPlayer = ({ uri, playback, event, bounds, startsMuted = false, translate }) => {
  const { design } = playback;
  const { surface, controls } = useClipPlayback({ uri, playback, startsMuted });
  const imageUris = useLayerImageUris(design, event);
  const { width } = fitSize(getDesignAspectRatio(design), bounds);

  return (
    <View style={styles.frame}>
      <DesignCanvas
        design={design}
        event={event}
        width={width}
        imageUris={imageUris}
        photoContent={<ClipSurface {...surface} />}
      />
      <ClipControls {...controls} isCompact={width < MIN_REGULAR_WIDTH} translate={translate} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { boxShadow: shadows.print },
});

export default ClipPlayer;
