// A drawing is a shape, or a nested array of drawings in which falsy items are ignored.
// A pose is `[x, y, scale = 1, angle = 0]`, with the angle in clockwise degrees.
// A paint is a colour, optionally with alpha (#RRGGBBAA), or a gradient.
import compact from 'lodash/compact';
import flattenDeep from 'lodash/flattenDeep';
import times from 'lodash/times';
import { traceBox, traceEllipse } from './paths';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

export const listShapes = (drawing) => compact(flattenDeep([drawing]));

export const getCyclicItem = (items, index) => items[index % items.length];

/** `direction` is `[x2, y2]`, as fractions of the bounds of the shapes that use the gradient. */
export const createLinearGradient = (colors, direction = [0, 1]) => ({ colors, direction });

const createRadialGradient = (colors) => ({ colors });

export const GOLD_FOIL = createLinearGradient(
  ['#C79A3E', '#F6E2A0', '#CFA348', '#F3DC94', '#BE9035'],
  [1, 1],
);

export const fillPath = (path, paint) => ({ path, paint, matrix: IDENTITY_MATRIX });

export const strokePath = (path, paint, strokeWidth, dashes) => ({
  ...fillPath(path, paint),
  strokeWidth,
  dashes,
});

/** Draws dots along `path` as one dashed stroke, which is far smaller than separate circles. */
export const strokeDots = (path, paint, diameter, spacing) =>
  strokePath(path, paint, diameter, [0, spacing]);

export const fillEllipse = (x, y, radiusX, radiusY, paint) =>
  fillPath(traceEllipse(x, y, radiusX, radiusY), paint);

export const fillCircle = (x, y, radius, paint) => fillEllipse(x, y, radius, radius, paint);

export const strokeCircle = (x, y, radius, ...stroke) =>
  strokePath(traceEllipse(x, y, radius), ...stroke);

export const fillRectangle = (x, y, w, h, paint, cornerRadius) =>
  fillPath(traceBox({ x, y, w, h }, cornerRadius), paint);

export const fillCanvas = ({ width, height }, colors, direction) =>
  fillRectangle(0, 0, width, height, createLinearGradient(colors, direction));

/** `color` is #RRGGBBAA at the centre, and fades out at `radius`. Give each glow its own pass. */
export const drawGlow = (x, y, radius, color) =>
  fillCircle(x, y, radius, createRadialGradient([color, `${color.slice(0, 7)}00`]));

const applyMatrix = ([a, b, c, d, e, f], drawing) =>
  listShapes(drawing).map((shape) => {
    const [g, h, i, j, k, l] = shape.matrix;
    return {
      ...shape,
      matrix: [
        a * g + c * h,
        b * g + d * h,
        a * i + c * j,
        b * i + d * j,
        a * k + c * l + e,
        b * k + d * l + f,
      ],
    };
  });

export const drawAt = ([x, y, scale = 1, angle = 0], drawing) => {
  const cosine = scale * Math.cos((angle * Math.PI) / 180);
  const sine = scale * Math.sin((angle * Math.PI) / 180);
  return applyMatrix([cosine, sine, -sine, cosine, x, y], drawing);
};

export const drawAtEach = (poses, drawing) => poses.map((pose) => drawAt(pose, drawing));

/** Draws the next of `drawings` at each pose, starting again after the last. */
export const drawAlternating = (poses, drawings) =>
  poses.map((pose, index) => drawAt(pose, getCyclicItem(drawings, index)));

export const drawMirrored = (drawing, axisX = 0) =>
  applyMatrix([-1, 0, 0, 1, 2 * axisX, 0], drawing);

export const drawSymmetric = (drawing, axisX) => [drawing, drawMirrored(drawing, axisX)];

export const drawRadial = (count, drawing, startAngle = 0) =>
  times(count, (index) => drawAt([0, 0, 1, startAngle + (index * 360) / count], drawing));
