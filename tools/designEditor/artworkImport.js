import { DEFAULT_ACCENT_COLOR, MAX_PHOTO_COUNT, PAPER_COLOR } from '../../constants/designEditor';
import { getDesignDimensions } from '../designs/geometry';
import { LAYOUTS } from '../designs/layouts';
import { createImage, drawImage, readPixels, saveImage } from '../effects/images';
import { MAX_NAME_LENGTH } from '../formRules';
import { ArtworkError, decodeArtwork, findArtworkFormat } from './artworkFile';
import { hasIdenticalHalves } from './doubleStrip';
import { replaceLayers } from './layerEdits';
import { getCanvasBox } from './newLayers';
import { detectSlots } from './slotDetection';

const STRIP_FORMAT = { size: '2x6', orientation: 'portrait' };

/** Draws the left `widthFraction` of `image` at the output size of `format`. */
const resizeArtwork = (image, format, widthFraction = 1) => {
  const { width, height } = getDesignDimensions(format);
  const target = { x: 0, y: 0, width: width / widthFraction, height };
  return createImage({ width, height }, (canvas) => drawImage(canvas, image, { target }));
};

const analyzeArtwork = (image) => {
  const format = findArtworkFormat({ width: image.width(), height: image.height() });
  const resizedImage = resizeArtwork(image, format);
  const bitmap = { ...getDesignDimensions(format), pixels: readPixels(resizedImage) };
  resizedImage.dispose();

  const slots = detectSlots(bitmap);
  // A slot that is centred on the sheet belongs to neither half.
  const leftSlots = slots.filter(({ x, w }) => x + w * 0.75 < bitmap.width / 2);
  const isDoubleStrip =
    format.size === '4x6' &&
    format.orientation === 'portrait' &&
    leftSlots.length > 0 &&
    hasIdenticalHalves(bitmap);
  return isDoubleStrip
    ? { format: STRIP_FORMAT, slots: leftSlots, isDoubleStrip }
    : { format, slots, isDoubleStrip };
};

/** With no `slots`, the artwork is the background of the first layout of its size. */
const buildArtworkLayers = ({ size, orientation }, slots, assetId) => {
  const canvas = getCanvasBox({ size, orientation });
  const background = { id: 'background', type: 'background', ...canvas, color: PAPER_COLOR };
  const toPhotoLayer = (slot, index) => ({
    id: `photo-${index}`,
    type: 'photo',
    shape: 'rectangle',
    ...slot,
  });
  if (slots.length === 0) {
    const layout = LAYOUTS.find((item) => item.size === size && item.orientation === orientation);
    return [{ ...background, assetId }, ...layout.slots.map(toPhotoLayer)];
  }
  const overlay = {
    id: 'artwork',
    type: 'image',
    name: 'Artwork',
    ...canvas,
    assetId,
    isLocked: true,
  };
  return [background, ...slots.map(toPhotoLayer), overlay];
};

const getDesignName = (fileName = '') =>
  [...fileName.replace(/\.\w+$/, '')].slice(0, MAX_NAME_LENGTH).join('').trim() || 'My artwork';

/**
 * Stores a picked `file` as an asset and returns `{design, regionCount, isDoubleStrip}`. It throws
 * ArtworkError for a file that cannot become a design.
 */
export const importArtwork = async ({ files, fileSystem }, file) => {
  const image = await decodeArtwork(fileSystem, file);
  let storedImage;
  try {
    const { format, slots, isDoubleStrip } = analyzeArtwork(image);
    if (slots.length > MAX_PHOTO_COUNT) {
      throw new ArtworkError('too_many_regions', { regionCount: slots.length });
    }
    storedImage = resizeArtwork(image, format, isDoubleStrip ? 0.5 : 1);
    const uri = await saveImage(fileSystem, storedImage, 'png');
    const assetId = await files.createAsset({ uri, extension: 'png', kind: 'designImage' });
    const fields = {
      name: getDesignName(file.name),
      size: format.size,
      orientation: format.orientation,
      accentColor: DEFAULT_ACCENT_COLOR,
    };
    const design = replaceLayers(fields, buildArtworkLayers(format, slots, assetId));
    return { design, regionCount: slots.length, isDoubleStrip };
  } finally {
    image.dispose();
    storedImage?.dispose();
  }
};
