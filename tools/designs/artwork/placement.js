import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import alea from 'seedrandom/lib/alea';
import { insetBox } from '../familyParts';
import { drawAt, drawMirrored } from './drawing';
import { traceBox } from './paths';

// Artwork is smaller next to small photos, where it would otherwise reach a face.
const getTopScale = ({ slots }) => (slots.length > 2 ? 0.8 : 1);
const getBottomScale = ({ width, height, slots }) =>
  width > height && slots.length === 1 ? 1.25 : 1;

const containsPoint = (box, [x, y]) =>
  x > box.x && x < box.x + box.w && y > box.y && y < box.y + box.h;

/** Drops each pose whose shape, within `radius`, a photo would hide or the caption would touch. */
const filterVisiblePoses = ({ slots, textBox }, poses, radius) => {
  const blockedBoxes = [
    insetBox(textBox, { left: -radius, top: -radius }),
    ...slots.map((slot) =>
      insetBox(slot, {
        left: radius / 2,
        top: slot.shape === 'arch' ? Math.min(slot.w, slot.h) / 3 : radius / 2,
        bottom: radius / 2,
      }),
    ),
  ];
  return poses.filter((pose) => !blockedBoxes.some((box) => containsPoint(box, pose)));
};

/** Poses spread around the photos and the caption. The same `seed` gives the same poses. */
export const scatterPoses = (
  frame,
  { spacing, radius = 20, scales: [minScale, maxScale] = [1, 1], maxAngle = 180, seed = spacing },
) => {
  const getRandom = alea(seed);
  const poses = range(0, frame.height, spacing).flatMap((y) =>
    range(0, frame.width, spacing).map((x) => [
      x + spacing * (0.1 + 0.8 * getRandom()),
      y + spacing * (0.1 + 0.8 * getRandom()),
      minScale + (maxScale - minScale) * getRandom(),
      maxAngle * (2 * getRandom() - 1),
    ]),
  );
  return sortBy(filterVisiblePoses(frame, poses, radius), () => getRandom());
};

/** Poses at the centres of equal cells across the frame, about `spacing` wide. */
export const listRowPoses = ({ width }, y, spacing) => {
  const count = Math.round(width / spacing);
  return times(count, (index) => [((index + 0.5) * width) / count, y, width / count / spacing]);
};

/** Poses along both side edges, from `top` to the bottom of the photos. */
export const listEdgePoses = ({ width, bandTop }, { inset, spacing, top = spacing / 2 }) =>
  range(top, bandTop, spacing / 2).map((y, index) => [index % 2 ? width - inset : inset, y]);

/** Poses along `traceSwags`, each rotated to the slope of its curve. */
export const listSwagPoses = ({ width }, { y, depth, count }, posesPerSwag) =>
  times(count * posesPerSwag, (index) => {
    const progress = ((index % posesPerSwag) + 0.5) / posesPerSwag;
    const slope = (4 * depth * (1 - 2 * progress) * count) / width;
    return [
      ((index + 0.5) * width) / count / posesPerSwag,
      y + 4 * depth * progress * (1 - progress),
      1,
      (Math.atan(slope) * 180) / Math.PI,
    ];
  });

/** Each drawing is made for the bottom left corner, which is its origin. */
export const drawInCorners = (frame, corners) => {
  const { width, height } = frame;
  const topScale = getTopScale(frame);
  const bottomScale = getBottomScale(frame);
  return [
    drawAt([0, height, bottomScale], corners.bottomLeft),
    drawAt([width, height, bottomScale], drawMirrored(corners.bottomRight)),
    drawAt([0, 0, topScale, 180], drawMirrored(corners.topLeft)),
    drawAt([width, 0, topScale, 180], corners.topRight),
  ];
};

export const drawInBottomCorners = (frame, drawing) =>
  drawInCorners(frame, { bottomLeft: drawing, bottomRight: drawing });

/**
 * Stands figures, about 260 wide with the origin at their base, on each side of the caption.
 * A strip has them below its caption, where `center` also fits. Spread the result to give each
 * figure its own pass.
 */
export const drawFigures = (frame, figures, elevation = 44) => {
  const { width, height, textBox, isStrip } = frame;
  const x = isStrip ? 160 : textBox.x / 2 + 4;
  const y = height - elevation;
  const scale = getBottomScale(frame);
  return [
    drawAt([x, y, scale], figures.left),
    drawAt([width - x, y, scale], figures.right),
    isStrip && drawAt([width / 2, y], figures.center),
  ];
};

/** Calls `drawSlot(slot, index)` with each photo slot centred on the origin and not rotated. */
export const drawAtSlots = ({ slots }, drawSlot) =>
  slots.map((slot, index) =>
    drawAt(
      [slot.x + slot.w / 2, slot.y + slot.h / 2, 1, slot.rotation],
      drawSlot({ ...slot, x: -slot.w / 2, y: -slot.h / 2 }, index),
    ),
  );

/** The outline of a photo slot, `offset` outside its edge. */
export const traceSlot = (slot, offset = 0) => {
  const box = insetBox(slot, { left: -offset, top: -offset });
  if (slot.shape === 'arch') {
    return traceBox(box, Math.min(box.w, box.h) / 2, 0);
  }
  return traceBox(box, slot.shape === 'rounded' ? slot.cornerRadius + offset : 0);
};
