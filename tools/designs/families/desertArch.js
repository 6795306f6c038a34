import { drawFrond, drawSprig } from '../artwork/botanicals';
import { drawAt, drawRadial, fillCircle, fillPath, strokePath } from '../artwork/drawing';
import { traceGround } from '../artwork/paths';
import { drawAtSlots, drawInBottomCorners, drawInCorners, traceSlot } from '../artwork/placement';
import { DATE_STYLES, getArchStyle } from '../familyParts';

const RUST = '#A9532F';

const drawPampas = (colors) =>
  drawFrond({ colors, length: 430, bend: 24, leafCount: 17, leafScale: 0.95, spread: 24 });

export default {
  id: 'desert-arch',
  name: 'Desert Arch',
  category: 'wedding',
  keywords: 'boho terracotta sun pampas',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Priya & Sam',
  backgroundColor: '#F3E4D3',
  accentColor: RUST,
  margins: { top: 30, side: 44, stripBottom: 130, text: 220 },
  getPhotoStyle: getArchStyle,
  title: { font: 'playfair', fontSize: 132, color: '#6B2E17' },
  date: { ...DATE_STYLES.serif, color: '#7A3A1F' },
  drawBackdrop: (frame) => [
    drawAt(
      [frame.width - 150, 200],
      [fillCircle(0, 0, 170, '#E3A47B'), drawRadial(36, strokePath('M0-196v-34', '#D48F62', 3))],
    ),
    [
      fillPath(
        traceGround(frame, { y: frame.bandTop + 60, amplitude: 70, wavelength: 1400 }),
        '#ECD5BD',
      ),
      fillPath(
        traceGround(frame, { y: frame.groundTop + 44, amplitude: 26, wavelength: 900, shift: 380 }),
        '#DDB08C',
      ),
      fillPath(
        traceGround(frame, { y: frame.groundTop + 130, amplitude: 40, wavelength: 1100 }),
        '#C57E55',
      ),
    ],
    drawAtSlots(frame, (slot) =>
      strokePath(traceSlot(slot, frame.slots.length > 1 ? 8 : 24), RUST, 3),
    ),
  ],
  drawDecoration: (frame) => [
    drawInBottomCorners(frame, drawAt([16, -150, 1.05, 1], drawPampas(['#D9B48F', '#FBF1E2']))),
    drawInCorners(frame, {
      bottomLeft: drawAt([60, 10, 1.1, 8], drawSprig({ colors: [RUST, '#C47A52'], bend: -50 })),
      bottomRight: drawAt(
        [60, 10, 1.1, 8],
        drawSprig({ colors: ['#7F8052', '#A3A378'], bend: -50 }),
      ),
    }),
  ],
};
