import range from 'lodash/range';
import { buildStars } from './landscapes';
import {
  buildHorizontalGradient,
  buildSparkle,
  buildSphereGradient,
  clipShapes,
  fillCircle,
  fillEllipse,
  fillGlow,
  fillPath,
  fillRect,
  GOLD,
  mirrorShapes,
  scatterItems,
  strokePath,
  transformShapes,
} from './shapes';

const BALLOON_COLORS = [
  ['#FFD3E0', '#FF6F9F', '#D13A72'],
  ['#FFF6CF', '#F2C350', '#BD8620'],
  ['#D5FBF4', '#56CFC4', '#23908F'],
  ['#FFFFFF', '#F6ECEF', '#CDB8C6'],
  ['#EADCFF', '#A887F0', '#7050C2'],
];

export const buildGoldLights = () => [
  fillRect(0, 0, 1600, 1200, ['#120B06', '#4A2E0E', '#1A1007']),
  scatterItems('bokeh', 90, (getRandom, index) =>
    fillCircle(
      getRandom(0, 1600),
      getRandom(0, 1200),
      getRandom(18, 78),
      index % 3 ? '#F2B84B' : '#FFE6A8',
      { opacity: getRandom(0.08, 0.34), blur: getRandom(1.5, 7) },
    ),
  ),
  scatterItems('light strings', 27, (getRandom, index) => {
    const x = 20 + index * 60;
    const length = getRandom(260, 480) + Math.abs(x - 800) * 0.7;
    return [
      strokePath(`M${x} 0V${length}`, '#E8BE6A50', 1.5),
      range(length, 0, -getRandom(56, 76)).map((y) => [
        fillGlow(x, y, 24, '#FFC95C', { opacity: 0.8 }),
        fillCircle(x, y, 4.5, '#FFF8DE'),
      ]),
    ];
  }),
  scatterItems('glints', 14, (getRandom) =>
    transformShapes(
      { x: getRandom(0, 1600), y: getRandom(100, 1100), scale: getRandom(0.3, 0.7) },
      buildSparkle('#FFD77A'),
    ),
  ),
];

export const buildNeonGrid = () => {
  const gridPath = [
    ...range(-16, 17).map((index) => `M${800 + index * 52} 760L${800 + index * 300} 1200`),
    ...range(9).map((index) => `M0 ${760 + index ** 2 * 6.6}H1600`),
  ].join('');
  const sunBands = range(7).map((index) => `M0 ${520 + index * 36}h1600v${30 - index * 3}H0Z`);
  const ridgePath = 'M250 760L400 610L470 670L590 480L690 600L800 520V760Z';
  return [
    fillRect(0, 0, 1600, 762, ['#0B0630', '#35106B', '#C42A8F']),
    buildStars(140, 520),
    fillGlow(800, 520, 520, '#FF4FA3', { opacity: 0.7 }),
    clipShapes(
      `M0 0H1600V514H0Z${sunBands.join('')}`,
      fillCircle(800, 510, 280, ['#FFF27A', '#FF9A4D', '#FF2E93']),
    ),
    transformShapes(
      { x: 800 },
      mirrorShapes(
        fillPath(ridgePath, ['#2B1273', '#0E0733']),
        strokePath(
          `${ridgePath}M400 610L430 760L470 670L560 760L590 480L660 760L690 600L800 760`,
          '#38E1FFB0',
          2.5,
        ),
      ),
    ),
    fillRect(0, 760, 1600, 440, ['#3A0C66', '#0A0526']),
    strokePath(gridPath, '#FF3DCB40', 9),
    strokePath(gridPath, '#FF7BE0', 2.5),
    strokePath('M0 760H1600', '#9DF3FF', 8, { blur: 5 }),
  ];
};

const buildBalloon = (transform, colors) =>
  transformShapes(
    transform,
    strokePath('M0 104c-20 60 22 110 0 170s10 70 2 110', '#B08CA080', 2),
    fillPath('M0 92l11 18h-22Z', colors[2]),
    fillPath(
      'M0-92C52-92 80-52 80-12C80 44 30 96 0 98C-30 96-80 44-80-12C-80-52-52-92 0-92Z',
      buildSphereGradient(...colors),
    ),
    transformShapes({ x: -36, y: -48, angle: 35 }, fillEllipse(0, 0, 10, 22, '#FFFFFF90')),
  );

export const buildBalloons = () => [
  fillRect(0, 0, 1600, 1200, ['#FFE3EC', '#FFF4E6', '#E3F1FF']),
  scatterItems('paper dots', 170, (getRandom, index) =>
    fillCircle(
      getRandom(0, 1600),
      getRandom(0, 1200),
      getRandom(3, 8),
      BALLOON_COLORS[index % 5][1],
    ),
  ),
  // The balloons form an arch around the guests.
  scatterItems('balloons', 72, (getRandom, index) => {
    const angle = (((index * 29) % 72) / 71) * (Math.PI + 0.7) - 0.35;
    const reach = getRandom(0.86, 1.22);
    return buildBalloon(
      {
        x: 800 + 700 * reach * Math.cos(angle),
        y: 820 - 660 * reach * Math.sin(angle),
        angle: getRandom(-16, 16),
        scale: getRandom(0.7, 1.25),
      },
      BALLOON_COLORS[index % 5],
    );
  }),
];

const buildRopePost = (transform) =>
  transformShapes(
    transform,
    fillEllipse(0, 0, 52, 14, GOLD),
    fillRect(-9, -250, 18, 248, buildHorizontalGradient('#9A6512', '#FFF1B8', '#B9821F')),
    fillCircle(0, -262, 22, buildSphereGradient('#FFF6CF', '#E9BC4B', '#8A5A10')),
  );

export const buildRedCarpet = () => [
  range(20).map((index) =>
    fillRect(
      index * 80,
      0,
      82,
      920,
      buildHorizontalGradient('#4D0512', '#A8122B', '#C9243C', '#7A0A1E', '#4D0512'),
    ),
  ),
  fillGlow(800, 560, 560, '#FF9A7A', { opacity: 0.45 }),
  range(5).map((index) =>
    transformShapes(
      { x: index * 320 },
      fillPath('M-10 150Q160 400 330 150Z', '#00000070', { blur: 14 }),
      fillPath('M0 0H321V150Q160 350 0 150Z', ['#3D040F', '#8F0F26', '#C21F38']),
      [30, 80].map((y) => strokePath(`M0 ${y}q160 190 320 0`, '#3D040F70', 12, { blur: 5 })),
      strokePath('M0 150Q160 350 320 150', GOLD, 11),
    ),
  ),
  fillRect(0, 900, 1600, 300, ['#0F080C', '#2E1C22']),
  fillPath('M520 900H1080L1480 1200H120Z', ['#8F0C22', '#E02B43']),
  transformShapes(
    { x: 800 },
    mirrorShapes(
      strokePath('M280 902L680 1200', GOLD, 6),
      strokePath('M390 750Q500 960 660 822', '#3D040F', 19),
      strokePath('M390 748Q500 956 660 820', '#F0C24F', 12),
      buildRopePost({ x: 390, y: 930, scale: 0.75 }),
      buildRopePost({ x: 660, y: 1110, scale: 1.2 }),
      transformShapes({ x: 620, y: 480, scale: 1.1 }, buildSparkle('#FFE9C4')),
      transformShapes({ x: 470, y: 360, scale: 0.55 }, buildSparkle('#FFE9C4')),
    ),
  ),
];
