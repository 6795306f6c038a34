import range from 'lodash/range';
import seedrandom from 'seedrandom';

/*
 * Artwork is a nested list of plain objects, which drawShapes.js paints. A `color` is #RRGGBB or
 * #RRGGBBAA, a list of them for a top-to-bottom gradient, or `{colors, from, to}` or
 * `{colors, center, radius}` in fractions of the shape's bounds. A `style` has `opacity`, `blur`
 * and `blendMode`.
 */

// Each is about 100 units wide, centred on the origin.
export const HEART_PATH =
  'M0 46C-22 28-52 6-52-18C-52-46-14-52 0-24C14-52 52-46 52-18C52 6 22 28 0 46Z';
const SPARKLE_PATH = 'M0-50Q5-5 50 0Q5 5 0 50Q-5 5-50 0Q-5-5 0-50Z';

export const GOLD = {
  colors: ['#FFF1B8', '#E9BC4B', '#B9821F', '#F3D477'],
  from: [0.2, 0],
  to: [0.8, 1],
};

export const fillPath = (path, color, style) => ({ path, color, ...style });

export const strokePath = (path, color, strokeWidth, style) => ({
  path,
  color,
  strokeWidth,
  ...style,
});

export const buildEllipsePath = (x, y, radiusX, radiusY = radiusX) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0` +
  `a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0Z`;

export const buildStarPath = (radius, innerRadius, pointCount = 5) => {
  const corners = range(2 * pointCount).map((index) => {
    const angle = (index * Math.PI) / pointCount;
    const distance = index % 2 ? innerRadius : radius;
    return `${(distance * Math.sin(angle)).toFixed(1)} ${(-distance * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
};

export const buildHorizontalGradient = (...colors) => ({ colors, from: [0, 0], to: [1, 0] });

/** A gradient that makes a round shape look lit from the upper left. */
export const buildSphereGradient = (...colors) => ({ colors, center: [0.35, 0.3], radius: 0.75 });

export const fillEllipse = (x, y, radiusX, radiusY, color, style) =>
  fillPath(buildEllipsePath(x, y, radiusX, radiusY), color, style);

export const fillCircle = (x, y, radius, color, style) =>
  fillEllipse(x, y, radius, radius, color, style);

export const fillRect = (x, y, width, height, color, style) =>
  fillPath(`M${x} ${y}h${width}v${height}h${-width}Z`, color, style);

/** A circle of `color` (#RRGGBB) that fades to transparent at its edge. */
export const fillGlow = (x, y, radius, color, style) =>
  fillCircle(
    x,
    y,
    radius,
    { colors: [color, `${color}88`, `${color}2A`, `${color}00`], center: [0.5, 0.5], radius: 0.5 },
    style,
  );

/** `transform` has any of `x`, `y`, `angle` (degrees), `scale` and `scaleX`. */
export const transformShapes = (transform, ...shapes) => ({ transform, shapes });

export const clipShapes = (clipPath, ...shapes) => ({ clipPath, shapes });

/** Returns `shapes` and their reflection across x = 0. */
export const mirrorShapes = (...shapes) => [transformShapes({ scaleX: -1 }, shapes), shapes];

export const fillShadow = (path) =>
  transformShapes({ y: 7 }, fillPath(path, '#00000050', { blur: 6 }));

/** Calls `build(getRandom, index)` `count` times. `getRandom(min, max)` depends only on `seed`. */
export const scatterItems = (seed, count, build) => {
  const generator = seedrandom(seed);
  const getRandom = (min, max) => Math.round((min + generator() * (max - min)) * 1000) / 1000;
  return range(count).map((index) => build(getRandom, index));
};

export const buildSparkle = (color) => [
  fillGlow(0, 0, 46, color, { opacity: 0.8 }),
  transformShapes({ angle: 45, scale: 0.45 }, fillPath(SPARKLE_PATH, color)),
  fillPath(SPARKLE_PATH, '#FFFFFF'),
];
