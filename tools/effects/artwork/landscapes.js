import range from 'lodash/range';
import {
  buildEllipsePath,
  buildSparkle,
  buildSphereGradient,
  clipShapes,
  fillCircle,
  fillEllipse,
  fillGlow,
  fillPath,
  fillRect,
  scatterItems,
  strokePath,
  transformShapes,
} from './shapes';

export const buildStars = (count, maxY) =>
  scatterItems('stars', count, (getRandom) =>
    fillCircle(getRandom(0, 1600), getRandom(0, maxY), getRandom(0.8, 2.8), '#FFFFFF', {
      opacity: getRandom(0.3, 1),
    }),
  );

const buildPalmFrond = (color) => [
  strokePath('M0 0Q150-90 320 10', color, 6),
  range(1, 21).map((index) => {
    const fraction = index / 20;
    const x = 300 * fraction + 20 * fraction ** 2;
    const y = -180 * fraction + 190 * fraction ** 2;
    const length = 26 + 70 * Math.sin(Math.PI * fraction ** 0.8);
    return fillPath(
      `M${x - 9} ${y}q12 ${length * 0.5} ${length * 0.45} ${length}q-2 ${-length * 0.6} ${18 - length * 0.45} ${-length}` +
        `l${length * 0.6} ${-length * 0.3}Z`,
      color,
    );
  }),
];

const buildPalm = (transform) =>
  transformShapes(
    transform,
    fillPath('M-10 0C-70 240-130 520-140 900h62C-84 520-40 240 12 0Z', '#2A1238'),
    [1, -1].map((scaleX) =>
      transformShapes(
        { scaleX },
        [-52, -16, 18, 52].map((angle) =>
          transformShapes({ angle: angle + scaleX * 6 }, buildPalmFrond('#2A1238')),
        ),
      ),
    ),
  );

export const buildBeach = () => [
  fillRect(0, 0, 1600, 722, ['#3B2C85', '#A2459B', '#F76F72', '#FFC978']),
  fillGlow(1080, 660, 420, '#FFE9A8'),
  fillCircle(1080, 660, 104, ['#FFFBE0', '#FFD77A']),
  scatterItems('clouds', 12, (getRandom) =>
    fillEllipse(getRandom(0, 1600), getRandom(200, 600), getRandom(110, 260), 13, '#FFD0BC60', {
      blur: 8,
    }),
  ),
  fillPath('M120 722Q260 630 350 668Q430 640 600 722Z', '#7A3F86'),
  fillRect(0, 720, 1600, 380, ['#F2907E', '#6B5AA6', '#1F8CA8']),
  scatterItems('reflections', 46, (getRandom, index) =>
    fillEllipse(
      1080 + getRandom(-1, 1) * (50 + index * 4),
      726 + index * 5.6,
      getRandom(20, 80),
      2.2,
      '#FFEDB8',
      { opacity: 0.9 - index / 60 },
    ),
  ),
  scatterItems('waves', 40, (getRandom) =>
    fillEllipse(getRandom(0, 1600), getRandom(750, 980), getRandom(30, 90), 1.8, '#FFFFFF30'),
  ),
  fillPath('M0 960C300 930 520 1020 860 1000S1380 950 1600 990V1200H0Z', ['#E8AE8C', '#F8D9AC']),
  strokePath('M0 960C300 930 520 1020 860 1000S1380 950 1600 990', '#FFF6EEE0', 14, { blur: 3 }),
  buildPalm({ x: 250, y: 330 }),
  buildPalm({ x: 1420, y: 400, scale: 0.9, scaleX: -1 }),
];

const buildSkyline = ({ seed, count, minTop, maxTop, colors, windowOpacity }) =>
  scatterItems(seed, count, (getRandom, index) => {
    const width = (1600 / count) * getRandom(0.8, 1.05);
    const [x, top] = [(index * 1600) / count, getRandom(minTop, maxTop)];
    const windows = range(top + 22, 1200, 28).flatMap((y) =>
      range(x + 14, x + width - 18, 20)
        .filter(() => getRandom(0, 1) < 0.42)
        .map((left) => `M${left} ${y}h10v14h-10Z`),
    );
    const spire = `M${x + width * 0.2} ${top + 1}v-36h${width * 0.22}l${width * 0.08}-110l${width * 0.08} 110h${width * 0.22}v36Z`;
    return [
      index % 4 === 1 ? fillPath(spire, colors[0]) : [],
      fillRect(x, top, width, 1200 - top, colors),
      fillPath(windows.join(''), '#FFD98A', { opacity: windowOpacity }),
    ];
  });

export const buildCity = () => [
  fillRect(0, 0, 1600, 1200, ['#080D33', '#27236E', '#A8478F', '#FF9D6E']),
  buildStars(120, 520),
  fillGlow(1230, 300, 220, '#C9C6FF', { opacity: 0.6 }),
  fillCircle(1230, 300, 62, buildSphereGradient('#FFFDF0', '#E4DDC6')),
  buildSkyline({
    seed: 'distant towers',
    count: 19,
    minTop: 470,
    maxTop: 720,
    colors: ['#43358A', '#8A4A94'],
    windowOpacity: 0.3,
  }),
  buildSkyline({
    seed: 'near towers',
    count: 12,
    minTop: 600,
    maxTop: 900,
    colors: ['#171545', '#0B0A26'],
    windowOpacity: 0.9,
  }),
];

const buildRingedPlanet = () => {
  const buildRings = (sweep) =>
    [
      [290, 18, '#E9C9A6'],
      [244, 10, '#D9967A'],
    ].map(([radius, width, color]) =>
      strokePath(`M${-radius} 0A${radius} ${radius / 4} 0 0 ${sweep} ${radius} 0`, color, width),
    );
  return [
    buildRings(1),
    fillCircle(0, 0, 160, ['#FFD9A0', '#F29466', '#FFC98F', '#D9655F', '#F2A878']),
    clipShapes(
      buildEllipsePath(0, 0, 160),
      [-96, -44, 30, 92].map((y) => strokePath(`M-170 ${y}q170 44 340 0`, '#A8434A50', 13)),
    ),
    fillCircle(0, 0, 161, buildSphereGradient('#FFFFFF20', '#1A0B4020', '#1A0B40E0')),
    buildRings(0),
  ];
};

export const buildSpace = () => [
  fillRect(0, 0, 1600, 1200, '#090828'),
  fillGlow(380, 420, 620, '#7A2BD1', { opacity: 0.75 }),
  fillGlow(820, 640, 460, '#E0409A', { opacity: 0.5 }),
  fillGlow(1320, 760, 520, '#1477D9', { opacity: 0.6 }),
  buildStars(420, 1200),
  scatterItems('bright stars', 14, (getRandom) =>
    transformShapes(
      { x: getRandom(0, 1600), y: getRandom(0, 950), scale: getRandom(0.2, 0.5) },
      buildSparkle('#B8D4FF'),
    ),
  ),
  transformShapes({ x: 1290, y: 400, angle: -18, scale: 0.9 }, buildRingedPlanet()),
  fillCircle(240, 380, 70, buildSphereGradient('#C4FFF4', '#2FA9C9', '#142A6B')),
  fillCircle(400, 270, 24, buildSphereGradient('#FFFFFF', '#A79CD1', '#352A6B')),
  fillEllipse(800, 1420, 1300, 480, '#6FD0FF', { blur: 22 }),
  fillEllipse(800, 1426, 1300, 480, ['#8FDCFF', '#123C9C', '#071238', '#071238', '#071238']),
];

const buildAuroraCurtain = (color, baseY, phase) =>
  scatterItems(color, 100, (getRandom, index) => {
    const height = getRandom(260, 340);
    const y = baseY + 90 * Math.sin(index / 13 + phase) + 26 * Math.sin(index / 4.5) - height;
    const colors = ['00', '18', '40', '78', 'B0', '00'].map((alpha) => color + alpha);
    return fillEllipse(index * 16 + 8, y + height / 2, 20, height / 2, colors, {
      opacity: getRandom(0.5, 0.75),
    });
  });

const buildPeak = ([x, y, scale]) =>
  transformShapes(
    { x, y, scale },
    fillPath('M0 0L120 130l50 20L420 440H-420L-190 170l60-30Z', ['#35578F', '#101F47']),
    fillPath('M0 0L120 130l-56-14l-18 58l-50-66l-58 70l-10-56l-58 18Z', ['#F2FBFF', '#A5CDE8']),
    fillPath('M0 0L120 130l50 20L420 440H70L-4 108Z', '#07123360'),
  );

export const buildAurora = () => [
  fillRect(0, 0, 1600, 1200, ['#040A24', '#0A2450', '#12607A']),
  buildStars(220, 800),
  buildAuroraCurtain('#A56BFF', 380, 2.4),
  buildAuroraCurtain('#3DFFB0', 560, 0.4),
  [
    [620, 700, 0.8],
    [1010, 680, 0.85],
    [210, 580, 1.1],
    [1400, 560, 1.15],
  ].map(buildPeak),
  fillPath('M0 990Q400 940 800 1000T1600 970V1200H0Z', ['#A9D8EA', '#4F7FB5']),
  scatterItems('pines', 14, (getRandom, index) =>
    transformShapes(
      {
        x: index % 2 ? getRandom(0, 380) : getRandom(1220, 1600),
        y: 1010 + index * 10,
        scale: getRandom(0.8, 1.4),
      },
      fillPath(
        'M0-220l30 66l-14-4l34 64l-20-4l40 72L7-32V0H-7V-32L-70-26l40-72l-20 4l34-64l-14 4Z',
        '#06182E',
      ),
    ),
  ),
];
