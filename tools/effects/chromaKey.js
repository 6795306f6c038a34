import tinycolor from 'tinycolor2';
import { drawImage, renderPixels } from './images';
import { findKeyColor, KEY_SAMPLE_SIZE } from './keyColor';
import { drawShader } from './shaders';

// Keeps sensor noise in near-black pixels from reading as a saturated colour.
const BLACK_OFFSET = 0.15;
// Alpha falls from 1 to 0 as `match` rises from 0.25 to 1.
const EDGE_SLOPE = 4 / 3;

/*
 * `projection` gives a colour's distances inside the two sides of a 90° wedge of hues around the
 * key, and its brightness. Dividing by brightness makes shadows and creases match the key. Spill
 * removal limits `keyChannel` to the larger of the other two channels.
 */
const buildKeyShader = (keyChannel, otherChannel) => `
uniform shader photo;
uniform float3x3 projection;

half4 main(float2 point) {
  half4 color = photo.eval(point);
  float3 projected = color.rgb * projection;
  float match = min(projected.x, projected.y) / (projected.z + ${BLACK_OFFSET});
  color.${keyChannel} = min(color.${keyChannel}, max(color.r, color.${otherChannel}));
  return color * saturate((1.0 - match) * ${EDGE_SLOPE});
}`;

const GREEN_KEY_SHADER = buildKeyShader('g', 'b');
const BLUE_KEY_SHADER = buildKeyShader('b', 'g');

// A colour of the key's hue is fully transparent from `minSaturation` times the key's saturation.
const buildProjection = ({ r, g, b }, minSaturation) => {
  const sum = r + g + b;
  const chroma = [r, g, b].map((value) => (value - sum / 3) / (sum + BLACK_OFFSET * 255));
  const squaredLength = Math.max(Math.hypot(...chroma) ** 2, 1e-4);
  const alongAxis = chroma.map((value) => value / squaredLength / minSaturation);
  const [x, y, z] = alongAxis;
  // The cross product with the grey axis is the perpendicular direction in the chroma plane.
  const acrossAxis = [y - z, z - x, x - y].map((value) => value / Math.sqrt(3));
  const getSideAxis = (sign) => alongAxis.map((value, index) => value + sign * acrossAxis[index]);
  return [...getSideAxis(1), ...getSideAxis(-1), 1, 1, 1];
};

export const sampleKeyColor = (photo) =>
  findKeyColor(
    renderPixels(KEY_SAMPLE_SIZE, (canvas) =>
      drawImage(canvas, photo, { target: { x: 0, y: 0, ...KEY_SAMPLE_SIZE } }),
    ),
  );

/** Draws `photo` with `keyColor` transparent. A higher `strength` (0 to 1) removes more. */
export const drawKeyed = (canvas, photo, { keyColor, strength }) => {
  const key = tinycolor(keyColor).toRgb();
  const source = key.g > key.b ? GREEN_KEY_SHADER : BLUE_KEY_SHADER;
  drawShader(canvas, photo, { source, uniforms: buildProjection(key, 0.85 - 0.5 * strength) });
};
