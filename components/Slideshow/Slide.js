import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { isClip } from '../../tools/galleries/captureMedia';
import CaptureMedia from '../Common/CaptureMedia';

const STILL_DURATION_MS = 6000;
// A clip normally ends its own slide. This ends one that has stalled.
const MAX_CLIP_DURATION_MS = 120000;

const Slide = ({ capture, onEnd }) => {
  const [hasFailed, setHasFailed] = useState(false);
  const durationMs = isClip(capture) && !hasFailed ? MAX_CLIP_DURATION_MS : STILL_DURATION_MS;
  useTimeout(onEnd, durationMs);

  return (
    <CaptureMedia
      capture={capture}
      onClipEnd={onEnd}
      onError={() => setHasFailed(true)}
      style={styles.media}
    />
  );
};

const styles = StyleSheet.create({
  media: { flex: 1, marginHorizontal: spacing.sm },
});

export default Slide;
