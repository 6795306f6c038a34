export const MAX_LAYER_COUNT = 100;
export const MAX_PHOTO_COUNT = 4;
// Each artwork layer holds its own markup, and Android cannot read a stored value over 2 MB.
export const MAX_ARTWORK_COUNT = 8;
export const MAX_LAYER_TEXT_LENGTH = 200;

export const PAPER_COLOR = '#FFFFFF';
export const INK_COLOR = '#16161A';
export const DEFAULT_ACCENT_COLOR = '#1A6FE0';

export const SWATCH_COLORS = [
  PAPER_COLOR,
  INK_COLOR,
  '#F4E4D4',
  '#D9B861',
  '#B0562F',
  '#D6286B',
  '#7B4BC4',
  DEFAULT_ACCENT_COLOR,
  '#14304F',
  '#55704F',
];

export const PHOTO_SHAPES = [
  { value: 'rectangle', label: 'Rectangle' },
  { value: 'rounded', label: 'Rounded' },
  { value: 'circle', label: 'Circle' },
  { value: 'arch', label: 'Arch' },
];
