import times from 'lodash/times';
import {
  drawAt,
  drawSymmetric,
  fillPath,
  GOLD_FOIL,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { traceBorder } from '../artwork/paths';
import { drawInBottomCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const GOLD = '#D9B861';

const traceSteppedBorder = ({ width, height }) => {
  const horizontal = width - 132;
  const vertical = height - 132;
  return `M66 30h${horizontal}v18h18v18h18v${vertical}h-18v18h-18v18h${-horizontal}v-18h-18v-18h-18v${-vertical}h18v-18h18z`;
};

const drawSunburst = () => [
  times(13, (index) =>
    drawAt([0, 0, 1, index * 15], strokePath(`M-26 0H${index % 2 ? -66 : -88}`, GOLD, 3)),
  ),
  fillPath('M-17 0a17 17 0 0 1 34 0z', GOLD),
  drawSymmetric([
    strokePath('M104 0H270M104-12H210', GOLD, 3),
    fillPath('M280 0l12-9 12 9-12 9z', GOLD),
  ]),
];

const drawCornerFan = () =>
  drawAt(
    [66, -66],
    [
      times(5, (index) =>
        drawAt(
          [0, 0, index % 2 ? 0.82 : 1, 9 + index * 18],
          fillPath('M0-22L-15-128 0-156 15-128z', GOLD_FOIL),
        ),
      ),
      strokePath('M0-172A172 172 0 0 1 172 0', GOLD, 3),
      strokeDots('M0-188A188 188 0 0 1 188 0', GOLD, 6, 18.4),
    ],
  );

export default {
  id: 'deco-gold',
  name: 'Deco Gold',
  category: 'nightlife',
  keywords: 'gatsby twenties 1920s black tie gala',
  featuredLayoutId: 'strip-3',
  sampleTitle: 'Winter Gala',
  backgroundColor: '#0E0E11',
  accentColor: GOLD,
  margins: { divider: 96, stripBottom: 160 },
  photoStyle: { borderColor: GOLD, borderWidth: 4 },
  title: {
    font: 'limelight',
    fontSize: 112,
    color: '#EBD188',
    letterSpacing: 0.03,
    isUppercase: true,
  },
  date: { ...DATE_STYLES.serif, color: GOLD },
  drawBackdrop: (frame) => [
    [
      strokePath(traceSteppedBorder(frame), GOLD_FOIL, 5),
      strokePath(traceBorder(frame, 16), GOLD, 2),
    ],
    [
      drawAt([frame.centerX, frame.textBox.y - 8], drawSunburst()),
      drawInBottomCorners(frame, drawCornerFan()),
    ],
  ],
};
