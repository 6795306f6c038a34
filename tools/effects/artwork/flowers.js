import range from 'lodash/range';
import { buildSphereGradient, fillCircle, fillPath, strokePath, transformShapes } from './shapes';

const PETAL_PATH = 'M0 0C-26-14-26-44-8-46Q0-42 8-46C26-44 26-14 0 0Z';

export const PETAL_COLORS = {
  pink: ['#FFC4D8', '#E5487F'],
  cream: ['#FFFFFF', '#F3CF9A'],
  coral: ['#FFC09B', '#EE5D4A'],
  lilac: ['#E6D2FF', '#8F62D9'],
};

export const buildFlower = (transform, colors) =>
  transformShapes(
    transform,
    fillCircle(0, 5, 40, '#00000040', { blur: 5 }),
    [1, 0.64].map((scale, ringIndex) =>
      range(6).map((index) =>
        transformShapes(
          { angle: index * 60 + ringIndex * 30, scale },
          fillPath(PETAL_PATH, colors),
          strokePath(PETAL_PATH, `${colors[1]}70`, 1.2),
        ),
      ),
    ),
    fillCircle(0, 0, 10, buildSphereGradient('#FFF0A0', '#E09A1B')),
    range(8).map((index) =>
      transformShapes({ angle: index * 45 }, fillCircle(0, -11, 2, '#FFE27A')),
    ),
  );

export const buildLeaf = (transform) =>
  transformShapes(
    transform,
    fillPath('M0 0C-22-20-18-54 0-76C18-54 22-20 0 0Z', ['#9CCB86', '#2F6F47']),
    strokePath('M0-4V-64', '#E4F5D480', 1.6),
  );
