import { DESIGN_SIZES } from '../../constants/designSizes';

const SHEET = DESIGN_SIZES['4x6'];
const STRIP = DESIGN_SIZES['2x6'];

const placeImage = (id, box) => ({ id, type: 'photo', slotIndex: 0, shape: 'rectangle', ...box });

const layOutSheet = (size, isLandscape) => {
  if (size === '2x6') {
    const strip = { y: 0, w: STRIP.width, h: STRIP.height };
    return [
      placeImage('left', { ...strip, x: 0 }),
      placeImage('right', { ...strip, x: STRIP.width }),
    ];
  }
  if (isLandscape) {
    const offset = (SHEET.height - SHEET.width) / 2;
    return [
      placeImage('print', { x: -offset, y: offset, w: SHEET.height, h: SHEET.width, rotation: 90 }),
    ];
  }
  return [placeImage('print', { x: 0, y: 0, w: SHEET.width, h: SHEET.height })];
};

/** Returns a design for one portrait 4x6 sheet, whose only photo is the rendered capture. */
export const buildSheetDesign = ({ size, isLandscape }) => ({
  size: '4x6',
  orientation: 'portrait',
  layers: layOutSheet(size, isLandscape),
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
