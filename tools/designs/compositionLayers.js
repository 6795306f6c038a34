import { getDesignDimensions, hasOverlap, listPhotoLayers } from './geometry';

const isPhoto = ({ type }) => type === 'photo';

const toSlot = ({ x, y, w, h, rotation = 0, shape = 'rectangle', cornerRadius = 0 }) => ({
  x,
  y,
  w,
  h,
  rotation,
  shape,
  cornerRadius,
});

/**
 * Splits `design` into the layers below and above its photos. A layer between two photos is
 * below if it would otherwise cover one. A photo layer, drawn with no photo, is only its border.
 */
export const splitComposition = (design) => {
  const { layers } = design;
  const firstPhotoIndex = layers.findIndex(isPhoto);
  const isBelowPhotos = (layer, index) =>
    index < firstPhotoIndex ||
    (!isPhoto(layer) &&
      layers.slice(index).some((other) => isPhoto(other) && hasOverlap(layer, other)));

  return {
    ...getDesignDimensions(design),
    slots: listPhotoLayers(design).map(toSlot),
    backgroundLayers: layers.filter(isBelowPhotos),
    overlayLayers: layers
      .filter((layer, index) => !isBelowPhotos(layer, index))
      .map((layer) => (isPhoto(layer) ? { ...layer, color: undefined } : layer)),
  };
};
