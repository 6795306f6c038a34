import range from 'lodash/range';
import {
  drawAtEach,
  drawGlow,
  drawSymmetric,
  fillPath,
  fillRectangle,
  strokePath,
} from '../artwork/drawing';
import { listEdgePoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const CREAM = '#F4EBD3';
const AMBER = '#F5A53A';

export default {
  id: 'film-reel',
  name: 'Film Reel',
  category: 'graduation',
  keywords: 'movie cinema hollywood vintage classic prom',
  featuredLayoutId: 'strip-4',
  sampleTitle: 'That’s a Wrap',
  backgroundColor: '#17140F',
  accentColor: AMBER,
  margins: { side: 36, top: -20, text: 130 },
  photoStyle: { shape: 'rounded', cornerRadius: 12 },
  title: { font: 'bebasNeue', fontSize: 170, color: CREAM, letterSpacing: 0.04, lineHeight: 1 },
  date: { ...DATE_STYLES.mono, color: AMBER },
  drawBackdrop: (frame) => [
    drawGlow(frame.width + 80, frame.height, 520, '#E8541E99'),
    drawGlow(-60, 200, 460, '#E8841E77'),
    drawSymmetric(
      range(22, frame.height, 80).map((y) => fillRectangle(30, y, 42, 46, CREAM, 8)),
      frame.centerX,
    ),
    drawAtEach(listEdgePoses(frame, { inset: 91, spacing: 560 }), [
      fillPath('M-7 0H7L0 16z', AMBER),
      strokePath('M0 34v110', AMBER, 5, [2, 10, 16, 10, 2, 10]),
    ]),
  ],
};
