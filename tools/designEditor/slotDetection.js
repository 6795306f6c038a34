import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { getCenter, rotateVector } from './frameGeometry';
import { findTransparentRegions } from './transparentRegions';

// A smaller fraction of the artwork is a gap in the decoration, such as the inside of a letter.
const MIN_AREA_FRACTION = 0.01;
// A region that fills less of its box is a margin around the artwork, not a window in it.
const MIN_FILL_FRACTION = 0.3;
// Regions whose boxes share this much of the smaller one are one window that artwork crosses.
const MERGE_OVERLAP_FRACTION = 0.6;
// A window is tilted if a rotated box has at most this fraction of the upright box's area.
const TILTED_AREA_FRACTION = 0.97;
const TILT_ANGLES = range(-30, 30.5, 0.5);
const MIN_TILTED_FILL_FRACTION = 0.88;
// Pixels by which a photo extends under the opaque artwork, and the step of the soft edge search.
const BLEED = 2;

/** Returns the smallest frame with `rotation` that holds `runs`. */
const fitFrame = (runs, rotation) => {
  const axis = rotateVector({ x: 1, y: 0 }, rotation);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  const includePoint = (x, y) => {
    left = Math.min(left, x * axis.x + y * axis.y);
    right = Math.max(right, x * axis.x + y * axis.y);
    top = Math.min(top, y * axis.x - x * axis.y);
    bottom = Math.max(bottom, y * axis.x - x * axis.y);
  };
  for (const { y, start, end } of runs) {
    includePoint(start, y);
    includePoint(end, y + 1);
  }
  const [w, h] = [right - left, bottom - top];
  const center = rotateVector({ x: left + w / 2, y: top + h / 2 }, rotation);
  return { x: center.x - w / 2, y: center.y - h / 2, w, h, rotation };
};

const getArea = ({ w, h }) => w * h;
const countPixels = (runs) => sumBy(runs, ({ start, end }) => end - start);
const buildRegion = (runs) => ({ runs, box: fitFrame(runs, 0) });

const getOverlapSize = (first, second) => ({
  w: Math.max(0, Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x)),
  h: Math.max(0, Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y)),
});

const isPartOf = (smaller, larger) =>
  getArea(getOverlapSize(smaller.box, larger.box)) > MERGE_OVERLAP_FRACTION * getArea(smaller.box);

const mergeRegions = (regions) => {
  const merged = [];
  for (const region of sortBy(regions, ({ box }) => -getArea(box))) {
    const index = merged.findIndex((larger) => isPartOf(region, larger));
    if (index === -1) {
      merged.push(region);
    } else {
      merged[index] = buildRegion([...merged[index].runs, ...region.runs]);
    }
  }
  return merged;
};

/** A margin is a thin region, or the transparent paper around several large framed windows. */
const isMargin = (region, regions) => {
  const pixelCount = countPixels(region.runs);
  const innerRegions = regions.filter((other) => other !== region && isPartOf(other, region));
  return (
    pixelCount < MIN_FILL_FRACTION * getArea(region.box) ||
    (innerRegions.length > 1 &&
      sumBy(innerRegions, ({ runs }) => countPixels(runs)) > pixelCount / 2)
  );
};

const fitWindow = ({ runs, box }) => {
  const tiltedFrame = minBy(
    TILT_ANGLES.map((rotation) => fitFrame(runs, rotation)),
    getArea,
  );
  const isTiltedRectangle =
    getArea(tiltedFrame) < TILTED_AREA_FRACTION * getArea(box) &&
    countPixels(runs) > MIN_TILTED_FILL_FRACTION * getArea(tiltedFrame);
  return isTiltedRectangle ? tiltedFrame : box;
};

/** Returns the furthest distance past a side of `frame` over which the alpha keeps rising. */
const measureSoftEdge = ({ pixels, width, height }, frame) => {
  const center = getCenter(frame);
  const measureSide = (sideX, sideY) => {
    const getAlpha = (distance) => {
      const offset = rotateVector(
        { x: sideX * (frame.w / 2 + distance + 0.5), y: sideY * (frame.h / 2 + distance + 0.5) },
        frame.rotation,
      );
      const [x, y] = [Math.floor(center.x + offset.x), Math.floor(center.y + offset.y)];
      return x >= 0 && x < width && y >= 0 && y < height ? pixels[(y * width + x) * 4 + 3] : 0;
    };
    let distance = 0;
    while (getAlpha(distance + BLEED) > getAlpha(distance)) {
      distance += BLEED;
    }
    return distance;
  };
  return Math.max(measureSide(-1, 0), measureSide(1, 0), measureSide(0, -1), measureSide(0, 1));
};

const buildSlot = (bitmap, frame) => {
  const margin = measureSoftEdge(bitmap, frame) + BLEED;
  return {
    x: Math.round(frame.x - margin),
    y: Math.round(frame.y - margin),
    w: Math.round(frame.w + 2 * margin),
    h: Math.round(frame.h + 2 * margin),
    rotation: frame.rotation,
  };
};

const compareReadingOrder = (first, second) =>
  getOverlapSize(first, second).h > Math.min(first.h, second.h) / 2
    ? first.x - second.x
    : first.y - second.y;

/** Returns an `{x, y, w, h, rotation}` slot for each window of `bitmap`, in reading order. */
export const detectSlots = (bitmap) => {
  const regions = findTransparentRegions(bitmap)
    .filter((runs) => countPixels(runs) >= MIN_AREA_FRACTION * bitmap.width * bitmap.height)
    .map(buildRegion);
  return mergeRegions(regions.filter((region) => !isMargin(region, regions)))
    .map(fitWindow)
    .sort(compareReadingOrder)
    .map((frame) => buildSlot(bitmap, frame));
};
