import { drawAt, fillPath, strokeDots } from '../artwork/drawing';
import { drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const BLUE = '#1238CC';
const MINT = '#27D3A2';

export default {
  id: 'summit',
  name: 'Summit',
  category: 'corporate',
  keywords: 'conference brand logo sponsor blue trade show',
  featuredLayoutId: 'collage-3',
  sampleTitle: 'Product Summit',
  backgroundColor: '#FFFFFF',
  accentColor: BLUE,
  hasLogo: true,
  margins: { stripBottom: 190, text: 290 },
  photoStyle: { shape: 'rounded', cornerRadius: 18 },
  title: {
    font: 'jakartaBold',
    fontSize: 108,
    color: '#0B1642',
    align: 'left',
    letterSpacing: -0.02,
  },
  date: { ...DATE_STYLES.plain, color: '#3E4A78', align: 'left' },
  drawBackdrop: (frame) => [
    drawInCorners(frame, {
      bottomRight: drawAt(
        [0, 0, frame.isStrip || frame.width > frame.height ? 0.8 : 1],
        [
          fillPath('M0 0H250L0-420z', BLUE),
          fillPath('M0 0H120L0-202z', '#0B1642'),
          fillPath('M276 0H318L0-534V-464z', MINT),
          strokeDots('M186 0L0-312', '#FFFFFF', 7, 24),
        ],
      ),
      topLeft: [
        fillPath('M0 0H250L0-420z', BLUE),
        fillPath('M276 0H318L0-534V-464z', MINT),
        fillPath('M344 0H520L0-874V-578z', '#E4EAFD'),
      ],
    }),
  ],
};
