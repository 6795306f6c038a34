import {
  createLinearGradient,
  drawAt,
  drawAtEach,
  drawSymmetric,
  fillPath,
  strokePath,
} from '../../../../tools/designs/artwork/drawing';
import { buildMarkup } from '../../../../tools/designs/artwork/markup';

const TRIANGLE = 'M0 0L10 5L5 10z';
const RED_TRIANGLE = fillPath(TRIANGLE, '#FF0000');

const listPaths = (passes) => buildMarkup(passes).match(/<path.*?>/g);

test('shapes of one style in a pass become one path', () => {
  const poses = [
    [100, 200],
    [300, 400, 2, 90],
  ];

  expect(listPaths([drawAtEach(poses, RED_TRIANGLE)])).toEqual([
    '<path fill="#FF0000" d="M100 200l10 5-5 5zM300 400l-10 20-10-10z"/>',
  ]);
});

test('shapes of different passes stay separate', () => {
  expect(listPaths([RED_TRIANGLE, RED_TRIANGLE])).toHaveLength(2);
});

test('a shape is not merged with its mirror image, whose winding would cut a hole', () => {
  expect(listPaths([drawSymmetric(RED_TRIANGLE)])).toHaveLength(2);
});

test('a stroke’s width and dashes scale with its shape', () => {
  const [path] = listPaths([drawAt([0, 0, 2], strokePath(TRIANGLE, '#000000', 3, [4, 6]))]);

  expect(path).toContain('stroke-width="6" stroke-dasharray="8 12"');
});

test('the alpha of a colour becomes an opacity', () => {
  expect(buildMarkup([fillPath(TRIANGLE, '#FF000080')])).toContain(
    'fill="#FF0000" fill-opacity="0.5"',
  );
});

test('a gradient that is used twice is defined once', () => {
  const shape = fillPath(TRIANGLE, createLinearGradient(['#000000', '#FFFFFF']));

  expect(buildMarkup([shape, shape]).match(/<linearGradient/g)).toHaveLength(1);
});

test('unreadable path data is an error that names it', () => {
  expect(() => buildMarkup([strokePath('M0 0LNaN 4', '#000000', 1)])).toThrow('M0 0LNaN 4');
});
