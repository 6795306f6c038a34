'worklet';

import { containsPoint, getCenter, toLocalPoint } from './frameGeometry';

// A `scene` is `{frames, selectedId, width, height, scale}`, where `scale` is layout units for
// each output pixel. The following lengths are in layout units.
const HANDLE_RADIUS = 24;
const ROTATION_HANDLE_DISTANCE = 30;
const MIN_EDGE_FOR_SIDE_HANDLE = 44;
const TOUCH_MARGIN = 12;

// Artwork that covers this fraction of the canvas is mostly transparent, so touches pass through.
const OVERLAY_COVERAGE = 0.8;

/**
 * Returns the handles of `frame`. `x` and `y` are relative to its centre. `sideX` and `sideY` are
 * -1, 0 or 1: the edges that a resize handle moves.
 */
export const listHandles = (frame, { height, scale }) => {
  const handles = [];
  for (const sideY of [-1, 0, 1]) {
    for (const sideX of [-1, 0, 1]) {
      const isCorner = sideX !== 0 && sideY !== 0;
      const edgeLength = (sideX === 0 ? frame.w : frame.h) * scale;
      const isSide =
        sideX !== sideY && frame.shape !== 'circle' && edgeLength >= MIN_EDGE_FOR_SIDE_HANDLE;
      if (isCorner || isSide) {
        const type = isCorner ? 'corner' : 'side';
        handles.push({ type, sideX, sideY, x: (sideX * frame.w) / 2, y: (sideY * frame.h) / 2 });
      }
    }
  }
  // The rotation handle is on the side with more room.
  const sideY = getCenter(frame).y > height / 2 ? -1 : 1;
  const y = sideY * (frame.h / 2 + ROTATION_HANDLE_DISTANCE / scale);
  return [...handles, { type: 'rotation', sideX: 0, sideY, x: 0, y }];
};

const findHandle = (frame, point, scene) => {
  const localPoint = toLocalPoint(frame, point);
  // Inside a small layer the handles shrink, so that it can still be dragged.
  let maxDistance = containsPoint(frame, point)
    ? Math.min(HANDLE_RADIUS / scene.scale, frame.w / 4, frame.h / 4)
    : HANDLE_RADIUS / scene.scale;
  let nearestHandle = null;
  for (const handle of listHandles(frame, scene)) {
    const distance = Math.hypot(handle.x - localPoint.x, handle.y - localPoint.y);
    if (distance <= maxDistance) {
      maxDistance = distance;
      nearestHandle = handle;
    }
  }
  return nearestHandle;
};

/** Returns the top unlocked frame at `point`, or failing that, one near it. */
export const findFrame = ({ frames, width, height, scale }, point) => {
  const candidates = frames.filter(
    ({ type, w, h, isLocked }) =>
      !isLocked && (type === 'photo' || w * h < OVERLAY_COVERAGE * width * height),
  );
  return (
    candidates.findLast((frame) => containsPoint(frame, point)) ??
    candidates.findLast((frame) => containsPoint(frame, point, TOUCH_MARGIN / scale))
  );
};

/** Returns the `{frame, handle}` that a gesture from `point` changes; `frame` may be undefined. */
export const findGestureTarget = (scene, point, isMultiTouch) => {
  const selectedFrame = scene.frames.find(({ id }) => id === scene.selectedId);
  if (selectedFrame && !selectedFrame.isLocked) {
    const handle = isMultiTouch ? null : findHandle(selectedFrame, point, scene);
    if (isMultiTouch || handle || containsPoint(selectedFrame, point)) {
      return { frame: selectedFrame, handle };
    }
  }
  return { frame: findFrame(scene, point), handle: null };
};
