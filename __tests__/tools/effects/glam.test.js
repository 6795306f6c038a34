import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import mean from 'lodash/mean';
import seedrandom from 'seedrandom';
import tinycolor from 'tinycolor2';
import { applyEffect, buildFace, listColors, loadTestEffect } from '../../../test/effectImages';
import { loadSkia } from '../../../test/skia';

// The Monk Skin Tone Scale, by Ellis Monk and Google (CC BY 4.0).
const SKIN_TONES = [
  ...['#F6EDE4', '#F3E7DB', '#F7EAD0', '#EADABA', '#D7BD96'],
  ...['#A07E56', '#825C43', '#604134', '#3A312A', '#292420'],
];
const EDGE = 160;
const FACES = [buildFace({ x: 80, y: 60, scale: 0.6 })];
const CHEEK = { x: 60, y: 60, width: 40, height: 40 };

// `getShade(x)` multiplies the colour of each column, on top of ±5% of pore-sized noise.
const createSkin = (color, getShade = () => 1) => {
  const { r, g, b } = tinycolor(color).toRgb();
  const getRandom = seedrandom('skin');
  const pixels = new Uint8ClampedArray(EDGE * EDGE * 4);
  for (let index = 0; index < EDGE * EDGE; index += 1) {
    const shade = getShade(index % EDGE) * (0.95 + 0.1 * getRandom());
    pixels.set([r * shade, g * shade, b * shade, 255], index * 4);
  }
  return Skia.Image.MakeImage(
    { width: EDGE, height: EDGE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    Skia.Data.fromBytes(pixels),
    EDGE * 4,
  );
};

// CIE L* of an sRGB colour.
const getLightness = (color) => {
  const [red, green, blue] = color.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 116 * Math.cbrt(0.2126 * red + 0.7152 * green + 0.0722 * blue) - 16;
};

const listLightnesses = (image, rect = CHEEK) => listColors(image, rect).map(getLightness);

const measureTexture = (image, rect) => {
  const values = listLightnesses(image, rect);
  return Math.sqrt(mean(values.map((value) => value ** 2)) - mean(values) ** 2);
};

const applyGlam = async (photo, { lookId = 'glamColor', glamStrength = 100 } = {}) => {
  const effect = await loadTestEffect('glam', lookId, { stillSettings: { glamStrength } });
  return applyEffect(effect, photo, { faces: FACES });
};

const measureKeptTexture = async (photo, { rect, ...options } = {}) =>
  measureTexture(await applyGlam(photo, options), rect) / measureTexture(photo, rect);

beforeAll(loadSkia);

test.each(SKIN_TONES)('in colour, the lightness of %s changes by less than 2 L*', async (tone) => {
  const photo = createSkin(tone);

  const result = await applyGlam(photo);

  expect(Math.abs(mean(listLightnesses(result)) - mean(listLightnesses(photo)))).toBeLessThan(2);
});

test.each(['#F6EDE4', '#A07E56', '#292420'])(
  'skin of %s loses most of its texture',
  async (tone) => {
    expect(await measureKeptTexture(createSkin(tone))).toBeLessThan(0.4);
  },
);

test('a lower strength keeps more texture', async () => {
  expect(await measureKeptTexture(createSkin('#A07E56'), { glamStrength: 10 })).toBeGreaterThan(
    0.6,
  );
});

test.each([
  ['an eyelash', (x) => (x === 80 || x === 81 ? 0.2 : 1)],
  ['hair', (x) => (x % 3 === 0 ? 0.5 : 1)],
])('%s stays sharp', async (_, getShade) => {
  expect(await measureKeptTexture(createSkin('#A07E56', getShade))).toBeGreaterThan(0.95);
});

test('texture outside the face is kept', async () => {
  const rect = { x: 0, y: 148, width: 12, height: 12 };

  expect(await measureKeptTexture(createSkin('#A07E56'), { rect })).toBeGreaterThan(0.97);
});

test('the black-and-white look has no colour', async () => {
  const result = await applyGlam(createSkin('#A07E56'), { lookId: 'glamMono' });

  const tinted = listColors(result).filter((color) => Math.max(...color) - Math.min(...color) > 1);
  expect(tinted).toHaveLength(0);
});
