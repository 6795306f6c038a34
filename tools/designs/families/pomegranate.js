import { drawFrond, drawSprig, LEAVES } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillEllipse,
  fillPath,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { traceSwags } from '../artwork/paths';
import { drawInBottomCorners, listEdgePoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const BLUE = '#1B3A80';
const GOLD = '#C9A04A';
const STAR_OF_DAVID = 'M0-50L43 25H-43zM0 50L-43-25H43z';

const drawFruit = () => [
  fillPath('M-14-56L-26-88-8-76 0-94 8-76 26-88 14-56z', '#9C1C33'),
  fillEllipse(0, 0, 70, 65, '#BE2840'),
];

const drawOpenFruit = () => [
  drawFruit(),
  fillEllipse(0, 0, 58, 53, '#FCE6D6'),
  drawSymmetric(
    strokeDots('M13-38C58-30 58 30 13 40M13-19C34-14 34 14 13 21M12 1h1', '#A81634', 15, 18),
  ),
];

export default {
  id: 'pomegranate',
  name: 'Pomegranate',
  category: 'cultural',
  keywords: 'bar bat mitzvah jewish hanukkah rosh hashanah olive blue',
  featuredLayoutId: 'square-1',
  sampleTitle: 'Mazel Tov, Eli',
  backgroundColor: '#FBF8F0',
  accentColor: BLUE,
  margins: { top: 60, stripBottom: 180 },
  photoStyle: { borderColor: '#FBF8F0', borderWidth: 8 },
  title: { font: 'cormorant', fontSize: 140, color: BLUE, lineHeight: 1 },
  date: { ...DATE_STYLES.sans, color: '#9C1C33' },
  drawBackdrop: (frame) => {
    const hem = traceSwags(frame, { y: frame.bandTop - 90, depth: 16, count: frame.width / 60 });
    return [
      [fillPath(`${hem}V0H0z`, BLUE), strokePath(hem, GOLD, 5)],
      [
        drawAt(
          [frame.centerX, frame.photoArea.y / 2 + 4],
          [
            drawAt([0, 0, 0.9], strokePath(STAR_OF_DAVID, '#E8C878', 6)),
            drawSymmetric(
              drawAt(
                [70, 0, 0.8, 90],
                drawFrond({
                  colors: ['#E8C878'],
                  bend: 0,
                  leafCount: 7,
                  leafScale: 0.66,
                  spread: 32,
                  taper: 0.3,
                }),
              ),
            ),
          ],
        ),
        drawAtEach(
          listEdgePoses(frame, { inset: 38, spacing: 130 }).slice(0, -2),
          drawAt([0, 0, 0.3], strokePath(STAR_OF_DAVID, '#8FA8E0', 7)),
        ),
      ],
    ];
  },
  drawDecoration: (frame) =>
    [
      drawAtEach(
        [
          [40, -90, 1, -2],
          [60, -20, 0.86, 80],
          [60, -70, 0.66, 40],
        ],
        drawSprig({
          colors: ['#6B8450', '#9AAD7C'],
          leaf: LEAVES.narrow,
          bend: 14,
          leafCount: 11,
          spread: 34,
        }),
      ),
      drawAt([190, -76, 0.76, 22], [drawFruit(), strokePath('M-46-14Q-40-38-18-46', '#E8687A', 8)]),
      drawAt([92, -110, 1.05, -10], drawOpenFruit()),
    ].map((drawing) => drawInBottomCorners(frame, drawing)),
};
