import { drawBerries, drawFrond, drawSprig } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
} from '../artwork/drawing';
import { traceGround } from '../artwork/paths';
import { drawFigures, drawInBottomCorners, drawInCorners } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const FUR = '#DE7433';
const CREAM = '#FFF8EC';
const DARK = '#43291C';

const drawFox = () => [
  fillPath('M20-4C120 4 140-90 104-150C60-130 84-70 20-56z', '#C95F24'),
  fillPath('M104-150Q122-120 121-90L104-102 94-88 77-102Q80-136 104-150z', '#FFFFFF'),
  fillPath('M-34-130H34Q70-50 54 0H-54Q-70-50-34-130z', FUR),
  fillPath(
    'M-68-252L-24-216H24L68-252Q76-206 66-184L84-156Q40-120 0-108Q-40-120-84-156L-66-184Q-76-206-68-252z',
    FUR,
  ),
  fillPath('M-26-106L0-98 26-106Q22-60 0-40Q-22-60-26-106z', CREAM),
  drawSymmetric([
    fillPath('M84-156Q40-118 0-108Q14-180 84-156z', CREAM),
    fillPath('M61-234Q65-210 58-196L38-212z', DARK),
    strokePath('M24-154q11 11 23 0M20-30V-6', DARK, 5),
    fillEllipse(22, -5, 17, 9, DARK),
  ]),
  fillEllipse(0, -113, 11, 8, DARK),
];

const drawToadstool = () => [
  fillPath('M-18-84H18Q30-20 24 0H-24Q-30-20-18-84z', '#F2DFC0'),
  fillPath('M-82-80C-70-176 70-176 82-80Q0-60-82-80z', '#CE4536'),
  drawAtEach(
    [
      [-42, -100],
      [2, -126, 1.2],
      [44, -98, 0.9],
      [0, -88, 0.6],
    ],
    fillCircle(0, 0, 11, CREAM),
  ),
];

const drawPine = (color) =>
  fillPath('M0-330L48-230H26L72-140H44L96-44H9V0H-9V-44H-96L-44-140H-72L-26-230H-48z', color);

export default {
  id: 'woodland',
  name: 'Woodland',
  category: 'baby',
  keywords: 'shower forest fox animals mushrooms first birthday',
  featuredLayoutId: 'square-1',
  sampleTitle: 'Our Wild One',
  backgroundColor: '#F1EEDC',
  accentColor: '#B5541E',
  margins: { top: 20, stripBottom: 220 },
  photoStyle: { shape: 'rounded', cornerRadius: 46, borderColor: CREAM, borderWidth: 10 },
  title: { font: 'caveat', fontSize: 156, color: '#3F5A3C', lineHeight: 1 },
  date: { ...DATE_STYLES.rounded, fontSize: 40, color: '#8F4318' },
  drawBackdrop: (frame) => [
    drawInBottomCorners(frame, [
      drawAt([200, -30, 0.78], drawPine('#C5CFAE')),
      drawAt([36, -30, 1.25], drawPine('#9DB28C')),
    ]),
    fillPath(
      traceGround(frame, { y: frame.height - 44, amplitude: 10, wavelength: 560 }),
      '#7C9A68',
    ),
  ],
  drawDecoration: (frame) => {
    const branches = [
      drawAt(
        [10, -30, 1, 84],
        drawSprig({
          colors: ['#5E7F52', '#8FA878', '#D9A441'],
          length: 340,
          bend: -14,
          leafScale: 0.66,
        }),
      ),
      drawAt(
        [30, 0, 0.8, 4],
        drawSprig({ colors: ['#5E7F52', '#8FA878'], bend: -14, leafScale: 0.7 }),
      ),
      drawAt([10, -10, 0.95, 46], drawBerries('#6B4A30', '#CE4536')),
    ];
    return [
      drawInCorners(frame, { topLeft: branches, topRight: branches }),
      ...drawFigures(
        frame,
        {
          left: drawAt([-14, 0], drawFox()),
          right: drawAtEach(
            [
              [26, 0, 1.1, 5],
              [-72, 4, 0.62, -10],
            ],
            drawToadstool(),
          ),
          center: drawAtEach(
            [
              [0, 0, 0.5, -24],
              [10, 0, 0.6, 8],
            ],
            drawFrond({ colors: ['#5E7F52'], spread: 64 }),
          ),
        },
        34,
      ),
    ];
  },
};
