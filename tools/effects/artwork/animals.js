import range from 'lodash/range';
import { buildFlower, buildLeaf, PETAL_COLORS } from './flowers';
import {
  buildHorizontalGradient,
  buildSparkle,
  buildSphereGradient,
  clipShapes,
  fillCircle,
  fillEllipse,
  fillGlow,
  fillPath,
  fillShadow,
  mirrorShapes,
  strokePath,
  transformShapes,
} from './shapes';

const POINTED_EAR_PATH = 'M-54 6C-54-44-28-96 0-122C30-96 56-44 54 6Q0-10-54 6Z';
const LONG_EAR_PATH = 'M-22 4C-58-70-52-190 0-236C52-190 58-70 22 4Q0-4-22 4Z';
const FLOPPY_EAR_PATH =
  'M52-168C84-206 150-196 180-140C204-94 206-28 172-12C138 0 124-50 118-92C112-130 86-152 52-168Z';
const HORN_PATH = 'M-32-140L-3-344Q0-350 3-344L32-140Z';

const buildEar = (transform, path, furColors) =>
  transformShapes(
    transform,
    fillShadow(path),
    fillPath(path, furColors),
    transformShapes({ y: -8, scale: 0.76, scaleX: 0.76 }, fillPath(path, ['#FFC9D6', '#EE7C9E'])),
    fillPath('M-22-2l2-28l9 16l9-36l8 34l12-20l4 34Q0-8-22-2Z', '#FFF7F4'),
  );

export const buildBlush = () => mirrorShapes(fillGlow(68, 58, 44, '#FF5C8A', { opacity: 0.5 }));

const buildWhiskeredNose = () => [
  mirrorShapes(
    ['#00000040', '#FFFFFF'].map((color, index) =>
      strokePath('M38 4Q86-14 136-10M40 14Q90 8 140 20M38 24Q82 28 124 50', color, 4.5 - 2 * index),
    ),
  ),
  fillPath(
    'M-25-12Q0-21 25-12C32-4 12 18 0 19C-12 18-32-4-25-12Z',
    buildSphereGradient('#FFC2D2', '#E85A86'),
  ),
  fillEllipse(-7, -9, 9, 3.5, '#FFFFFFA0'),
];

export const kitten = {
  head: () =>
    mirrorShapes(buildEar({ x: 84, y: -138, angle: 26 }, POINTED_EAR_PATH, ['#8C8496', '#37323F'])),
  eyes: buildBlush,
  nose: buildWhiskeredNose,
};

export const bunny = {
  head: () =>
    [
      { x: -54, y: -150, angle: -10, scale: 0.92 },
      { x: 56, y: -150, angle: 19, scale: 0.88 },
    ].map((transform) => buildEar(transform, LONG_EAR_PATH, ['#FFFFFF', '#E4DCE6'])),
  eyes: buildBlush,
  mouth: () =>
    mirrorShapes(
      fillPath('M0-8H17V18Q17 25 10 25H0Z', ['#E9E4E0', '#FFFFFF']),
      strokePath('M0-8H17V18Q17 25 10 25H0Z', '#9A8580', 1.4),
    ),
  nose: buildWhiskeredNose,
};

export const puppy = {
  head: () =>
    mirrorShapes(
      fillShadow(FLOPPY_EAR_PATH),
      fillPath(FLOPPY_EAR_PATH, ['#D39A5C', '#9A5B2A', '#5E3315']),
      clipShapes(
        FLOPPY_EAR_PATH,
        fillEllipse(176, -92, 22, 28, '#F6E3C6D0'),
        fillCircle(146, -146, 11, '#F6E3C6D0'),
        strokePath('M60-166C110-150 122-110 128-60', '#3F200C70', 14, { blur: 6 }),
      ),
    ),
  mouth: () => [
    fillShadow('M-28 4Q0 12 28 4C38 50 26 80 0 80S-38 50-28 4Z'),
    fillPath('M-28 4Q0 12 28 4C38 50 26 80 0 80S-38 50-28 4Z', ['#C9375C', '#FF7C9C', '#FF9DB4']),
    strokePath('M0 12V54', '#B92C5290', 3),
  ],
  nose: () => [
    fillPath(
      'M-36-14C-24-30 24-30 36-14C44 4 18 26 0 26S-44 4-36-14Z',
      buildSphereGradient('#5C4A48', '#140D0D'),
    ),
    mirrorShapes(
      fillEllipse(16, 2, 8, 6, '#000000'),
      [
        [50, 18],
        [64, 12],
        [62, 28],
      ].map(([x, y]) => fillCircle(x, y, 2.6, '#3A2318C0')),
    ),
    fillEllipse(-6, -17, 15, 4, '#FFFFFF80'),
  ],
};

export const unicorn = {
  head: () => [
    mirrorShapes(
      buildEar({ x: 96, y: -134, angle: 28, scale: 0.85, scaleX: 0.72 }, POINTED_EAR_PATH, [
        '#FFFFFF',
        '#E6DDF5',
      ]),
      buildLeaf({ x: 60, y: -130, angle: 108, scale: 0.8 }),
    ),
    fillGlow(0, -250, 110, '#FFE9FA', { opacity: 0.45 }),
    fillPath(HORN_PATH, ['#FFF3B0', '#FFB3D6', '#C3A6FF', '#8FE3F2']),
    clipShapes(
      HORN_PATH,
      range(6).map((index) => strokePath(`M-40 ${-160 - index * 28}q44 2 80-28`, '#E2AE3C', 4)),
      fillPath(
        HORN_PATH,
        buildHorizontalGradient('#FFFFFF00', '#FFFFFF70', '#4A208030', '#4A208060'),
      ),
    ),
    buildFlower({ x: -50, y: -134, scale: 0.66 }, PETAL_COLORS.lilac),
    buildFlower({ x: 50, y: -134, scale: 0.66 }, PETAL_COLORS.cream),
    buildFlower({ y: -132, scale: 0.8, angle: 15 }, PETAL_COLORS.pink),
    transformShapes({ x: 38, y: -312, scale: 0.44 }, buildSparkle('#FFD6F2')),
    transformShapes({ x: -48, y: -254, scale: 0.3 }, buildSparkle('#C9F3FF')),
  ],
  eyes: () => [
    buildBlush(),
    mirrorShapes(
      transformShapes({ x: 78, y: 44, scale: 0.22 }, buildSparkle('#FFD6F2')),
      transformShapes({ x: 58, y: 62, scale: 0.14 }, buildSparkle('#FFD6F2')),
    ),
  ],
};
