import range from 'lodash/range';
import { drawSprig } from '../artwork/botanicals';
import {
  drawAlternating,
  drawAt,
  drawSymmetric,
  fillPath,
  fillRectangle,
  strokePath,
} from '../artwork/drawing';
import { STAR, traceSwags } from '../artwork/paths';
import { drawFigures, listSwagPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const MAROON = '#741A2B';
const GOLD = '#F2B632';
const CREAM = '#FFF4DC';

const drawPennant = (color, starColor) => [
  fillPath('M-46 0H46L0 112z', color),
  drawAt([0, 34, 0.4], fillPath(STAR, starColor)),
];

const drawLaurel = () => [
  drawSymmetric(
    drawAt(
      [-4, -16, 1, -66],
      drawSprig({
        colors: [GOLD],
        length: 150,
        bend: 130,
        leafCount: 7,
        leafScale: 0.42,
        spread: 36,
        taper: 0.2,
        isPaired: true,
      }),
    ),
  ),
  drawAt([0, -116, 0.8], fillPath(STAR, CREAM)),
];

const drawTrophy = () => [
  drawSymmetric(strokePath('M56-184H92Q92-122 40-116', '#D2921A', 11)),
  fillPath('M-62-206H62Q66-104 12-88V-56L38-38H-38L-12-56V-88Q-66-104-62-206z', GOLD),
  fillRectangle(-54, -40, 108, 34, CREAM, 5),
  drawAt([0, -154, 0.56], fillPath(STAR, CREAM)),
];

export default {
  id: 'varsity',
  name: 'Varsity',
  category: 'graduation',
  keywords: 'college school sports team homecoming reunion pennants',
  featuredLayoutId: 'collage-3',
  sampleTitle: 'Senior Night',
  backgroundColor: MAROON,
  accentColor: GOLD,
  margins: { top: 70, bottom: 30, stripBottom: 240 },
  photoStyle: { borderColor: CREAM, borderWidth: 10 },
  title: {
    font: 'bebasNeue',
    fontSize: 170,
    color: CREAM,
    letterSpacing: 0.06,
    lineHeight: 1,
    shadow: { color: '#2E0710', x: 0.04, y: 0.04, blur: 0 },
  },
  date: { ...DATE_STYLES.roman, color: '#FFD470' },
  drawBackdrop: (frame) => [
    strokePath(
      range(-frame.height, frame.width, 44)
        .map((x) => `M${x} 0l${frame.height} ${frame.height}`)
        .join(''),
      '#00000018',
      14,
    ),
    [
      fillRectangle(0, frame.height - 74, frame.width, 52, CREAM),
      fillRectangle(0, frame.height - 62, frame.width, 28, GOLD),
    ],
  ],
  drawDecoration: (frame) => {
    const swags = { y: 8, depth: 46, count: Math.round(frame.width / 600) };
    return [
      [
        drawAlternating(listSwagPoses(frame, swags, frame.isStrip ? 8 : 6), [
          drawPennant(GOLD, MAROON),
          drawPennant(CREAM, '#5E1221'),
        ]),
        strokePath(traceSwags(frame, swags), CREAM, 6),
      ],
      drawFigures(
        frame,
        {
          left: drawLaurel(),
          right: frame.isStrip ? drawLaurel() : drawTrophy(),
          center: drawTrophy(),
        },
        80,
      ),
    ];
  },
};
