const SAMPLE_STEP = 4;
const MAX_CHANNEL_DIFFERENCE = 64;
const MAX_MISMATCH_FRACTION = 0.001;
// The second strip is often placed by hand, a pixel or two from the exact half.
const HORIZONTAL_SHIFTS = [0, -1, 1, -2, 2];

const arePixelsSimilar = (pixels, firstIndex, secondIndex) => {
  for (let channel = 0; channel < 4; channel += 1) {
    const difference = pixels[firstIndex * 4 + channel] - pixels[secondIndex * 4 + channel];
    if (Math.abs(difference) > MAX_CHANNEL_DIFFERENCE) {
      return false;
    }
  }
  return true;
};

/** Returns whether the right half of an RGBA bitmap repeats its left half. */
export const hasIdenticalHalves = ({ pixels, width, height }) => {
  const halfWidth = width / 2;
  const hasMatch = (index) =>
    HORIZONTAL_SHIFTS.some((shift) => arePixelsSimilar(pixels, index, index + halfWidth + shift));
  const maxMismatchCount = (MAX_MISMATCH_FRACTION * halfWidth * height) / SAMPLE_STEP ** 2;
  let mismatchCount = 0;
  for (let y = 0; y < height && mismatchCount <= maxMismatchCount; y += SAMPLE_STEP) {
    for (let x = 0; x < halfWidth; x += SAMPLE_STEP) {
      mismatchCount += hasMatch(y * width + x) ? 0 : 1;
    }
  }
  return mismatchCount <= maxMismatchCount;
};
