import range from 'lodash/range';
import {
  drawAt,
  drawAtEach,
  drawGlow,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
} from '../artwork/drawing';
import { getPolarPoint, SPARKLE, traceGround, traceRepeated } from '../artwork/paths';
import {
  drawFigures,
  drawInBottomCorners,
  drawInCorners,
  scatterPoses,
} from '../artwork/placement';
import { drawPumpkin } from '../artwork/pumpkin';
import { createTiltedStyle, DATE_STYLES } from '../familyParts';

const BLACK = '#120A1F';
const BAT_HALF = 'M-1-8L8-22 11-8Q34-10 46-34Q76-24 92 6Q72-4 60 12Q44 0 32 18Q14 8-1 28z';

const drawWeb = () => {
  const angles = range(0, 91, 18);
  const spokes = angles.map((angle) => `M0 0L${getPolarPoint(290, angle)}`);
  const threads = [70, 130, 190, 250].map(
    (radius) =>
      `M0 ${-radius}${angles
        .slice(1)
        .map(
          (angle) => `Q${getPolarPoint(radius * 0.86, angle - 9)} ${getPolarPoint(radius, angle)}`,
        )
        .join('')}`,
  );
  return strokePath([...spokes, ...threads].join(''), '#E6DCF7CC', 3);
};

const drawLantern = () => [
  drawPumpkin(['#D9560F', '#F0721A', '#FF8D28']),
  fillPath(
    'M-58-84L-36-118-18-84zM18-84L36-118 58-84zM-66-62L-34-52-24-62-12-48H12L24-62 34-52 66-62Q50-20 16-20L8-32 0-18Q-48-16-66-62z',
    '#FFEE8A',
  ),
];

const drawGhost = () => [
  fillPath(
    'M-66-130C-66-240 66-240 66-130Q92-140 100-120Q80-96 68-86Q72-40 86-14Q60 0 46-24Q30 6 8-20Q-14 6-30-22Q-52 0-72-16Q-62-50-66-86Q-90-104-98-128Q-84-142-66-130z',
    '#F7F3FF',
  ),
  drawSymmetric(fillEllipse(23, -150, 10, 15, BLACK)),
  fillEllipse(0, -112, 12, 17, BLACK),
];

export default {
  id: 'haunted-night',
  name: 'Haunted Night',
  category: 'holiday',
  keywords: 'halloween spooky pumpkin ghost bats costume',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Monster Mash',
  backgroundColor: '#2D1552',
  accentColor: '#FF8D28',
  margins: { top: 40, stripBottom: 200 },
  getPhotoStyle: createTiltedStyle(BLACK),
  title: { font: 'abrilFatface', fontSize: 128, color: '#FFB04A' },
  date: { ...DATE_STYLES.mono, color: '#D6F59A' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#6B35A8', '#3B1A69', '#3F1B66']),
    drawAtEach(
      scatterPoses(frame, { spacing: 110, scales: [0.14, 0.3], maxAngle: 0 }),
      fillPath(SPARKLE, '#D9C6F7'),
    ),
    [
      fillPath(traceGround(frame, { y: frame.height - 46, amplitude: 14, wavelength: 700 }), BLACK),
      drawInBottomCorners(
        frame,
        strokePath(
          `M0-70H250M0-120H250${traceRepeated(7, (index) => `M${index * 38 + 12} 0V-156l-7 14h14l-7-14`)}`,
          BLACK,
          7,
        ),
      ),
    ],
  ],
  drawDecoration: (frame) => [
    drawGlow(frame.width - 110, 110, 190, '#FFE9A8AA'),
    [
      drawInCorners(frame, { topLeft: drawWeb() }),
      fillCircle(frame.width - 110, 110, 96, '#FFEFB8'),
      drawAtEach(
        [
          [frame.width - 120, 116, 0.9, -14],
          [frame.width - 290, 60, 0.62, 12],
          [frame.width - 420, 70, 0.44, -10],
        ],
        drawSymmetric(fillPath(BAT_HALF, BLACK)),
      ),
    ],
    drawFigures(frame, { left: drawLantern(), right: drawAt([0, -20, 1, 8], drawGhost()) }, 30),
  ],
};
