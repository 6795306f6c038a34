import range from 'lodash/range';
import { buildFlower, buildLeaf, PETAL_COLORS } from './flowers';
import {
  buildEllipsePath,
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
  mirrorShapes,
  strokePath,
  transformShapes,
} from './shapes';

const PEARL = buildSphereGradient('#FFFFFF', '#F4E9D6', '#BFA988');
const RUBY = buildSphereGradient('#FF9AA8', '#D9143C', '#70061E');
const SAPPHIRE = buildSphereGradient('#A9DCFF', '#1F6FE0', '#0B2A78');
const ROUND_SHADING = buildHorizontalGradient('#00000040', '#FFFFFF38', '#00000000', '#00000058');

const fillWithShadow = (path, color) => [fillShadow(path), fillPath(path, color)];

export const topHat = {
  head: () => [
    fillWithShadow(
      'M-176-142C-150-160-110-146 0-146S150-160 176-142C170-104 90-84 0-84S-170-104-176-142Z',
      ['#3B3D4C', '#0C0C13'],
    ),
    strokePath('M-174-141C-164-106-90-87 0-87S164-106 174-141', '#5C5F74', 3),
    fillPath(
      'M-108-132C-102-200-108-270-122-318H122C108-270 102-200 108-132Q0-96-108-132Z',
      buildHorizontalGradient('#101018', '#474A5E', '#1E1F2B', '#0A0A10'),
    ),
    fillEllipse(0, -318, 122, 17, ['#4A4D61', '#23242F']),
    fillPath(
      'M-108-132L-105-176Q0-144 105-176L108-132Q0-96-108-132Z',
      buildHorizontalGradient('#6F0A20', '#E0304F', '#A8122F', '#5C0719'),
    ),
    strokePath('M44-156l30-5v34l-30 6Z', GOLD, 5),
  ],
  eyes: () => [
    strokePath('M84 20C122 70 96 150 128 196', GOLD, 2.5),
    fillCircle(51, 2, 37, ['#FFFFFF58', '#BFE3FF14']),
    strokePath(buildEllipsePath(51, 2, 37), GOLD, 5),
  ],
  mouth: () =>
    mirrorShapes(
      fillPath('M-1-34C20-52 42-30 64-24C80-20 92-28 88-46C108-26 92 2 58 0C34-1 12-8-1-18Z', [
        '#4A3024',
        '#1B100B',
      ]),
      strokePath('M10-32C30-34 44-14 72-13', '#8A655080', 2),
    ),
};

const CONE_PATH = 'M-76 0L-4-206h8L76 0Q0 30-76 0Z';

export const partyHat = {
  head: () =>
    transformShapes(
      { x: 22, y: -142, angle: 11 },
      fillWithShadow(CONE_PATH, '#19BFC4'),
      clipShapes(
        CONE_PATH,
        range(5).map((index) => [
          strokePath(`M-90 ${14 - index * 48}q90 6 180-52`, index % 2 ? '#FFD24D' : '#FF4F8B', 20),
          range(-2, 3).map((column) =>
            fillCircle(column * 26, -20 - index * 48 - column * 8, 3.5, '#FFFFFF'),
          ),
        ]),
        fillPath(CONE_PATH, ROUND_SHADING),
      ),
      [-4, 4, -3, 3, -2, 2, -1, 1, 0].map((index) =>
        fillCircle(index * 18, 14 - index * index * 0.9, 14, PEARL),
      ),
      transformShapes(
        { y: -210 },
        fillPath(buildStarPath(32, 18, 14), '#F2A516'),
        transformShapes(
          { angle: 12 },
          fillPath(buildStarPath(26, 13, 14), buildSphereGradient('#FFF6C2', '#FFC933')),
        ),
      ),
    ),
};

const CROWN_PATH =
  'M-112-122L-142-250Q-108-196-88-196Q-74-210-70-276Q-48-204-32-204Q-14-220 0-300' +
  'Q14-220 32-204Q48-204 70-276Q74-210 88-196Q108-196 142-250L112-122Q0-92-112-122Z';

export const crown = {
  head: () => [
    fillPath('M-110-150C-118-270 118-270 110-150Z', buildSphereGradient('#D42A4C', '#5E0820')),
    fillWithShadow(CROWN_PATH, ['#FFEFAE', '#F0C24F', '#C58A1E']),
    fillPath(CROWN_PATH, ROUND_SHADING, { opacity: 0.7 }),
    strokePath(CROWN_PATH, '#A8721A', 2.5),
    strokePath('M-119-156Q0-126 119-156M-112-122Q0-92 112-122', '#9A6512', 10),
    strokePath('M-119-157Q0-127 119-157M-112-123Q0-93 112-123', '#FFE699', 6),
    mirrorShapes(
      fillCircle(142, -254, 11, PEARL),
      fillCircle(70, -280, 11, PEARL),
      fillCircle(46, -127, 9, SAPPHIRE),
      fillCircle(88, -134, 8, RUBY),
      fillPath('M63-206l10 18l-12 18l-10-18Z', SAPPHIRE),
    ),
    fillCircle(0, -304, 13, PEARL),
    fillCircle(0, -125, 10, RUBY),
    fillEllipse(0, -186, 19, 26, '#FFF0B5'),
    fillEllipse(0, -186, 14, 21, RUBY),
    transformShapes({ x: -104, y: -186, scale: 0.42 }, buildSparkle('#FFE9A3')),
  ],
};

const COWBOY_CROWN_PATH =
  'M-112-130C-112-200-96-270-62-284C-36-292-22-268 0-268S36-292 62-284C96-270 112-200 112-130Z';

export const cowboyHat = {
  head: () => [
    fillPath('M-226-196C-190-214-150-170-100-160H100C150-170 190-214 226-196L150-110H-150Z', [
      '#7A4620',
      '#3F210D',
    ]),
    fillPath(COWBOY_CROWN_PATH, ['#C58A4E', '#96592A']),
    fillPath(COWBOY_CROWN_PATH, ROUND_SHADING, { opacity: 0.7 }),
    mirrorShapes(strokePath('M48-258Q66-226 58-194', '#5A30125A', 14, { blur: 6 })),
    fillPath('M-110-172Q0-146 110-172L113-120H-113Z', ['#4A2812', '#2B1508']),
    mirrorShapes([42, 68, 94].map((x) => fillCircle(x, -146 - (x * x) / 900, 4, PEARL))),
    fillWithShadow(
      'M-226-196C-196-140-110-128 0-128S196-140 226-196C240-130 140-76 0-76S-240-130-226-196Z',
      buildHorizontalGradient('#8A5024', '#CF965A', '#B4763C', '#7A431C'),
    ),
    strokePath('M-218-160C-196-112-110-87 0-87S196-112 218-160', '#F3D3A080', 2),
    strokePath('M-226-196C-196-140-110-128 0-128S196-140 226-196', '#E0AE74', 4),
    transformShapes({ y: -162 }, fillWithShadow(buildStarPath(27, 12), GOLD)),
  ],
};

const PIRATE_HAT_PATH =
  'M-214-126C-190-200-140-186-112-232C-70-306 70-306 112-232C140-186 190-200 214-126' +
  'C150-96 90-128 0-128S-150-96-214-126Z';
const BONE_COLOR = '#F7F1E1';

export const pirate = {
  eyes: () => [
    strokePath('M-84-82L28-22M78-8L118 6', '#15151C', 6),
    fillWithShadow(
      'M16-22Q52-34 88-16C90 20 72 38 52 38S12 16 16-22Z',
      buildSphereGradient('#454757', '#0C0C12'),
    ),
  ],
  head: () => [
    fillPath('M116-84C160-84 176-44 170-6C142-24 124-48 116-84Z', ['#D62839', '#8A0F20']),
    fillPath('M116-84C140-52 142-14 126 18C110-14 108-50 116-84Z', ['#B81A2D', '#7A0C1B']),
    fillWithShadow('M-126-140H126L122-62Q0-104-122-62Z', ['#7A0C1B', '#DC2F40']),
    range(-3, 4).map((index) =>
      fillCircle(index * 33, -101 + index * index * 1.6, 4.5, BONE_COLOR),
    ),
    fillWithShadow(PIRATE_HAT_PATH, buildSphereGradient('#3F4152', '#0B0B11')),
    strokePath(PIRATE_HAT_PATH, GOLD, 8),
    mirrorShapes(
      strokePath('M-50-212L50-160', BONE_COLOR, 9),
      [-218, -208, -164, -154].map((y, index) =>
        fillCircle(index % 3 ? 55 : 50, y, 6.5, BONE_COLOR),
      ),
    ),
    ['#15151C', BONE_COLOR].map((color, index) =>
      fillPath('M-17-190C-46-206-34-252 0-252S46-206 17-190V-174Q0-168-17-174Z', color, {
        strokeWidth: index ? 0 : 7,
      }),
    ),
    mirrorShapes(fillEllipse(12, -215, 8, 9, '#15151C'), strokePath('M6-184v11', '#15151C', 2)),
    fillPath('M0-205l5 11h-10Z', '#15151C'),
  ],
};

export const flowerCrown = {
  head: () => [
    mirrorShapes(
      [
        [122, -78, 140],
        [120, -92, 78],
        [96, -116, 48],
        [58, -134, 26],
        [22, -142, 12],
        [70, -118, 200],
      ].map(([x, y, angle]) => buildLeaf({ x, y, angle, scale: angle === 200 ? 0.6 : 0.95 })),
      [
        [84, -176],
        [98, -186],
        [148, -132],
        [156, -120],
        [8, -200],
      ].map(([x, y]) => fillCircle(x, y, 6, PEARL)),
    ),
    buildFlower({ x: -122, y: -84, scale: 0.62 }, PETAL_COLORS.lilac),
    buildFlower({ x: 122, y: -84, scale: 0.62, angle: 20 }, PETAL_COLORS.pink),
    buildFlower({ x: -92, y: -116, scale: 0.78, angle: 12 }, PETAL_COLORS.coral),
    buildFlower({ x: 92, y: -116, scale: 0.78 }, PETAL_COLORS.lilac),
    buildFlower({ x: -50, y: -136, scale: 0.8, angle: 30 }, PETAL_COLORS.cream),
    buildFlower({ x: 50, y: -136, scale: 0.8, angle: 8 }, PETAL_COLORS.cream),
    buildFlower({ y: -142, angle: 15 }, PETAL_COLORS.pink),
  ],
};
