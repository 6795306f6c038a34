'worklet';

import { clampValue, getCenter, rotateVector, toDegrees } from './frameGeometry';
import { findSnap, getAlignmentLines, snapAngle } from './snapping';

// In output pixels.
const MIN_EDGE = 24;
const MAX_EDGE = 3600;

export const NO_GUIDES = { x: null, y: null };

const centerFrame = (frame, center, { w, h }) => ({
  ...frame,
  x: center.x - w / 2,
  y: center.y - h / 2,
  w,
  h,
});

const scaleFrame = (frame, requestedFactor) => {
  const { w, h, fontSize } = frame;
  const minFactor = Math.min(1, MIN_EDGE / Math.min(w, h));
  const maxFactor = Math.max(1, MAX_EDGE / Math.max(w, h));
  const factor = clampValue(requestedFactor, minFactor, maxFactor);
  return {
    ...centerFrame(frame, getCenter(frame), { w: w * factor, h: h * factor }),
    fontSize: fontSize && fontSize * factor,
  };
};

/** The centre stays on the canvas, so that a layer cannot be moved out of reach. */
const moveFrame = ({ frame, translation, scale, rotation }, scene) => {
  const startCenter = getCenter(frame);
  const center = {
    x: clampValue(startCenter.x + translation.x, 0, scene.width),
    y: clampValue(startCenter.y + translation.y, 0, scene.height),
  };
  const scaledFrame = scaleFrame(frame, scale);
  const movedFrame = {
    ...centerFrame(scaledFrame, center, scaledFrame),
    rotation: rotation === 0 ? frame.rotation : snapAngle(frame.rotation + rotation),
  };
  const snap = findSnap(getAlignmentLines(movedFrame), frame.id, scene);
  return {
    frame: { ...movedFrame, x: movedFrame.x + snap.x.offset, y: movedFrame.y + snap.y.offset },
    guides: { x: snap.x.guide, y: snap.y.guide },
  };
};

const rotateByHandle = ({ frame, handle, translation }) => {
  const start = rotateVector(handle, frame.rotation);
  const radians =
    Math.atan2(start.y + translation.y, start.x + translation.x) - Math.atan2(start.y, start.x);
  const rotation = snapAngle(frame.rotation + toDegrees(radians));
  return { frame: { ...frame, rotation }, guides: NO_GUIDES };
};

/** Positions `resizedFrame` so that the side opposite `handle` stays where `frame` has it. */
const anchorFrame = (resizedFrame, { frame, handle }) => {
  const center = getCenter(frame);
  const shift = rotateVector(
    {
      x: (handle.sideX * (resizedFrame.w - frame.w)) / 2,
      y: (handle.sideY * (resizedFrame.h - frame.h)) / 2,
    },
    frame.rotation,
  );
  return centerFrame(resizedFrame, { x: center.x + shift.x, y: center.y + shift.y }, resizedFrame);
};

const resizeProportionally = (gesture) => {
  const { frame, handle, translation } = gesture;
  const { x, y } = rotateVector(translation, -frame.rotation);
  // The drag is projected onto the frame's diagonal.
  const growth =
    (handle.sideX * x * frame.w + handle.sideY * y * frame.h) / (frame.w ** 2 + frame.h ** 2);
  return { frame: anchorFrame(scaleFrame(frame, 1 + growth), gesture), guides: NO_GUIDES };
};

const resizeFreely = (gesture, scene) => {
  const { frame, handle, translation } = gesture;
  const center = getCenter(frame);
  const listMovedEdges = (axis, side) =>
    side !== 0 && frame.rotation === 0 ? [center[axis] + handle[axis] + translation[axis]] : [];
  const snap = findSnap(
    { x: listMovedEdges('x', handle.sideX), y: listMovedEdges('y', handle.sideY) },
    frame.id,
    scene,
  );
  const { x, y } = rotateVector(
    { x: translation.x + snap.x.offset, y: translation.y + snap.y.offset },
    -frame.rotation,
  );
  const w = clampValue(frame.w + handle.sideX * x, MIN_EDGE, MAX_EDGE);
  const h = clampValue(frame.h + handle.sideY * y, MIN_EDGE, MAX_EDGE);
  return {
    frame: anchorFrame({ ...frame, w, h }, gesture),
    guides: { x: snap.x.guide, y: snap.y.guide },
  };
};

/**
 * Returns `{frame, guides}` for `gesture`, which has the starting `frame`, the dragged `handle` or
 * null, and the total `translation`, `scale` and `rotation` since it began.
 */
export const transformFrame = (gesture, scene) => {
  const { frame, handle } = gesture;
  if (!handle) {
    return moveFrame(gesture, scene);
  }
  if (handle.type === 'rotation') {
    return rotateByHandle(gesture);
  }
  const hasFreeCorners = frame.type === 'photo' && frame.shape !== 'circle';
  return handle.type === 'side' || hasFreeCorners
    ? resizeFreely(gesture, scene)
    : resizeProportionally(gesture);
};
