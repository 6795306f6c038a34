import sortBy from 'lodash/sortBy';
import { DESIGN_SIZES } from '../../constants/designSizes';

export const getDesignDimensions = ({ size, orientation }) => {
  const { width, height } = DESIGN_SIZES[size];
  return orientation === 'landscape' ? { width: height, height: width } : { width, height };
};

export const getDesignAspectRatio = (design) => {
  const { width, height } = getDesignDimensions(design);
  return width / height;
};

export const isPrintable = ({ size }) => size === '2x6' || size === '4x6';

export const listPhotoLayers = (design) =>
  sortBy(
    design.layers.filter(({ type }) => type === 'photo'),
    'slotIndex',
  );

/** Compares two `{x, y, w, h}` boxes, ignoring rotation. */
export const hasOverlap = (first, second) =>
  first.x < second.x + second.w &&
  second.x < first.x + first.w &&
  first.y < second.y + second.h &&
  second.y < first.y + first.h;
