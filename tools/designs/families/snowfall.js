import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawMirrored,
  drawRadial,
  fillCircle,
  fillPath,
  strokePath,
} from '../artwork/drawing';
import { STAR, traceGround } from '../artwork/paths';
import { drawFigures, scatterPoses } from '../artwork/placement';
import { createTiltedStyle, DATE_STYLES } from '../familyParts';

const FLAKE_ARMS = [
  'M0 0V-50M-13-42L0-30 13-42M-10-24L0-15 10-24',
  'M0 0V-50M0-20L-10-32 0-44 10-32z',
];

const drawFlake = (arm, color) => drawRadial(6, strokePath(arm, color, 4));

const drawFir = () => [
  fillPath('M0-230L44-160H24L66-92H40L88-20H10V4H-10V-20H-88L-40-92H-66L-24-160H-44z', '#2F7D5B'),
  fillPath('M0-230L44-160H24L66-92H40L88-20H0z', '#23664A'),
  fillPath(
    'M0-232L27-188 10-194 0-182-12-194-27-188zM-24-160H24L40-134 16-142 0-128-18-142-40-134zM-40-92H40L58-64 26-74 2-58-26-74-58-64z',
    '#F4FAF5',
  ),
];

const drawGrove = () => [
  drawAtEach(
    [
      [-36, 0],
      [76, 6, 0.6],
    ],
    drawFir(),
  ),
  drawAt([-36, -240, 0.4], fillPath(STAR, '#EFCB72')),
];

export default {
  id: 'snowfall',
  name: 'Snowfall',
  category: 'holiday',
  keywords: 'christmas winter snowflakes trees green',
  featuredLayoutId: 'square-1',
  sampleTitle: 'Merry & Bright',
  backgroundColor: '#0F3B2E',
  accentColor: '#E3BE68',
  margins: { side: 10, bottom: 10, stripBottom: 220 },
  getPhotoStyle: createTiltedStyle('#FBF5E6'),
  title: { font: 'greatVibes', fontSize: 150, color: '#F5DFA2' },
  date: { ...DATE_STYLES.sans, fontSize: 32, color: '#E4F1E8' },
  drawBackdrop: (frame) => [
    [
      drawAlternating(scatterPoses(frame, { spacing: 150, scales: [0.45, 0.9], radius: 46 }), [
        drawFlake(FLAKE_ARMS[0], '#BFE0CE'),
        drawFlake(FLAKE_ARMS[1], '#6FA88C'),
      ]),
      drawAtEach(
        scatterPoses(frame, { spacing: 90, scales: [0.6, 1.2] }),
        fillCircle(0, 0, 4, '#FFFFFFB3'),
      ),
    ],
    fillPath(
      traceGround(frame, { y: frame.height - 44, amplitude: 12, wavelength: 640 }),
      '#F4FAF5',
    ),
  ],
  drawDecoration: (frame) => [
    drawFigures(
      frame,
      {
        left: drawGrove(),
        right: drawMirrored(drawGrove()),
        center: drawAt([0, 0, 0.8], drawFir()),
      },
      36,
    ),
  ],
};
