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

const listNeighbors = (captures, index) =>
  captures.length < 3 ? [] : [captures.at(index - 1), captures[(index + 1) % captures.length]];

/** `slides` has the current `{slideNumber, capture, neighbors}` last, after the one sliding out. */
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

  const buildSlide = (number, captureId) => {
    const index = captures.findIndex(({ id }) => id === captureId);
    return (
      index >= 0 && {
        slideNumber: number,
        capture: captures[index],
        neighbors: listNeighbors(captures, index),
      }
    );
  };
  return {
    isEmpty: !isLoading && captures.length === 0,
    slideNumber,
    slides: [buildSlide(slideNumber - 1, previousId), buildSlide(slideNumber, currentId)].filter(
      Boolean,
    ),
    endSlide: (slide) => dispatch({ type: 'slideEnded', slideNumber: slide.slideNumber }),
  };
};
