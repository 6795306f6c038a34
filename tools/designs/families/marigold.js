import times from 'lodash/times';
import { drawVeinedLeaf } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawRadial,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillPath,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { getPolarPoint, SPARKLE, traceEllipse, traceSwags } from '../artwork/paths';
import {
  drawFigures,
  drawInBottomCorners,
  listSwagPoses,
  scatterPoses,
} from '../artwork/placement';
import { DATE_STYLES, getArchStyle } from '../familyParts';

const GOLD = '#F4C24F';

// Each flower is a dot of a dashed stroke, so a whole garland is a few short paths.
const drawGarland = (path) => [
  drawAtEach(
    times(7, (index) => getPolarPoint(13, (index * 360) / 7)),
    [strokeDots(path, '#FFC41F', 17, 38), strokeDots(path, '#F57C12', 17, 76)],
  ),
  strokeDots(path, '#FFA51A', 23, 38),
  strokeDots(path, '#C9500A', 8, 38),
];

const drawMandala = () => [
  drawRadial(16, fillPath('M0-250Q50-200 30-160H-30Q-50-200 0-250z', '#A81A55')),
  drawRadial(16, strokePath('M30-160Q50-200 0-250Q-50-200-30-160M0-176v-34', '#E39B4A', 3)),
  fillCircle(0, 0, 162, '#0F6B6B'),
  strokeCircle(0, 0, 162, GOLD, 4),
  strokeDots(traceEllipse(0, 0, 144), GOLD, 9, 22),
  drawRadial(12, fillPath('M0-50Q-30-92 0-128Q30-92 0-50z', GOLD)),
  strokeDots(traceEllipse(0, 0, 266), GOLD, 7, 26),
];

const drawDiya = () => [
  fillCircle(0, -92, 50, '#FFC41F2E'),
  fillPath('M0-140C34-96 26-62 0-62S-34-96 0-140z', '#FFB01F'),
  fillPath('M0-108C16-86 12-66 0-66S-16-86 0-108z', '#FFF6CF'),
  fillPath('M-74-62Q0-48 74-62Q64 0 0 0T-74-62z', '#E8701A'),
  strokeDots('M-48-38Q0-20 52-39', '#FFF0B8', 9, 19),
];

export default {
  id: 'marigold',
  name: 'Marigold',
  category: 'cultural',
  keywords: 'diwali mehndi sangeet indian wedding mandala diya',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Anika & Rohan',
  backgroundColor: '#7A0F3D',
  accentColor: '#F5A01F',
  margins: { top: 50, stripBottom: 200 },
  photoStyle: { borderColor: GOLD, borderWidth: 6 },
  getPhotoStyle: getArchStyle,
  title: { font: 'playfair', fontSize: 120, color: '#FFE7A8' },
  date: { ...DATE_STYLES.roman, color: '#FFD0A0' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#A3154F', '#7A0F3D', '#5E0A33']),
    drawAtEach(
      scatterPoses(frame, { spacing: 90, scales: [0.2, 0.2], maxAngle: 0 }),
      fillPath(SPARKLE, '#F4C24F99'),
    ),
    drawInBottomCorners(frame, drawMandala()),
  ],
  drawDecoration: (frame) => {
    const swags = { y: 14, depth: 62, count: Math.round(frame.width / 400) };
    return [
      drawAtEach(
        listSwagPoses(frame, swags, 3),
        drawAt([0, 0, 0.8, 180], drawVeinedLeaf('#4E9A3E', '#2F7A35')),
      ),
      drawSymmetric(
        fillPath('M40 440Q18 446 18 484L10 494H70L62 484Q62 446 40 440zM32 496H48L40 510z', GOLD),
        frame.centerX,
      ),
      drawGarland(`${traceSwags(frame, swags)}M40 50V440M${frame.width - 40} 50V440`),
      drawFigures(frame, { center: drawAt([0, -10, 1.3], drawDiya()) }),
    ];
  },
};
