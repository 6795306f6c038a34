import { readFileSync } from 'node:fs';
import { drawArtwork, drawWindows } from '../../../test/artwork';
import { loadSkia } from '../../../test/skia';
import { createTestDevice } from '../../../test/testDevice';
import { importArtwork } from '../../../tools/designEditor/artworkImport';
import { listPhotoLayers } from '../../../tools/designs/geometry';

const STRIP = { width: 600, height: 1800 };
const SQUARE = { width: 1200, height: 1200 };
const SMALL_SHEET = { width: 400, height: 600 };
const { abs, cos, hypot, max, min, PI, sin } = Math;

const importBytes = async (bytes, fields) => {
  const workspace = await createTestDevice().launchApp();
  const uri = await workspace.fileSystem.writeTemporaryFile('artwork.png', await bytes);
  return (await importArtwork(workspace, { uri, name: 'Gala.png', ...fields })).design;
};

const importSlots = async (bytes) => listPhotoLayers(await importBytes(bytes));

const listCenters = (slots) => slots.map(({ x, y, w, h }) => [x + w / 2, y + h / 2]);

beforeAll(loadSkia);

test('a window becomes a slot that extends 2 pixels under the artwork', async () => {
  const slots = await importSlots(drawWindows(STRIP, [{ x: 50, y: 100, w: 500, h: 400 }]));

  expect(slots).toMatchObject([{ x: 48, y: 98, w: 504, h: 404, rotation: 0 }]);
});

test('the artwork is a locked overlay above the photos', async () => {
  const { layers } = await importBytes(
    drawWindows(SMALL_SHEET, [{ x: 40, y: 40, w: 320, h: 400 }]),
  );

  expect(layers).toMatchObject([
    { type: 'background' },
    { type: 'photo' },
    { type: 'image', isLocked: true },
  ]);
});

test('slots are in reading order when the windows of a row are not level', async () => {
  const windows = [
    { x: 220, y: 20, w: 160, h: 200 },
    { x: 20, y: 60, w: 160, h: 200 },
    { x: 20, y: 300, w: 360, h: 200 },
  ];

  const slots = await importSlots(drawWindows(SMALL_SHEET, windows));

  expect(listCenters(slots)).toEqual([
    [300, 480],
    [900, 360],
    [600, 1200],
  ]);
});

test('a high-resolution file is scaled to the output size', async () => {
  const slots = await importSlots(
    drawWindows({ width: 1200, height: 3600 }, [{ x: 100, y: 200, w: 1000, h: 800 }]),
  );

  expect(slots).toMatchObject([{ x: 48, y: 98, w: 504, h: 404 }]);
});

test('a slot covers the whole of a 40 pixel soft edge', async () => {
  const getDistance = (x, y) => max(abs(x + 0.5 - 300), abs(y + 0.5 - 500)) - 150;

  const [slot] = await importSlots(
    drawArtwork(STRIP, (x, y) => 255 * min(1, max(0, getDistance(x, y) / 40))),
  );

  expect(slot).toMatchObject({ x: 108, y: 308, w: 384, h: 384 });
});

test('a palette PNG is read with its transparency', async () => {
  const slots = await importSlots(readFileSync('test/fixtures/palette-strip.png'));

  expect(listCenters(slots)).toEqual([
    [300, 300],
    [300, 800],
  ]);
});

test('a tilted window gives a slot with the same tilt', async () => {
  const [cosine, sine] = [cos(PI / 18), sin(PI / 18)];
  const isInside = (x, y) => abs(x * cosine + y * sine) < 200 && abs(y * cosine - x * sine) < 150;

  const [slot] = await importSlots(
    drawArtwork(STRIP, (x, y) => (isInside(x - 300, y - 500) ? 0 : 255)),
  );

  expect(slot.rotation).toBe(10);
});

test('a round window gives an upright slot', async () => {
  const slots = await importSlots(
    drawArtwork(STRIP, (x, y) => (hypot(x - 300, y - 500) < 200 ? 0 : 255)),
  );

  expect(slots).toMatchObject([{ rotation: 0 }]);
});

test('a window that a diagonal ribbon crosses is one slot', async () => {
  const isInWindow = (x, y) => x >= 100 && x < 500 && y >= 100 && y < 500;

  const slots = await importSlots(
    drawArtwork(STRIP, (x, y) => (isInWindow(x, y) && abs(x - y) > 15 ? 0 : 255)),
  );

  expect(listCenters(slots)).toEqual([[300, 300]]);
});

test('small gaps and a transparent margin are not slots', async () => {
  const windows = [
    { x: 200, y: 200, w: 800, h: 600 },
    { x: 580, y: 950, w: 40, h: 40 },
    { x: 0, y: 0, w: 1200, h: 30 },
    { x: 0, y: 0, w: 30, h: 1200 },
  ];

  expect(listCenters(await importSlots(drawWindows(SQUARE, windows)))).toEqual([[600, 500]]);
});

describe('a 4x6 file with two columns of windows', () => {
  const listWindows = (rowTops) =>
    [20, 220].flatMap((x) => rowTops.map((y) => ({ x, y, w: 160, h: 120 })));

  test('is one 2x6 design when the halves are identical', async () => {
    const design = await importBytes(drawWindows(SMALL_SHEET, listWindows([20, 160, 300])));

    expect(design.size).toBe('2x6');
    expect(listCenters(listPhotoLayers(design))).toEqual([
      [300, 240],
      [300, 660],
      [300, 1080],
    ]);
  });

  test('stays 4x6 when one half has its own decoration', async () => {
    const decoration = { x: 100, y: 500, w: 30, h: 10 };

    const design = await importBytes(
      drawWindows(SMALL_SHEET, [...listWindows([20, 160]), decoration]),
    );

    expect(design).toMatchObject({ size: '4x6', photoSlots: 4 });
  });
});

test('a 4x6 file with one full-width window is not two strips', async () => {
  const design = await importBytes(drawWindows(SMALL_SHEET, [{ x: 0, y: 0, w: 400, h: 500 }]));

  expect(design.size).toBe('4x6');
});

test('a file with no transparent region becomes the background', async () => {
  const { layers } = await importBytes(drawWindows(SMALL_SHEET, []));

  expect(layers).toMatchObject([
    { type: 'background', assetId: expect.any(String) },
    { type: 'photo' },
  ]);
});

test('a wrong aspect ratio is refused with the image’s size', async () => {
  await expect(importBytes(drawWindows({ width: 500, height: 400 }, []))).rejects.toMatchObject({
    code: 'wrong_aspect_ratio',
    details: { width: 500, height: 400 },
  });
});

test('five windows are refused with their count', async () => {
  const windows = [20, 120, 220, 320, 420].map((y) => ({ x: 20, y, w: 300, h: 80 }));

  await expect(importBytes(drawWindows(SMALL_SHEET, windows))).rejects.toMatchObject({
    code: 'too_many_regions',
    details: { regionCount: 5 },
  });
});

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7'],
  ['a truncated PNG', readFileSync('test/fixtures/palette-strip.png').subarray(0, 200)],
])('%s is unreadable', async (_name, bytes) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ code: 'unreadable' });
});

test('a file over 40 MB is refused', async () => {
  await expect(importBytes('', { size: 41e6 })).rejects.toMatchObject({ code: 'too_large' });
});

test('a PNG over 100 megapixels is refused before it is decoded', async () => {
  const bytes = readFileSync('test/fixtures/palette-strip.png');
  bytes.writeUInt32BE(60000, 16);

  await expect(importBytes(bytes)).rejects.toMatchObject({ code: 'too_large' });
});
