import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { useEffect, useState } from 'react';
import { useServices } from '../../../tools/contexts/ServicesContext';

const FRAME_RATE = 20;
// 72 frames of 640×360 pixels take 66 MB.
const MAX_FRAME_COUNT = 72;
const MAX_FRAME_EDGE = 640;

/** Returns the descending source times that a reversed `segment` shows. */
export const listFrameTimes = ({ sourceStartS, sourceEndS, durationS }) => {
  const frameCount = clamp(Math.round(durationS * FRAME_RATE), 1, MAX_FRAME_COUNT);
  const stepS = (sourceEndS - sourceStartS) / frameCount;
  return times(frameCount, (index) => Math.max(0, sourceStartS + (index + 1) * stepS));
};

/** Returns a Map from each reversed segment to its frames, once they have been extracted. */
export const useReversedFrames = (uri, timeline) => {
  const { videoFrameExtractor } = useServices();
  const [framesBySegment, setFramesBySegment] = useState(new Map());

  useEffect(() => {
    const { extractFrames, releaseFrames } = videoFrameExtractor;
    const extractedFrames = new Map();
    let isCurrent = true;
    const extractSegments = async () => {
      for (const segment of timeline) {
        if (isCurrent && segment.rate < 0) {
          // A decoder is much faster in ascending order.
          const options = { times: listFrameTimes(segment).reverse(), maxEdge: MAX_FRAME_EDGE };
          extractedFrames.set(segment, [...(await extractFrames(uri, options))].reverse());
        }
      }
      if (isCurrent) {
        setFramesBySegment(extractedFrames);
      }
    };
    const extraction = extractSegments().catch((error) =>
      console.warn(`Frame extraction from uri=${uri} failed.`, error),
    );
    return () => {
      isCurrent = false;
      extraction.then(() => releaseFrames([...extractedFrames.values()].flat()));
    };
  }, [videoFrameExtractor, uri, timeline]);

  return framesBySegment;
};
