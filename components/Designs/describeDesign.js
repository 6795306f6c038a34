import { DESIGN_SIZES } from '../../constants/designSizes';
import { formatCount, joinDetails } from '../../tools/formatting';

export const describeDesign = ({ size, photoSlots }) =>
  joinDetails(DESIGN_SIZES[size].label, formatCount(photoSlots, 'photo'));
