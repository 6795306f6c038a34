import range from 'lodash/range';
import {
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillPath,
  strokeCircle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { CRESCENT, STAR, traceGrid, traceStar } from '../artwork/paths';
import { drawAtSlots, drawFigures, listRowPoses, traceSlot } from '../artwork/placement';
import { DATE_STYLES, getArchStyle } from '../familyParts';

const GOLD = '#EAC56E';

const drawFanous = () => [
  fillCircle(0, 0, 74, '#FFD97A1F'),
  fillPath('M0-96Q8-74 30-62L44-40 30 48 40 66H-40L-30 48-44-40-30-62Q-8-74 0-96z', '#D2A23F'),
  fillPath(
    'M-12 42L-15-22 0-38 15-22 12 42zM-34-32L-22-24-19 42H-24zM22-24L34-32 24 42H19z',
    '#FFF3C2',
  ),
  strokeCircle(0, -102, 8, GOLD, 4),
];

const drawDomes = () => [
  fillPath('M-62 0V-84H-52C-92-150-20-168 0-206C20-168 92-150 52-84H62V0z', '#D2A23F'),
  drawSymmetric(
    fillPath(
      'M82 0V-150H76V-162H84V-196L95-232 106-196V-162H114V-150H108V0zM60 0V-50H84V0z',
      '#B5852C',
    ),
  ),
  fillPath('M-20 0V-40Q-20-58 0-70Q20-58 20-40V0z', '#073238'),
];

const drawLattice = ({ width, height }) =>
  strokePath(
    range(-height, width + height, 120)
      .map((x) => `M${x} 0l${height} ${height}M${x} 0l${-height} ${height}`)
      .join('') + traceGrid({ width, height }, 60),
    '#EAC56E14',
    2,
  );

export default {
  id: 'crescent-night',
  name: 'Crescent Night',
  category: 'cultural',
  keywords: 'eid ramadan iftar nikah lanterns moon teal',
  featuredLayoutId: 'portrait-1',
  sampleTitle: 'Eid Mubarak',
  backgroundColor: '#0A4148',
  accentColor: GOLD,
  margins: { top: 20, side: 20, stripBottom: 210 },
  photoStyle: { borderColor: GOLD, borderWidth: 6 },
  getPhotoStyle: getArchStyle,
  title: { font: 'cormorant', fontSize: 144, color: '#FBE9B7', lineHeight: 1 },
  date: { ...DATE_STYLES.roman, color: GOLD },
  drawBackdrop: (frame) => [
    fillCanvas(frame, ['#052A33', '#0C4F54', '#073238']),
    drawLattice(frame),
    [
      drawAtSlots(frame, (slot) => strokeDots(traceSlot(slot, 11), GOLD, 5, 16)),
      drawAtEach(
        listRowPoses(frame, frame.height - 28, 60),
        fillPath(traceStar(8, 22, 16), '#D2A23F'),
      ),
    ],
  ],
  drawDecoration: (frame) => [
    drawSymmetric(
      drawAt(
        [0, 0, frame.isStrip ? 0.74 : 1],
        [
          strokeDots('M74 0V130M184 0V40', GOLD, 6, 10),
          drawAtEach(
            [
              [74, 236],
              [184, 110, 0.66],
            ],
            drawFanous(),
          ),
        ],
      ),
      frame.centerX,
    ),
    drawFigures(
      frame,
      {
        left: drawDomes(),
        right: drawAt(
          [0, -116],
          [
            drawAt([0, 0, 1.9], fillPath(CRESCENT, GOLD)),
            drawAt([40, -26, 0.6, 14], fillPath(STAR, GOLD)),
          ],
        ),
        center: drawAt([10, -90, 0.9], drawFanous()),
      },
      56,
    ),
  ],
};
