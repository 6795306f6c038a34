import {
  drawAlternating,
  drawAt,
  drawAtEach,
  fillCircle,
  fillPath,
  fillRectangle,
  getCyclicItem,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { traceRepeated } from '../artwork/paths';
import { drawFigures, listRowPoses, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const ICING = '#FF9EBE';
const SPRINKLE_COLORS = ['#FFFFFF', '#FFD54F', '#59B8F0', '#A583E8', '#F0568C'];
const DRIP_LENGTHS = [30, 78, 16, 56, 96, 26, 64];

const traceIcing = ({ width }) =>
  `M0 0V60${traceRepeated(Math.ceil(width / 100), (index) => {
    const length = getCyclicItem(DRIP_LENGTHS, index);
    return `v${length}a27 27 0 0 0 54 0v${-length}a23 23 0 0 1 46 0`;
  })}V0z`;

const drawCandle = () => [
  strokePath('M0 0V-38', '#59B8F0', 10),
  fillPath('M0-78C16-60 12-48 0-48S-16-60 0-78z', '#FFAE2B'),
];

const drawCake = () => [
  drawAtEach(
    [
      [-36, -186],
      [0, -194],
      [36, -186],
    ],
    drawCandle(),
  ),
  drawAtEach(
    [
      [0, -10],
      [0, -110, 0.72],
    ],
    [
      fillRectangle(-100, -100, 200, 100, '#8A5238', 12),
      fillRectangle(-100, -38, 200, 14, '#FFF1DC'),
      fillPath(
        `M-105-72V-88q0-18 18-18H87q18 0 18 18v16${'a21 21 0 0 1-42 0'.repeat(5)}z`,
        '#FF7FAA',
      ),
      strokeDots('M-84-82H90', '#FFFFFF', 9, 42),
    ],
  ),
  strokePath('M-118-6H118', '#FFFFFF', 14),
];

const drawCupcake = () => [
  fillPath('M-76-96H76L54 0H-54z', '#A583E8'),
  strokePath('M-44-90L-32-8M0-90V-8M44-90L32-8', '#C9B3F5', 8),
  strokePath('M-64-112H64M-44-150H44M-16-184H16', '#FFF8EC', 50),
  strokePath('M-56-132Q0-120 62-138M-34-170Q0-160 40-174', '#F3DDBE', 5),
  strokePath('M2-230q2-28 24-36', '#4F8F4A', 5),
  fillCircle(0, -220, 22, '#E5304F'),
];

const drawDoughnut = () => [
  strokeCircle(0, -92, 60, '#E5A75D', 62),
  strokeCircle(0, -96, 58, '#F0568C', 46),
  strokeCircle(0, -96, 68, '#FFFFFF', 6, [9, 38]),
  strokeCircle(0, -96, 49, '#FFD54F', 6, [8, 36]),
];

export default {
  id: 'sprinkle-cake',
  name: 'Sprinkle Cake',
  category: 'birthday',
  keywords: 'cupcake candles sweets doughnut donut kids mint',
  featuredLayoutId: 'strip-3',
  sampleTitle: 'Ella is Five',
  backgroundColor: '#C8F0E4',
  accentColor: '#D13572',
  margins: { top: 70, stripBottom: 230 },
  photoStyle: { shape: 'rounded', cornerRadius: 34, borderColor: '#FFFFFF', borderWidth: 9 },
  title: { font: 'pacifico', fontSize: 116, color: '#B01F5A', lineHeight: 1.3 },
  date: { ...DATE_STYLES.rounded, color: '#6B3E2A' },
  drawBackdrop: (frame) => [
    drawAlternating(
      scatterPoses(frame, { spacing: 70 }),
      SPRINKLE_COLORS.map((color) => strokePath('M-10 0h20', color, 9)),
    ),
  ],
  drawDecoration: (frame) => [
    [drawAt([0, 9], fillPath(traceIcing(frame), '#E9739C')), fillPath(traceIcing(frame), ICING)],
    drawAlternating(
      listRowPoses(frame, 0, 50).map(([x], index) => [x, index % 2 ? 18 : 56, 1, index * 67]),
      SPRINKLE_COLORS.map((color) => strokePath('M-9 0h18', color, 9)),
    ),
    ...drawFigures(frame, { left: drawCake(), right: drawCupcake(), center: drawDoughnut() }),
  ],
};
