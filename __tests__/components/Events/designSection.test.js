import { screen } from '@testing-library/react-native';
import { buildDesign } from '../../../test/designFactories';
import { buildEvent } from '../../../test/factories';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const STORY_ID = 'builtin:celestial:story-1';

const renderSection = async ({ designs = [], ...fields } = {}) => {
  const { server } = await renderApp({ records: { design: designs, event: [buildEvent(fields)] } });
  await pressButton(/Ava & Noah/);
  await pressButton('Edit event');
  await pressButton(/^Design/);

  const saveEvent = async () => {
    await pressButton('Done');
    await pressButton('Save event');
    return server.listRecords('event')[0];
  };
  return { saveEvent };
};

test('the picker offers only designs of the print size', async () => {
  await renderSection({ printSize: '2x6' });

  await pressButton('Change design');

  expect(screen.getByLabelText('Deco Gold, 2×6 · 3 photos, Strip')).toBeVisible();
  expect(screen.queryByLabelText(/(4×6|Square|Story) · \d photo/)).toBeNull();
});

test('the picker shows each family in the event’s layout', async () => {
  await renderSection({ printSize: '4x6', designId: 'builtin:desert-arch:collage-3' });

  await pressButton('Change design');

  expect(screen.getByLabelText('Deco Gold, 4×6 · 3 photos, Collage')).toBeVisible();
  expect(screen.getByLabelText('Desert Arch, 4×6 · 3 photos, Collage, selected')).toBeVisible();
});

test('the picker hides an owner’s design of another size', async () => {
  await renderSection({
    printSize: '2x6',
    designs: [buildDesign({ name: 'Harbor Hall', size: '4x6', accentColor: '#12355B' })],
  });
  await pressButton('Change design');

  await pressByRole('tab', 'Mine');

  expect(screen.getByText('None of your designs fit')).toBeVisible();
});

test('an owner’s design can be chosen', async () => {
  const design = buildDesign({ name: 'Harbor Hall', size: '4x6', accentColor: '#12355B' });
  const { saveEvent } = await renderSection({ printSize: '4x6', designs: [design] });
  await pressButton('Change design');
  await pressByRole('tab', 'Mine');

  await pressButton(/^Harbor Hall/);

  expect(await saveEvent()).toMatchObject({ designId: design.id, accentColor: '#12355B' });
});

test('the one-photo picker offers no design with more photos', async () => {
  await renderSection();

  await pressButton(/^Change the one-photo design/);

  expect(screen.getByLabelText(/^Deco Gold/).props.accessibilityLabel).toContain('1 photo');
});

test('another layout keeps the chosen one-photo design', async () => {
  const { saveEvent } = await renderSection({ singlePhotoDesignId: STORY_ID });

  await pressByRole('radio', 'Strip, 2×6 · 4 photos');

  expect(await saveEvent()).toMatchObject({
    designId: 'builtin:eucalyptus:strip-4',
    singlePhotoDesignId: STORY_ID,
  });
});

test('another family brings its own one-photo design', async () => {
  await renderSection({ singlePhotoDesignId: STORY_ID });
  await pressButton('Change design');

  await pressButton(/^Deco Gold/);

  expect(screen.getByLabelText('Change the one-photo design, Deco Gold')).toBeVisible();
});

test('the one-photo design can match the main design again', async () => {
  const { saveEvent } = await renderSection({ singlePhotoDesignId: STORY_ID });

  await pressButton('Match the main design');

  expect((await saveEvent()).singlePhotoDesignId).toBeNull();
});
