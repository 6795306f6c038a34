import { Skia } from '@shopify/react-native-skia';
import { runWithDisposal } from './images';

const REC_709_WEIGHTS = [0.2126, 0.7152, 0.0722];

// Applies saturation, then contrast around mid grey, then each channel's gain and lift.
const buildColorMatrix = ({
  saturation = 1,
  contrast = 1,
  gain = [1, 1, 1],
  lift = [0, 0, 0],
  lumaWeights = REC_709_WEIGHTS,
}) => [
  ...[0, 1, 2].flatMap((row) => [
    ...lumaWeights.map(
      (weight, column) =>
        (weight * (1 - saturation) + (row === column ? saturation : 0)) * contrast * gain[row],
    ),
    0,
    ((1 - contrast) / 2) * gain[row] + lift[row],
  ]),
  ...[0, 0, 0, 1, 0],
];

/** Returns a paint that applies `grade`. The caller disposes of it. */
export const createGradePaint = (grade = {}) =>
  runWithDisposal((track) => {
    const paint = Skia.Paint();
    paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(buildColorMatrix(grade))));
    return paint;
  });
