import {
  buildFace,
  createBands,
  decodeImage,
  encodeJpeg,
  getColor,
  loadPortrait,
  loadTestEffect,
  measureChange,
  applyEffect,
} from '../../../test/effectImages';
import { createFileSystem } from '../../../test/fakes/fileSystem';
import { createModelRuntime } from '../../../test/fakes/modelRuntime';
import { loadSkia } from '../../../test/skia';
import { smoothFaces } from '../../../tools/effects/facePose';
import { createImage } from '../../../tools/effects/images';
import { createLiveRenderer } from '../../../tools/effects/liveEffect';
import { saveEffectPhoto, saveUncroppedPhotos } from '../../../tools/effects/photoFiles';

// An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise.
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);
const fileSystem = createFileSystem();

const getHue = (image, x, y) => {
  const color = getColor(image, x, y);
  return ['red', 'green', 'blue'][color.indexOf(Math.max(...color))];
};

const loadPlainEffect = () =>
  loadTestEffect('mask', 'crown', { services: { modelRuntime: createModelRuntime() } });

beforeAll(loadSkia);

describe('a saved photo', () => {
  const savePhoto = async (bytes, slot) => {
    const uri = await fileSystem.writeTemporaryFile('shot.jpg', bytes);
    const effect = await loadPlainEffect();
    const photoUri = await saveEffectPhoto(fileSystem, { uri, slot, effect });
    return decodeImage(await fileSystem.readBytes(photoUri));
  };

  test('is the unmirrored centre of the shot, at the size of its slot', async () => {
    const shot = createBands(['#0F0', '#F00', '#00F', '#0F0'], { width: 400, height: 200 });

    const photo = await savePhoto(encodeJpeg(shot), { w: 100, h: 100 });

    expect([photo.width(), photo.height()]).toEqual([100, 100]);
    expect([getHue(photo, 3, 50), getHue(photo, 96, 50)]).toEqual(['red', 'blue']);
  });

  test('is turned upright by its EXIF orientation', async () => {
    const bytes = encodeJpeg(createBands(['#F00', '#00F']));
    const rotatedBytes = Buffer.concat([bytes.subarray(0, 2), ROTATION_SEGMENT, bytes.subarray(2)]);

    const photo = await savePhoto(rotatedBytes, { w: 90, h: 120 });

    expect([getHue(photo, 80, 10), getHue(photo, 10, 110)]).toEqual(['red', 'blue']);
  });
});

describe('a group photo', () => {
  const saveGroupPhoto = async (slot) => {
    const shot = createBands(['#F00', ...Array(8).fill('#0F0'), '#00F'], {
      width: 400,
      height: 300,
    });
    const uri = await fileSystem.writeTemporaryFile('shot.jpg', encodeJpeg(shot));
    const [photoUri] = await saveUncroppedPhotos(fileSystem, { uri, slots: [slot] });
    return decodeImage(await fileSystem.readBytes(photoUri));
  };

  test('keeps both edges in a portrait slot', async () => {
    const photo = await saveGroupPhoto({ w: 200, h: 300 });

    expect([getHue(photo, 8, 150), getHue(photo, 192, 150)]).toEqual(['red', 'blue']);
  });

  test('keeps its corners inside a circular slot', async () => {
    const photo = await saveGroupPhoto({ w: 200, h: 200, shape: 'circle' });

    expect([getHue(photo, 10, 100), getHue(photo, 28, 46)]).toEqual(['green', 'red']);
  });
});

describe('the live view', () => {
  // The first frame starts the analysis that the second frame is drawn with.
  const renderLiveView = async (createFrame, options) => {
    const renderFrame = createLiveRenderer();
    renderFrame(createFrame(), options);
    await new Promise(setImmediate);
    const picture = renderFrame(createFrame(), options);
    return createImage(options.size, (canvas) => canvas.drawPicture(picture));
  };

  test('has the same pixels as the saved photo', async () => {
    const effect = await loadTestEffect('greenscreen', 'city');

    const view = await renderLiveView(loadPortrait, { effect, size: { width: 428, height: 286 } });

    expect(measureChange(await applyEffect(effect, loadPortrait()), view)).toBe(0);
  });

  test('mirrors the front camera', async () => {
    const view = await renderLiveView(() => createBands(['#F00', '#00F']), {
      effect: await loadPlainEffect(),
      size: { width: 60, height: 60 },
      isMirrored: true,
    });

    expect([getHue(view, 5, 30), getHue(view, 55, 30)]).toEqual(['blue', 'red']);
  });

  test('never mirrors a background', async () => {
    const createScreen = () => createBands(['#28B446']);
    const effect = await loadTestEffect('greenscreen', 'space');

    const view = await renderLiveView(createScreen, {
      effect,
      size: { width: 120, height: 90 },
      isMirrored: true,
    });

    expect(measureChange(await applyEffect(effect, createScreen()), view)).toBe(0);
  });

  test.each([
    ['damps jitter', 103, 101.35],
    ['follows a fast move at once', 160, 160],
  ])('%s', (_, detectedX, expectedX) => {
    const [previous, detected] = [100, detectedX].map((x) => buildFace({ x, y: 50, scale: 1 }));

    const [face] = smoothFaces([previous], [detected]);

    expect(face.anchors.eyes.x).toBeCloseTo(expectedX);
  });
});
