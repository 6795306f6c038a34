import range from 'lodash/range';
import { DESIGN_SIZES, MAX_STRIP_ASPECT_RATIO } from '../../constants/designSizes';
import { colors } from '../../constants/theme';

export const SHEET = DESIGN_SIZES['4x6'];
export const PIXELS_PER_MM = 300 / 25.4;

// Scaling about the sheet's centre keeps the cut between the strips.
const alignLayer = (layer, { scalePercent, offsetXMm, offsetYMm }) => {
  const scale = scalePercent / 100;
  const alignAxis = (position, length, offsetMm) =>
    length / 2 + (position - length / 2) * scale + offsetMm * PIXELS_PER_MM;
  return {
    ...layer,
    x: alignAxis(layer.x, SHEET.width, offsetXMm),
    y: alignAxis(layer.y, SHEET.height, offsetYMm),
    w: layer.w * scale,
    h: layer.h * scale,
  };
};

/** Returns a design for one portrait 4x6 sheet of `layers`, with a printer's `alignment`. */
export const buildSheetDesign = (layers, alignment) => ({
  size: '4x6',
  orientation: 'portrait',
  layers: [
    {
      id: 'paper',
      type: 'background',
      color: colors.white,
      x: 0,
      y: 0,
      w: SHEET.width,
      h: SHEET.height,
    },
    ...layers.map((layer) => alignLayer(layer, alignment)),
  ],
});

/**
 * Returns `{layers, isStrip}` for an image. Its own shape decides the layout, so a strip still
 * prints two-up after the event's print size has changed.
 */
export const layOutImage = ({ width, height }) => {
  const isLandscape = width > height;
  const [shortEdge, longEdge] = isLandscape ? [height, width] : [width, height];
  const isStrip = shortEdge / longEdge < MAX_STRIP_ASPECT_RATIO;
  const columnCount = isStrip ? 2 : 1;
  const columnWidth = SHEET.width / columnCount;
  const scale = Math.min(columnWidth / shortEdge, SHEET.height / longEdge);
  const layers = range(columnCount).map((index) => ({
    id: `print-${index}`,
    type: 'photo',
    slotIndex: 0,
    shape: 'rectangle',
    x: index * columnWidth + (columnWidth - width * scale) / 2,
    y: (SHEET.height - height * scale) / 2,
    w: width * scale,
    h: height * scale,
    rotation: isLandscape ? 90 : 0,
  }));
  return { layers, isStrip };
};

/** Resolves to a sheet, `{layers, isStrip, photoUris}`, that prints the image at `imageUri`. */
export const loadImageSheet = async (fileSystem, imageUri) => ({
  ...layOutImage(await fileSystem.getImageSize(imageUri)),
  photoUris: [imageUri],
});

// 4x6 inches in points.
export const PAGE_SIZE = { width: 288, height: 432 };

/** The system print service has no option for copies, so the document has a page for each. */
export const buildSheetHtml = (jpegBase64, copies) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  @page { size: 4in 6in; margin: 0; }
  body { margin: 0; }
  img { display: block; width: 100%; break-inside: avoid; }
</style>
${`<img src="data:image/jpeg;base64,${jpegBase64}">`.repeat(copies)}`;
