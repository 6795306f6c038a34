import { drawFrond } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawRadial,
  drawSymmetric,
  fillCanvas,
  fillCircle,
  fillPath,
  strokePath,
} from '../artwork/drawing';
import { traceStar } from '../artwork/paths';
import { drawInBottomCorners, drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const MONSTERA_HALF =
  'M0-20C30 16 84 4 98-40L44-52Q38-60 48-62L102-56Q108-80 102-100L42-92Q34-100 44-104L96-118Q88-142 74-158L30-128Q20-132 28-140L60-172Q34-198 0-212z';

const drawMonstera = () => [
  drawSymmetric(fillPath(MONSTERA_HALF, '#0F7A5A')),
  strokePath('M0 20V-190', '#5CC08C', 5),
];

const drawHibiscus = (color, throatColor) => [
  drawRadial(5, fillPath('M0 0C-60-30-66-84-26-92Q0-112 24-94C66-84 52-28 0 0z', color)),
  fillPath(traceStar(5, 58, 16), throatColor),
  strokePath('M0 0Q14-34 46-52', '#FFF3B8', 7),
  drawAtEach(
    [
      [48, -66],
      [62, -52],
      [36, -60],
    ],
    fillCircle(0, 0, 7, '#FFF3B8'),
  ),
];

const drawFoliagePasses = () => [
  drawAtEach(
    [
      [-6, -180, 1.1, -2],
      [60, 34, 0.9, 80],
    ],
    drawFrond({ colors: ['#3DAE6B', '#7CCB6E'], leafScale: 1.3, spread: 42, bend: 30 }),
  ),
  drawAt([50, -90, 1.05, 32], drawMonstera()),
  drawAt([178, -46, 0.6, 40], drawHibiscus('#FFB22E', '#E8641B')),
  drawAt([66, -84, 0.84], drawHibiscus('#F8487A', '#B3124A')),
];

export default {
  id: 'tropical-luau',
  name: 'Tropical Luau',
  category: 'birthday',
  keywords: 'summer beach pool palm hibiscus hawaii',
  featuredLayoutId: 'landscape-1',
  sampleTitle: 'Aloha, Kai!',
  backgroundColor: '#FFE3C4',
  accentColor: '#0F7A5A',
  margins: { stripBottom: 200 },
  photoStyle: { borderColor: '#FFFFFF', borderWidth: 12 },
  title: { font: 'pacifico', fontSize: 122, color: '#08523F', lineHeight: 1.3 },
  date: { ...DATE_STYLES.condensed, color: '#A30F42' },
  drawBackdrop: (frame) => [fillCanvas(frame, ['#4FCFC6', '#FFB9A6', '#FFEFCB'])],
  drawDecoration: (frame) =>
    drawFoliagePasses().map((drawing) => [
      drawInBottomCorners(frame, drawing),
      drawInCorners(frame, {
        topLeft: drawAt([-10, 10, 0.8], drawing),
        topRight: drawAt([-10, 10, 0.55], drawing),
      }),
    ]),
};
