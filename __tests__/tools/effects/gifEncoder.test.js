import { Skia } from '@shopify/react-native-skia';
import seedrandom from 'seedrandom';
import { createGroupPhoto } from '../../../test/effectImages';
import { loadSkia } from '../../../test/skia';
import { encodeGif } from '../../../tools/effects/gifEncoder';
import { readPixels } from '../../../tools/effects/images';

const encodeFrames = (frames, edge, onProgress = () => {}) =>
  encodeGif({ frames, width: edge, height: edge, frameMs: 500, onProgress });

const createNoiseFrames = (edge) => {
  const generator = seedrandom.alea('noise');
  return [0, 1, 2, 3].map(
    () => new Uint8Array(new Int32Array(edge * edge).map(generator.int32).buffer),
  );
};

const decodeFrames = (bytes) => {
  const animation = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(Skia.Data.fromBytes(bytes));
  return Array.from({ length: animation.getFrameCount() }, () => {
    const pixels = readPixels(animation.getCurrentFrame());
    const durationMs = animation.currentFrameDuration();
    animation.decodeNextFrame();
    return { pixels, durationMs };
  });
};

const measurePsnr = (expected, actual) => {
  const squaredError = expected.reduce((sum, value, index) => {
    const error = value - actual[index];
    return sum + error * error;
  }, 0);
  return 10 * Math.log10((255 * 255 * expected.length * 0.75) / squaredError);
};

beforeAll(loadSkia);

describe('four photos at 720 px', () => {
  let frames;
  let bytes;
  beforeAll(async () => {
    frames = [-12, -4, 4, 12].map((angle) =>
      readPixels(
        createGroupPhoto({ width: 720, height: 720 }, [{ x: 420, y: 330, scale: 3, angle }]),
      ),
    );
    bytes = await encodeFrames(frames, 720);
  });

  test('each frame lasts 0.5 s', () => {
    expect(decodeFrames(bytes).map(({ durationMs }) => durationMs)).toEqual([500, 500, 500, 500]);
  });

  test('the GIF loops forever', () => {
    expect(Buffer.from(bytes).includes('NETSCAPE2.0\x03\x01\x00\x00')).toBe(true);
  });

  test('the file is at most 1.5 MB', () => {
    expect(bytes.length).toBeLessThanOrEqual(1500000);
  });

  test('every frame has a PSNR of at least 30 dB', () => {
    const ratios = decodeFrames(bytes).map(({ pixels }, index) =>
      measurePsnr(frames[index], pixels),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(30);
  });
});

test('frames of pure noise still fit in 1.5 MB', async () => {
  const bytes = await encodeFrames(createNoiseFrames(720), 720);

  expect(bytes.length).toBeLessThanOrEqual(1500000);
});

test('the event loop runs while encoding is in progress', async () => {
  const onProgress = jest.fn();

  const encoding = encodeFrames(createNoiseFrames(8), 8, onProgress);
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
  await encoding;
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
