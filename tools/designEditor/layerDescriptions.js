import max from 'lodash/max';
import uniq from 'lodash/uniq';
import tinycolor from 'tinycolor2';
import { SWATCH_COLORS } from '../../constants/designEditor';
import { SAFE_MARGIN } from '../../constants/designSizes';
import { DATE_FIELD, fillTextFields, TITLE_FIELD } from '../designs/designText';
import { fitText, LINE_HEIGHT, measureText } from '../designs/fitText';
import { getDesignDimensions, isPrintable } from '../designs/geometry';
import { getBoundingBox, getCenter, rotateVector } from './frameGeometry';

const ALIGNMENT_SIDES = { left: -1, center: 0, right: 1 };

/** Each field's stored `token`, and the `placeholder` that stands for it while an owner types. */
export const TEXT_FIELDS = [
  { token: TITLE_FIELD, label: 'Event name', placeholder: '[Event name]' },
  { token: DATE_FIELD, label: 'Event date', placeholder: '[Event date]' },
];

export const toEditableText = (text) =>
  TEXT_FIELDS.reduce((result, field) => result.replaceAll(field.token, field.placeholder), text);

export const toStoredText = (text) =>
  TEXT_FIELDS.reduce((result, field) => result.replaceAll(field.placeholder, field.token), text);

export const getLayerName = (layer) => {
  if (layer.type === 'text') {
    const field = TEXT_FIELDS.find(({ token }) => token === layer.text);
    return field?.label ?? toEditableText(layer.text).replace(/\s+/g, ' ');
  }
  const defaultNames = {
    background: 'Background',
    artwork: 'Artwork',
    image: 'Overlay',
    logo: 'Logo',
    photo: `Photo ${layer.slotIndex + 1}`,
  };
  return layer.name ?? defaultNames[layer.type];
};

export const toHexColor = (color) => tinycolor(color).toHexString().toUpperCase();

/** Returns the colours of `design`, then the standard ones. */
export const listSwatchColors = ({ layers, accentColor }) => {
  const layerColors = layers.flatMap(({ color, borderColor }) => [borderColor, color]).reverse();
  return uniq([...layerColors, accentColor, ...SWATCH_COLORS].filter(Boolean).map(toHexColor));
};

/** Returns the frame of the drawn lines, which can be much smaller than the layer's box. */
const getTextFrame = (layer, event) => {
  const { align = 'center', lineHeight = LINE_HEIGHT, rotation = 0 } = layer;
  const { lines, fontSize } = fitText(fillTextFields(layer.text, event), layer);
  const w = max(lines.map((line) => measureText(line, layer))) * fontSize;
  const h = lines.length * lineHeight * fontSize;
  const center = getCenter(layer);
  const shift = rotateVector({ x: (ALIGNMENT_SIDES[align] * (layer.w - w)) / 2, y: 0 }, rotation);
  return { x: center.x + shift.x - w / 2, y: center.y + shift.y - h / 2, w, h, rotation };
};

/** Returns whether a printer may crop some of the text of `design`. */
export const hasTextOutsideSafeArea = (design, event) => {
  const { width, height } = getDesignDimensions(design);
  const isOutside = (layer) => {
    const { x, y, w, h } = getBoundingBox(getTextFrame(layer, event));
    return Math.round(Math.min(x, y, width - x - w, height - y - h)) < SAFE_MARGIN;
  };
  return (
    isPrintable(design) && design.layers.some((layer) => layer.type === 'text' && isOutside(layer))
  );
};
