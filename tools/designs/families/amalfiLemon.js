import { drawBlossom, drawVeinedLeaf } from '../artwork/botanicals';
import {
  drawAt,
  drawAtEach,
  drawRadial,
  fillPath,
  fillRectangle,
  strokeDots,
  strokePath,
} from '../artwork/drawing';
import { drawInCorners, listRowPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const COBALT = '#1F4AA8';
const SKY = '#8FB4E8';
const TILE_SIZE = 100;

// Stripes of dashes and dots repeat the tile pattern without a path for each tile.
const drawTileRow = (frame, y) => [
  fillRectangle(0, y - 50, frame.width, TILE_SIZE, '#FFFFFF'),
  strokeDots(`M0 ${y}h${frame.width + 1}`, SKY, 34, TILE_SIZE),
  drawAtEach(listRowPoses(frame, y, TILE_SIZE), [
    drawRadial(4, fillPath('M0-8Q-24-30 0-56Q24-30 0-8z', COBALT), 45),
    fillPath('M0-40L7-26 0-14-7-26zM0 14L7 26 0 40-7 26z', '#F2B71F'),
  ]),
  strokeDots(`M0 ${y}h${frame.width + 1}`, COBALT, 11, TILE_SIZE / 2),
  strokePath(`M0 ${y - 48}h${frame.width}M0 ${y + 48}h${frame.width}`, COBALT, 5),
];

const drawLemon = () => [
  fillPath(
    'M0-74Q12-74 16-62C62-44 62 40 16 62Q10 78 0 78T-16 62C-62 40-62-44-16-62Q-12-74 0-74z',
    '#FBD338',
  ),
  fillPath('M16-62C62-44 62 40 16 62Q10 78 0 78T-16 62C30 50 44-16 16-62z', '#F0B21C'),
  strokePath('M-30-18Q-28-36-14-46', '#FFF3B0', 7),
];

const drawBranchPasses = () => [
  drawAtEach(
    [
      [50, -220, 1.5, -6],
      [50, -200, 1.35, 34],
      [100, -140, 1.5, 58],
      [150, -70, 1.3, 84],
      [20, -320, 1.2, 8],
      [40, -170, 1.2, -44],
    ],
    drawVeinedLeaf('#4C9150', '#2F7040'),
  ),
  drawAt([160, -84, 0.92, 62], drawLemon()),
  drawAt([70, -160, 1.1, -18], drawLemon()),
  drawAtEach(
    [
      [140, -200, 0.3],
      [48, -278, 0.26, 30],
    ],
    drawBlossom('#FFFFFF', '#F0B21C'),
  ),
];

export default {
  id: 'amalfi-lemon',
  name: 'Amalfi Lemon',
  category: 'wedding',
  keywords: 'italy mediterranean citrus blue tiles summer bridal shower',
  featuredLayoutId: 'portrait-2',
  sampleTitle: 'Sofia & Marco',
  backgroundColor: '#FFFDF6',
  accentColor: COBALT,
  margins: { top: 60, bottom: 56, stripBottom: 220 },
  photoStyle: { borderColor: COBALT, borderWidth: 5 },
  title: { font: 'playfair', fontSize: 124, color: COBALT },
  date: { ...DATE_STYLES.sans, color: '#3A5796' },
  drawBackdrop: (frame) => [
    drawAtEach(listRowPoses(frame, 0, 50), fillRectangle(-10, 0, 20, frame.height, '#EEF3FB')),
    [drawTileRow(frame, 50), drawTileRow(frame, frame.height - 50)],
  ],
  drawDecoration: (frame) =>
    drawBranchPasses().map((drawing) =>
      drawInCorners(frame, {
        bottomLeft: drawing,
        bottomRight: drawing,
        topRight: drawAt([-10, 16, 0.86], drawing),
      }),
    ),
};
