import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawGlow,
  drawRadial,
  fillCircle,
  fillPath,
  fillRectangle,
  GOLD_FOIL,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { HEART, STAR, traceBorder } from '../artwork/paths';
import { drawFigures, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const RED = '#C8202F';
const BLACK = '#16161C';
const SPADE = 'M0-48C66 6 34 48 5 20L14 48H-14L-5 20C-34 48-66 6 0-48z';
const DIAMOND = 'M0-48L34 0 0 48-34 0z';

const drawCard = (suit, color) => [
  fillRectangle(-70, -214, 136, 194, '#00000040', 14),
  fillRectangle(-64, -212, 128, 186, '#FFFDF6', 12),
  drawAtEach(
    [
      [0, -119, 0.72],
      [-44, -188, 0.24],
      [44, -50, 0.24, 180],
    ],
    fillPath(suit, color),
  ),
];

const drawChip = (color) => [
  fillCircle(3, 6, 64, '#00000040'),
  fillCircle(0, 0, 62, color),
  drawRadial(6, fillPath('M-12-60H12L9-45H-9z', '#FFFDF6')),
  strokeCircle(0, 0, 36, '#FFFDF6', 3, [8, 8]),
  drawAt([0, 0, 0.42], fillPath(STAR, '#F0CF7A')),
];

export default {
  id: 'casino-night',
  name: 'Casino Night',
  category: 'nightlife',
  keywords: 'vegas poker cards chips fundraiser',
  featuredLayoutId: 'collage-3',
  sampleTitle: 'High Rollers',
  backgroundColor: '#0B4A33',
  accentColor: '#E3BC5C',
  margins: { top: 14, side: 14, bottom: 16, stripBottom: 220 },
  photoStyle: { shape: 'rounded', cornerRadius: 24, borderColor: '#FFFDF6', borderWidth: 9 },
  title: { font: 'limelight', fontSize: 116, lineHeight: 1.05, color: '#F7E1A0' },
  date: { ...DATE_STYLES.condensed, color: '#FFFDF6' },
  drawBackdrop: (frame) => [
    drawGlow(frame.centerX, frame.bandTop, 900, '#177A54AA'),
    drawAlternating(
      scatterPoses(frame, { spacing: 90, scales: [0.4, 0.4], maxAngle: 24 }),
      [SPADE, HEART, DIAMOND].map((suit) => fillPath(suit, '#00000024')),
    ),
    [
      strokePath(traceBorder(frame, 26), '#7C1220', 60),
      strokePath(traceBorder(frame, 56), GOLD_FOIL, 6),
      strokeDots(traceBorder(frame, 30), '#FFC94D4D', 32, 60),
      strokeDots(traceBorder(frame, 30), '#FFF0BE', 17, 60),
    ],
  ],
  drawDecoration: (frame) =>
    [
      {
        left: drawAt([0, -10, 1, -18], drawCard(DIAMOND, RED)),
        right: drawAt([20, -176], drawChip('#1F4FA8')),
      },
      {
        left: drawAt([0, -14], drawCard(SPADE, BLACK)),
        right: drawAt([-46, -104], drawChip(BLACK)),
      },
      {
        left: drawAt([0, -10, 1, 18], drawCard(HEART, RED)),
        right: drawAt([40, -66], drawChip(RED)),
        center: drawAt([10, -120, 1.1], fillPath(SPADE, GOLD_FOIL)),
      },
    ].flatMap((figures) => drawFigures(frame, figures)),
};
