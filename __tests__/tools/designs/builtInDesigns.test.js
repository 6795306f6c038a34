import uniq from 'lodash/uniq';
import { DESIGN_CATEGORIES } from '../../../constants/designCategories';
import { DESIGN_FONTS } from '../../../constants/fonts';
import { BUILT_IN_CATALOG, getBuiltInDesign } from '../../../tools/designs/builtInDesigns';
import { DATE_FIELD, findTextLayer, TITLE_FIELD } from '../../../tools/designs/designText';
import { FAMILIES } from '../../../tools/designs/families';
import { fitText } from '../../../tools/designs/fitText';
import { getDesignDimensions } from '../../../tools/designs/geometry';

// Events store these ids. Add to the lists, but never rename or remove an item.
const FAMILY_IDS = `amalfi-lemon balloon-garland bauhaus blast-off blush-peony cap-toss casino-night
  celestial cloud-nine comic-pop confetti-pop crescent-night deco-gold desert-arch eucalyptus
  evergreen film-reel gallery-white groovy harvest haunted-night kente lantern-festival little-whale
  love-letter marigold midnight-fireworks mirror-ball neon-grid papel-picado pomegranate ribbon-bow
  signal skyline snowfall sprinkle-cake string-lights summit terrazzo tropical-luau varsity
  viewfinder wildflower woodland yearbook`.split(/\s+/);
const LAYOUT_FORMATS = {
  'strip-3': '2x6 portrait 3',
  'strip-4': '2x6 portrait 4',
  'portrait-1': '4x6 portrait 1',
  'portrait-2': '4x6 portrait 2',
  'portrait-4': '4x6 portrait 4',
  'landscape-1': '4x6 landscape 1',
  'landscape-3': '4x6 landscape 3',
  'collage-3': '4x6 landscape 3',
  'square-1': 'square portrait 1',
  'story-1': 'story portrait 1',
};
const LONG_NAME =
  'The Wedding of Alexandria Montgomery and Christopher Featherstonehaugh in Sintra';

const DESIGNS = BUILT_IN_CATALOG.map(({ id }) => getBuiltInDesign(id));

const listFailingIds = (isValid) =>
  DESIGNS.filter((design) => !isValid(design)).map(({ id }) => id);

const listLayers = (design, ...types) => design.layers.filter(({ type }) => types.includes(type));

const getMarkup = (design) =>
  listLayers(design, 'artwork')
    .map(({ svg }) => svg)
    .join('');

const getEdges = ({ x, y, w, h, rotation = 0 }) => {
  const sine = Math.abs(Math.sin((rotation * Math.PI) / 180));
  const [overhangX, overhangY] = [(h * sine) / 2, (w * sine) / 2];
  return {
    left: x - overhangX,
    right: x + w + overhangX,
    top: y - overhangY,
    bottom: y + h + overhangY,
  };
};

const areOverlapping = (...layers) => {
  const [first, second] = layers.map(getEdges);
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > 0.5 &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 0.5
  );
};

test('each built-in id keeps its size, orientation and photo count', () => {
  const expected = FAMILY_IDS.flatMap((familyId) =>
    Object.entries(LAYOUT_FORMATS).map(([id, format]) => `builtin:${familyId}:${id} ${format}`),
  );

  const actual = DESIGNS.map((design) =>
    [design.id, design.size, design.orientation, listLayers(design, 'photo').length].join(' '),
  );

  expect(actual.sort()).toEqual(expected.sort());
});

test('an unknown id is not a built-in design', () => {
  expect(getBuiltInDesign('builtin:eucalyptus:strip-9')).toBeUndefined();
});

test.each(Object.keys(DESIGN_CATEGORIES))('%s has at least three families', (category) => {
  expect(FAMILIES.filter((family) => family.category === category).length).toBeGreaterThan(2);
});

test('each family features one layout', () => {
  expect(DESIGNS.filter(({ isFeatured }) => isFeatured)).toHaveLength(FAMILY_IDS.length);
});

test('each family has its own pair of fonts', () => {
  const pairs = FAMILIES.map(({ title, date }) => `${title.font} ${date.font}`);

  expect(pairs).toEqual(uniq(pairs));
});

test('text uses only fonts that ship with the app', () => {
  expect(
    listFailingIds((design) => listLayers(design, 'text').every(({ font }) => DESIGN_FONTS[font])),
  ).toEqual([]);
});

test('text, logos and photos stay 40 pixels inside each edge', () => {
  const failingIds = listFailingIds((design) => {
    const { width, height } = getDesignDimensions(design);
    return listLayers(design, 'text', 'logo', 'photo')
      .map(getEdges)
      .every(
        ({ left, top, right, bottom }) => Math.min(left, top, width - right, height - bottom) >= 40,
      );
  });

  expect(failingIds).toEqual([]);
});

test('text and logos are clear of the photos and of each other', () => {
  const failingIds = listFailingIds((design) =>
    listLayers(design, 'text', 'logo').every((layer) =>
      listLayers(design, 'text', 'logo', 'photo').every(
        (other) => other === layer || !areOverlapping(layer, other),
      ),
    ),
  );

  expect(failingIds).toEqual([]);
});

// At 300 pixels to the inch, a point is 4.17 pixels.
test.each([
  ['an 80-character title', 7, TITLE_FIELD, LONG_NAME],
  ['the longest date', 5.5, DATE_FIELD, '24 de septiembre de 2027'],
])('%s prints at %d points or more', (_, points, field, text) => {
  expect(
    listFailingIds(
      (design) => fitText(text, findTextLayer(design, field)).fontSize >= points * 4.17,
    ),
  ).toEqual([]);
});

test('artwork uses only SVG elements that iOS and Android both draw', () => {
  const tagNames = uniq(DESIGNS.flatMap((design) => getMarkup(design).match(/(?<=<)\w+/g)));

  expect(tagNames.sort()).toEqual([
    'defs',
    'g',
    'linearGradient',
    'path',
    'radialGradient',
    'stop',
  ]);
});

test('artwork has no missing number and no unreadable path', () => {
  expect(
    listFailingIds((design) => !/NaN|undefined|Infinity| d=""/.test(getMarkup(design))),
  ).toEqual([]);
});

test('a design has at most 64 paths', () => {
  expect(listFailingIds((design) => getMarkup(design).match(/<path/g).length <= 64)).toEqual([]);
});

test('the layers of a design take at most 32 kB', () => {
  expect(listFailingIds(({ layers }) => JSON.stringify(layers).length <= 32000)).toEqual([]);
});
