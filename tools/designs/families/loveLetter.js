import range from 'lodash/range';
import {
  drawAt,
  drawAtEach,
  fillPath,
  fillRectangle,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { HEART, traceBorder, traceBox, traceRepeated } from '../artwork/paths';
import { drawAtSlots, drawFigures, traceSlot } from '../artwork/placement';
import { createTiltedStyle, DATE_STYLES } from '../familyParts';

const RED = '#CB2440';
const PINK = '#F5A5B8';
const PAPER = '#FFF7F0';

const drawAirmailBorder = (frame) => [
  range(-frame.height, frame.width, 100).map((x, index) =>
    fillPath(`M${x} 0h56l${frame.height} ${frame.height}h-56z`, index % 2 ? RED : PINK),
  ),
  fillPath(traceBorder(frame, 36), PAPER),
];

const drawStamp = () => {
  const outline = traceBox({ x: -72, y: -90, w: 144, h: 180 });
  return [
    fillPath(outline, PINK),
    strokeDots(outline, PINK, 13, 18),
    fillRectangle(-58, -76, 116, 152, '#FFFFFF'),
    fillPath(HEART, RED),
    strokeCircle(-54, 62, 46, '#5A2A38AA', 3),
    strokePath(
      traceRepeated(3, (index) => `M-4 ${48 + index * 16}q14-12 28 0t28 0t28 0`),
      '#5A2A38AA',
      3,
    ),
  ];
};

const drawEnvelope = () => [
  fillRectangle(-96, -62, 192, 124, PINK, 8),
  fillPath('M-94-60H94L0 16z', '#FBCBD6'),
  strokePath('M-92 58L-26-4M92 58L26-4', '#E77F99', 3),
  drawAtEach(
    [
      [0, 8, 0.5],
      [30, -104, 0.44, 16],
      [-24, -96, 0.26, -14],
    ],
    fillPath(HEART, RED),
  ),
];

export default {
  id: 'love-letter',
  name: 'Love Letter',
  category: 'holiday',
  keywords: 'valentine’s valentines hearts anniversary airmail wedding',
  featuredLayoutId: 'landscape-1',
  sampleTitle: 'Be My Valentine',
  backgroundColor: PAPER,
  accentColor: RED,
  margins: { top: 10, side: 10, stripBottom: 200 },
  getPhotoStyle: createTiltedStyle('#FFFFFF'),
  title: { font: 'caveat', fontSize: 156, color: '#B81C38', lineHeight: 1 },
  date: { ...DATE_STYLES.mono, color: '#5A2A38' },
  drawBackdrop: (frame) => [
    drawAirmailBorder(frame),
    drawAt(
      [3, 6],
      drawAtSlots(frame, (slot) => fillPath(traceSlot(slot, 3), '#5A2A3830')),
    ),
  ],
  drawDecoration: (frame) => [
    drawFigures(frame, { left: drawAt([10, -96, 1, -10], drawEnvelope()) }),
    drawFigures(frame, {
      right: drawAt([-6, -124, 1, 8], drawStamp()),
      center: strokePath('M-116-80C-40-30 60-120 10-150C-50-160-20-40 130-84', RED, 4, [8, 14]),
    }),
  ],
};
