import { StyleSheet, View } from 'react-native';
import { shadows } from '../../constants/theme';
import { getDesignAspectRatio } from '../../tools/designs/geometry';
import { fitSize } from '../../tools/fitSize';
import DesignCanvas from '../DesignCanvas/DesignCanvas';
import { useLayerImageUris } from '../DesignCanvas/useLayerImageUris';
import ClipControls from './ClipPlayer/ClipControls';
import ClipSurface from './ClipPlayer/ClipSurface';
import { useClipPlayback } from './ClipPlayer/useClipPlayback';

/**
 * Loops the raw recording at `uri` as its render will look, with no network. `playback` comes from
 * `loadModePlayback` or `loadTemplatePlayback`.
 */
const ClipPlayer = ({ uri, playback, event, bounds, startsMuted = false, translate }) => {
  const { design } = playback;
  const { surface, controls } = useClipPlayback({ uri, playback, startsMuted });
  const imageUris = useLayerImageUris(design, event);

  return (
    <View style={styles.frame}>
      <DesignCanvas
        design={design}
        event={event}
        width={fitSize(getDesignAspectRatio(design), bounds).width}
        imageUris={imageUris}
        photoContent={<ClipSurface {...surface} />}
      />
      <ClipControls {...controls} translate={translate} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { boxShadow: shadows.print },
});

export default ClipPlayer;
