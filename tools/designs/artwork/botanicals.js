// Stems and leaves grow upwards from the origin; flowers are centred on it.
import times from 'lodash/times';
import {
  drawAt,
  drawAtEach,
  drawRadial,
  fillCircle,
  fillPath,
  getCyclicItem,
  strokeDots,
  strokePath,
} from './drawing';
import { traceEllipse } from './paths';

export const LEAVES = {
  pointed: 'M0 0C-30-24-26-66 0-100C26-66 30-24 0 0z',
  round: 'M0 0C-52-16-44-80 0-82C44-80 52-16 0 0z',
  narrow: 'M0 0Q-20-48 0-100Q20-48 0 0z',
  teardrop: 'M0 0C-44-70-20-100 0-100C20-100 44-70 0 0z',
};

const RUFFLED_PETAL = 'M0 0C-56-26-66-82-28-92Q-16-106 2-98Q24-108 36-88C66-74 50-24 0 0z';

/** A curved stem with alternate leaves, or with opposite ones if `isPaired`. */
export const drawSprig = ({
  colors,
  leaf = LEAVES.pointed,
  length = 300,
  bend = 40,
  leafCount = 9,
  leafScale = 0.8,
  spread = 50,
  taper = 0.4,
  isPaired = false,
}) => [
  strokePath(`M0 0Q0 ${-length / 2} ${bend} ${-length}`, colors[0], 4),
  times(leafCount, (index) => {
    const progress = (index + 2) / (leafCount + 1);
    const stemAngle = (Math.atan((2 * bend * progress) / length) * 180) / Math.PI;
    const sides = isPaired ? [-1, 1] : [index % 2 ? 1 : -1];
    return drawAtEach(
      (index === leafCount - 1 ? [0] : sides).map((side) => [
        bend * progress ** 2,
        -length * progress,
        leafScale * (1.1 - taper * progress),
        stemAngle + side * spread,
      ]),
      fillPath(leaf, getCyclicItem(colors, index)),
    );
  }),
];

export const drawFrond = (options) =>
  drawSprig({ leaf: LEAVES.narrow, isPaired: true, leafCount: 11, taper: 0.65, ...options });

export const drawVeinedLeaf = (color, veinColor) => [
  fillPath(LEAVES.pointed, color),
  fillPath('M0 0V-100C26-66 30-24 0 0z', veinColor),
];

export const drawBerries = (stemColor, berryColor) => [
  strokePath('M0 0Q-4-90 6-170M0-60L-32-112M0-84L36-128M2-118L-22-156M0-36L30-78', stemColor, 3),
  drawAtEach(
    [
      [6, -172],
      [-34, -114],
      [38, -130],
      [-24, -158, 0.85],
      [32, -80, 0.85],
    ],
    fillCircle(0, 0, 11, berryColor),
  ),
];

/** A many-petalled flower of radius 100. `colors` runs from the outer ring to the inner one. */
export const drawPeony = (colors, stamenColor) => [
  colors.map((color, index) =>
    drawAt(
      [index * 2, index * -3, 1 - index * 0.19, index * 37],
      [drawRadial(5, fillPath(RUFFLED_PETAL, color))],
    ),
  ),
  strokeDots(traceEllipse(6, -9, 15), stamenColor, 8, 11.7),
  fillCircle(6, -9, 6, stamenColor),
];

/** A simple flower of radius 100. */
export const drawBlossom = (petalColor, centerColor, petalCount = 5) => [
  drawRadial(
    petalCount,
    petalCount > 6
      ? fillPath(LEAVES.teardrop, petalColor)
      : drawAt([0, 0, 1.2], fillPath(LEAVES.round, petalColor)),
  ),
  fillCircle(0, 0, 27, centerColor),
];
