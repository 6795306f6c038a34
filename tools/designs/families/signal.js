import { createLinearGradient, drawGlow, strokePath } from '../artwork/drawing';
import { traceGrid, traceRepeated } from '../artwork/paths';
import { drawAtSlots, traceSlot } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const SPECTRUM = createLinearGradient(['#19D3F0', '#5B6CFF', '#E14FE0'], [1, 0]);

const drawRibbon = ({ width }, y) =>
  strokePath(
    traceRepeated(
      18,
      (index) =>
        `M0 ${y - 40 + index * 7}C${width * 0.3} ${y + 150 - index * 14} ${width * 0.62} ${y - 130 + index * 13} ${width} ${y + 70 - index * 7}`,
    ),
    SPECTRUM,
    2,
  );

export default {
  id: 'signal',
  name: 'Signal',
  category: 'corporate',
  keywords: 'technology launch startup dark waves logo brand',
  featuredLayoutId: 'story-1',
  sampleTitle: 'Launch Night',
  backgroundColor: '#070B1E',
  accentColor: '#19D3F0',
  hasLogo: true,
  margins: { top: 50, bottom: 64, stripBottom: 220, text: 90 },
  photoStyle: { shape: 'rounded', cornerRadius: 26 },
  title: {
    font: 'jakartaBold',
    fontSize: 116,
    color: '#FFFFFF',
    align: 'left',
    letterSpacing: -0.02,
  },
  date: { ...DATE_STYLES.mono, color: '#6FE6F8', align: 'left' },
  drawBackdrop: (frame) => [
    drawGlow(0, 0, 800, '#1463D966'),
    drawGlow(frame.width, frame.bandTop, 800, '#8A2BD955'),
    strokePath(traceGrid(frame, 60), '#FFFFFF0D', 2),
    [drawRibbon(frame, 56), drawRibbon(frame, frame.height - 62)],
    drawAtSlots(frame, (slot) => strokePath(traceSlot(slot), SPECTRUM, 10)),
  ],
};
