import {
  drawAlternating,
  drawAt,
  fillCircle,
  fillPath,
  fillRectangle,
  getCyclicItem,
  strokeCircle,
  strokePath,
} from '../artwork/drawing';
import { HEART, traceGrid } from '../artwork/paths';
import { drawAtSlots, drawFigures, listEdgePoses, traceSlot } from '../artwork/placement';
import { createTiltedStyle, DATE_STYLES } from '../familyParts';

const INK = '#23429E';
const TAPE_COLORS = ['#FFD84DD9', '#FF9DB8D9', '#7FDCC8D9'];
const TAPE = 'M-80-22H80L72-11 80 0 72 11 80 22H-80L-72 11-80 0-72-11z';

const drawPaperPlane = () => [
  fillPath('M-50-150L100-220 50-100 10-126-12-100-16-136z', '#CFE4FF'),
  strokePath('M-50-150L100-220 50-100 10-126-12-100-16-136zM-16-136L100-220 10-126', INK, 5),
  strokePath('M-30-96C-90-60-20-10-10-50S-80-40-96-4', INK, 4, [8, 13]),
];

const drawPencil = () => [
  fillRectangle(-20, -124, 40, 40, '#FF8FAE', 10),
  fillPath('M-20 70H20L0 122z', '#F2D6AE'),
  fillRectangle(-20, -90, 40, 162, '#FFC933'),
  fillRectangle(-20, -100, 40, 18, '#B9C2D0'),
  strokePath('M-7-78V68M7-78V68', '#E09E12', 3),
  fillPath('M-8 102H8L0 124z', '#2B2B33'),
];

const drawSmiley = () => [
  fillCircle(5, 5, 46, '#FFE680'),
  strokeCircle(0, 0, 46, INK, 5),
  strokePath('M-15-18v12M15-18v12M-24 10Q0 38 24 10', INK, 5),
];

export default {
  id: 'yearbook',
  name: 'Yearbook',
  category: 'graduation',
  keywords: 'school scrapbook notebook doodles reunion',
  featuredLayoutId: 'portrait-4',
  sampleTitle: 'Best Year Ever',
  backgroundColor: '#FDFCF6',
  accentColor: INK,
  margins: { side: 10, stripBottom: 190, text: 270 },
  getPhotoStyle: createTiltedStyle('#FFFFFF'),
  title: { font: 'caveat', fontSize: 160, color: INK, lineHeight: 1 },
  date: { ...DATE_STYLES.handwritten, color: '#B81F42' },
  drawBackdrop: (frame) => [
    strokePath(traceGrid(frame, 40), '#D9E7F5', 2),
    drawAlternating(listEdgePoses(frame, { inset: 44, spacing: 250 }), [
      drawAt([0, 0, 0.5, 12], strokePath('M0-50L30 42-48-16H48L-30 42z', INK, 7)),
      drawAt([0, 0, 0.5, -12], strokePath(HEART, '#E2486A', 8)),
      strokePath('M8-30L-14 4H12L-8 34', '#E8A200', 5),
    ]),
    drawAt(
      [3, 6],
      drawAtSlots(frame, (slot) => fillPath(traceSlot(slot, 3), '#1B2A5533')),
    ),
  ],
  drawDecoration: (frame) => [
    drawAtSlots(frame, (slot, index) =>
      drawAt(
        [0, slot.y + 2, 1, index % 2 ? -5 : 4],
        fillPath(TAPE, getCyclicItem(TAPE_COLORS, index)),
      ),
    ),
    ...drawFigures(frame, {
      left: drawPaperPlane(),
      right: drawAt([0, -116, 1, 32], drawPencil()),
      center: drawAt([0, -100, 1.2, -10], drawSmiley()),
    }),
  ],
};
