import { drawAt, drawSymmetric, fillPath, strokePath } from '../artwork/drawing';
import { traceBorder } from '../artwork/paths';
import { DATE_STYLES } from '../familyParts';

const INK = '#1A1A1A';

export default {
  id: 'gallery-white',
  name: 'Gallery White',
  category: 'minimal',
  keywords: 'simple clean classic glam black and white wedding',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'The Carters',
  backgroundColor: '#FFFFFF',
  accentColor: '#8C8577',
  margins: { bottom: 20, stripBottom: 60, text: 110 },
  title: {
    font: 'playfair',
    fontSize: 96,
    lineHeight: 1.05,
    color: INK,
    letterSpacing: 0.16,
    isUppercase: true,
  },
  date: { ...DATE_STYLES.serif, font: 'playfair', fontSize: 34, color: '#4A4A4A' },
  drawBackdrop: (frame) => [
    [
      strokePath(traceBorder(frame, 40), '#CFCBC2', 2),
      drawAt(
        [frame.centerX, frame.groundTop + 14],
        [drawSymmetric(strokePath('M20 0H90', INK, 2)), fillPath('M0-7L7 0 0 7-7 0z', INK)],
      ),
    ],
  ],
};
