// SVG path data. The constants are about 100 units across and centred on the origin.
import times from 'lodash/times';

export const SPARKLE = 'M0-50Q6-6 42 0Q6 6 0 50Q-6 6-42 0Q-6-6 0-50z';
export const HEART = 'M0 44C-78-8-38-68 0-24C38-68 78-8 0 44z';
export const CRESCENT = 'M14-48A50 50 0 1 0 46 20A40 40 0 0 1 14-48z';
export const CLOUD =
  'M-40 20C-62 20-62-8-40-8C-40-26-20-30-12-20C-2-42 32-36 30-10C58-16 62 20 38 20z';

export const traceEllipse = (x, y, radiusX, radiusY = radiusX) => {
  // SVG enlarges radii that are too small, so each half stays exact after rounding.
  const halfArc = `a${radiusX * 0.9} ${radiusY * 0.9} 0 0 1`;
  return `M${x - radiusX} ${y}${halfArc} ${2 * radiusX} 0${halfArc} ${-2 * radiusX} 0z`;
};

export const traceBox = ({ x, y, w, h }, topRadius = 0, bottomRadius = topRadius) => {
  const traceCorner = (radius, signX, signY) =>
    radius ? `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}` : '';
  return [
    `M${x + topRadius} ${y}H${x + w - topRadius}${traceCorner(topRadius, 1, 1)}`,
    `V${y + h - bottomRadius}${traceCorner(bottomRadius, -1, 1)}`,
    `H${x + bottomRadius}${traceCorner(bottomRadius, -1, -1)}`,
    topRadius ? `V${y + topRadius}${traceCorner(topRadius, 1, -1)}z` : 'z',
  ].join('');
};

/** A rectangle that is `inset` from each edge of the frame. */
export const traceBorder = ({ width, height }, inset, cornerRadius) =>
  traceBox({ x: inset, y: inset, w: width - 2 * inset, h: height - 2 * inset }, cornerRadius);

export const tracePolygon = (points) => `M${points.join('L')}z`;

/** `angle` is in degrees, clockwise from straight up. */
export const getPolarPoint = (radius, angle) => [
  radius * Math.sin((angle * Math.PI) / 180),
  -radius * Math.cos((angle * Math.PI) / 180),
];

export const traceStar = (pointCount, outerRadius, innerRadius) =>
  tracePolygon(
    times(2 * pointCount, (index) =>
      getPolarPoint(index % 2 ? innerRadius : outerRadius, (index * 180) / pointCount),
    ),
  );

export const STAR = traceStar(5, 50, 22);

export const traceRepeated = (count, tracePart) => times(count, tracePart).join('');

/** A wavy line across the frame. */
export const traceWave = ({ width }, { y, amplitude, wavelength, shift = 0 }) =>
  `M${-shift} ${y}q${wavelength / 4} ${-2 * amplitude} ${wavelength / 2} 0` +
  `t${wavelength / 2} 0`.repeat(Math.ceil((2 * (width + shift)) / wavelength));

/** The area between a wavy line and the frame's bottom edge. */
export const traceGround = (frame, wave) => `${traceWave(frame, wave)}V${frame.height}H0z`;

/** A row of `count` curves across the frame, each hanging `depth` below `y`. */
export const traceSwags = ({ width }, { y, depth, count }) =>
  `M0 ${y}${`q${width / count / 2} ${2 * depth} ${width / count} 0`.repeat(count)}`;

export const traceGrid = ({ width, height }, spacing) =>
  traceRepeated(Math.ceil(width / spacing), (index) => `M${index * spacing} 0v${height}`) +
  traceRepeated(Math.ceil(height / spacing), (index) => `M0 ${index * spacing}h${width}`);
