import {
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillCircle,
  fillPath,
  fillRectangle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { traceGrid, traceRepeated, traceStar } from '../artwork/paths';
import { drawFigures, listSwagPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const GOLD = '#E2B95B';
const CREAM = '#FFF6E3';

const drawBough = (color) =>
  strokePath(
    `M-80 0H84${traceRepeated(9, (index) => `M${index * 17 - 44}-30l-30 30 30 30`)}`,
    color,
    6,
  );

const drawBauble = (color, trimColor) => [
  fillRectangle(-12, -74, 24, 20, GOLD, 3),
  fillCircle(0, 0, 58, color),
  strokePath('M-50-26Q0-12 50-26M-50 26Q0 40 50 26', trimColor, 5),
  strokeDots('M-44 2Q0 14 48 1', trimColor, 12, 22),
];

const drawGift = (color, ribbonColor) => [
  fillRectangle(-64, -110, 128, 110, color),
  fillRectangle(-72, -134, 144, 30, color),
  fillRectangle(-64, -104, 128, 9, '#00000026'),
  fillRectangle(-11, -134, 22, 134, ribbonColor),
  strokePath('M0-138C-70-200-70-130 0-138C70-200 70-130 0-138', ribbonColor, 11),
];

const drawGarland = (frame) => {
  const swags = { y: 14, depth: 50, count: Math.round(frame.width / 560) };
  const poses = listSwagPoses(frame, swags, 4);
  const baubles = [
    strokePath('M58 0V180M150 0V110', GOLD, 3),
    drawAt([58, 226, 0.8], drawBauble(CREAM, '#B3202C')),
    drawAt([150, 146, 0.6], drawBauble(GOLD, '#FFFFFF')),
  ];
  return [
    drawSymmetric(drawAt([0, 0, frame.isStrip ? 0.9 : 1.2], baubles), frame.centerX),
    drawAtEach(poses, [
      drawAt([10, -12, 1.1, 168], drawBough('#14472F')),
      drawAt([0, 8, 1, 14], drawBough('#2F8055')),
      drawAtEach(
        [
          [40, 0],
          [58, 12],
          [38, 20],
        ],
        fillCircle(0, 0, 10, '#F2453D'),
      ),
      fillCircle(-34, 14, 7, '#FFE9A8'),
    ]),
  ];
};

export default {
  id: 'evergreen',
  name: 'Evergreen',
  category: 'holiday',
  keywords: 'christmas ornaments baubles garland gifts red office party',
  featuredLayoutId: 'portrait-2',
  sampleTitle: 'Holiday Party',
  backgroundColor: '#8E1522',
  accentColor: '#C22734',
  margins: { top: 50, stripBottom: 190 },
  photoStyle: { borderColor: CREAM, borderWidth: 10 },
  title: { font: 'abrilFatface', fontSize: 124, color: CREAM },
  date: { ...DATE_STYLES.serif, color: '#FBE0A0' },
  drawBackdrop: (frame) => [
    [
      strokePath(traceGrid(frame, 120), '#4A061026', 52),
      drawAt(
        [-60, -60],
        strokePath(
          traceGrid({ width: frame.width + 120, height: frame.height + 120 }, 120),
          '#FFD9A01F',
          3,
        ),
      ),
    ],
  ],
  drawDecoration: (frame) => [
    ...drawGarland(frame),
    drawFigures(frame, {
      left: drawAt([-26, 0, 1.15], drawGift('#1F6B47', GOLD)),
      right: drawAt([26, 0, 1.15], drawGift(CREAM, '#D0303A')),
      center: drawAt([0, -90, 1.2], fillPath(traceStar(8, 60, 22), GOLD)),
    }),
    drawFigures(frame, {
      left: drawAt([70, 6, 0.7], drawGift(CREAM, '#D0303A')),
      right: drawAt([-70, 6, 0.7], drawGift(GOLD, '#1F6B47')),
    }),
  ],
};
