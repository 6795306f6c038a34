import { readFileSync } from 'node:fs';
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { findChoice, listEffectChoices } from '../tools/effects/effectChoices';
import { createImage, drawImage, getBounds, readPixels } from '../tools/effects/images';
import { loadEffect } from '../tools/effects/loadEffect';

// The middle of the eyes in the portrait fixture, which are 49 px apart and tilted 19° clockwise.
const PORTRAIT_EYES = { x: 259, y: 128 };

export const decodeImage = (bytes) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));

export const encodeJpeg = (image) => image.encodeToBytes(ImageFormat.JPEG, 92);

export const loadPortrait = () =>
  decodeImage(readFileSync(`${__dirname}/fixtures/green-screen-portrait.png`));

/** Returns an image of equal vertical bands, one for each of `colors`. */
export const createBands = (colors, size = { width: 120, height: 90 }) =>
  createImage(size, (canvas) => {
    const paint = Skia.Paint();
    const width = size.width / colors.length;
    colors.forEach((color, index) => {
      paint.setColor(Skia.Color(color));
      canvas.drawRect({ x: index * width, y: 0, width, height: size.height }, paint);
    });
  });

/** Returns a green-screen photo with the portrait's eyes at each `{x, y, scale, angle}`. */
export const createGroupPhoto = (size, placements) =>
  createImage(size, (canvas) => {
    const portrait = loadPortrait();
    canvas.clear(Skia.Color('#6D9B5B'));
    for (const { x, y, scale = 1, angle = 0 } of placements) {
      canvas.save();
      canvas.translate(x, y);
      canvas.rotate(angle, 0, 0);
      canvas.scale(scale, scale);
      const target = { ...getBounds(portrait), x: -PORTRAIT_EYES.x, y: -PORTRAIT_EYES.y };
      drawImage(canvas, portrait, { target });
      canvas.restore();
    }
  });

/** Returns the pose of an upright face with its eyes at `x` and `y`. */
export const buildFace = ({ x, y, scale }) => ({
  anchors: {
    eyes: { x, y },
    head: { x, y },
    nose: { x, y: y + 60 * scale },
    mouth: { x, y: y + 112 * scale },
  },
  scale,
  angle: 0,
});

/** Returns `[red, green, blue]` for each pixel of the rectangle. */
export const listColors = (image, { x, y, width = 1, height = 1 } = getBounds(image)) => {
  const pixels = readPixels(image);
  const rowLength = image.width();
  return Array.from({ length: width * height }, (_, index) => {
    const offset = ((y + Math.floor(index / width)) * rowLength + x + (index % width)) * 4;
    return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
  });
};

export const getColor = (image, x, y) => listColors(image, { x, y })[0];

/** Returns the fraction of the rectangle's pixels in which a channel differs by more than 8. */
export const measureChange = (before, after, rect) => {
  const afterColors = listColors(after, rect);
  const changedColors = listColors(before, rect).filter((color, index) =>
    color.some((value, channel) => Math.abs(value - afterColors[index][channel]) > 8),
  );
  return changedColors.length / afterColors.length;
};

export const loadTestEffect = (modeId, choiceId, { stillSettings, ...context } = {}) => {
  const event = { stillSettings };
  const choices = listEffectChoices(modeId, { event, design: { layers: [] } });
  return loadEffect(modeId, findChoice(choices, choiceId), { event, ...context });
};

/** Draws `photo` through `effect`, which analyzes it unless `analysis` is given. */
export const applyEffect = async (effect, photo, analysis) => {
  const result = analysis ?? (await effect.analyzePhoto(photo, { isLive: false }));
  return createImage(getBounds(photo), (canvas) => effect.drawPhoto(canvas, photo, result));
};
