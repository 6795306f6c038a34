import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listFrameTimes } from './useReversedFrames';

/** Plays one reversed segment from `frames`, or by seeking `video` until they are extracted. */
const ReversedFrames = ({ video, segment, frames, isPaused }) => {
  const [frameIndex, setFrameIndex] = useState(0);
  const frameTimes = listFrameTimes(segment);
  const lastIndex = frameTimes.length - 1;
  const intervalMs = (segment.durationS * 1000) / frameTimes.length;
  // Behind the frames, the video waits at the position where the segment ends.
  const videoTimeS = frameTimes[frames ? lastIndex : frameIndex];

  useEffect(() => {
    if (isPaused) {
      return;
    }
    const startTime = Date.now();
    const timer = setInterval(
      () => setFrameIndex(Math.min(lastIndex, Math.round((Date.now() - startTime) / intervalMs))),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs, lastIndex, isPaused]);

  useEffect(() => {
    video.currentTime = videoTimeS;
  }, [video, videoTimeS]);

  return frames ? (
    <Image source={frames[frameIndex]} style={StyleSheet.absoluteFill} testID="reversed-frame" />
  ) : null;
};

export default ReversedFrames;
