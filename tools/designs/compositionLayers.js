import pick from 'lodash/pick';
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
 * below if it would otherwise cover one. A photo layer, drawn with no photo, is only its border;
 * under another photo, that border is drawn with the slot instead.
 */
export const splitComposition = (design) => {
  const { layers } = design;
  const firstPhotoIndex = layers.findIndex(isPhoto);
  const isUnderPhoto = (layer) =>
    layers
      .slice(layers.indexOf(layer) + 1)
      .some((other) => isPhoto(other) && hasOverlap(layer, other));
  const isBackground = (layer, index) =>
    index < firstPhotoIndex || (!isPhoto(layer) && isUnderPhoto(layer));

  return {
    ...getDesignDimensions(design),
    slots: listPhotoLayers(design).map((layer) => ({
      ...toSlot(layer),
      ...(isUnderPhoto(layer) && pick(layer, 'borderWidth', 'borderColor')),
      layerIndex: layers.indexOf(layer),
    })),
    backgroundLayers: layers.filter(isBackground),
    overlayLayers: layers
      .filter((layer, index) => index >= firstPhotoIndex && !isUnderPhoto(layer))
      .map((layer) => (isPhoto(layer) ? { ...layer, color: undefined } : layer)),
  };
};
