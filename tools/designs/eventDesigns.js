import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import tinycolor from 'tinycolor2';
import { getRecord, listRecords } from '../database/records';
import {
  BUILT_IN_CATALOG,
  getBuiltInDesign,
  getBuiltInDesignId,
  getDefaultDesign,
} from './builtInDesigns';
import { findTextLayer, TITLE_FIELD } from './designText';
import { buildLayers } from './familyLayers';
import { LAYOUTS } from './layouts';

const SINGLE_PHOTO_LAYOUT_ID = 'square-1';

export const matchesPrintSize = (design, printSize) =>
  printSize === 'none' || design.size === printSize;

/** Returns the built-in design of `printSize` that is closest to `design`. */
export const getDesignForPrintSize = (design, printSize) => {
  const sibling = BUILT_IN_CATALOG.find(
    ({ familyId, size }) => familyId === design?.familyId && size === printSize,
  );
  return getBuiltInDesign(sibling?.id) ?? getDefaultDesign(printSize);
};

const buildPlainFamily = (design) => {
  const backgroundColor =
    design.layers.find(({ type }) => type === 'background')?.color ?? '#FFFFFF';
  const {
    font,
    color: titleColor = design.accentColor,
    isUppercase,
  } = findTextLayer(design, TITLE_FIELD) ?? {};
  const color = tinycolor
    .mostReadable(backgroundColor, [titleColor], { includeFallbackColors: true, size: 'large' })
    .toHexString();
  const hasLogo = design.layers.some(({ type }) => type === 'logo');
  return {
    backgroundColor,
    hasLogo,
    margins: { text: 72, stripBottom: hasLogo ? 160 : 0 },
    title: { font, fontSize: 110, color, isUppercase },
    date: { font: 'jakarta', fontSize: 32, color },
  };
};

/** Returns `design`'s family in another layout; for a custom design, a plain one in its style. */
export const getDesignInLayout = (design, layoutId) => {
  if (design.isBuiltIn) {
    return getBuiltInDesign(getBuiltInDesignId(design.familyId, layoutId));
  }
  const layout = LAYOUTS.find(({ id }) => id === layoutId);
  const { size, orientation, slots } = layout;
  return {
    ...design,
    size,
    orientation,
    photoSlots: slots.length,
    layers: buildLayers(buildPlainFamily(design), layout),
  };
};

export const loadDesign = async (database, designId) =>
  getBuiltInDesign(designId) ?? getRecord(database, 'design', designId);

/** Always yields both designs, even if the chosen one was deleted or has another print size. */
export const loadEventDesigns = async (database, event) => {
  const chosenDesign = await loadDesign(database, event.designId);
  const design =
    chosenDesign && matchesPrintSize(chosenDesign, event.printSize)
      ? chosenDesign
      : getDesignForPrintSize(chosenDesign, event.printSize);
  const singlePhotoDesign =
    (await loadDesign(database, event.singlePhotoDesignId)) ??
    getDesignInLayout(design, SINGLE_PHOTO_LAYOUT_ID);
  return { design, singlePhotoDesign };
};

export const loadLogoAssetId = async (database, event) =>
  event?.logoAssetId ?? (await listRecords(database, 'account'))[0].logoAssetId;

/** Returns the asset record for each layer id of `design` that shows an existing asset. */
export const loadLayerAssets = async (database, design, event) => {
  const assets = {};
  for (const layer of design.layers) {
    const assetId = layer.type === 'logo' ? await loadLogoAssetId(database, event) : layer.assetId;
    const asset = assetId && (await getRecord(database, 'asset', assetId));
    if (asset) {
      assets[layer.id] = asset;
    }
  }
  return assets;
};

/** Returns the image URI for each layer id of `design` that shows an available asset. */
export const loadLayerImageUris = async ({ database, files }, design, event) =>
  pickBy(mapValues(await loadLayerAssets(database, design, event), (asset) => files.getUri(asset)));
