import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillPath,
  strokeCircle,
  strokePath,
} from '../artwork/drawing';
import { traceStar } from '../artwork/paths';
import { drawFigures, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const drawRocket = () => [
  fillPath('M-26 70Q-34 120 0 164Q34 120 26 70z', '#FF9330'),
  fillPath('M-14 70Q-18 102 0 128Q18 102 14 70z', '#FFE066'),
  drawSymmetric(fillPath('M36 0Q82 30 74 96L30 64z', '#E8443F')),
  fillPath('M0-136C58-84 58 10 32 74H-32C-58 10-58-84 0-136z', '#F6F8FF'),
  fillPath('M0-136C58-84 58 10 32 74H14C36 0 34-80 0-136z', '#CFD7F2'),
  fillPath('M0-136Q28-110 39-76H-39Q-28-110 0-136z', '#FF5A52'),
  fillCircle(0, -24, 23, '#56CCF2'),
  strokeCircle(0, -24, 23, '#39457F', 7),
];

const drawRingedPlanet = () => [
  strokePath('M-112 0a112 30 0 0 1 224 0', '#E8C887', 12),
  fillCircle(0, 0, 70, '#FF9F5A'),
  strokePath('M-48-34H20M-58-8H-14M14-8H56M-30 50H30', '#E9733B', 11),
  strokePath('M-112 0a112 30 0 0 0 224 0', '#FFE6A8', 12),
];

const drawCrateredPlanet = (color, craterColor) => [
  fillCircle(0, 0, 60, color),
  drawAtEach(
    [
      [-22, -20],
      [26, 6, 0.7],
      [-8, 32, 0.55],
    ],
    fillCircle(0, 0, 16, craterColor),
  ),
];

export default {
  id: 'blast-off',
  name: 'Blast Off',
  category: 'birthday',
  keywords: 'space rocket planets astronaut kids',
  featuredLayoutId: 'portrait-2',
  sampleTitle: 'Leo is Six',
  backgroundColor: '#1A1F5C',
  accentColor: '#FF9330',
  margins: { stripBottom: 240 },
  photoStyle: { shape: 'rounded', cornerRadius: 70, borderColor: '#A9B6F2', borderWidth: 9 },
  title: { font: 'fredoka', fontSize: 136, color: '#FFE066' },
  date: { ...DATE_STYLES.mono, color: '#BDEBFF' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#10143F', '#232272', '#3D2384']),
    drawAlternating(scatterPoses(frame, { spacing: 72, scales: [0.5, 1.1] }), [
      fillCircle(0, 0, 4, '#FFFFFF'),
      fillPath(traceStar(5, 15, 7), '#FFE066'),
      fillCircle(0, 0, 5, '#7FD8FA'),
    ]),
  ],
  drawDecoration: (frame) => [
    drawFigures(frame, {
      left: drawAt([0, -156, 1, 24], drawRocket()),
      right: drawAt([0, -130, 1, -18], drawRingedPlanet()),
      center: drawAt([-10, -90, 0.85], drawCrateredPlanet('#F08BC0', '#CF5F9E')),
    }),
    [
      drawAt([frame.width - 84, 88, 1.25], drawCrateredPlanet('#E6EAF8', '#BCC4E2')),
      drawAt([60, frame.bandTop * 0.36, 0.75], drawCrateredPlanet('#4FD6B8', '#27A88E')),
    ],
  ],
};
