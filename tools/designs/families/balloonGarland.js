import {
  drawAlternating,
  drawAt,
  drawAtEach,
  fillCanvas,
  fillCircle,
  fillPath,
  strokePath,
} from '../artwork/drawing';
import { SPARKLE } from '../artwork/paths';
import { drawInCorners, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const drawBalloon = (color, shadeColor) => [
  fillCircle(0, 0, 60, shadeColor),
  fillCircle(-5, -6, 52, color),
  strokePath('M-38-16Q-32-36-14-41', '#FFFFFFB3', 7),
];

const BALLOON_COLORS = [
  ['#F6A9B8', '#E7879C'],
  ['#FFF4EA', '#EFD8C6'],
  ['#C9B1EA', '#AC8FD9'],
  ['#EDC565', '#CE9F35'],
];

// One list for each colour, from the back of the garland to the front.
const GARLAND_POSES = [
  [
    [60, -70, 1.6],
    [10, -340, 1.1],
    [290, 14, 0.95],
    [18, -560, 0.7],
  ],
  [
    [36, -216, 1.2],
    [186, -34, 1.1],
    [14, -486, 0.8],
    [440, 6, 0.62],
  ],
  [
    [140, -146, 0.9],
    [44, -420, 0.76],
    [372, 4, 0.72],
    [-6, -130, 0.8],
  ],
  [
    [112, -226, 0.48],
    [214, -110, 0.52],
    [116, -56, 0.42],
    [62, -306, 0.5],
    [48, -520, 0.34],
    [250, -40, 0.32],
  ],
];

export default {
  id: 'balloon-garland',
  name: 'Balloon Garland',
  category: 'birthday',
  keywords: 'balloons pastel pink gold sweet sixteen 16',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Sweet Sixteen',
  backgroundColor: '#FCE9EC',
  accentColor: '#B23A6B',
  margins: { stripBottom: 170 },
  photoStyle: { shape: 'rounded', cornerRadius: 28, borderColor: '#FFFFFF', borderWidth: 10 },
  title: { font: 'pacifico', fontSize: 112, color: '#A52F60', lineHeight: 1.3 },
  date: { ...DATE_STYLES.sans, color: '#694A9C' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#FDE6E4', '#FCEEF3', '#EDE4FA'], [1, 1]),
    drawAlternating(scatterPoses(frame, { spacing: 84, scales: [0.6, 1.2], maxAngle: 0 }), [
      fillCircle(0, 0, 7, '#E2B64F'),
      drawAt([0, 0, 0.32], fillPath(SPARKLE, '#E2B64F')),
      fillCircle(0, 0, 8, '#F6A9B8'),
    ]),
  ],
  drawDecoration: (frame) =>
    GARLAND_POSES.map((poses, index) => {
      const balloons = drawAtEach(poses, drawBalloon(...BALLOON_COLORS[index]));
      return drawInCorners(frame, {
        bottomLeft: balloons,
        topRight: balloons,
        bottomRight: drawAt([0, 0, 0.66], balloons),
      });
    }),
};
