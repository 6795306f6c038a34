import memoize from 'lodash/memoize';
import { FAMILIES } from './families';
import { getDesignDimensions } from './geometry';
import { LAYOUTS } from './layouts';

export const getBuiltInDesignId = (familyId, layoutId) => `builtin:${familyId}:${layoutId}`;

/** Every built-in design without its layers, which `getBuiltInDesign` builds on demand. */
export const BUILT_IN_CATALOG = FAMILIES.flatMap((family) =>
  LAYOUTS.map((layout) => ({
    id: getBuiltInDesignId(family.id, layout.id),
    isBuiltIn: true,
    familyId: family.id,
    layoutId: layout.id,
    name: family.name,
    category: family.category,
    sampleTitle: family.sampleTitle,
    accentColor: family.accentColor,
    size: layout.size,
    orientation: layout.orientation,
    photoSlots: layout.slots.length,
  })),
);

export const buildLayers = (family, layout) => {
  const frame = { ...layout, ...getDesignDimensions(layout), isStrip: layout.size === '2x6' };
  const layers = [
    {
      type: 'background',
      x: 0,
      y: 0,
      w: frame.width,
      h: frame.height,
      color: family.backgroundColor,
    },
    ...(family.buildLayersBelowPhotos?.(frame) ?? []),
    ...layout.slots.map((slot, slotIndex) => ({
      type: 'photo',
      slotIndex,
      ...slot,
      ...family.photoStyle,
    })),
    ...family.buildLayersAbovePhotos(frame),
  ];
  return layers.map((layer, index) => ({ ...layer, id: `layer-${index}` }));
};

/** Returns undefined when `designId` is not a built-in design's id. */
export const getBuiltInDesign = memoize((designId) => {
  const entry = BUILT_IN_CATALOG.find(({ id }) => id === designId);
  if (!entry) {
    return undefined;
  }
  const family = FAMILIES.find(({ id }) => id === entry.familyId);
  const layout = LAYOUTS.find(({ id }) => id === entry.layoutId);
  return { ...entry, layers: buildLayers(family, layout) };
});

export const getDefaultDesign = (printSize) =>
  getBuiltInDesign(
    getBuiltInDesignId('eucalyptus', printSize === '4x6' ? 'landscape-1' : 'strip-3'),
  );
