import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_STRIP_ASPECT_RATIO } from '../../constants/designSizes';
import { spacing } from '../../constants/theme';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { isClip } from '../../tools/galleries/captureMedia';
import CaptureMedia from '../Common/CaptureMedia';
import { getCaptureSize } from '../Guest/captureSize';
import { useGuest } from '../Guest/GuestContext';
import SideStrips from './SideStrips';

const STILL_DURATION_MS = 6000;
// A clip normally ends its own slide. This ends one that has stalled.
const MAX_CLIP_DURATION_MS = 120000;

/** `neighbors` are the captures before and after this one, or empty if there are too few. */
const Slide = ({ capture, neighbors, onEnd }) => {
  const { design, singlePhotoDesign } = useGuest();
  const [hasFailed, setHasFailed] = useState(false);
  const durationMs = isClip(capture) && !hasFailed ? MAX_CLIP_DURATION_MS : STILL_DURATION_MS;
  useTimeout(onEnd, durationMs);

  const getAspectRatio = (item) => {
    const { width, height } = getCaptureSize(item, { design, singlePhotoDesign });
    return width / height;
  };
  const areAllStrips = [capture, ...neighbors].every(
    (item) => getAspectRatio(item) < MAX_STRIP_ASPECT_RATIO,
  );

  return (
    <>
      {areAllStrips && <SideStrips captures={neighbors} aspectRatio={getAspectRatio(capture)} />}
      <CaptureMedia
        capture={capture}
        onClipEnd={onEnd}
        onError={() => setHasFailed(true)}
        style={styles.media}
      />
    </>
  );
};

const styles = StyleSheet.create({
  media: { flex: 1, marginHorizontal: spacing.sm },
});

export default Slide;
