import { drawBerries, drawSprig, LEAVES } from '../artwork/botanicals';
import { drawAt, drawAtEach, drawGlow } from '../artwork/drawing';
import { drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const drawGreeneryPasses = () => [
  drawAtEach(
    [
      [22, -170, 1.25, -1],
      [-10, 16, 0.86, 44],
    ],
    drawSprig({ colors: ['#AEBFA2', '#C6D1B9'], bend: 16, spread: 32 }),
  ),
  drawAtEach(
    [
      [56, -70, 1.15, 36],
      [40, -300, 0.9, 12],
    ],
    drawBerries('#B8955A', '#D2B273'),
  ),
  drawAt(
    [10, -8, 1, 82],
    drawSprig({
      colors: ['#4F6E50', '#6F8C6A'],
      length: 330,
      leafScale: 0.76,
      spread: 34,
      taper: 0.55,
    }),
  ),
  drawAt(
    [18, 20, 1, 17],
    drawSprig({
      colors: ['#62867A', '#9DB8AB', '#7FA193'],
      leaf: LEAVES.round,
      length: 400,
      bend: -84,
      leafCount: 8,
      leafScale: 1.1,
      spread: 54,
    }),
  ),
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
  drawBackdrop: ({ width, height }) => [
    drawGlow(0, height, 560, '#9DB8A899'),
    drawGlow(width, height, 560, '#9DB8A899'),
    drawGlow(width, 0, 420, '#9DB8A899'),
  ],
  drawDecoration: (frame) =>
    drawGreeneryPasses().map((drawing) =>
      drawInCorners(frame, {
        bottomLeft: drawing,
        bottomRight: drawing,
        topRight: drawAt([-10, 10, 0.75], drawing),
      }),
    ),
};
