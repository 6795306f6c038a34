import {
  buildSphereGradient,
  fillCircle,
  fillEllipse,
  fillGlow,
  fillPath,
  fillRect,
  mirrorShapes,
  scatterItems,
  strokePath,
} from './shapes';

const HAIR_COLORS = ['#5A3324', '#2E1811'];

export const buildSampleRoom = () => [
  fillRect(-900, -500, 1800, 1000, ['#3C4D86', '#8A6A9C', '#E0A388']),
  scatterItems('room lights', 26, (getRandom) =>
    fillCircle(getRandom(-600, 600), getRandom(-420, 200), getRandom(20, 56), '#FFE9C91C'),
  ),
];

/** A head and shoulders in the units of face artwork, with the origin between the eyes. */
export const buildSampleGuest = () => [
  fillPath(
    'M0-184C110-184 156-100 152 10C150 90 186 170 150 260H-150C-186 170-150 90-152 10C-156-100-110-184 0-184Z',
    HAIR_COLORS,
  ),
  fillPath('M-270 500C-270 300-180 262-60 240H60C180 262 270 300 270 500Z', ['#F26B7A', '#C93F63']),
  fillPath('M-52 130V216Q-56 240-84 246Q0 350 84 246Q56 240 52 216V130Z', ['#A8684A', '#DDA17A']),
  fillPath(
    'M0-140C80-140 114-80 114 0C114 100 64 186 0 186S-114 100-114 0C-114-80-80-140 0-140Z',
    buildSphereGradient('#F2BE98', '#D89770'),
  ),
  scatterItems('freckles', 70, (getRandom) =>
    fillCircle(getRandom(-88, 88), getRandom(28, 76), getRandom(1.2, 2.4), '#A8603C48'),
  ),
  mirrorShapes(
    fillGlow(66, 62, 38, '#F0786E', { opacity: 0.35 }),
    fillPath('M28 4Q48-24 74 0Q52 18 28 4Z', '#FFFFFF'),
    fillCircle(50, 0, 11, '#4A2A1A'),
    fillCircle(50, 0, 5.5, '#140A06'),
    strokePath('M27 4Q48-24 75 0l5-4', '#24120C', 3.6),
    strokePath('M26-32Q54-48 82-30', '#3D2117', 6),
  ),
  [-46, 54].map((x) => fillEllipse(x, -4, 2.8, 2.8, '#FFFFFF')),
  strokePath('M-17 66Q0 80 17 66', '#B06F4E', 4),
  fillPath('M-46 102Q-12 96 0 101Q12 96 46 102Q30 144 0 144T-46 102Z', '#C8505A'),
  fillPath('M-37 107H37Q22 130 0 130T-37 107Z', '#FFFFFF'),
  fillPath(
    'M30-124C0-76-76-76-116 10C-140-100-84-168 10-166C100-164 136-90 116 10C104-50 70-84 30-124Z',
    ['#5A3324', '#46271C'],
  ),
];
