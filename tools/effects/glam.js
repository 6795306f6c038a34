import { FilterMode } from '@shopify/react-native-skia';
import { createGradePaint } from './colorGrade';
import { createImage, drawImage, runWithDisposal } from './images';
import { drawShader } from './shaders';

export const GLAM_LOOKS = [
  {
    id: 'glamMono',
    // Weighting red, like an orange lens filter, brightens and evens skin.
    grade: {
      saturation: 0,
      contrast: 1.2,
      lift: [0.01, 0.01, 0.01],
      lumaWeights: [0.45, 0.47, 0.08],
    },
  },
  { id: 'glamColor' },
];

// The smoothing layer is a square around one face: its edge in pixels and in face artwork units.
const LAYER_EDGE = 80;
const LAYER_SPAN = 380;

/*
 * A fast guided filter. Each pixel of the small layer holds the local mean, with an alpha that
 * falls as the local contrast rises. Drawn over the photo, it evens skin and is transparent at
 * eyes, hair and outlines. Contrast is relative to brightness, so every skin tone gets the same
 * smoothing.
 */
const SMOOTHING_SHADER = `
uniform shader photo;
uniform float2 faceCenter;
uniform float2 faceAxis;
uniform float faceScale;
uniform float strength;

const int TAP_COUNT = 20;
// A rotation by the golden angle, which spreads the taps evenly over a disc.
const float2x2 TAP_ROTATION = float2x2(-0.737369, 0.67549, -0.67549, -0.737369);
const float3 LUMA = float3(0.299, 0.587, 0.114);
const float2 FACE_RADII = float2(135, 185);

half4 main(float2 point) {
  float2 spoke = float2(faceScale * (6.0 + 5.0 * strength) / sqrt(float(TAP_COUNT)), 0);
  float3 sum = float3(0);
  float minLuma = 1;
  float maxLuma = 0;
  for (int index = 0; index < TAP_COUNT; index++) {
    spoke = TAP_ROTATION * spoke;
    float3 color = photo.eval(point + spoke * sqrt(float(index) + 0.5)).rgb;
    float luma = dot(color, LUMA);
    sum += color;
    minLuma = min(minLuma, luma);
    maxLuma = max(maxLuma, luma);
  }
  float3 mean = sum / float(TAP_COUNT);
  float contrast = (maxLuma - minLuma) / (dot(mean, LUMA) + 0.15);
  float evenness = 1.0 - smoothstep(0.08 + 0.1 * strength, 0.26 + 0.14 * strength, contrast);

  float2 offset = (point - faceCenter) / faceScale;
  float2 upright = float2(dot(offset, faceAxis), dot(offset, float2(-faceAxis.y, faceAxis.x)));
  float inFace = 1.0 - smoothstep(0.75, 1.0, length(upright / FACE_RADII));

  // A fully transparent pixel loses its colour, and would darken its neighbours when scaled up.
  float alpha = max(0.95 * sqrt(strength) * evenness * inFace, 0.005);
  return half4(mean * alpha, alpha);
}`;

const drawSmoothing = (canvas, photo, { face: { anchors, scale, angle }, strength, paint }) =>
  runWithDisposal((track) => {
    const [x, y] = ['x', 'y'].map((axis) => (anchors.eyes[axis] + anchors.nose[axis]) / 2);
    const span = LAYER_SPAN * scale;
    const target = { x: x - span / 2, y: y - span / 2, width: span, height: span };
    const radians = (angle * Math.PI) / 180;
    const uniforms = [x, y, Math.cos(radians), Math.sin(radians), scale, strength];
    const layer = createImage({ width: LAYER_EDGE, height: LAYER_EDGE }, (layerCanvas) => {
      layerCanvas.scale(LAYER_EDGE / span, LAYER_EDGE / span);
      layerCanvas.translate(-target.x, -target.y);
      drawShader(layerCanvas, photo, {
        source: SMOOTHING_SHADER,
        uniforms,
        filterMode: FilterMode.Nearest,
      });
    });
    drawImage(canvas, track(layer), { target, paint });
  });

/** `strength` is from 0 to 1. A look with no `grade` keeps the photo's colours. */
export const drawGlam = (canvas, photo, { faces, grade, strength }) =>
  runWithDisposal((track) => {
    const paint = track(createGradePaint(grade));
    drawImage(canvas, photo, { paint });
    faces.forEach((face) => drawSmoothing(canvas, photo, { face, strength, paint }));
  });
