import uniq from 'lodash/uniq';
import { listFamilyEntries, searchCatalog } from '../../../tools/designs/designCatalog';

const listNames = (query) => uniq(searchCatalog(query).map(({ name }) => name));

test.each([
  ['the start of a name', 'eucal', ['Eucalyptus']],
  ['a keyword', 'Halloween', ['Haunted Night']],
  ['a keyword without its accent', 'quinceanera', ['Papel Picado']],
  ['a category and a keyword', 'nightlife retro', ['Neon Grid']],
  ['an unknown word', 'zebra', []],
  ['pattern characters', '.*(', []],
])('a search for %s', (_, search, expectedNames) => {
  expect(listNames({ search })).toEqual(expectedNames);
});

test.each(['kente 2x6', 'kente 2×6', 'kente strip'])('"%s" finds the two strips', (search) => {
  expect(searchCatalog({ search }).map(({ layoutId }) => layoutId)).toEqual(['strip-3', 'strip-4']);
});

test('a category lists one design of each family before any second one', () => {
  const entries = searchCatalog({ where: { category: 'baby', size: '2x6' } });

  expect(entries.map(({ name }) => name)).toEqual([
    'Cloud Nine',
    'Woodland',
    'Little Whale',
    'Cloud Nine',
    'Woodland',
    'Little Whale',
  ]);
});

test('a family is shown by its featured layout', () => {
  expect(searchCatalog({ search: 'neon', isOnePerFamily: true })).toMatchObject([
    { id: 'builtin:neon-grid:landscape-3' },
  ]);
});

test('a family whose featured layout is filtered out is shown by another', () => {
  expect(
    searchCatalog({ search: 'neon', where: { size: 'story' }, isOnePerFamily: true }),
  ).toMatchObject([{ id: 'builtin:neon-grid:story-1' }]);
});

test('an owner’s design has no family', () => {
  expect(listFamilyEntries({ id: 'own-design' })).toEqual([]);
});
