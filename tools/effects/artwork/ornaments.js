import range from 'lodash/range';
import {
  buildEllipsePath,
  buildSphereGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  HEART_PATH,
  mirrorShapes,
  strokePath,
  transformShapes,
} from './shapes';

const CONFETTI_COLORS = ['#FF4F8B', '#FFD24D', '#2FD6C8', '#8F6BFF', '#FFFFFF'];
const WING_PATH = 'M2-2C10-40 46-56 56-40C62-22 46-2 26 2C46 10 44 40 26 42C12 42 4 22 2-2Z';

export const CONFETTI_SPRITES = CONFETTI_COLORS.flatMap((color) => [
  () => fillPath('M-30-14Q0-24 30-12L26 16Q0 4-32 14Z', [color, `${color}C0`]),
  () => strokePath('M-44 0c10-30 26-30 24 0s16 30 24 0s22-26 36 2', color, 9),
  () => fillRect(-14, -14, 28, 28, color),
]);

export const buildHeart = () => [
  fillPath(HEART_PATH, buildSphereGradient('#FFA3C0', '#FF3D77', '#C9104F')),
  transformShapes({ x: -29, y: -24, angle: -35 }, fillEllipse(0, 0, 12, 6, '#FFFFFFB0')),
];

export const buildButterfly = (colors) => [
  mirrorShapes(
    fillPath(WING_PATH, { colors, center: [0, 0.5], radius: 0.75 }),
    strokePath(WING_PATH, '#241A4A', 3),
    strokePath('M4-2L44-36M4-2L44-16M4 0L28 30', '#241A4A70', 1.5),
    fillCircle(49, -37, 2.6, '#FFFFFF'),
    fillCircle(50, -27, 2, '#FFFFFF'),
    strokePath('M1-16Q4-32 12-38', '#241A4A', 1.8),
  ),
  fillEllipse(0, 3, 4, 21, '#241A4A'),
];

export const buildSnowflake = () =>
  range(6).map((index) =>
    transformShapes(
      { angle: index * 60 },
      strokePath('M0 0V-48M-12-40L0-30L12-40M-10-23L0-15L10-23', '#FFFFFFE8', 3.6),
    ),
  );

export const buildNeonTube = (path, color) => [
  strokePath(path, color, 22, { blur: 13 }),
  strokePath(path, color, 11),
  strokePath(path, '#FFFFFF', 4.5),
];

export const buildNeonHalo = () =>
  transformShapes(
    { y: -222, angle: -6 },
    buildNeonTube(buildEllipsePath(0, 0, 108, 26), '#2FE0FF'),
  );

/** Places `buildOrnament(index)` along an arc above the head, one for each of `scales`. */
export const arrangeAroundHead = (scales, buildOrnament) =>
  scales.map((scale, index) => {
    const angle = (index / (scales.length - 1) - 0.5) * 2.3;
    const reach = index % 2 ? 1.1 : 0.96;
    return transformShapes(
      {
        x: 165 * reach * Math.sin(angle),
        y: -30 - 165 * reach * Math.cos(angle),
        angle: angle * 24,
        scale,
      },
      buildOrnament(index),
    );
  });
