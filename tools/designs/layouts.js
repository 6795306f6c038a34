// A layout places the photos and the caption, which holds the title and date, in output pixels.
// Its id is part of each built-in design's id, so it never changes.

const buildGrid = ({ x, y, w, h, columnCount = 1, rowCount = 1, gap = 24 }) => {
  const cellWidth = (w - gap * (columnCount - 1)) / columnCount;
  const cellHeight = (h - gap * (rowCount - 1)) / rowCount;
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: x + (index % columnCount) * (cellWidth + gap),
    y: y + Math.floor(index / columnCount) * (cellHeight + gap),
    w: cellWidth,
    h: cellHeight,
  }));
};

export const LAYOUTS = [
  {
    id: 'strip-3',
    name: 'Strip',
    size: '2x6',
    orientation: 'portrait',
    slots: buildGrid({ x: 56, y: 64, w: 488, h: 1185, rowCount: 3 }),
    caption: { x: 56, y: 1290, w: 488, h: 450 },
  },
  {
    id: 'strip-4',
    name: 'Strip',
    size: '2x6',
    orientation: 'portrait',
    slots: buildGrid({ x: 56, y: 64, w: 488, h: 1364, rowCount: 4 }),
    caption: { x: 56, y: 1460, w: 488, h: 280 },
  },
  {
    id: 'portrait-1',
    name: 'Portrait',
    size: '4x6',
    orientation: 'portrait',
    slots: buildGrid({ x: 90, y: 90, w: 1020, h: 1240 }),
    caption: { x: 90, y: 1370, w: 1020, h: 360 },
  },
  {
    id: 'portrait-2',
    name: 'Portrait',
    size: '4x6',
    orientation: 'portrait',
    slots: buildGrid({ x: 110, y: 90, w: 980, h: 1250, rowCount: 2, gap: 30 }),
    caption: { x: 90, y: 1370, w: 1020, h: 360 },
  },
  {
    id: 'portrait-4',
    name: 'Portrait',
    size: '4x6',
    orientation: 'portrait',
    slots: buildGrid({ x: 90, y: 90, w: 1020, h: 1240, columnCount: 2, rowCount: 2 }),
    caption: { x: 90, y: 1370, w: 1020, h: 360 },
  },
  {
    id: 'landscape-1',
    name: 'Landscape',
    size: '4x6',
    orientation: 'landscape',
    slots: buildGrid({ x: 80, y: 72, w: 1640, h: 810 }),
    caption: { x: 80, y: 906, w: 1640, h: 236 },
  },
  {
    id: 'landscape-3',
    name: 'Landscape',
    size: '4x6',
    orientation: 'landscape',
    slots: buildGrid({ x: 81, y: 80, w: 1638, h: 720, columnCount: 3 }),
    caption: { x: 81, y: 836, w: 1638, h: 300 },
  },
  {
    id: 'collage-3',
    name: 'Collage',
    size: '4x6',
    orientation: 'landscape',
    slots: [
      ...buildGrid({ x: 80, y: 72, w: 1086, h: 810 }),
      ...buildGrid({ x: 1190, y: 72, w: 530, h: 810, rowCount: 2 }),
    ],
    caption: { x: 80, y: 906, w: 1640, h: 236 },
  },
  {
    id: 'square-1',
    name: 'Square',
    size: 'square',
    orientation: 'portrait',
    slots: buildGrid({ x: 72, y: 72, w: 1056, h: 792 }),
    caption: { x: 72, y: 890, w: 1056, h: 250 },
  },
  {
    id: 'story-1',
    name: 'Story',
    size: 'story',
    orientation: 'portrait',
    slots: buildGrid({ x: 72, y: 96, w: 936, h: 1344 }),
    caption: { x: 72, y: 1476, w: 936, h: 360 },
  },
];
