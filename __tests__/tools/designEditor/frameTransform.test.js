import { BACKGROUND_LAYER, PHOTO_LAYER, TITLE_LAYER } from '../../../test/designFactories';
import { toFrame } from '../../../tools/designEditor/frameGeometry';
import { transformFrame } from '../../../tools/designEditor/frameTransform';
import { findFrame, findGestureTarget } from '../../../tools/designEditor/hitTesting';

// At this scale the snap distance is 20 output pixels.
const buildScene = (layers, selectedId = null) => ({
  frames: [BACKGROUND_LAYER, ...layers].map(toFrame),
  selectedId,
  width: 1200,
  height: 1800,
  scale: 0.25,
});

const runGesture = (layer, { from = [0, 0], by = [0, 0], scale = 1, rotation = 0 }) => {
  const scene = buildScene([layer], layer.id);
  const target = findGestureTarget(
    scene,
    { x: from[0], y: from[1] },
    scale !== 1 || rotation !== 0,
  );
  return transformFrame({ ...target, translation: { x: by[0], y: by[1] }, scale, rotation }, scene);
};

test('a drag moves the layer', () => {
  const result = runGesture(PHOTO_LAYER, { from: [400, 300], by: [100, 150] });

  expect(result).toMatchObject({ frame: { x: 200, y: 250 }, guides: { x: null, y: null } });
});

test('a drag near the centre line snaps to it', () => {
  const result = runGesture(PHOTO_LAYER, { from: [400, 300], by: [188, 0] });

  expect(result).toMatchObject({ frame: { x: 300 }, guides: { x: 600 } });
});

test('a drag near the safe area snaps to it', () => {
  expect(runGesture(PHOTO_LAYER, { from: [400, 300], by: [0, -52] }).frame.y).toBe(40);
});

test('a layer’s centre cannot leave the canvas', () => {
  expect(runGesture(PHOTO_LAYER, { from: [400, 300], by: [5000, 0] }).frame.x).toBe(900);
});

test('a photo’s corner resizes it freely from the opposite corner', () => {
  const { frame } = runGesture(PHOTO_LAYER, { from: [700, 500], by: [100, 200] });

  expect(frame).toMatchObject({ x: 100, y: 100, w: 700, h: 600 });
});

test('a corner dragged past the opposite one leaves the minimum size', () => {
  const { frame } = runGesture(PHOTO_LAYER, { from: [700, 500], by: [-900, -900] });

  expect(frame).toMatchObject({ x: 100, y: 100, w: 24, h: 24 });
});

test('a side of a rotated layer resizes it along its own axis', () => {
  const { frame } = runGesture(
    { ...PHOTO_LAYER, rotation: 90 },
    { from: [400, 600], by: [0, 100] },
  );

  expect(frame).toMatchObject({ x: 50, y: 150, w: 700, h: 400 });
});

test('a corner of a text layer scales its font', () => {
  const { frame } = runGesture(TITLE_LAYER, { from: [1100, 1600], by: [-500, -100] });

  expect(frame).toMatchObject({ x: 100, y: 1400, w: 500, h: 100, fontSize: 48 });
});

test('a pinch scales the layer about its centre', () => {
  expect(runGesture(PHOTO_LAYER, { scale: 0.5 }).frame).toMatchObject({
    x: 250,
    y: 200,
    w: 300,
    h: 200,
  });
});

test.each([
  [20, 20],
  [43, 45],
  [200, -160],
])('a rotation by %i degrees gives %i', (rotation, expected) => {
  expect(runGesture(PHOTO_LAYER, { rotation }).frame.rotation).toBe(expected);
});

test('the rotation handle turns the layer about its centre', () => {
  expect(runGesture(PHOTO_LAYER, { from: [400, 620], by: [-320, -320] }).frame.rotation).toBe(90);
});

test('a touch passes through a full-canvas overlay', () => {
  const scene = buildScene([PHOTO_LAYER, { ...BACKGROUND_LAYER, id: 'overlay', type: 'image' }]);

  expect(findFrame(scene, { x: 400, y: 300 }).id).toBe('photo');
});

test('a locked layer is not a gesture’s target, even when selected', () => {
  const scene = buildScene([{ ...PHOTO_LAYER, isLocked: true }], 'photo');

  expect(findGestureTarget(scene, { x: 400, y: 300 }, false).frame).toBeUndefined();
});
