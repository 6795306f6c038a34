import { drawAlternating, drawAt, fillCircle, fillPath, strokePath } from '../artwork/drawing';
import { traceBox, traceStar } from '../artwork/paths';
import { scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const PALETTE = ['#FF5C8A', '#FFC145', '#2EC4B6', '#7559F2', '#3FA7FF'];

const drawPieces = () =>
  PALETTE.flatMap((color) => [
    strokePath('M-13 0h26', color, 12),
    strokePath('M-27 0q9-20 18 0t18 0t18 0', color, 8),
    fillCircle(0, 0, 11, color),
    fillPath(traceStar(5, 21, 10), color),
  ]);

export default {
  id: 'confetti-pop',
  name: 'Confetti Pop',
  category: 'birthday',
  keywords: 'colourful colorful party streamers',
  featuredLayoutId: 'strip-4',
  sampleTitle: 'Mia is 30',
  backgroundColor: '#FFF0F4',
  accentColor: '#D6286B',
  margins: { text: 170 },
  textPadding: { left: 22, top: 14, bottom: 18 },
  photoStyle: { shape: 'rounded', cornerRadius: 40 },
  title: { font: 'fredoka', fontSize: 136, color: '#D6286B' },
  date: { ...DATE_STYLES.rounded, color: '#5B3FE0' },
  drawBackdrop: (frame) => [
    drawAlternating(scatterPoses(frame, { spacing: 62, radius: 4 }), drawPieces()),
    [
      drawAt([0, 10], fillPath(traceBox(frame.textBox, 56), '#FFC2D4')),
      fillPath(traceBox(frame.textBox, 56), '#FFFFFF'),
    ],
  ],
};
