import {
  drawAt,
  drawRadial,
  drawSymmetric,
  fillCircle,
  fillPath,
  strokeCircle,
  strokePath,
} from '../artwork/drawing';
import { traceRepeated } from '../artwork/paths';
import { drawAtSlots } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const WHITE = '#F5F5F2';
const RED = '#FF453A';

const drawFocusMarks = ({ x, y }) =>
  drawRadial(2, drawSymmetric(strokePath(`M${x + 26} ${y + 86}v-60h60`, WHITE, 5)));

const drawExposureScale = () => [
  strokePath(
    traceRepeated(21, (index) => `M${index * 22 - 220} 0v${index % 5 ? -10 : -24}`),
    '#9A9A96',
    3,
  ),
  fillPath('M0 8L10 24H-10z', RED),
];

export default {
  id: 'viewfinder',
  name: 'Viewfinder',
  category: 'minimal',
  keywords: 'black camera video editorial modern 360',
  featuredLayoutId: 'story-1',
  sampleTitle: 'The Premiere',
  backgroundColor: '#0C0C0D',
  accentColor: RED,
  margins: { top: 40, bottom: 44, stripBottom: 80, text: 110 },
  title: {
    font: 'jakarta',
    fontSize: 96,
    lineHeight: 1,
    color: WHITE,
    letterSpacing: 0.14,
    isUppercase: true,
  },
  date: { ...DATE_STYLES.mono, color: '#B8B8B4' },
  drawDecoration: (frame) => {
    const { x, y, w } = frame.photoArea;
    return [
      [
        drawAtSlots(frame, drawFocusMarks),
        drawAt([x + 22, y - 46], [fillCircle(0, 0, 12, RED), strokeCircle(0, 0, 20, RED, 3)]),
        drawAt(
          [x + w - 74, y - 62],
          [
            strokePath('M0 0H64V32H0zM71 10V22', WHITE, 3),
            fillPath('M6 6h14v20h-14zM25 6h14v20h-14zM44 6h14v20h-14z', WHITE),
          ],
        ),
        drawAt([frame.centerX, frame.groundTop + 38], drawExposureScale()),
      ],
    ];
  },
};
