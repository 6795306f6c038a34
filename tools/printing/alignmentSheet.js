import range from 'lodash/range';
import { colors } from '../../constants/theme';
import { PIXELS_PER_MM, SHEET } from './printSheet';

const { width: WIDTH, height: HEIGHT } = SHEET;
const RULER_LENGTH_MM = 15;
const LABEL_INTERVAL_MM = 5;

// Each ruler starts at (x, y) and runs in the direction (dx, dy). The last two start at the cut.
const RULERS = [
  { x: 0, y: HEIGHT / 2, dx: 1, dy: 0 },
  { x: WIDTH, y: HEIGHT / 2, dx: -1, dy: 0 },
  ...[WIDTH / 4, (WIDTH * 3) / 4].flatMap((x) => [
    { x, y: 0, dx: 0, dy: 1 },
    { x, y: HEIGHT, dx: 0, dy: -1 },
  ]),
  { x: WIDTH / 2, y: HEIGHT / 2, dx: -1, dy: 0 },
  { x: WIDTH / 2, y: HEIGHT / 2, dx: 1, dy: 0 },
];

const getRulerPoint = ({ x, y, dx, dy }, distanceMm, sideOffset) => ({
  x: x + dx * distanceMm * PIXELS_PER_MM + Math.abs(dy) * sideOffset,
  y: y + dy * distanceMm * PIXELS_PER_MM + Math.abs(dx) * sideOffset,
});

const drawTicks = (ruler) =>
  range(RULER_LENGTH_MM + 1).map((distanceMm) => {
    const start = getRulerPoint(ruler, distanceMm, -40);
    const end = getRulerPoint(ruler, distanceMm, distanceMm % LABEL_INTERVAL_MM === 0 ? 40 : 8);
    return `M${start.x} ${start.y}L${end.x} ${end.y}`;
  });

const buildText = (text, { x, y }, { w, h, fontSize }) => ({
  type: 'text',
  text,
  font: 'jakarta',
  fontSize,
  color: colors.black,
  x: x - w / 2,
  y: y - h / 2,
  w,
  h,
});

const buildLabels = (ruler) =>
  range(LABEL_INTERVAL_MM, RULER_LENGTH_MM + 1, LABEL_INTERVAL_MM).map((distanceMm) =>
    buildText(String(distanceMm), getRulerPoint(ruler, distanceMm, 72), {
      w: 56,
      h: 48,
      fontSize: 32,
    }),
  );

const buildCaption = (text, x, y) =>
  buildText(text, { x: WIDTH * x, y: HEIGHT * y }, { w: 460, h: 260, fontSize: 48 });

const ARTWORK = {
  type: 'artwork',
  x: 0,
  y: 0,
  w: WIDTH,
  h: HEIGHT,
  viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
  svg: [
    `<path d="M0 0H${WIDTH}V${HEIGHT}H0Z" fill="none" stroke="${colors.accent}" stroke-width="20"/>`,
    `<path d="M${WIDTH / 2} 0V${HEIGHT}" stroke="${colors.danger}" stroke-width="6" stroke-dasharray="28 16"/>`,
    `<path d="${RULERS.flatMap(drawTicks).join('')}" stroke="${colors.black}" stroke-width="3"/>`,
  ].join(''),
};

/** A border at the design's edge, a line at the cut, and millimetre rulers from each. */
export const ALIGNMENT_SHEET = {
  isStrip: true,
  photoUris: [],
  layers: [
    ARTWORK,
    ...RULERS.flatMap(buildLabels),
    buildCaption('Top left', 0.25, 0.25),
    buildCaption('Top right', 0.75, 0.25),
    buildCaption('The blue border should just show on every side.', 0.25, 0.72),
    buildCaption('The cut should follow the red line. Rulers are in mm.', 0.75, 0.72),
  ].map((layer, index) => ({ ...layer, id: `alignment-${index}` })),
};
