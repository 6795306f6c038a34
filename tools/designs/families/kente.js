import range from 'lodash/range';
import { drawAlternating, drawSymmetric, fillPath, fillRectangle } from '../artwork/drawing';
import { traceRepeated } from '../artwork/paths';
import { listRowPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const GOLD = '#F5B916';
const GREEN = '#12803F';
const RED = '#C9261E';
const BLACK = '#15110D';
const BLOCK_SIZE = 120;

const traceBars = (count) => traceRepeated(count, (index) => `M${index * 40 - 50}-60h20v120h-20z`);

// Each block is its ground colour and the motif woven over it.
const BLOCKS = [
  [GOLD, [fillPath('M0-54L54 0 0 54-54 0z', BLACK), fillPath('M0-30L30 0 0 30-30 0z', RED)]],
  [GREEN, [fillPath(traceBars(3), GOLD), fillPath('M-60-10H60V10H-60z', '#1E1812')]],
  [
    RED,
    fillPath(
      'M-60-20L-30-50 0-20 30-50 60-20V4L30-26 0 4-30-26-60 4zM-60 28L-30-2 0 28 30-2 60 28V52L30 22 0 52-30 22-60 52z',
      GOLD,
    ),
  ],
  [
    '#F07F13',
    fillPath(
      'M-60-60h30v30h30v30h30v30h30v30h-60v-30h-30v-30h-30zM20-60h40v40h-20v-20h-20z',
      '#123F8C',
    ),
  ],
];

const listBlockPoses = (frame) => [
  ...listRowPoses(frame, BLOCK_SIZE / 2, BLOCK_SIZE),
  ...range(frame.height - BLOCK_SIZE / 2, frame.groundTop + BLOCK_SIZE / 2, -BLOCK_SIZE).flatMap(
    (y) => listRowPoses(frame, y, BLOCK_SIZE),
  ),
];

export default {
  id: 'kente',
  name: 'Kente',
  category: 'cultural',
  keywords: 'ghanaian african juneteenth kwanzaa heritage woven',
  featuredLayoutId: 'strip-3',
  sampleTitle: 'Ama & Kofi',
  backgroundColor: BLACK,
  accentColor: GOLD,
  margins: { top: 76, bottom: 86, stripBottom: 190, text: 120 },
  photoStyle: { borderColor: GOLD, borderWidth: 6 },
  title: { font: 'abrilFatface', fontSize: 132, color: GOLD },
  date: { ...DATE_STYLES.roman, color: '#FFF3D6' },
  drawBackdrop: (frame) => [
    drawSymmetric(
      [RED, GOLD, GREEN].map((color, index) =>
        fillRectangle(index * 16, 0, 16, frame.height, color),
      ),
      frame.centerX,
    ),
    drawAlternating(
      listBlockPoses(frame),
      BLOCKS.map(([color]) => fillRectangle(-60, -60, BLOCK_SIZE, BLOCK_SIZE, color)),
    ),
    drawAlternating(
      listBlockPoses(frame),
      BLOCKS.map(([, motif]) => motif),
    ),
  ],
};
