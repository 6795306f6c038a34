import range from 'lodash/range';
import { drawBlossom } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillCanvas,
  fillEllipse,
  fillPath,
  GOLD_FOIL,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { traceBorder, traceEllipse } from '../artwork/paths';
import { drawInBottomCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const GOLD = '#F5CB6B';

const drawLantern = () => [
  strokePath('M0-400V-60M0 60V92', GOLD, 3),
  fillEllipse(0, 0, 76, 60, '#F0392B'),
  fillEllipse(0, 0, 48, 60, '#FF6238'),
  strokePath(
    `${traceEllipse(0, 0, 76, 60)}${traceEllipse(0, 0, 48, 60)}${traceEllipse(0, 0, 17, 60)}`,
    '#FFD98A',
    3,
  ),
  fillPath('M-28-68H28V-54H-28zM-28 54H28V68H-28zM-6 88H6L13 144H-13z', GOLD),
];

// Each row of scales is its own pass, because it hides the lower half of the row behind it.
const drawWaveRows = (frame) =>
  range(frame.groundTop + 68, frame.height + 60, 40).map((y, row) => {
    const path = `M${(row % 2) * -60} ${y}h${frame.width + 121}`;
    return [
      strokeDots(path, '#E5AE4E', 120, 120),
      strokeDots(path, '#8A0E16', 113, 120),
      strokeDots(path, '#DB9440', 80, 120),
      strokeDots(path, '#A8141C', 74, 120),
      strokeDots(path, GOLD, 34, 120),
    ];
  });

const drawPlumBranch = () => [
  strokePath('M-10-90L70-140 120-132 210-190M70-140L64-230 30-330M64-230L130-262', '#40100C', 10),
  drawAtEach(
    [
      [64, -226, 0.36],
      [128, -136, 0.33, 20],
      [206, -190, 0.27],
      [34, -318, 0.28, 40],
      [132, -262, 0.24],
      [24, -116, 0.26],
    ],
    drawBlossom('#FFDDE0', '#F0A030'),
  ),
];

export default {
  id: 'lantern-festival',
  name: 'Lantern Festival',
  category: 'cultural',
  keywords: 'lunar chinese new year tet red gold blossom tea ceremony',
  featuredLayoutId: 'story-1',
  sampleTitle: 'Lunar New Year',
  backgroundColor: '#A8141C',
  accentColor: GOLD,
  margins: { top: 30, bottom: 50, stripBottom: 200 },
  photoStyle: { shape: 'rounded', cornerRadius: 20, borderColor: GOLD, borderWidth: 7 },
  title: { font: 'cinzel', fontSize: 108, color: '#FFE9B0' },
  date: { ...DATE_STYLES.condensed, color: '#FFE0A0' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#7E0B14', '#B3171E', '#98101A']),
    strokePath(traceBorder(frame, 30), GOLD_FOIL, 4),
    ...drawWaveRows(frame),
  ],
  drawDecoration: (frame) => [
    drawInBottomCorners(frame, drawPlumBranch()),
    drawSymmetric(
      drawAt(
        [0, 0, frame.isStrip ? 0.76 : 1],
        drawAtEach(
          [
            [96, 150],
            [236, 74, 0.62],
          ],
          drawLantern(),
        ),
      ),
      frame.centerX,
    ),
  ],
};
