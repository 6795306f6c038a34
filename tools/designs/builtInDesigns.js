import memoize from 'lodash/memoize';
import { FAMILIES } from './families';
import { buildLayers } from './familyLayers';
import { LAYOUTS } from './layouts';

export const getBuiltInDesignId = (familyId, layoutId) => `builtin:${familyId}:${layoutId}`;

/** Every built-in design without its layers, which `getBuiltInDesign` builds on demand. */
export const BUILT_IN_CATALOG = FAMILIES.flatMap((family) =>
  LAYOUTS.map((layout) => ({
    id: getBuiltInDesignId(family.id, layout.id),
    isBuiltIn: true,
    familyId: family.id,
    layoutId: layout.id,
    layoutName: layout.name,
    name: family.name,
    category: family.category,
    keywords: family.keywords,
    isFeatured: layout.id === family.featuredLayoutId,
    sampleTitle: family.sampleTitle,
    accentColor: family.accentColor,
    size: layout.size,
    orientation: layout.orientation,
    photoSlots: layout.slots.length,
  })),
);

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
