import {
  drawAt,
  drawAtEach,
  drawGlow,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillPath,
  getCyclicItem,
  strokePath,
} from '../artwork/drawing';
import { traceRepeated } from '../artwork/paths';
import { listRowPoses, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const HEIGHT_FACTORS = [0.8, 1, 0.62, 0.9, 0.7, 0.96, 0.55];
const ROOFS = ['', 'M-18 1V-16H-3V-44H3V-16H18V1z', '', 'M-30 1L30-26V1z', 'M-20 1V-12H4V1z'];

// Towers are tall beside the caption and low under it.
const drawTowers = (frame, { color, spacing, extraHeight, windowColor }) =>
  listRowPoses(frame, 0, spacing).map(([x], index) => {
    const isBesideText = Math.min(x, frame.width - x) + 32 < frame.textBox.x && !frame.isStrip;
    const maxHeight = isBesideText ? 290 : frame.height - frame.groundTop - 66;
    const height = maxHeight * getCyclicItem(HEIGHT_FACTORS, index + spacing) + extraHeight;
    const traceWindows = (column) =>
      `M${column * 16 - 16} ${16 + ((index + column) % 3) * 18}V${height + 60}`;
    return drawAt(
      [x, frame.height - height],
      [
        fillPath(`M-30 0H30V${height}H-30z${getCyclicItem(ROOFS, index)}`, color),
        windowColor &&
          strokePath(traceRepeated(3, traceWindows), windowColor, 6, [3, 15, 3, 33, 3, 15]),
      ],
    );
  });

export default {
  id: 'skyline',
  name: 'Skyline',
  category: 'corporate',
  keywords: 'city rooftop awards gala evening networking',
  featuredLayoutId: 'strip-3',
  sampleTitle: 'Annual Awards',
  backgroundColor: '#14264F',
  accentColor: '#F5C26B',
  margins: { bottom: 76, stripBottom: 240 },
  photoStyle: { borderColor: '#F5E6C8', borderWidth: 5 },
  title: { font: 'playfair', fontSize: 116, color: '#FFFFFF' },
  date: { ...DATE_STYLES.condensed, color: '#FFE3AC' },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#081330', '#10244F', '#1E3F7A', '#49468C']),
    drawGlow(frame.centerX, frame.height + 620, 900, '#FF8A5CFF'),
    drawSymmetric(
      fillPath(
        `M150 ${frame.height}L-260 0H120zM230 ${frame.height}L${frame.width} 0h420z`,
        '#FFFFFF0F',
      ),
      frame.centerX,
    ),
    drawAtEach(
      scatterPoses(frame, { spacing: 96, scales: [0.6, 1] }),
      fillCircle(0, 0, 3.5, '#FFFFFFB3'),
    ),
    drawTowers(frame, { color: '#27326B', spacing: 74, extraHeight: 20 }),
    drawTowers(frame, { color: '#0A1230', spacing: 62, extraHeight: -8, windowColor: '#FFD27A' }),
  ],
};
