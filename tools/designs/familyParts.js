import { DATE_FIELD, TITLE_FIELD } from './designText';

/** `svg` is markup in the coordinates of a `width` by `height` canvas. */
export const buildArtworkLayer = (name, { width, height }, svg) => ({
  type: 'artwork',
  name,
  x: 0,
  y: 0,
  w: width,
  h: height,
  viewBox: `0 0 ${width} ${height}`,
  svg,
});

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

export const repeatMarkup = (count, buildMarkup) =>
  Array.from({ length: count }, (_, index) => buildMarkup(index)).join('');
