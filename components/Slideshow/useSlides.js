import { useEffect, useMemo, useReducer } from 'react';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useSyncStatus } from '../../tools/contexts/WorkspaceContext';
import { buildApprovalFilter } from '../../tools/galleries/approval';
import { hasMedia, isClip } from '../../tools/galleries/captureMedia';
import { INITIAL_SLIDESHOW_STATE, slideshowReducer } from '../../tools/galleries/slideshowReducer';

const MAX_CAPTURE_COUNT = 500;

// Offline, a clip may still be in the video player's cache.
const isPlayable = (capture, isOnline) =>
  hasMedia(capture) && (isOnline || capture.localPath || isClip(capture));

/** `slides` has the current `{slideNumber, capture}` last, after the one that is sliding out. */
export const useSlides = (event) => {
  const { isOnline } = useSyncStatus();
  const { data, isLoading } = useRecords('capture', {
    where: buildApprovalFilter(event, true),
    limit: MAX_CAPTURE_COUNT,
  });
  const captures = useMemo(
    () => (data ?? []).filter((capture) => isPlayable(capture, isOnline)),
    [data, isOnline],
  );
  const [{ slideNumber, currentId, previousId }, dispatch] = useReducer(
    slideshowReducer,
    INITIAL_SLIDESHOW_STATE,
  );

  useEffect(() => {
    dispatch({ type: 'capturesChanged', ids: captures.map(({ id }) => id) });
  }, [captures]);

  const findCapture = (captureId) => captures.find(({ id }) => id === captureId);
  return {
    isEmpty: !isLoading && captures.length === 0,
    slideNumber,
    slides: [
      { slideNumber: slideNumber - 1, capture: findCapture(previousId) },
      { slideNumber, capture: findCapture(currentId) },
    ].filter(({ capture }) => capture),
    endSlide: (slide) => dispatch({ type: 'slideEnded', slideNumber: slide.slideNumber }),
  };
};
