import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createLiveRenderer } from '../../tools/effects/liveEffect';
import { useLoadedEffect } from './useLoadedEffect';

/** Covers the camera's preview with its frames, drawn through the chosen effect. */
const LiveEffect = ({ modeId, choice, event, grabFrame, isMirrored }) => {
  const [renderFrame] = useState(createLiveRenderer);
  const [picture, setPicture] = useState(null);
  const sizeRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useLoadedEffect({ modeId, choice, event }, async (effect, signal) => {
    try {
      while (!signal.aborted) {
        const frame = await grabFrame();
        if (!signal.aborted && sizeRef.current?.width > 0) {
          const timeS = isMotionReduced ? 0 : performance.now() / 1000;
          setPicture(renderFrame(frame, { effect, size: sizeRef.current, isMirrored, timeS }));
        } else {
          frame.dispose();
        }
      }
    } catch (error) {
      // Removing the last picture uncovers the plain preview.
      setPicture(null);
      throw error;
    }
  });

  useEffect(() => () => picture?.dispose(), [picture]);

  return (
    <View
      testID="live-effect"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        sizeRef.current = nativeEvent.layout;
      }}
    >
      {picture && <SkiaPictureView picture={picture} style={styles.picture} />}
    </View>
  );
};

const styles = StyleSheet.create({
  picture: { flex: 1 },
});

export default LiveEffect;
