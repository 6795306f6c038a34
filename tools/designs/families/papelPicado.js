import { drawVeinedLeaf } from '../artwork/botanicals';
import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawRadial,
  fillCircle,
  fillPath,
  getCyclicItem,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { traceEllipse, traceStar, traceSwags } from '../artwork/paths';
import { drawInBottomCorners, listEdgePoses, listSwagPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const PALETTE = ['#E9267F', '#FF9A1F', '#12A9A0', '#7B45C9', '#6DB72E'];
const PAPER = '#FFF8EA';
const FLAG = `M-68 0H68V112${'l-17 16-17-16'.repeat(4)}z`;

const drawCutouts = () => [
  drawAt([0, 58, 0.32], drawRadial(6, fillPath('M0-22Q-34-66 0-104Q34-66 0-22z', PAPER))),
  strokeDots('M-51 18H51V103H-51z', PAPER, 7, 17),
];

const drawFolkFlower = (color, innerColor) => [
  strokeDots(traceEllipse(0, 0, 72), color, 56, 45.2),
  fillCircle(0, 0, 74, color),
  fillPath(traceStar(10, 68, 42), innerColor),
  fillCircle(0, 0, 28, '#5A1B5E'),
  strokeDots(traceEllipse(0, 0, 16), PAPER, 7, 14.3),
];

export default {
  id: 'papel-picado',
  name: 'Papel Picado',
  category: 'cultural',
  keywords: 'quinceañera fiesta mexican cinco de mayo flowers',
  featuredLayoutId: 'portrait-2',
  sampleTitle: 'Mis Quince',
  backgroundColor: PAPER,
  accentColor: '#D01A6E',
  margins: { top: 96, stripBottom: 200 },
  getPhotoStyle: (slot, index) => ({
    borderColor: getCyclicItem(PALETTE, index + 2),
    borderWidth: 9,
  }),
  title: { font: 'abrilFatface', fontSize: 130, color: '#C81668' },
  date: { ...DATE_STYLES.condensed, color: '#08706A' },
  drawBackdrop: (frame) => [
    drawAlternating(
      listEdgePoses(frame, { inset: 40, spacing: 70, top: 210 }),
      PALETTE.map((color) => fillPath('M0-17L12 0 0 17-12 0z', color)),
    ),
  ],
  drawDecoration: (frame) => {
    const swags = { y: 10, depth: 30, count: Math.round(frame.width / 600) };
    const flagPoses = listSwagPoses(frame, swags, frame.isStrip ? 5 : 4);
    return [
      [
        strokePath(traceSwags(frame, swags), '#5A1B5E', 3),
        drawAlternating(
          flagPoses,
          PALETTE.map((color) => fillPath(FLAG, color)),
        ),
      ],
      drawAtEach(flagPoses, drawCutouts()),
      drawInBottomCorners(frame, [
        drawAtEach(
          [
            [110, -130, 1.4, 36],
            [220, -30, 1.1, 84],
            [46, -250, 1.1, -2],
            [150, -100, 1.2, 60],
          ],
          drawVeinedLeaf('#4FA83A', '#1F8545'),
        ),
        drawAt([52, -222, 0.56], drawFolkFlower(PALETTE[2], '#BDF0E4')),
      ]),
      drawInBottomCorners(frame, drawAt([216, -50, 0.54], drawFolkFlower(PALETTE[1], '#FFE27A'))),
      drawInBottomCorners(frame, drawAt([90, -96, 0.92], drawFolkFlower(PALETTE[0], '#FFB3D4'))),
    ];
  },
};
