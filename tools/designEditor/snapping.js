'worklet';

import { SAFE_MARGIN } from '../../constants/designSizes';
import { getBoundingBox } from './frameGeometry';

// In layout units.
const SNAP_DISTANCE = 5;
const ANGLE_STEP = 45;
const ANGLE_TOLERANCE = 3;

const listAlignmentLines = (start, length) => [start + length / 2, start, start + length];

/** Returns the `x` and `y` positions of the centre and the edges of `frame`. */
export const getAlignmentLines = (frame) => {
  const { x, y, w, h } = getBoundingBox(frame);
  return { x: listAlignmentLines(x, w), y: listAlignmentLines(y, h) };
};

const findNearestGuide = (positions, guides, maxDistance) => {
  let nearest = { offset: 0, guide: null };
  let nearestDistance = maxDistance;
  for (const position of positions) {
    for (const guide of guides) {
      if (Math.abs(guide - position) < nearestDistance) {
        nearestDistance = Math.abs(guide - position);
        nearest = { offset: guide - position, guide };
      }
    }
  }
  return nearest;
};

/**
 * Returns `{offset, guide}` for each axis: the shift that aligns one of `lines` with the safe area
 * or with a layer other than `frameId`. The background supplies the canvas's centre and edges.
 */
export const findSnap = (lines, frameId, { frames, width, height, scale }) => {
  const otherLines = frames.filter(({ id }) => id !== frameId).map(getAlignmentLines);
  const snapAxis = (axis, length) =>
    findNearestGuide(
      lines[axis],
      [...otherLines.flatMap((other) => other[axis]), SAFE_MARGIN, length - SAFE_MARGIN],
      SNAP_DISTANCE / scale,
    );
  return { x: snapAxis('x', width), y: snapAxis('y', height) };
};

/** Returns `degrees` from -180 to 180, snapped to a nearby multiple of 45. */
export const snapAngle = (degrees) => {
  const nearestStep = Math.round(degrees / ANGLE_STEP) * ANGLE_STEP;
  const angle = Math.abs(degrees - nearestStep) <= ANGLE_TOLERANCE ? nearestStep : degrees;
  return angle - 360 * Math.round(angle / 360);
};
