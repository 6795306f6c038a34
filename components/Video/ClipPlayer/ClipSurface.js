import { VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Flash from '../../Booth/Flash';
import ReversedFrames from './ReversedFrames';

/** Fills a design's photo slot with the video and the current segment's effects. */
const ClipSurface = ({ video, segment, stepIndex, frames, isPaused }) => {
  const { ramp, rate, durationS } = segment;
  const zoom = useSharedValue(ramp.startZoom);
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: zoom.value }] }));

  useEffect(() => {
    zoom.value = ramp.startZoom;
    zoom.value = withTiming(ramp.endZoom, { duration: durationS * 1000, easing: Easing.linear });
  }, [zoom, ramp, durationS, stepIndex]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <VideoView
          player={video}
          contentFit="cover"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // Android cannot clip or rotate the default SurfaceView.
          surfaceType="textureView"
          style={styles.video}
        />
        {rate < 0 && (
          <ReversedFrames
            key={stepIndex}
            video={video}
            segment={segment}
            frames={frames}
            isPaused={isPaused}
          />
        )}
      </Animated.View>
      {ramp.hasFlash && <Flash key={stepIndex} />}
    </>
  );
};

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});

export default ClipSurface;
