import { drawBlossom } from '../artwork/botanicals';
import { drawAt, drawAtEach, drawRadial, fillCircle, strokePath } from '../artwork/drawing';
import { traceWave } from '../artwork/paths';
import { drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const STRIPE_COLORS = ['#7A3B1D', '#D9532B', '#F28C28', '#F7C242', '#F29CA3'];
const STRIPE_WIDTH = 36;

const drawStripes = (frame, top, shift) =>
  STRIPE_COLORS.map((color, index) =>
    strokePath(
      traceWave(frame, {
        y: top + index * (STRIPE_WIDTH - 3),
        amplitude: 24,
        wavelength: 520,
        shift,
      }),
      color,
      STRIPE_WIDTH,
    ),
  );

const drawSmilingDaisy = (petalColor) => [
  drawRadial(9, strokePath('M0-40V-76', petalColor, 46)),
  fillCircle(0, 0, 44, '#F7C242'),
  strokePath('M-14-16v10M14-16v10M-23 10Q0 36 23 10', '#7A3B1D', 6),
];

export default {
  id: 'groovy',
  name: 'Groovy',
  category: 'birthday',
  keywords: 'retro seventies 70s daisy hippie orange',
  featuredLayoutId: 'square-1',
  sampleTitle: 'Forty & Groovy',
  backgroundColor: '#FCEBCB',
  accentColor: '#C8461F',
  margins: { top: 20, bottom: 56, stripBottom: 120, text: 260 },
  photoStyle: { shape: 'rounded', cornerRadius: 64, borderColor: '#FFF9EC', borderWidth: 12 },
  title: {
    font: 'abrilFatface',
    fontSize: 130,
    color: '#7A3B1D',
    shadow: { color: '#F7B267', x: 0.04, y: 0.04, blur: 0 },
  },
  date: { ...DATE_STYLES.rounded, color: '#AD3A16' },
  drawBackdrop: (frame) => [
    [
      drawStripes(frame, -6, 60),
      drawStripes(frame, frame.bandTop / 2, 200),
      drawStripes(frame, frame.groundTop + 52, 330),
    ],
  ],
  drawDecoration: (frame) => [
    drawInCorners(frame, {
      bottomLeft: drawAt(
        [130, frame.isStrip ? -112 : -190, 1.05, -12],
        drawSmilingDaisy('#FFFFFF'),
      ),
      bottomRight: drawAt(
        [126, frame.isStrip ? -112 : -160, 0.9, -14],
        drawSmilingDaisy('#FFFFFF'),
      ),
    }),
    drawAtEach(
      [
        [frame.width - 84, frame.bandTop - 20, 0.62],
        [86, 104, 0.7, 20],
        [54, 214, 0.4],
      ],
      drawBlossom('#EE7F93', '#FFF9EC', 6),
    ),
  ],
};
