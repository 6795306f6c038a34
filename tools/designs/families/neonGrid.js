import {
  createLinearGradient,
  drawAt,
  drawMirrored,
  fillPath,
  getCyclicItem,
  strokePath,
} from '../artwork/drawing';
import { traceRepeated } from '../artwork/paths';
import { drawAtSlots, drawFigures, traceSlot } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const NEON_COLORS = ['#FF4FD8', '#35E8F2'];

const drawGrid = ({ width, height, centerX, bandTop }) => {
  const horizon = bandTop + 30;
  const depth = height - horizon;
  return strokePath(
    traceRepeated(8, (row) => `M0 ${horizon + depth * (row / 7.3) ** 2}h${width}`) +
      traceRepeated(
        33,
        (column) => `M${centerX + (column - 16) * 56} ${horizon}l${(column - 16) * 130} ${depth}`,
      ),
    createLinearGradient(['#6A2BD933', '#6A2BD9CC']),
    3,
  );
};

const drawPalm = (color) => {
  const path =
    'M10 0Q26-100 0-180M0-180Q-50-236-104-196M0-180Q-64-186-88-128M0-180Q-10-244-50-262M0-180Q30-250 84-240M0-180Q70-206 106-156M0-180Q56-168 66-112';
  return [
    strokePath(path, `${color}22`, 34),
    strokePath(path, `${color}55`, 17),
    strokePath(path, color, 7),
  ];
};

const drawSunset = () =>
  fillPath(
    'M-97-70A100 100 0 0 1 97-70zM-99-62H99V-42H-99zM-99-31H99L95-17H-95zM-91-4H91L86 4H-86z',
    createLinearGradient(['#FFE14D', '#FF4FA0']),
  );

export default {
  id: 'neon-grid',
  name: 'Neon Grid',
  category: 'nightlife',
  keywords: 'eighties 80s synthwave retro club glow',
  featuredLayoutId: 'landscape-3',
  sampleTitle: 'After Party',
  backgroundColor: '#12042B',
  accentColor: NEON_COLORS[0],
  margins: { stripBottom: 220, text: 270 },
  getPhotoStyle: (slot, index) => ({
    shape: 'rounded',
    cornerRadius: 36,
    borderColor: getCyclicItem(NEON_COLORS, index),
    borderWidth: 8,
  }),
  title: {
    font: 'monoton',
    fontSize: 124,
    lineHeight: 1.05,
    color: '#FFD9F7',
    letterSpacing: 0.07,
    isUppercase: true,
    shadow: { color: NEON_COLORS[0], x: 0, y: 0, blur: 0.18 },
  },
  date: { ...DATE_STYLES.mono, color: NEON_COLORS[1] },
  drawBackdrop: (frame) => [
    drawGrid(frame),
    drawAtSlots(frame, (slot, index) =>
      [64, 46, 30, 16].map((width) =>
        strokePath(traceSlot(slot), `${getCyclicItem(NEON_COLORS, index)}1C`, width),
      ),
    ),
  ],
  drawDecoration: (frame) => [
    drawFigures(
      frame,
      {
        left: drawPalm(NEON_COLORS[1]),
        right: drawMirrored(drawPalm(NEON_COLORS[1])),
        center: drawAt([0, -50], drawSunset()),
      },
      30,
    ),
  ],
};
