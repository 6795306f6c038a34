import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawGlow,
  drawRadial,
  drawSymmetric,
  fillCircle,
  fillPath,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { SPARKLE, traceEllipse } from '../artwork/paths';
import { drawFigures, drawInCorners, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const GOLD = '#F2CC73';
const BURST_COLORS = [GOLD, '#F58FB0', '#8FD4F5'];

const drawBurst = (color) => [
  drawRadial(14, fillPath('M0-16L-4-92 0-102 4-92z', color)),
  drawRadial(14, fillPath('M0-26L-3-64 0-70 3-64z', '#FFF7DF'), 180 / 14),
  strokeDots(traceEllipse(0, 0, 116), color, 6, 26),
];

const drawFlute = () => [
  fillPath('M-25-176H25Q26-104 0-92Q-26-104-25-176z', GOLD),
  strokePath('M-23-214H23Q34-106 0-90Q-34-106-23-214zM0-90V-4M-28 0H28', '#FFF7DF', 4),
  strokeDots('M-8-164L8-142-4-116', '#FFFFFF', 7, 22),
];

const drawToast = () => [
  drawSymmetric(drawAt([-76, 0, 1, 14], drawFlute())),
  drawAt([0, -246, 0.44], fillPath(SPARKLE, '#FFFFFF')),
];

const drawClock = () =>
  drawAt(
    [0, -116],
    [
      strokeCircle(0, 0, 104, GOLD, 7),
      strokeCircle(0, 0, 92, GOLD, 2),
      drawRadial(12, strokePath('M0-82v14', GOLD, 4)),
      strokePath('M0-46V0L-24-62', '#FFF7DF', 6),
      fillCircle(0, 0, 9, '#FFFFFF'),
    ],
  );

export default {
  id: 'midnight-fireworks',
  name: 'Midnight Fireworks',
  category: 'holiday',
  keywords: 'new year’s years eve champagne countdown celebration',
  featuredLayoutId: 'story-1',
  sampleTitle: 'New Year’s Eve',
  backgroundColor: '#0A0D1F',
  accentColor: GOLD,
  margins: { top: 70, stripBottom: 240 },
  photoStyle: { borderColor: GOLD, borderWidth: 5 },
  title: { font: 'limelight', fontSize: 112, color: '#FFF1C9' },
  date: { ...DATE_STYLES.sans, color: GOLD },
  drawBackdrop: (frame) => [
    drawGlow(frame.centerX, 0, 900, '#3B3391AA'),
    drawAtEach(
      scatterPoses(frame, { spacing: 70, scales: [0.5, 1.2] }),
      fillPath('M-5-3H5V3H-5z', '#F2CC73AA'),
    ),
    drawAlternating(
      [
        [frame.centerX - 70, 80, 0.8],
        [frame.centerX + 140, 44, 0.6],
        [10, frame.bandTop * 0.62, 0.8],
        [frame.width - 6, frame.bandTop * 0.8, 0.8],
      ],
      BURST_COLORS.slice(1).map(drawBurst),
    ),
  ],
  drawDecoration: (frame) => [
    drawInCorners(frame, {
      topLeft: drawAt([120, -130, 1.35], drawBurst(GOLD)),
      topRight: drawAt([100, -150, 1.1], drawBurst(GOLD)),
    }),
    ...drawFigures(frame, {
      left: drawToast(),
      right: drawClock(),
      center: drawAt([0, -130, 0.8], drawBurst(BURST_COLORS[1])),
    }),
  ],
};
