import { DESIGN_FONTS } from '../../constants/fonts';
import { formatLongDate } from '../dates';

export const TITLE_FIELD = '{eventTitle}';
export const DATE_FIELD = '{eventDate}';

export const getEventTitle = (event) => event.printedTitle?.trim() || event.name;

export const fillTextFields = (text, event) => {
  const values = {
    [TITLE_FIELD]: () => getEventTitle(event),
    [DATE_FIELD]: () => (event.date ? formatLongDate(event.date, event.language) : ''),
  };
  return text.replace(/\{event(Title|Date)\}/g, (field) => values[field]());
};

export const findTextLayer = (design, field) =>
  design.layers.find(({ type, text }) => type === 'text' && text.includes(field));

export const getFontFamily = (fontKey) =>
  (DESIGN_FONTS[fontKey] ?? DESIGN_FONTS.jakartaBold).family;
