import { MAX_ARTWORK_COUNT, MAX_LAYER_COUNT, MAX_PHOTO_COUNT } from '../../constants/designEditor';

/** Photos are numbered from the bottom of the stack, which is also the order they are taken in. */
export const replaceLayers = (design, layers) => {
  const photos = layers.filter(({ type }) => type === 'photo');
  return {
    ...design,
    photoSlots: photos.length,
    layers: layers.map((layer) =>
      layer.type === 'photo' ? { ...layer, slotIndex: photos.indexOf(layer) } : layer,
    ),
  };
};

const getLayerIndex = (design, layerId) => design.layers.findIndex(({ id }) => id === layerId);

const insertItem = (items, index, item) => [...items.slice(0, index), item, ...items.slice(index)];

export const listAssetIds = (design) => design.layers.map(({ assetId }) => assetId).filter(Boolean);

/** Returns the owner's wording for why `design` cannot take another layer of `type`, or null. */
export const describeLayerLimit = (design, type) => {
  if (design.layers.length >= MAX_LAYER_COUNT) {
    return `A design can have up to ${MAX_LAYER_COUNT} layers.`;
  }
  const sameTypeCount = design.layers.filter((layer) => layer.type === type).length;
  if (type === 'artwork' && sameTypeCount >= MAX_ARTWORK_COUNT) {
    return `A design can have up to ${MAX_ARTWORK_COUNT} layers of built-in artwork.`;
  }
  if (type === 'photo' && sameTypeCount >= MAX_PHOTO_COUNT) {
    return `A design can have up to ${MAX_PHOTO_COUNT} photos.`;
  }
  return null;
};

export const isLastPhoto = (design, layer) => layer.type === 'photo' && design.photoSlots === 1;

/** The background is always the first layer. */
export const canMoveLayer = (design, layerId, offset) => {
  const index = getLayerIndex(design, layerId);
  return index > 0 && index + offset > 0 && index + offset < design.layers.length;
};

export const updateLayer = (design, layerId, fields) => ({
  ...design,
  layers: design.layers.map((layer) => (layer.id === layerId ? { ...layer, ...fields } : layer)),
});

export const insertLayerAbove = (design, lowerLayerId, layer) =>
  replaceLayers(design, insertItem(design.layers, getLayerIndex(design, lowerLayerId) + 1, layer));

/** A photo goes above the other photos, so that overlays still cover it; the rest go on top. */
export const addLayer = (design, layer) => {
  const lowerLayer = design.layers.findLast(
    ({ type }) => layer.type !== 'photo' || type === 'photo',
  );
  return insertLayerAbove(design, lowerLayer.id, layer);
};

export const removeLayer = (design, layerId) =>
  replaceLayers(
    design,
    design.layers.filter(({ id }) => id !== layerId),
  );

export const moveLayer = (design, layerId, offset) => {
  if (!canMoveLayer(design, layerId, offset)) {
    return design;
  }
  const index = getLayerIndex(design, layerId);
  const otherLayers = design.layers.filter(({ id }) => id !== layerId);
  return replaceLayers(design, insertItem(otherLayers, index + offset, design.layers[index]));
};

/** Returns the fields that give a photo `layer` the `shape`. A circle needs a square box. */
export const getShapeFields = ({ x, y, w, h, cornerRadius }, shape) => {
  const edge = Math.min(w, h);
  if (shape === 'circle') {
    return { shape, x: x + (w - edge) / 2, y: y + (h - edge) / 2, w: edge, h: edge };
  }
  return shape === 'rounded'
    ? { shape, cornerRadius: cornerRadius || Math.round(edge / 10) }
    : { shape };
};

/** Text shrinks to fit its box, so the box's height follows the font size. */
export const getFontSizeFields = (layer, fontSize) => {
  const h = (layer.h * fontSize) / layer.fontSize;
  return { fontSize, h, y: layer.y + (layer.h - h) / 2 };
};
