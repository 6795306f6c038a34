import { createBands, createGroupPhoto } from '../../../test/effectImages';
import { liteRtRuntime } from '../../../test/liteRt';
import { loadSkia } from '../../../test/skia';
import { getFaceDetector } from '../../../tools/effects/faceDetector';

const SIZE = { width: 800, height: 600 };
const { detectPrecisely, detectQuickly } = getFaceDetector(liteRtRuntime);

const detectFace = async (placement, size = SIZE) =>
  (await detectPrecisely(createGroupPhoto(size, [{ x: 400, y: 300, ...placement }])))[0];

const listPlacements = (columns, rows, scale) =>
  rows.flatMap((y) => columns.map((x) => ({ x, y, scale })));

beforeAll(loadSkia);

test.each([
  ['landscape', { width: 900, height: 440 }],
  ['portrait', { width: 500, height: 800 }],
])('the eyes are located in a %s photo', async (_, size) => {
  const { anchors } = await detectFace({ x: 300, y: 180 }, size);

  expect(Math.hypot(anchors.eyes.x - 300, anchors.eyes.y - 180)).toBeLessThan(5);
});

test.each([
  [-50, -31],
  [0, 19],
  [20, 39],
])('turning the portrait by %i° gives a tilt of %i°', async (angle, expectedAngle) => {
  const face = await detectFace({ angle });

  expect(Math.abs(face.angle - expectedAngle)).toBeLessThan(4);
});

test('a face twice as large has twice the scale', async () => {
  const [near, far] = [await detectFace({ scale: 1.4 }), await detectFace({ scale: 0.7 })];

  expect(near.scale / far.scale).toBeGreaterThan(1.85);
  expect(near.scale / far.scale).toBeLessThan(2.15);
});

test('a face 4% of the photo wide is found', async () => {
  expect(await detectFace({ scale: 0.28 })).toBeDefined();
});

test.each([
  ['saved photo', detectPrecisely],
  ['live frame', detectQuickly],
])('six faces at booth distance are found in a %s', async (_, detectFaces) => {
  const photo = createGroupPhoto(SIZE, listPlacements([160, 420, 680], [170, 420], 0.6));

  expect(await detectFaces(photo)).toHaveLength(6);
});

test('of eight faces, the six nearest are kept', async () => {
  const photo = createGroupPhoto(SIZE, [
    ...listPlacements([300, 560], [60], 0.4),
    ...listPlacements([160, 420, 680], [250, 450], 0.6),
  ]);

  const faces = await detectPrecisely(photo);

  expect(faces.map(({ anchors }) => anchors.eyes.y > 200)).toEqual(Array(6).fill(true));
});

test('an empty room has no faces', async () => {
  expect(await detectPrecisely(createBands(['#C9A', '#357', '#EEE']))).toEqual([]);
});
