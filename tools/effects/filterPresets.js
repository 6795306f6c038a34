import { buildBlush } from './artwork/animals';
import {
  arrangeAroundHead,
  buildButterfly,
  buildHeart,
  buildNeonHalo,
  buildNeonTube,
  buildSnowflake,
  CONFETTI_SPRITES,
} from './artwork/ornaments';
import {
  buildHorizontalGradient,
  buildSparkle,
  buildStarPath,
  fillCircle,
  fillGlow,
  fillPath,
  fillRect,
  HEART_PATH,
  strokePath,
} from './artwork/shapes';

const SCREEN = { blendMode: 'Screen' };
const WING_COLORS = [
  ['#E0FBFF', '#3FB4FF', '#2A4FE0'],
  ['#FFF3C4', '#FF9AC9', '#B04FE0'],
];

const buildVignette = (color) =>
  fillRect(0, 0, 100, 100, {
    colors: [`${color}00`, `${color}00`, `${color}30`, `${color}C0`],
    center: [0.5, 0.46],
    radius: 0.74,
  });

/*
 * Each preset has a colour `grade` and any of:
 *   buildLighting  shapes in a 100 by 100 square that is stretched over the photo
 *   particles      `count` of `sprites`, sized in percent of the photo, that fall at `speed`
 *                  photo heights a second
 *   parts          artwork for each face, as in masks.js
 */
export const FILTER_PRESETS = [
  {
    id: 'sparkle',
    grade: { contrast: 1.08, saturation: 1.05, gain: [1.06, 1.02, 1], lift: [0.02, 0.01, 0.03] },
    particles: {
      sprites: [() => buildSparkle('#FFE2A0'), () => fillGlow(0, 0, 22, '#FFF3D1')],
      count: 60,
      sizeRange: [2, 7],
      speed: 0.02,
    },
    parts: {
      head: () =>
        arrangeAroundHead([0.5, 0.8, 0.45, 1, 0.5, 0.75, 0.55], () => buildSparkle('#FFD36B')),
    },
  },
  {
    id: 'sweetheart',
    grade: { contrast: 0.98, gain: [1.04, 0.97, 1], lift: [0.06, 0.02, 0.05] },
    buildLighting: () => buildVignette('#FF7FB0'),
    particles: {
      sprites: [() => fillPath(HEART_PATH, '#FFD6E590', { blur: 3 })],
      count: 26,
      sizeRange: [2, 7],
      speed: -0.05,
    },
    parts: {
      head: () => arrangeAroundHead([0.42, 0.6, 0.48, 0.76, 0.48, 0.6, 0.42], buildHeart),
      eyes: buildBlush,
    },
  },
  {
    id: 'confetti',
    grade: { contrast: 1.1, saturation: 1.25, lift: [0.02, 0.02, 0.02] },
    particles: {
      sprites: CONFETTI_SPRITES,
      count: 120,
      sizeRange: [2.4, 5.4],
      speed: 0.16,
      spin: 180,
    },
  },
  {
    id: 'goldenHour',
    grade: { contrast: 1.06, saturation: 1.08, gain: [1.08, 1, 0.86], lift: [0.03, 0.015, 0] },
    buildLighting: () => [
      fillGlow(96, 4, 70, '#FFB04A', SCREEN),
      fillGlow(96, 4, 28, '#FFF6D6'),
      fillPath('M100 0L20 62L30 74ZM100 0L56 88L68 92Z', ['#FFE2A060', '#FFE2A000'], {
        blur: 1.2,
      }),
    ],
    particles: {
      sprites: [() => fillCircle(0, 0, 50, '#FFD58A40', { blur: 4 })],
      count: 22,
      sizeRange: [2, 10],
      speed: -0.015,
    },
  },
  {
    id: 'neon',
    grade: { contrast: 1.16, saturation: 0.85, gain: [1, 0.84, 1.06], lift: [0.02, 0, 0.1] },
    buildLighting: () => [
      fillRect(0, 0, 42, 100, buildHorizontalGradient('#FF1F9CB0', '#FF1F9C00'), SCREEN),
      fillRect(58, 0, 42, 100, buildHorizontalGradient('#12C8FF00', '#12C8FFA0'), SCREEN),
    ],
    particles: {
      sprites: [
        () => buildNeonTube(buildStarPath(54, 25), '#FFD93D'),
        () => buildNeonTube(HEART_PATH, '#FF3DB4'),
        () => buildNeonTube('M14-56L-30 8H-2L-14 56L30-10H2Z', '#2FE0FF'),
      ],
      count: 12,
      sizeRange: [6, 9],
      speed: -0.02,
    },
    parts: { head: buildNeonHalo },
  },
  {
    id: 'butterflies',
    grade: { contrast: 0.95, saturation: 1.1, gain: [1, 1.01, 1.02], lift: [0.04, 0.03, 0.07] },
    buildLighting: () => buildVignette('#D9C4FF'),
    particles: {
      sprites: [() => buildSparkle('#D9C4FF')],
      count: 26,
      sizeRange: [1.5, 3.5],
      speed: -0.03,
    },
    parts: {
      head: () =>
        arrangeAroundHead([0.6, 0.78, 0.62, 0.9, 0.58], (index) =>
          buildButterfly(WING_COLORS[index % 2]),
        ),
    },
  },
  {
    id: 'retroFilm',
    grade: { contrast: 0.92, saturation: 0.72, gain: [1.06, 1, 0.84], lift: [0.03, 0.035, 0.06] },
    buildLighting: () => [
      fillRect(
        0,
        0,
        24,
        100,
        buildHorizontalGradient('#FFC25CE0', '#FF4D1F70', '#FF2D1F00'),
        SCREEN,
      ),
      fillGlow(102, 88, 40, '#FF3D6E', SCREEN),
      strokePath('M83 0V100M88.5 0V58', '#FFF6E040', 0.14),
    ],
    particles: {
      sprites: [
        () => fillCircle(0, 0, 9, '#FFF6E0A0'),
        () => strokePath('M-30 0q20-24 34-4t26-6', '#FFF6E070', 4),
      ],
      count: 44,
      sizeRange: [0.8, 2.6],
      speed: 0.01,
      spin: 180,
    },
  },
  {
    id: 'snowfall',
    grade: { contrast: 1.04, saturation: 0.85, gain: [0.95, 1, 1.08], lift: [0.01, 0.03, 0.06] },
    buildLighting: () => buildVignette('#E3F3FF'),
    particles: {
      sprites: [
        buildSnowflake,
        () => fillGlow(0, 0, 26, '#FFFFFF'),
        () => fillCircle(0, 0, 7, '#FFFFFF'),
      ],
      count: 130,
      sizeRange: [2, 6],
      speed: 0.08,
    },
    parts: { eyes: buildBlush },
  },
  {
    id: 'silverScreen',
    grade: { contrast: 1.28, saturation: 0, gain: [1.04, 1.02, 0.98] },
    buildLighting: () => buildVignette('#000000'),
    particles: {
      sprites: [
        () => buildSparkle('#FFFFFF'),
        () => fillCircle(0, 0, 30, '#FFFFFF30', { blur: 3 }),
      ],
      count: 16,
      sizeRange: [5, 13],
      speed: 0,
    },
  },
];
