import { drawAt, drawSymmetric, fillPath, fillRectangle, strokePath } from '../artwork/drawing';
import { DATE_STYLES } from '../familyParts';

const RED = '#A81E32';
const WAVELENGTH = 80;

const traceWavyBorder = ({ width, height }) => {
  const traceSide = (length, [unitX, unitY]) => {
    const count = 2 * Math.round(length / WAVELENGTH) + 1;
    const step = length / count;
    const end = `${unitX * step} ${unitY * step}`;
    return `q${(unitX * step) / 2 + unitY * 16} ${(unitY * step) / 2 - unitX * 16} ${end}${`t${end}`.repeat(count - 1)}`;
  };
  return [
    'M40 40',
    traceSide(width - 80, [1, 0]),
    traceSide(height - 80, [0, 1]),
    traceSide(width - 80, [-1, 0]),
    traceSide(height - 80, [0, -1]),
  ].join('');
};

const drawBow = () => [
  drawSymmetric([
    fillPath('M4 0C50 50 110 30 190 62L172 70 180 90C110 50 40 80-2 10z', '#8A1426'),
    fillPath('M6-6C50-70 140-76 136-22C132 26 50 22 6 6z', '#C22B42'),
    fillPath('M14 0C56-30 112-36 116-18C112 4 56 6 14 0z', '#7A1020'),
  ]),
  fillRectangle(-16, -18, 32, 36, RED, 11),
];

export default {
  id: 'ribbon-bow',
  name: 'Ribbon Bow',
  category: 'minimal',
  keywords: 'wavy red bridal shower engagement dinner',
  featuredLayoutId: 'strip-3',
  sampleTitle: 'Tying the Knot',
  backgroundColor: '#FDF1EE',
  accentColor: RED,
  margins: { top: 60, side: 18, bottom: 20, stripBottom: 40, text: 150 },
  photoStyle: { borderColor: RED, borderWidth: 3 },
  title: { font: 'greatVibes', fontSize: 156, color: RED },
  date: { ...DATE_STYLES.mono, fontSize: 34, color: '#7A1020' },
  drawBackdrop: (frame) => [strokePath(traceWavyBorder(frame), RED, 5)],
  drawDecoration: (frame) => [drawAt([frame.centerX, 92, 1.1], drawBow())],
};
