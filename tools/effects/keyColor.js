export const KEY_SAMPLE_SIZE = { width: 48, height: 48 };

const GREEN = 1;
const BLUE = 2;
const MIN_DOMINANCE = 1.15;
const MIN_CHANNEL_VALUE = 40;
const MIN_COVERAGE = 0.2;

// Guests fill the middle and the bottom of a photo, so the backdrop shows at its top and sides.
const isBackdropPosition = (x, y) => y < 0.3 || (y < 0.65 && Math.abs(x - 0.5) > 0.35);

const isDominatedBy = (color, channel) =>
  color[channel] > MIN_CHANNEL_VALUE &&
  color[channel] > MIN_DOMINANCE * Math.max(color[0], color[GREEN + BLUE - channel]);

const getMedian = (values) => Uint8Array.from(values).sort()[Math.floor(values.length / 2)];

/**
 * Returns the backdrop's colour as #rrggbb, or null when it is neither green nor blue. `pixels`
 * is the photo as RGBA at KEY_SAMPLE_SIZE.
 */
export const findKeyColor = (pixels) => {
  const { width, height } = KEY_SAMPLE_SIZE;
  const samples = [];
  for (let index = 0; index < width * height; index += 1) {
    if (isBackdropPosition((index % width) / width, index / width / height)) {
      samples.push([pixels[index * 4], pixels[index * 4 + 1], pixels[index * 4 + 2]]);
    }
  }
  const [greens, blues] = [GREEN, BLUE].map((channel) =>
    samples.filter((color) => isDominatedBy(color, channel)),
  );
  const matches = greens.length >= blues.length ? greens : blues;
  if (matches.length < samples.length * MIN_COVERAGE) {
    return null;
  }
  const channels = [0, 1, 2].map((channel) => getMedian(matches.map((color) => color[channel])));
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
};
