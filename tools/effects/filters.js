import memoize from 'lodash/memoize';
import { drawFaceParts, drawShapes } from './artwork/drawShapes';
import { scatterItems } from './artwork/shapes';
import { createGradePaint } from './colorGrade';
import { getDistance } from './faceModel';
import { drawImage, getBounds, runWithDisposal } from './images';

// The width of a sprite and of a preset's lighting, in artwork units.
const ARTWORK_EDGE = 100;
// In face artwork units, around the eyes.
const FACE_CLEARANCE = 170;
const GOLDEN_RATIO = 0.618034;

// Stepping by the golden ratio spreads the particles evenly, with no clumps.
const listParticles = memoize(({ sprites, count, sizeRange, speed, spin = 20 }) =>
  scatterItems('particles', count, (getRandom, index) => ({
    sprite: sprites[index % sprites.length],
    column: (index * GOLDEN_RATIO + getRandom(0, 0.08)) % 1,
    row: index / count,
    size: getRandom(...sizeRange) / 100,
    angle: getRandom(-spin, spin),
    speed: speed * getRandom(0.7, 1.3),
  })),
);

const drawParticles = (canvas, particles, { width, height, faces, timeS }) => {
  for (const { sprite, column, row, size, angle, speed } of listParticles(particles)) {
    const travel = row + speed * timeS;
    const point = { x: column * width, y: (travel - Math.floor(travel)) * height };
    const diameter = size * Math.sqrt(width * height);
    const coversFace = faces.some(
      ({ anchors, scale }) =>
        getDistance(point, anchors.eyes) < FACE_CLEARANCE * scale + diameter / 2,
    );
    if (!coversFace) {
      drawShapes(canvas, sprite, { ...point, angle, scale: diameter / ARTWORK_EDGE });
    }
  }
};

/** Draws `photo` through one of FILTER_PRESETS. `timeS` moves its particles. */
export const drawFilter = (canvas, photo, { preset, faces, timeS }) => {
  const { grade, buildLighting, particles, parts = {} } = preset;
  const { width, height } = getBounds(photo);
  runWithDisposal((track) => drawImage(canvas, photo, { paint: track(createGradePaint(grade)) }));
  if (buildLighting) {
    drawShapes(canvas, buildLighting, { scale: height / ARTWORK_EDGE, scaleX: width / height });
  }
  drawParticles(canvas, particles, { width, height, faces, timeS });
  drawFaceParts(canvas, parts, faces);
};
