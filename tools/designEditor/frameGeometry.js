'worklet';

// A frame is a layer's `{id, x, y, w, h, rotation}`, in output pixels and degrees clockwise.

export const toFrame = ({ id, type, shape, x, y, w, h, rotation, fontSize, isLocked }) => ({
  id,
  type,
  shape,
  x,
  y,
  w,
  h,
  rotation: rotation ?? 0,
  fontSize,
  isLocked,
});

export const toDegrees = (radians) => (radians * 180) / Math.PI;

export const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

export const getCenter = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });

export const rotateVector = ({ x, y }, degrees) => {
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
};

/** Returns `point` relative to the centre of `frame`, along the frame's own axes. */
export const toLocalPoint = (frame, point) => {
  const center = getCenter(frame);
  return rotateVector({ x: point.x - center.x, y: point.y - center.y }, -frame.rotation);
};

export const containsPoint = (frame, point, margin = 0) => {
  const { x, y } = toLocalPoint(frame, point);
  return Math.abs(x) <= frame.w / 2 + margin && Math.abs(y) <= frame.h / 2 + margin;
};

/** Returns the axis-aligned box around the rotated `frame`. */
export const getBoundingBox = (frame) => {
  const center = getCenter(frame);
  const first = rotateVector({ x: frame.w, y: frame.h }, frame.rotation);
  const second = rotateVector({ x: frame.w, y: -frame.h }, frame.rotation);
  const w = Math.max(Math.abs(first.x), Math.abs(second.x));
  const h = Math.max(Math.abs(first.y), Math.abs(second.y));
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
};
