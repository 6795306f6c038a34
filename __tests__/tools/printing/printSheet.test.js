import { DEFAULT_ALIGNMENT } from '../../../tools/printing/printerSettings';
import { buildSheetDesign, layOutImage } from '../../../tools/printing/printSheet';

const STRIP = { width: 600, height: 1800 };

const listPrints = (imageSize, alignment) =>
  buildSheetDesign(layOutImage(imageSize).layers, {
    ...DEFAULT_ALIGNMENT,
    ...alignment,
  }).layers.filter(({ type }) => type === 'photo');

test('a strip prints twice, unscaled, side by side', () => {
  expect(listPrints(STRIP)).toMatchObject([
    { x: 0, y: 0, w: 600, h: 1800 },
    { x: 600, y: 0, w: 600, h: 1800 },
  ]);
});

test('a portrait 4x6 fills the sheet', () => {
  expect(listPrints({ width: 1200, height: 1800 })).toMatchObject([
    { x: 0, y: 0, w: 1200, h: 1800, rotation: 0 },
  ]);
});

test('a landscape 4x6 is turned about the centre of the sheet', () => {
  expect(listPrints({ width: 1800, height: 1200 })).toMatchObject([
    { x: -300, y: 300, w: 1800, h: 1200, rotation: 90 },
  ]);
});

test('a square is centred and not cropped', () => {
  expect(listPrints({ width: 1200, height: 1200 })).toMatchObject([
    { x: 0, y: 300, w: 1200, h: 1200 },
  ]);
});

test('scaled strips still meet at the cut', () => {
  expect(listPrints(STRIP, { scalePercent: 95 })).toMatchObject([
    { x: 30, y: 45, w: 570, h: 1710 },
    { x: 600, y: 45, w: 570, h: 1710 },
  ]);
});

test('an offset of 2.54 mm moves the print 30 pixels', () => {
  const [{ x, y }] = listPrints(STRIP, { offsetXMm: 2.54, offsetYMm: -2.54 });

  expect([Math.round(x), Math.round(y)]).toEqual([30, -30]);
});
