import range from 'lodash/range';
import {
  drawAlternating,
  drawAt,
  drawAtEach,
  drawRadial,
  fillCanvas,
  fillCircle,
  fillPath,
  fillRectangle,
  getCyclicItem,
  strokeDots,
} from '../artwork/drawing';
import { getPolarPoint, SPARKLE, tracePolygon } from '../artwork/paths';
import { drawInCorners, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const TILE_COLORS = ['#F4EEFF', '#B9A6E8', '#F7B5DE', '#8E7BD0', '#D9CCF7', '#A8DCF2', '#B9A6E8'];
const TILE_ANGLE = 20;

const projectPoint = (latitude, longitude) => {
  const [ringRadius, y] = getPolarPoint(100, latitude);
  return [getPolarPoint(ringRadius, longitude)[1], y];
};

const drawBall = () => [
  fillCircle(0, 0, 101, '#4B3690'),
  range(0, 180, TILE_ANGLE).map((top, row) =>
    range(0, 180, TILE_ANGLE).map((left, column) => {
      const bottom = top + TILE_ANGLE - 1.5;
      const right = left + TILE_ANGLE - 1.5;
      return fillPath(
        tracePolygon([
          projectPoint(top, left),
          projectPoint(top, right),
          projectPoint(bottom, right),
          projectPoint(bottom, left),
        ]),
        getCyclicItem(TILE_COLORS, row * row * 2 + column * ((row % 3) + 2)),
      );
    }),
  ),
  drawAtEach(
    [
      [-52, -48, 0.9],
      [84, 44, 0.56],
    ],
    fillPath(SPARKLE, '#FFFFFF'),
  ),
];

export default {
  id: 'mirror-ball',
  name: 'Mirror Ball',
  category: 'nightlife',
  keywords: 'disco dance sparkle bachelorette hen prom',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Last Disco',
  backgroundColor: '#3A1070',
  accentColor: '#F064B4',
  margins: { top: 30, stripBottom: 140, text: 250 },
  photoStyle: { shape: 'rounded', cornerRadius: 22, borderColor: '#F4EEFF', borderWidth: 6 },
  title: {
    font: 'abrilFatface',
    fontSize: 140,
    color: '#FFFFFF',
    shadow: { color: '#E23C9C', x: 0.04, y: 0.04, blur: 0 },
  },
  date: { ...DATE_STYLES.sans, color: '#FFD0EC' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#E2479E', '#7A22A6', '#26094F']),
    drawAt([frame.width - 130, 140], drawRadial(16, fillPath('M0 0L-260-2800H260z', '#FFFFFF14'))),
    drawAlternating(
      scatterPoses(frame, { spacing: 104, scales: [0.2, 0.56], maxAngle: 0, radius: 28 }),
      [fillPath(SPARKLE, '#FFFFFF'), fillRectangle(-20, -20, 40, 40, '#FFD0EC66')],
    ),
  ],
  drawDecoration: (frame) => [
    [
      strokeDots(`M${frame.width - 130} 0v60`, '#F4EEFF', 8, 10),
      drawAt([frame.width - 130, 140, frame.isStrip ? 1.05 : 1.25], drawBall()),
      drawInCorners(frame, {
        bottomLeft: drawAt([96, -80, 1.4, 18], drawBall()),
        bottomRight: drawAtEach(
          [
            [130, -120, 1.5],
            [60, -190, 0.7],
            [200, -60, 0.6],
          ],
          fillPath(SPARKLE, '#FFD0EC'),
        ),
      }),
    ],
  ],
};
