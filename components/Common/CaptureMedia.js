import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getClipSource, isClip } from '../../tools/galleries/captureMedia';

const Clip = ({ source, hasControls, onEnd, onError }) => {
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.loop = !onEnd;
    newPlayer.muted = !hasControls;
  });
  const reportEnd = useEffectEvent(() => onEnd?.());
  const reportStatus = useEffectEvent(({ status }) => status === 'error' && onError());

  useEffect(() => {
    const subscriptions = [
      player.addListener('playToEnd', () => reportEnd()),
      player.addListener('statusChange', (change) => reportStatus(change)),
    ];
    player.play();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView does not move with a pager.
      surfaceType="textureView"
      style={styles.media}
    />
  );
};

/**
 * Fits a capture's still, GIF or clip in `style`, or its thumbnail if that fails to load. A clip
 * loops, or with `onClipEnd` plays once. It has sound only with `hasControls`.
 */
const CaptureMedia = ({ capture, hasControls = false, onClipEnd, onError, style }) => {
  const { files, sync } = useWorkspace();
  // The source is fixed at mount, so that a finished download does not restart playback.
  const [source] = useState(() =>
    isClip(capture)
      ? getClipSource(files, capture, sync.getStatus().isOnline)
      : files.getUri(capture),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => {
    setHasFailed(true);
    onError?.();
  };

  return (
    <View testID={`capture-${capture.id}`} style={style}>
      {isClip(capture) && !hasFailed ? (
        <Clip source={source} hasControls={hasControls} onEnd={onClipEnd} onError={handleError} />
      ) : (
        <Image
          source={hasFailed ? capture.thumbnailUrl : source}
          alt={CAPTURE_MODES[capture.mode].label}
          contentFit="contain"
          onError={handleError}
          style={styles.media}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  media: { width: '100%', height: '100%' },
});

export default CaptureMedia;
