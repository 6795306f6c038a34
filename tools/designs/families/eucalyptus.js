import { drawBerries, drawSprig, LEAVES } from '../artwork/botanicals';
import { drawAt, drawAtEach, fillPath } from '../artwork/drawing';
import { drawInBottomCorners, drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const SILVER_GREENS = ['#7E9C8E', '#A9BFB2', '#93AEA1'];
const OLIVE_GREENS = ['#5F7D5C', '#7F9778'];

const drawGreenery = (frame, drawing) => [
  drawInBottomCorners(frame, drawing),
  drawInCorners(frame, { topRight: drawAt([-10, 10, 0.62], drawing) }),
];

export default {
  id: 'eucalyptus',
  name: 'Eucalyptus',
  category: 'wedding',
  keywords: 'greenery leaves sage botanical garden',
  featuredLayoutId: 'strip-3',
  sampleTitle: 'Ava & Noah',
  backgroundColor: '#FAF6EC',
  accentColor: '#55704F',
  margins: { stripBottom: 190 },
  title: { font: 'greatVibes', fontSize: 156, color: '#3F5540' },
  date: { ...DATE_STYLES.serif, color: '#55604F' },
  drawBackdrop: (frame) => [
    drawGreenery(frame, [
      fillPath('M0-640C150-560 120-400 230-300S420-130 470 0H0z', '#A9BFB226'),
      fillPath('M0-420C120-400 150-260 220-200S300-60 330 0H0z', '#A9BFB229'),
    ]),
  ],
  drawDecoration: (frame) =>
    [
      drawAtEach(
        [
          [14, -130, 1.2, 0],
          [0, 16, 0.86, 42],
        ],
        drawSprig({ colors: ['#B9C7AE', '#CFD8C3'], leaf: LEAVES.narrow, bend: 20, spread: 34 }),
      ),
      drawAt([50, -60, 1.15, 36], drawBerries('#B8955A', '#D2B273')),
      drawAt(
        [10, -4, 1, 82],
        drawSprig({ colors: OLIVE_GREENS, length: 330, leafScale: 0.62, spread: 34 }),
      ),
      drawAt(
        [14, 14, 1, 17],
        drawSprig({
          colors: SILVER_GREENS,
          leaf: LEAVES.round,
          length: 390,
          bend: -80,
          spread: 60,
        }),
      ),
    ].map((drawing) => drawGreenery(frame, drawing)),
};
