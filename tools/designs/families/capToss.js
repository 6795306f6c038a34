import {
  drawAlternating,
  drawAt,
  drawAtEach,
  fillEllipse,
  fillPath,
  fillRectangle,
  getCyclicItem,
  GOLD_FOIL,
  strokePath,
} from '../artwork/drawing';
import { traceStar } from '../artwork/paths';
import { drawFigures, listRowPoses, scatterPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const NAVY = '#14234B';
const GOLD = '#D9A938';

const drawCap = () => [
  fillPath('M-56 6H56V52Q0 84-56 52z', '#0B1531'),
  fillPath('M0-46L112-4 0 38-112-4z', '#263C78'),
  strokePath('M0-4L80 12V50', GOLD, 5),
  fillPath('M75 48H85L93 92H67z', GOLD),
  fillEllipse(0, -4, 11, 7, GOLD),
];

const drawDiploma = () => [
  fillRectangle(-112, -26, 224, 52, '#EFDFB8', 12),
  fillRectangle(-104, -18, 204, 16, '#FBF3DC', 8),
  fillEllipse(106, 0, 13, 26, '#C9B07A'),
  fillPath('M-14-27H14V20L36 78 16 70 6 86 0 40-8 86-18 70-38 76-14 20z', '#B3262E'),
  fillPath(traceStar(12, 27, 22), '#E8BE52'),
];

export default {
  id: 'cap-toss',
  name: 'Cap Toss',
  category: 'graduation',
  keywords: 'graduate mortarboard diploma commencement navy gold',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Congrats, Jordan',
  backgroundColor: '#FFFCF4',
  accentColor: '#263C78',
  margins: { top: 80, stripBottom: 190 },
  photoStyle: { borderColor: NAVY, borderWidth: 8 },
  title: { font: 'cinzel', fontSize: 108, color: NAVY },
  date: { ...DATE_STYLES.sans, color: '#7D5A0E' },
  drawBackdrop: (frame) => [
    drawAlternating(scatterPoses(frame, { spacing: 66, scales: [0.7, 1.1], radius: 28 }), [
      fillPath('M-10-6H10V6H-10z', GOLD),
      fillPath(traceStar(5, 15, 7), NAVY),
      fillPath('M-24 0Q-12-20 2-4T26-6Q14 18-2 4T-24 0z', '#E8C66C'),
    ]),
    [
      fillRectangle(0, frame.height - 48, frame.width, 48, GOLD_FOIL),
      fillRectangle(0, frame.height - 38, frame.width, 38, NAVY),
    ],
  ],
  drawDecoration: (frame) => [
    drawAtEach(
      listRowPoses(frame, 0, 250).map(([x], index) => [
        x,
        index % 2 ? 70 : 104,
        index % 2 ? 0.72 : 0.95,
        getCyclicItem([-22, 16, 8, -14, 24], index),
      ]),
      drawCap(),
    ),
    ...drawFigures(frame, {
      left: drawAt([0, -130, 1.05, -12], drawCap()),
      right: drawAt([0, -116, 1, -28], drawDiploma()),
    }),
  ],
};
