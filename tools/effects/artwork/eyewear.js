import {
  buildHorizontalGradient,
  buildSparkle,
  buildSphereGradient,
  buildStarPath,
  clipShapes,
  fillCircle,
  fillEllipse,
  fillPath,
  fillShadow,
  GOLD,
  HEART_PATH,
  mirrorShapes,
  strokePath,
  transformShapes,
} from './shapes';

const AVIATOR_LENS = 'M-42-26C-24-40 36-40 52-24C64-6 56 42 24 50C-10 56-40 22-45-8Q-46-22-42-26Z';
// The eye holes wind against the outline, which leaves them unfilled.
const MASQUERADE_OUTLINE =
  'M0-42C30-70 84-66 112-58Q138-56 156-82C160-30 140 34 92 50C56 60 26 40 0 22' +
  'C-26 40-56 60-92 50C-140 34-160-30-156-82Q-138-56-112-58C-84-66-30-70 0-42Z' +
  'M22 6C40 26 76 24 88-12C66-26 34-22 22 6ZM-22 6C-34-22-66-26-88-12C-76 24-40 26-22 6Z';

const buildGlasses = ({ lensPath, lensX, lensColor, frameColor, frameWidth, bridgePath }) => [
  strokePath(bridgePath, frameColor, frameWidth),
  mirrorShapes(strokePath('M106-16L126-20', frameColor, frameWidth + 1)),
  [-1, 1].map((side) =>
    transformShapes(
      { x: side * lensX, y: 3, scaleX: side },
      fillShadow(lensPath),
      fillPath(lensPath, lensColor),
      clipShapes(
        lensPath,
        transformShapes(
          { scaleX: side },
          fillPath('M-14-70h26l-60 140h-26ZM20-70h9l-60 140h-9Z', ['#FFFFFF80', '#FFFFFF00']),
        ),
      ),
      strokePath(lensPath, frameColor, frameWidth),
      transformShapes({ y: -frameWidth / 5 }, strokePath(lensPath, '#FFFFFF70', frameWidth / 5)),
    ),
  ),
];

const buildFeather = (angle, scale, colors) =>
  transformShapes(
    { x: 104, y: -50, angle, scale },
    fillPath(
      'M0 0C-20-30-30-60-30-92l12 14l-11-30C-26-150-4-190 26-214C30-190 36-170 35-140l-12 16l12-2C32-80 20-36 0 0Z',
      colors,
    ),
    strokePath('M0 0C0-70 4-140 24-204', '#FFFFFF90', 2),
    [50, 76, 102, 128].map((y) =>
      strokePath(`M${y / 14 - 21} ${-y - 24}l18 24l22-18`, '#FFFFFF38', 1.5),
    ),
  );

export const aviators = {
  eyes: () =>
    buildGlasses({
      lensPath: AVIATOR_LENS,
      lensX: 56,
      lensColor: ['#1B1440FA', '#7A2D6BF0', '#F58B4CE0'],
      frameColor: GOLD,
      frameWidth: 4.5,
      bridgePath: 'M-34-30Q0-36 34-30M-11-8Q0-18 11-8',
    }),
};

export const heartGlasses = {
  eyes: () =>
    buildGlasses({
      lensPath: HEART_PATH,
      lensX: 58,
      lensColor: ['#B3124FE0', '#FF7FAEB8'],
      frameColor: ['#FF5277', '#D3103F'],
      frameWidth: 10,
      bridgePath: 'M-8-14Q0-19 8-14',
    }),
};

export const starGlasses = {
  eyes: () => [
    buildGlasses({
      lensPath: buildStarPath(62, 37),
      lensX: 61,
      lensColor: ['#3A1C96F0', '#19B9E6D0'],
      frameColor: GOLD,
      frameWidth: 10,
      bridgePath: 'M-8-15Q0-19 8-15',
    }),
    transformShapes({ x: 64, y: -58, scale: 0.45 }, buildSparkle('#FFE9A3')),
    transformShapes({ x: -98, y: 52, scale: 0.32 }, buildSparkle('#FFE9A3')),
  ],
};

export const masquerade = {
  eyes: () => [
    buildFeather(42, 0.78, ['#F06FC0', '#7A1466']),
    buildFeather(-14, 0.85, ['#9B7BFF', '#39198F']),
    buildFeather(14, 1, ['#3FE3D0', '#0A5F78']),
    fillShadow(MASQUERADE_OUTLINE),
    fillPath(
      MASQUERADE_OUTLINE,
      buildHorizontalGradient('#230A4D', '#6323B0', '#3C1280', '#6323B0', '#230A4D'),
    ),
    strokePath(MASQUERADE_OUTLINE, GOLD, 5),
    mirrorShapes(
      strokePath('M20-28C40-52 78-50 94-38c12 10 24-2 14-8', GOLD, 2.5),
      strokePath('M52 36C86 44 116 22 122-8c3-16-16-18-16-5c0 6 7 6 8 2', GOLD, 2.5),
      strokePath('M126-24Q140-36 145-54', GOLD, 2.5),
      [
        [38, -28],
        [54, -33],
        [70, -32],
        [85, -27],
      ].map(([x, y]) => fillCircle(x, y, 2.8, '#FFF6DA')),
    ),
    fillEllipse(0, -32, 13, 19, GOLD),
    fillEllipse(0, -32, 8.5, 14, buildSphereGradient('#C6FFF6', '#17B8B0', '#075A66')),
  ],
};
