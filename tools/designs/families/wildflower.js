import { drawBlossom, drawSprig, LEAVES } from '../artwork/botanicals';
import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillPath,
  strokePath,
} from '../artwork/drawing';
import { listRowPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const STEM = '#6F8F55';

const drawStem = (flower) => [
  strokePath('M0 0Q-12-110 0-220', STEM, 4),
  fillPath('M-4-50Q-50-70-52-126Q-10-104-4-50zM-6-90Q0-140 40-156Q36-108-6-90z', '#8FAB6C'),
  drawAt([0, -220], flower),
];

const drawFlowers = () =>
  [
    drawAt([0, 0, 0.42], drawBlossom('#E8604C', '#4A2A2E')),
    drawAt(
      [0, 30, 0.42],
      drawSprig({
        colors: ['#8E77C2'],
        leaf: LEAVES.teardrop,
        isPaired: true,
        leafCount: 6,
        leafScale: 0.6,
        bend: 8,
      }),
    ),
    drawAt([0, 0, 0.38], drawBlossom('#F5BC3C', '#9A5B22', 9)),
    drawAt([0, 0, 0.32], drawBlossom('#7FA6DE', '#FFF1B8')),
    drawAt([0, 0, 0.42], drawBlossom('#F2A3B8', '#E9A23B', 8)),
  ].map(drawStem);

// Tall flowers stand in the corners, and short ones fill the ground under the caption.
const CORNER_POSES = [
  [36, -190, 1.2, -2],
  [30, -90, 1.15, 6],
  [96, 0, 1.15, 2],
  [150, 10, 0.95, 10],
  [44, 20, 1, -8],
  [200, 50, 0.85, 10],
  [110, 70, 0.85, -4],
];

const listMeadowPoses = (frame) => {
  const { width, height, groundTop, isStrip } = frame;
  const groundPoses = listRowPoses(frame, 0, isStrip ? 70 : 90)
    .filter(([x]) => x > 250 && x < width - 250)
    .map(([x], index) => {
      const scale = isStrip ? 1 : 0.66;
      return [x, groundTop + scale * (335 + (index % 3) * 26), scale, ((index * 7) % 20) - 10];
    });
  return [
    ...CORNER_POSES.map(([x, y, scale, angle]) => [x, height + y, scale, angle]),
    ...CORNER_POSES.map(([x, y, scale, angle]) => [width - x, height + y, scale, -angle]),
    ...groundPoses,
  ];
};

const drawButterfly = () => [
  drawSymmetric([
    fillPath('M0 0C10-50 66-60 56-16Q48 6 0 0z', '#F09A4A'),
    fillPath('M0 0C50 0 48 46 20 40Q4 32 0 0z', '#F6C56B'),
    strokePath('M0 22V-14Q4-32 14-38', '#4A2A2E', 4),
  ]),
];

export default {
  id: 'wildflower',
  name: 'Wildflower',
  category: 'wedding',
  keywords: 'meadow floral flowers spring garden butterfly',
  featuredLayoutId: 'portrait-4',
  sampleTitle: 'Rosie & Finn',
  backgroundColor: '#FFFBF0',
  accentColor: '#C9503E',
  margins: { bottom: 60, stripBottom: 230 },
  photoStyle: { shape: 'rounded', cornerRadius: 18 },
  title: { font: 'cormorant', fontSize: 144, color: '#4A4A2E', lineHeight: 1 },
  date: { ...DATE_STYLES.handwritten, color: '#A8452F' },
  drawDecoration: (frame) => [
    drawAlternating(listMeadowPoses(frame), drawFlowers()),
    drawAtEach(
      [
        [frame.width - 84, 84, 1.1, 28],
        [66, frame.bandTop * 0.45, 0.8, -24],
      ],
      drawButterfly(),
    ),
  ],
};
