import times from 'lodash/times';
import { drawAlternating, fillPath, getCyclicItem } from '../artwork/drawing';
import { scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const CHIP_COLORS = ['#D98C6B', '#2F4A48', '#E8C5B0', '#A9B8A4', '#D9AE55'];
const CHIPS = [
  'M-30-18L8-32 34-6 20 26-22 22z',
  'M-28 20L-8-30 32 8 10 24z',
  'M-34-6L-10-22 30-18 36 6-4 20z',
];

export default {
  id: 'terrazzo',
  name: 'Terrazzo',
  category: 'minimal',
  keywords: 'stone modern neutral brunch housewarming',
  featuredLayoutId: 'portrait-4',
  sampleTitle: 'Studio Opening',
  backgroundColor: '#F6F1E9',
  accentColor: '#A85A3A',
  margins: { top: 20, side: 16, stripBottom: 90, text: 240 },
  photoStyle: { shape: 'rounded', cornerRadius: 10, borderColor: '#F6F1E9', borderWidth: 8 },
  title: { font: 'jakarta', fontSize: 104, color: '#2F4A48', letterSpacing: -0.02 },
  date: { ...DATE_STYLES.serif, color: '#8F4A2E' },
  drawBackdrop: (frame) => {
    const chips = times(15, (index) =>
      fillPath(getCyclicItem(CHIPS, index), getCyclicItem(CHIP_COLORS, index)),
    );
    return [
      [
        drawAlternating(
          scatterPoses(frame, { spacing: 112, scales: [0.6, 1.4], radius: 52 }),
          chips,
        ),
        drawAlternating(scatterPoses(frame, { spacing: 54, scales: [0.12, 0.32] }), chips),
      ],
    ];
  },
};
