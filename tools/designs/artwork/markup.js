import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';
import svgpath from 'svgpath';
import { listShapes } from './drawing';

// Renderers differ on whether a dash of zero length has round caps.
const MIN_DASH_LENGTH = 0.01;

const roundTo = (value, precision) => Number(value.toFixed(precision));

const getDeterminant = ([a, b, c, d]) => a * d - b * c;

const parsePathOnce = memoize((path) => {
  const parsedPath = svgpath(path);
  if (parsedPath.err) {
    throw new Error(`Invalid path="${path}": ${parsedPath.err}`);
  }
  return parsedPath.rel();
});

// The methods of a parsed path change it, so each caller gets a copy.
const parsePath = (path) => svgpath.from(parsePathOnce(path));

const isClockwise = memoize((path) => {
  let area = 0;
  let previous;
  let first;
  const addPoint = (point) => {
    area += previous ? previous[0] * point[1] - point[0] * previous[1] : 0;
    first ??= point;
    previous = point;
  };
  // The rotation turns H and V commands into points, and keeps the sign of the area.
  parsePath(path)
    .abs()
    .unarc()
    .rotate(45)
    .iterate(([, ...values]) => {
      for (let index = 0; index < values.length - 1; index += 2) {
        addPoint(values.slice(index, index + 2));
      }
    });
  addPoint(first);
  return area > 0;
});

// Overlapping subpaths of opposite winding would cancel each other and leave a hole.
const getWinding = ({ path, matrix, strokeWidth }) =>
  strokeWidth ? 'none' : isClockwise(path) === getDeterminant(matrix) > 0;

const getGradientId = ({ colors, direction = [] }) =>
  `g${[...colors, ...direction].join('').replace(/\W/g, '')}`;

const formatColor = (color, colorAttribute, opacityAttribute) => {
  const alpha = color.slice(7);
  const opacity = alpha && ` ${opacityAttribute}="${roundTo(parseInt(alpha, 16) / 255, 2)}"`;
  return `${colorAttribute}="${color.slice(0, 7)}"${opacity}`;
};

const formatPaint = ({ paint, strokeWidth }) => {
  const attribute = strokeWidth ? 'stroke' : 'fill';
  return paint.colors
    ? `${attribute}="url(#${getGradientId(paint)})"`
    : formatColor(paint, attribute, `${attribute}-opacity`);
};

const formatGradient = (gradient) => {
  const { colors, direction } = gradient;
  const stops = colors
    .map((color, index) => {
      const offset = roundTo(index / (colors.length - 1), 2);
      return `<stop offset="${offset}" ${formatColor(color, 'stop-color', 'stop-opacity')}/>`;
    })
    .join('');
  const id = getGradientId(gradient);
  return direction
    ? `<linearGradient id="${id}" x2="${direction[0]}" y2="${direction[1]}">${stops}</linearGradient>`
    : `<radialGradient id="${id}">${stops}</radialGradient>`;
};

const formatStyle = (shape) => {
  const { matrix, strokeWidth, dashes } = shape;
  if (!strokeWidth) {
    return formatPaint(shape);
  }
  const scale = Math.sqrt(Math.abs(getDeterminant(matrix)));
  const dashArray = dashes?.map((length) => Math.max(MIN_DASH_LENGTH, roundTo(length * scale, 1)));
  return [
    formatPaint(shape),
    ` stroke-width="${Math.max(1, Math.round(strokeWidth * scale))}"`,
    dashArray ? ` stroke-dasharray="${dashArray.join(' ')}"` : '',
  ].join('');
};

const formatPathData = ({ path, matrix }) => parsePath(path).matrix(matrix).round(0).toString();

const formatPass = (shapes) =>
  Object.entries(groupBy(Object.values(groupBy(shapes, formatPaint)).flat(), formatStyle)).flatMap(
    ([style, styleShapes]) =>
      Object.values(groupBy(styleShapes, getWinding)).map(
        (mergedShapes) => `<path ${style} d="${mergedShapes.map(formatPathData).join('')}"/>`,
      ),
  );

/**
 * Returns SVG markup that paints each drawing of `passes` over the one before it.
 * Every SVG node is a native view, so the shapes of one pass that share a style become one path,
 * at the depth where their paint first appears.
 */
export const buildMarkup = (passes) => {
  const shapesByPass = passes.map(listShapes);
  const paints = shapesByPass.flat().map(({ paint }) => paint);
  const gradients = uniqBy(
    paints.filter(({ colors }) => colors),
    getGradientId,
  );
  const definitions = gradients.map(formatGradient).join('');
  const paths = shapesByPass.flatMap(formatPass).join('');
  return `${definitions && `<defs>${definitions}</defs>`}<g fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</g>`;
};
