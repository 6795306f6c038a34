import { drawFrond, LEAVES } from '../artwork/botanicals';
import { drawAlternating, drawAt, drawAtEach, fillPath, strokePath } from '../artwork/drawing';
import { drawFigures, scatterPoses } from '../artwork/placement';
import { drawPumpkin } from '../artwork/pumpkin';
import { DATE_STYLES } from '../familyParts';

const MAPLE_LEAF =
  'M0-56L10-34 22-40 18-10 36-26 38-16 54-18 46 4 54 10 24 28 26 38 0 34-26 38-24 28-54 10-46 4-54-18-38-16-36-26-18-10-22-40-10-34z';
const OAK_LEAF =
  'M0-56Q16-54 12-34Q34-38 20-12Q44-12 20 12Q34 28 0 38Q-34 28-20 12Q-44-12-20-12Q-34-38-12-34Q-16-54 0-56z';

const drawLeaves = () =>
  [
    [MAPLE_LEAF, '#C2451E'],
    [OAK_LEAF, '#8C8A35'],
    [MAPLE_LEAF, '#E89A2B'],
    [OAK_LEAF, '#8E3A22'],
  ].map(([path, color]) => fillPath(path, color));

const drawWheat = () =>
  drawAtEach(
    [
      [-50, -110, 1, -16],
      [0, -130],
      [50, -110, 1, 18],
    ],
    drawFrond({
      colors: ['#D2A24A'],
      leaf: LEAVES.pointed,
      length: 130,
      bend: 0,
      leafCount: 7,
      leafScale: 0.34,
      spread: 30,
      taper: 0.2,
    }),
  );

export default {
  id: 'harvest',
  name: 'Harvest',
  category: 'holiday',
  keywords: 'thanksgiving autumn fall leaves pumpkin',
  featuredLayoutId: 'landscape-3',
  sampleTitle: 'Friendsgiving',
  backgroundColor: '#F9EBD3',
  accentColor: '#B5431C',
  margins: { top: 20, side: 10, stripBottom: 250 },
  photoStyle: { borderColor: '#FFFAF0', borderWidth: 10 },
  title: { font: 'playfair', fontSize: 124, color: '#7A2E14' },
  date: { ...DATE_STYLES.handwritten, color: '#5C5A1C' },
  drawBackdrop: (frame) => {
    const poses = scatterPoses(frame, { spacing: 104, scales: [0.7, 1], radius: 56 });
    return [
      drawAlternating(poses, drawLeaves()),
      drawAtEach(poses, strokePath('M0-34V56M-16-4L0 14 16-4', '#5A24108C', 3)),
    ];
  },
  drawDecoration: (frame) => [
    drawFigures(
      frame,
      {
        left: [drawWheat(), drawPumpkin(['#C65A1A', '#DE7426', '#EE8F3A'])],
        right: [drawWheat(), drawPumpkin(['#7F9478', '#98AC8E', '#B2C3A6'])],
        center: drawAt([0, 0, 0.8], drawPumpkin(['#E3CFA8', '#F2E3C4', '#FFF8E8'])),
      },
      30,
    ),
  ],
};
