import { drawBerries, drawBlossom, drawSprig } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawGlow,
  drawMirrored,
  fillCircle,
  fillPath,
  fillRectangle,
  getCyclicItem,
  strokePath,
} from '../artwork/drawing';
import { HEART, traceRepeated, traceSwags } from '../artwork/paths';
import { drawFigures, listRowPoses, listSwagPoses } from '../artwork/placement';
import { createTiltedStyle, DATE_STYLES } from '../familyParts';

const PLANK_WIDTH = 200;

const drawPlanks = (frame) =>
  listRowPoses(frame, 0, PLANK_WIDTH).map((pose, index) => {
    const { height } = frame;
    const traceGrain = (line) =>
      `M${line * 44 - 66} ${-index * 170}q${14 - line * 9} 260 0 520${'t0 520'.repeat(Math.ceil(height / 520) + 2)}`;
    return drawAt(pose, [
      fillRectangle(
        -100,
        0,
        PLANK_WIDTH,
        height,
        getCyclicItem(['#00000000', '#FFB87014', '#00000024'], index),
      ),
      strokePath(traceRepeated(4, traceGrain), '#1C0F0838', 3),
      strokePath(`M-100 0v${height}`, '#1C0F08B3', 5),
    ]);
  });

const drawJar = () => [
  drawAtEach(
    [
      [0, -90, 0.55, -24],
      [0, -90, 0.55, 16],
    ],
    drawSprig({ colors: ['#7E9A6C', '#A3B88D'] }),
  ),
  drawAtEach(
    [
      [0, -110, 0.95, -6],
      [0, -110, 0.7, 42],
      [0, -110, 0.7, -48],
    ],
    drawBerries('#A3B88D', '#FFFDF5'),
  ),
  fillPath(
    'M-36-130H36V-114Q54-106 54-86V-16Q54 0 38 0H-38Q-54 0-54-16V-86Q-54-106-36-114z',
    '#BFE0DCB8',
  ),
  strokePath('M-38-84V-24', '#FFFFFF99', 7),
  strokePath(
    'M-38-120H38M0-120C-50-150-50-96 0-120C50-150 50-96 0-120L-16-80M0-120L20-84',
    '#D9A866',
    5,
  ),
  drawAtEach(
    [
      [-26, -170, 0.36],
      [32, -184, 0.32, 15],
    ],
    drawBlossom('#FFF6E4', '#EFB33F', 10),
  ),
];

const drawLights = (frame) => {
  const swags = { y: 16, depth: 66, count: Math.round(frame.width / 560) };
  const poses = listSwagPoses(frame, swags, 5).map(([x, y]) => [x, y]);
  return [
    ...poses.map(([x, y]) => drawGlow(x, y + 42, 86, '#FFC866B3')),
    [
      strokePath(traceSwags(frame, swags), '#140B06', 5),
      drawAtEach(poses, [
        fillCircle(0, 42, 19, '#FFF4CC'),
        fillRectangle(-9, 0, 18, 26, '#140B06', 3),
      ]),
    ],
  ];
};

export default {
  id: 'string-lights',
  name: 'String Lights',
  category: 'wedding',
  keywords: 'rustic barn wood country mason jar',
  featuredLayoutId: 'landscape-3',
  sampleTitle: 'Hannah & Luke',
  backgroundColor: '#42291A',
  accentColor: '#F0B95A',
  margins: { top: 70, stripBottom: 240 },
  getPhotoStyle: createTiltedStyle('#FFF8EA'),
  title: { font: 'caveat', fontSize: 156, color: '#FFF3D9', lineHeight: 1 },
  date: { ...DATE_STYLES.serif, color: '#F3CF8E' },
  drawBackdrop: (frame) => [drawPlanks(frame)],
  drawDecoration: (frame) => [
    ...drawLights(frame),
    drawFigures(
      frame,
      {
        left: drawJar(),
        right: drawMirrored(drawJar()),
        center: drawAt([0, -130, 1.3], strokePath(HEART, '#F3CF8E', 4)),
      },
      24,
    ),
  ],
};
