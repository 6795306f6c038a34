import {
  drawAt,
  drawAtEach,
  drawGlow,
  drawRadial,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillPath,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { CRESCENT, SPARKLE, traceEllipse } from '../artwork/paths';
import { drawFigures, scatterPoses } from '../artwork/placement';
import { DATE_STYLES, getArchStyle } from '../familyParts';

const GOLD = '#E6C67E';
const CONSTELLATION = [
  [-90, -40],
  [-50, -110],
  [10, -96],
  [44, -160],
  [96, -196],
  [70, -250],
];

const drawSun = () => [
  drawRadial(12, fillPath('M-9-62Q8-84-3-112Q20-86 9-62z', GOLD)),
  drawRadial(12, strokePath('M0-66v-26', GOLD, 2), 15),
  fillCircle(0, 0, 44, GOLD),
  strokeCircle(0, 0, 53, GOLD, 2),
];

const drawMoon = () => [
  drawAt([0, 0, 1.7], fillPath(CRESCENT, GOLD)),
  strokeDots(traceEllipse(0, 0, 108), GOLD, 5, 17),
  drawAt([34, -24, 0.5], fillPath(SPARKLE, GOLD)),
];

const drawMoonPhases = () => [
  fillCircle(0, 0, 28, GOLD),
  drawSymmetric([
    fillPath('M-72-24a24 24 0 0 0 0 48z', GOLD),
    drawAt([-146, 0, 0.42, 26], fillPath(CRESCENT, GOLD)),
    strokePath('M200 0H330', GOLD, 2),
    drawAt([350, 0, 0.26], fillPath(SPARKLE, GOLD)),
  ]),
];

export default {
  id: 'celestial',
  name: 'Celestial',
  category: 'wedding',
  keywords: 'moon sun stars navy night sky engagement',
  featuredLayoutId: 'story-1',
  sampleTitle: 'Luna & Theo',
  backgroundColor: '#121B3F',
  accentColor: GOLD,
  margins: { top: 60, side: 10, stripBottom: 210 },
  photoStyle: { borderColor: GOLD, borderWidth: 4 },
  getPhotoStyle: getArchStyle,
  title: { font: 'cinzel', fontSize: 112, color: '#F5E3B0' },
  date: { ...DATE_STYLES.serif, color: '#CBD3F2' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#0A1029', '#16214D', '#2B2C66']),
    drawGlow(0, frame.height, 620, '#6E58B566'),
    drawGlow(frame.width, 0, 620, '#2F6BB566'),
    [
      drawAtEach(
        scatterPoses(frame, { spacing: 62, scales: [0.5, 1] }),
        fillCircle(0, 0, 3.5, '#DDE3FFAA'),
      ),
      drawAtEach(
        scatterPoses(frame, { spacing: 150, scales: [0.16, 0.4], maxAngle: 0 }),
        fillPath(SPARKLE, GOLD),
      ),
      drawAt([frame.centerX, frame.photoArea.y / 2], drawMoonPhases()),
      drawFigures(frame, {
        left: drawAt([0, -125], drawMoon()),
        right: drawAt([0, -125], drawSun()),
        center: [
          strokePath(`M${CONSTELLATION.join('L')}`, GOLD, 2),
          drawAtEach(CONSTELLATION, fillCircle(0, 0, 7, GOLD)),
        ],
      }),
    ],
  ],
};
