import { drawPeony, drawSprig, drawVeinedLeaf } from '../artwork/botanicals';
import { drawAt, drawAtEach, fillCanvas, GOLD_FOIL, strokePath } from '../artwork/drawing';
import { traceBorder } from '../artwork/paths';
import { drawInBottomCorners, drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const BLUSH = ['#F7CDD0', '#F0B0B8', '#E6909F', '#D36F85'];
const WINE = ['#A8405C', '#8F2D4B', '#741F3B', '#59152D'];
const CREAM = ['#FBE6D2', '#F6D3B4', '#EDBB94'];

const drawBouquetPasses = () => [
  drawAtEach(
    [
      [24, -200, 0.95, 2],
      [150, -6, 0.7, 84],
    ],
    drawSprig({ colors: ['#8FA58C', '#B2C2AA'], leafScale: 0.66, bend: 16, spread: 40 }),
  ),
  drawAtEach(
    [
      [70, -170, 1.35, 30],
      [120, -120, 1.4, 62],
      [40, -250, 1.2, -4],
    ],
    drawVeinedLeaf('#5C7C62', '#466650'),
  ),
  [
    drawAt([40, -232, 0.72, 20], drawPeony(WINE, '#F2C879')),
    drawAt([206, -30, 0.7, 50], drawPeony(CREAM, '#B9803C')),
  ],
  drawAt([78, -92, 1.16], drawPeony(BLUSH, '#FFE9B0')),
];

export default {
  id: 'blush-peony',
  name: 'Blush Peony',
  category: 'wedding',
  keywords: 'floral flowers roses pink romantic bridal shower',
  featuredLayoutId: 'square-1',
  sampleTitle: 'Clara & James',
  backgroundColor: '#FDF3F1',
  accentColor: '#A8405C',
  margins: { stripBottom: 230 },
  title: { font: 'greatVibes', fontSize: 156, color: '#7A2440' },
  date: { ...DATE_STYLES.roman, color: '#6F5257' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#F9DFDF', '#FEF7F4', '#FBE8E5'], [1, 1]),
    strokePath(traceBorder(frame, 34), GOLD_FOIL, 5),
    strokePath(traceBorder(frame, 46), '#D9B876', 2),
  ],
  drawDecoration: (frame) =>
    drawBouquetPasses().map((drawing) => [
      drawInBottomCorners(frame, drawing),
      drawInCorners(frame, { topLeft: drawAt([-14, 14, 0.9], drawing) }),
    ]),
};
