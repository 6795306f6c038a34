import times from 'lodash/times';
import { drawAt, drawRadial, fillPath, strokeDots, strokePath } from '../artwork/drawing';
import { STAR, tracePolygon, traceStar } from '../artwork/paths';
import { drawAtSlots, drawFigures, traceSlot } from '../artwork/placement';
import { createTiltedStyle, DATE_STYLES } from '../familyParts';

const INK = '#17151F';
const RED = '#E5262E';
const YELLOW = '#FFD92E';
const BOLT = 'M14-90L-48 12H-6L-22 92 52-22H8L40-90z';

const drawInked = (path, color) => [
  drawAt([9, 10], fillPath(path, INK)),
  fillPath(path, color),
  strokePath(path, INK, 7),
];

const drawHalftone = ({ width, height }) =>
  times(16, (row) =>
    strokeDots(
      `M${(row % 2) * 17} ${height - row * 30}h${width + 20}`,
      '#0B6FCB',
      24 - 3 * Math.floor(row / 2),
      34,
    ),
  );

const traceSpeechBubble = ({ x, y, w, h }) =>
  tracePolygon([
    [x - 8, y + 8],
    [x + w * 0.62, y + 2],
    [x + w * 0.62 + 70, y - 66],
    [x + w * 0.62 + 76, y + 1],
    [x + w + 12, y - 2],
    [x + w - 4, y + h],
    [x + 6, y + h - 4],
  ]);

export default {
  id: 'comic-pop',
  name: 'Comic Pop',
  category: 'birthday',
  keywords: 'superhero kids cartoon halftone',
  featuredLayoutId: 'collage-3',
  sampleTitle: 'Max turns 8!',
  backgroundColor: '#22A7F0',
  accentColor: RED,
  margins: { stripBottom: 190 },
  textPadding: { left: 24, top: 18 },
  getPhotoStyle: createTiltedStyle(INK),
  title: {
    font: 'bebasNeue',
    fontSize: 170,
    color: '#D3171F',
    letterSpacing: 0.03,
    lineHeight: 1,
    shadow: { color: YELLOW, x: 0.04, y: 0.04, blur: 0 },
  },
  date: { ...DATE_STYLES.rounded, fontSize: 40, color: INK },
  drawBackdrop: (frame) => [
    drawAt(
      [frame.centerX, frame.height / 2],
      drawRadial(22, fillPath('M0 0L-130-1800H130z', '#6FCBFA')),
    ),
    drawHalftone(frame),
    drawAtSlots(frame, (slot) => fillPath(traceSlot(slot, 12), '#FFFFFF')),
  ],
  drawDecoration: (frame) => [
    drawInked(traceSpeechBubble(frame.textBox), '#FFFFFF'),
    [
      drawFigures(frame, {
        left: drawAt([0, -116], drawInked(traceStar(11, 122, 78), YELLOW)),
        right: drawAt([0, -116, 1.25, 10], drawInked(BOLT, YELLOW)),
      }),
      drawAt([frame.width - 100, 100, 1, 12], drawInked(traceStar(9, 96, 58), YELLOW)),
    ],
    [
      drawFigures(frame, {
        left: drawAt([-4, -118, 1, -12], drawInked(STAR, RED)),
        center: drawAt([0, -110, 1.4, 14], drawInked(STAR, RED)),
      }),
      drawAt([frame.width - 100, 100, 1, 12], strokePath('M0-32V8M0 32v1', RED, 17)),
    ],
  ],
};
