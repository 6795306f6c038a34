// Output pixels in portrait orientation. Prints are 300 pixels to the inch.
export const DESIGN_SIZES = {
  '2x6': { label: '2×6', width: 600, height: 1800 },
  '4x6': { label: '4×6', width: 1200, height: 1800 },
  square: { label: 'Square', width: 1200, height: 1200 },
  story: { label: 'Story', width: 1080, height: 1920 },
};

// An image whose short edge is below this fraction of its long edge is a strip.
export const MAX_STRIP_ASPECT_RATIO = 0.4;

// Borderless printers crop about 3 mm, so text stays this many pixels from each edge.
export const SAFE_MARGIN = 40;
