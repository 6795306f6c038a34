import tinycolor from 'tinycolor2';
import { drawImage, renderPixels } from './images';
import { findKeyColor, KEY_SAMPLE_SIZE } from './keyColor';
import { drawShader } from './shaders';

// Keeps sensor noise in near-black pixels from reading as a saturated colour.
const BLACK_OFFSET = 0.15;
// The part of the range from grey to `transparentMatch` in which alpha falls from 1 to 0.
const SOFT_EDGE_FRACTION = 0.75;

/*
 * Chroma is divided by brightness, so shadows and creases match the key. `match` is 1 at the key
 * colour, 0 at grey and negative at hues more than 45° away. Spill removal limits the key's
 * channel to the larger of the other two.
 */
const KEY_SHADER = `
uniform shader photo;
uniform float3 alongAxis;
uniform float3 acrossAxis;
uniform float3 otherChannels;
uniform float transparentMatch;

half4 main(float2 point) {
  float3 color = photo.eval(point).rgb;
  float along = dot(color, alongAxis);
  float across = abs(dot(color, acrossAxis));
  float match = (along - across) / (color.r + color.g + color.b + ${BLACK_OFFSET});
  float alpha = saturate((1.0 - match / transparentMatch) / ${SOFT_EDGE_FRACTION});
  float3 others = color * otherChannels;
  return half4(min(color, max(max(others.r, others.g), others.b)), 1) * alpha;
}`;

const buildKeyUniforms = (keyColor) => {
  const { r, g, b } = tinycolor(keyColor).toRgb();
  const sum = r + g + b;
  const chroma = [r, g, b].map((value) => (value - sum / 3) / (sum + BLACK_OFFSET * 255));
  const squaredLength = Math.max(Math.hypot(...chroma) ** 2, 1e-4);
  const [x, y, z] = chroma.map((value) => value / squaredLength);
  // The cross product with the grey axis is the perpendicular direction in the chroma plane.
  const acrossAxis = [y - z, z - x, x - y].map((value) => value / Math.sqrt(3));
  return [x, y, z, ...acrossAxis, ...(g > b ? [1, 0, 1] : [1, 1, 0])];
};

export const sampleKeyColor = (photo) =>
  findKeyColor(
    renderPixels(KEY_SAMPLE_SIZE, (canvas) =>
      drawImage(canvas, photo, { target: { x: 0, y: 0, ...KEY_SAMPLE_SIZE } }),
    ),
  );

/** Draws `photo` with `keyColor` transparent. A higher `strength` (0 to 1) removes more. */
export const drawKeyed = (canvas, photo, { keyColor, strength }) => {
  const transparentMatch = 0.85 - 0.5 * strength;
  drawShader(canvas, photo, KEY_SHADER, [
    ...buildKeyUniforms(keyColor),
    transparentMatch,
  ]);
};
