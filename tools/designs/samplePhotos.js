import memoize from 'lodash/memoize';
import { DESIGN_CATEGORIES } from '../../constants/designCategories';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { listPhotoLayers } from './geometry';

// Memoized, so that a canvas receives the same array on every render.
const selectPhotos = memoize(
  (category, isPairFirst) => {
    const [pairIndex, ...groupIndexes] = DESIGN_CATEGORIES[category].photoIndexes;
    const indexes = isPairFirst ? [pairIndex, ...groupIndexes] : [...groupIndexes, pairIndex];
    return indexes.map((index) => SAMPLE_PHOTOS[index]);
  },
  (...parameters) => parameters.join(),
);

/** A tall first slot would crop a group of three, so it gets the photo of two people. */
export const listSamplePhotos = (design) => {
  const [slot] = listPhotoLayers(design);
  return selectPhotos(design.category ?? 'wedding', Boolean(slot) && slot.h > slot.w);
};
