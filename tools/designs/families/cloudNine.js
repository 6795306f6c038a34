import {
  drawAt,
  drawAtEach,
  fillCanvas,
  fillCircle,
  fillPath,
  getCyclicItem,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { CLOUD, CRESCENT, STAR } from '../artwork/paths';
import { drawFigures, listRowPoses, scatterPoses } from '../artwork/placement';
import { DATE_STYLES, getArchStyle } from '../familyParts';

const drawHotAirBalloon = (color) => [
  strokePath('M-26-76L-18-34M26-76L18-34', '#8A6748', 3),
  fillPath('M-28-74C-150-180-76-270 0-270S150-180 28-74z', color),
  fillPath(
    'M-17-74C-88-180-46-270 0-270C-18-270-32-180-6-74zM6-74C32-180 18-270 0-270C46-270 88-180 17-74z',
    '#FFFBF2',
  ),
  strokePath('M-28-74H28', '#C99A5E', 9),
  strokeDots('M-86-170Q0-134 88-170', '#F5C85C', 13, 22),
  fillPath('M-24-38H24L19 0H-19z', '#C99A5E'),
];

const drawSleepingMoon = () => [
  drawAt([0, 0, 2], fillPath(CRESCENT, '#FBDD83')),
  strokePath('M-72 2q12 14 26 2M-50 44q12 10 24 2', '#7A5A2E', 4),
  fillCircle(-70, 30, 10, '#F7B2A0'),
  drawAt([44, -30, 0.5, 12], fillPath(STAR, '#F5C85C')),
];

const drawCloudBank = (frame, y, color) =>
  listRowPoses(frame, y, 120).map(([x], index) =>
    fillCircle(x, y + (index % 3) * 12, getCyclicItem([92, 74, 100, 80], index), color),
  );

export default {
  id: 'cloud-nine',
  name: 'Cloud Nine',
  category: 'baby',
  keywords: 'shower hot air balloon sky blue moon christening',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Baby Oliver',
  backgroundColor: '#D6EAF8',
  accentColor: '#3C6FA3',
  margins: { top: 20, stripBottom: 240 },
  photoStyle: { borderColor: '#FFFFFF', borderWidth: 12 },
  getPhotoStyle: getArchStyle,
  title: { font: 'pacifico', fontSize: 112, color: '#2D5A8A', lineHeight: 1.3 },
  date: { ...DATE_STYLES.serif, color: '#35587D' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#AED5F2', '#D6EAF8', '#E3F0FA']),
    drawAtEach(
      scatterPoses(frame, { spacing: 110, scales: [0.18, 0.32] }),
      fillPath(STAR, '#FFFFFF'),
    ),
    drawCloudBank(frame, frame.height + 26, '#FFFFFF'),
  ],
  drawDecoration: (frame) => [
    drawAtEach(
      [
        [110, 130, 2.3],
        [frame.width - 90, 96, 1.7],
        [frame.width - 40, frame.bandTop * 0.68, 1.6],
        [30, frame.bandTop * 0.4, 1.3],
      ],
      [drawAt([0, 3], fillPath(CLOUD, '#C3DDF2')), fillPath(CLOUD, '#FFFFFF')],
    ),
    drawFigures(frame, {
      left: drawAt([0, 0, 1, -5], drawHotAirBalloon('#F29C94')),
      right: drawAt([6, -140], drawSleepingMoon()),
    }),
    drawAt(
      frame.isStrip
        ? [frame.centerX, frame.height - 100, 0.66, 6]
        : [frame.width - 100, 330, 0.72, 6],
      drawHotAirBalloon('#7CC4B4'),
    ),
  ],
};
