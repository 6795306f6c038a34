import { drawAt, fillPath, fillRectangle, getCyclicItem } from '../artwork/drawing';
import { traceEllipse } from '../artwork/paths';
import { listRowPoses } from '../artwork/placement';
import { DATE_STYLES } from '../familyParts';

const PALETTE = ['#E4472B', '#F4EDDE', '#1C3F94', '#F2B21B', '#1B1B1F', '#F0B7AE', '#1D8A78'];
const TILE_SIZE = 120;
const MOTIFS = [
  'M-60 60V-60A120 120 0 0 1 60 60z',
  traceEllipse(0, 0, 44),
  'M-60 0a60 60 0 0 1 120 0zM-60 60a60 60 0 0 1 120 0z',
  'M-60-60L60 60H-60z',
  'M-60-60h120v24h-120zM-60-12h120v24h-120zM-60 36h120v24h-120z',
  'M-60 60A120 120 0 0 1 60-60A120 120 0 0 1-60 60z',
];

const drawTileRow = (frame, y, firstIndex) => {
  const drawTiles = (drawTile) =>
    listRowPoses(frame, y, TILE_SIZE).map((pose, index) =>
      drawAt(pose, drawTile(index + firstIndex)),
    );
  return [
    drawTiles((index) =>
      fillRectangle(-60, -60, TILE_SIZE, TILE_SIZE, getCyclicItem(PALETTE, index)),
    ),
    drawTiles((index) => fillPath(getCyclicItem(MOTIFS, index), getCyclicItem(PALETTE, index + 3))),
  ];
};

export default {
  id: 'bauhaus',
  name: 'Bauhaus',
  category: 'corporate',
  keywords: 'geometric modern creative agency logo brand',
  featuredLayoutId: 'portrait-4',
  sampleTitle: 'Design Week',
  backgroundColor: '#F4EDDE',
  accentColor: '#CF3B20',
  hasLogo: true,
  margins: { top: 76, bottom: 76, stripBottom: 230, text: 90 },
  title: { font: 'bebasNeue', fontSize: 168, color: '#1B1B1F', align: 'left', lineHeight: 1 },
  date: { ...DATE_STYLES.plain, color: '#1C3F94', align: 'left' },
  drawBackdrop: (frame) => [
    ...drawTileRow(frame, TILE_SIZE / 2, 0),
    ...drawTileRow(frame, frame.height - TILE_SIZE / 2, 16),
  ],
};
