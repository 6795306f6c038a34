import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { buildDesign } from '../../test/designFactories';
import { buildEvent } from '../../test/factories';
import { fillField, openTab, pressButton, pressByRole, renderApp } from '../../test/renderApp';

const renderGallery = async (records) => {
  const app = await renderApp({ records });
  await openTab('Designs');
  return app;
};

const searchDesigns = async (text) => {
  await pressButton('Search');
  await fillField('Search designs', text);
};

const listTileLabels = () =>
  screen.getAllByLabelText(/ · \d photo/).map(({ props }) => props.accessibilityLabel);

test('a size and a category narrow the gallery together', async () => {
  await renderGallery();

  await pressByRole('radio', 'Story');
  await pressByRole('tab', 'Baby');

  expect(listTileLabels()).toEqual([
    'Cloud Nine, Story · 1 photo, Story',
    'Woodland, Story · 1 photo, Story',
    'Little Whale, Story · 1 photo, Story',
  ]);
});

test('Mine lists only the owner’s designs', async () => {
  await renderGallery({ design: [buildDesign({ name: 'Harbor Hall House Style' })] });

  await pressByRole('tab', 'Mine');

  expect(listTileLabels()).toEqual(['Harbor Hall House Style, 4×6 · 1 photo']);
});

test('an empty Mine offers the ways to make a design', async () => {
  await renderGallery();
  await pressByRole('tab', 'Mine');

  await pressButton('Create a design');

  expect(screen.getByText('Import artwork')).toBeVisible();
});

test('a search lists the owner’s designs before the built-in ones', async () => {
  await renderGallery({ design: [buildDesign({ name: 'Halloween at the Pier' })] });

  await searchDesigns('halloween');

  expect(listTileLabels().slice(0, 2)).toEqual([
    'Halloween at the Pier, 4×6 · 1 photo',
    'Haunted Night, 4×6 · 1 photo, Portrait',
  ]);
});

test('a search without results says so', async () => {
  await renderGallery();

  await searchDesigns('zebra');

  expect(screen.getByText('No designs match')).toBeVisible();
});

test('the layout chosen in the preview starts a new event', async () => {
  const { server } = await renderGallery();
  await pressButton(/^Deco Gold/);
  await pressByRole('radio', 'Collage, 4×6 · 3 photos');
  await fillField('Try a name', 'Spring Ball');

  await pressButton('Use for an event');
  await pressButton('New event');
  await pressButton('Save event');

  expect(server.listRecords('event')).toMatchObject([
    { name: 'Spring Ball', designId: 'builtin:deco-gold:collage-3', printSize: '4x6' },
  ]);
});

test('an existing event takes the design and its print size', async () => {
  const { server } = await renderGallery({ event: [buildEvent({ printSize: '2x6' })] });
  await pressButton(/^Desert Arch/);
  await pressButton('Use for an event');

  await pressButton(/Changes prints to 4×6/);

  expect(server.listRecords('event')).toMatchObject([
    { designId: 'builtin:desert-arch:portrait-1', printSize: '4x6', accentColor: '#A9532F' },
  ]);
});

test('upcoming events beyond the first ten appear on request', async () => {
  const events = range(11, 22).map((day) =>
    buildEvent({ name: `Party ${day}`, date: `2027-07-${day}` }),
  );
  await renderGallery({ event: events });
  await pressButton(/^Desert Arch/);
  await pressButton('Use for an event');
  expect(screen.queryByText('Party 21')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('Party 21')).toBeVisible();
});

test('the preview of an owner’s design counts the events that use it', async () => {
  const design = buildDesign({ name: 'Harbor Hall House Style' });
  const events = [buildEvent({ designId: design.id, printSize: '4x6' }), buildEvent()];
  await renderGallery({ design: [design], event: events });
  await pressByRole('tab', 'Mine');

  await pressButton(/^Harbor Hall/);

  expect(screen.getByText('Used by 1 event')).toBeVisible();
});

test('an owner’s design can be deleted from its preview', async () => {
  const { server } = await renderGallery({
    design: [buildDesign({ name: 'Harbor Hall House Style' })],
  });
  await pressByRole('tab', 'Mine');
  await pressButton(/^Harbor Hall/);

  await pressButton('Delete');
  await pressButton('Delete design');

  expect(server.listRecords('design')).toEqual([]);
});
