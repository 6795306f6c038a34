import { applyPalette, GIFEncoder, quantize } from 'gifenc';

export const GIF_LONG_EDGE = 720;
const MAX_GIF_BYTES = 1.5e6;

// Tried in order until the file fits in MAX_GIF_BYTES.
const COLOR_COUNTS = [256, 96, 32, 16];
// Quantizing takes time quadratic in the number of colours, so it gets about 4,000 pixels. The
// stride is a prime, so that the sample does not line up with the image's columns.
const SAMPLE_STRIDE = 521;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

const samplePixels = (frames) => {
  const sample = [];
  for (const frame of frames) {
    const pixels = new Uint32Array(frame.buffer);
    for (let index = 0; index < pixels.length; index += SAMPLE_STRIDE) {
      sample.push(pixels[index]);
    }
  }
  return new Uint8Array(Uint32Array.from(sample).buffer);
};

const encodeWithPalette = async ({ frames, width, height, frameMs }, palette, finishStep) => {
  const encoder = GIFEncoder();
  for (const [index, frame] of frames.entries()) {
    const colorIndexes = applyPalette(frame, palette);
    await finishStep();
    encoder.writeFrame(colorIndexes, width, height, {
      palette: index === 0 ? palette : null,
      delay: frameMs,
    });
    await finishStep();
  }
  encoder.finish();
  return encoder.bytes();
};

/**
 * Resolves to the bytes of a looping GIF. Each of `frames` is RGBA bytes. It yields to the event
 * loop twice a frame, after calling `onProgress(fraction)`.
 */
export const encodeGif = async ({ onProgress, ...animation }) => {
  const sample = samplePixels(animation.frames);
  let stepCount = 0;
  const finishStep = () => {
    stepCount += 1;
    onProgress(Math.min(1, stepCount / (2 * animation.frames.length + 1)));
    return yieldToEventLoop();
  };

  let bytes;
  for (const colorCount of COLOR_COUNTS) {
    // One palette for all frames avoids flicker.
    const palette = quantize(sample, colorCount);
    await finishStep();
    bytes = await encodeWithPalette(animation, palette, finishStep);
    if (bytes.length <= MAX_GIF_BYTES) {
      break;
    }
  }
  return bytes;
};
