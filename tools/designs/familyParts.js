import { DATE_FIELD, TITLE_FIELD } from './designText';

const MAX_ARCH_RATIO = 1.28;

export const DATE_STYLES = {
  serif: { font: 'cormorant', fontSize: 40, letterSpacing: 0.16, isUppercase: true },
  roman: { font: 'cinzel', fontSize: 36, letterSpacing: 0.12 },
  sans: { font: 'jakarta', fontSize: 34, letterSpacing: 0.14, isUppercase: true },
  plain: { font: 'jakarta', fontSize: 38 },
  mono: { font: 'spaceMono', fontSize: 38, letterSpacing: 0.08, isUppercase: true },
  rounded: { font: 'fredoka', fontSize: 44 },
  handwritten: { font: 'caveat', fontSize: 50 },
  condensed: { font: 'bebasNeue', fontSize: 46, letterSpacing: 0.14 },
};

export const insetBox = ({ x, y, w, h }, { left = 0, right = left, top = 0, bottom = top }) => ({
  x: x + left,
  y: y + top,
  w: w - left - right,
  h: h - top - bottom,
});

/** Returns a title layer above a date layer, together filling `box`. */
export const buildCaptionLayers = (box, { title, date }) => {
  const dateHeight = date.fontSize * 1.6;
  return [
    { type: 'text', text: TITLE_FIELD, ...insetBox(box, { bottom: dateHeight }), ...title },
    {
      type: 'text',
      text: DATE_FIELD,
      ...insetBox(box, { top: box.h - dateHeight, bottom: 0 }),
      ...date,
    },
  ];
};

/** Returns a `getPhotoStyle` that tilts the photos alternately, like loose prints. */
export const createTiltedStyle = (borderColor) => (slot, index) => {
  const longEdge = Math.max(slot.w, slot.h);
  return {
    ...insetBox(slot, { left: 6, top: 4 }),
    shape: 'rectangle',
    rotation: (index % 2 ? 1 : -1) * (longEdge > 1000 ? 1.2 : 2),
    borderColor,
    borderWidth: longEdge > 800 ? 22 : 13,
  };
};

/** A `getPhotoStyle` for arches. A wide photo is only rounded, since an arch would crop faces. */
export const getArchStyle = ({ w, h }) =>
  w / h < MAX_ARCH_RATIO
    ? { shape: 'arch' }
    : { shape: 'rounded', cornerRadius: Math.round(h / 7) };
