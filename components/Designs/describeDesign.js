import { DESIGN_SIZES } from '../../constants/designSizes';
import { formatCount, joinDetails } from '../../tools/formatting';

export const SIZE_OPTIONS = Object.entries(DESIGN_SIZES).map(([value, { label }]) => ({
  value,
  label,
}));

export const SIZE_DESCRIPTIONS = {
  '2x6': 'Prints as two strips on one sheet of 4×6 paper.',
  '4x6': 'Prints on one sheet of 4×6 paper.',
  square: 'For sharing: GIFs, group shots and videos.',
  story: 'For sharing: fills a phone’s screen.',
};

export const describeDesign = ({ size, photoSlots }) =>
  joinDetails(DESIGN_SIZES[size].label, formatCount(photoSlots, 'photo'));
