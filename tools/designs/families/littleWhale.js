import range from 'lodash/range';
import { drawAt, fillCircle, fillPath, fillRectangle, strokePath } from '../artwork/drawing';
import { traceSwags } from '../artwork/paths';
import { drawAtSlots, drawFigures, traceSlot } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const NAVY = '#22456E';

const drawWhale = () => [
  strokePath('M-40-150V-186M-40-172Q-50-214-78-196M-40-172Q-30-214-2-196', '#6CC0DE', 8),
  fillPath(
    'M-118-62C-118-160 20-166 44-84Q56-56 76-74Q84-84 82-104Q56-112 54-142Q84-142 94-122Q106-142 132-136Q130-110 106-102C112-30 60 4-20 4Q-118 4-118-62z',
    '#4F86BF',
  ),
  fillPath('M-115-44Q-30-18 62-20Q30 4-20 4Q-102 4-115-44z', '#E6F3FB'),
  fillPath('M-14-50Q24-50 22-16Q-10-18-14-50z', '#386BA3'),
  fillCircle(-62, -80, 7, NAVY),
  fillCircle(-44, -62, 10, '#F7B3B0'),
  strokePath('M-104-64q16 14 34 6', NAVY, 4),
];

const drawSailboat = () => [
  strokePath('M0-50V-240', '#8A6748', 6),
  fillPath('M10-220Q84-150 88-68H10z', '#FFFFFF'),
  fillPath(
    'M10-170H52L66-144H10zM10-118H77L84-92H10zM-10-190V-68H-80zM2-246L44-234 2-222z',
    '#F0857A',
  ),
  fillPath('M-98-54H102Q86 0 50 0H-50Q-84 0-98-54z', NAVY),
];

const drawFish = () => [
  fillPath('M-40 0Q-6-38 26-6L46-22V22L26 6Q-6 38-40 0z', '#F7B84A'),
  fillCircle(-20, -4, 4, NAVY),
];

const drawSea = (frame, y, color) =>
  fillPath(
    `${traceSwags(frame, { y, depth: 20, count: Math.round(frame.width / (70 + (y % 50))) })}V${frame.height}H0z`,
    color,
  );

export default {
  id: 'little-whale',
  name: 'Little Whale',
  category: 'baby',
  keywords: 'shower ocean sea nautical sailboat',
  featuredLayoutId: 'landscape-3',
  sampleTitle: 'Ahoy, Baby!',
  backgroundColor: '#F2FAFC',
  accentColor: '#386BA3',
  margins: { bottom: 40, stripBottom: 220 },
  photoStyle: { shape: 'rounded', cornerRadius: 56 },
  title: { font: 'fredoka', fontSize: 128, color: NAVY },
  date: { ...DATE_STYLES.handwritten, color: '#A83C34' },
  drawBackdrop: (frame) => [
    range(0, frame.bandTop - 40, 72).map((y) => fillRectangle(0, y, frame.width, 36, '#CFE8F3')),
    drawAtSlots(frame, (slot) => [
      strokePath(traceSlot(slot, 3), '#E8D2A6', 14),
      strokePath(traceSlot(slot, 5), '#B8935A', 5, [7, 13]),
    ]),
    drawSea(frame, frame.height - 92, '#A5DBEA'),
  ],
  drawDecoration: (frame) => [
    ...drawFigures(frame, {
      left: drawAt([-6, -8], drawWhale()),
      center: drawAt([16, -130, 1, 24], drawFish()),
      right: drawAt([0, 6, 1, 4], drawSailboat()),
    }),
    drawSea(frame, frame.height - 58, '#5DB4D6'),
  ],
};
