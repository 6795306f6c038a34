import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildDesign } from '../../test/designFactories';
import { buildEvent } from '../../test/factories';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../../test/renderApp';

const design = buildDesign();

const renderEditor = async (records) => {
  const app = await renderApp({ records: { design: [design], ...records } });
  await openTab('Designs');
  await openTab('Mine');
  await pressButton(/^Garden party/);
  await pressButton('Edit design');
  return app;
};

const saveLayers = async (server) => {
  await pressButton('Save');
  await pressButton('Save design');
  return server.listRecords('design')[0].layers;
};

const selectLayer = async (name) => {
  await pressButton('Layers');
  await pressButton(`Select ${name}`);
  await pressButton('Close');
};

test('added text can hold the event’s date field', async () => {
  const { server } = await renderEditor();

  await pressButton('Add text');
  await fillField('Your text', 'Married on');
  await pressButton('Insert Event date');
  await pressButton('Done');

  expect((await saveLayers(server)).at(-1).text).toBe('Married on {eventDate}');
});

test('the chosen font, colour and alignment are saved', async () => {
  const { server } = await renderEditor();
  await selectLayer('Event name');

  await pressByRole('radio', 'Great Vibes');
  await pressByRole('radio', 'Colour #D9B861');
  await openTab('Format');
  await pressByRole('radio', 'Align left');

  expect((await saveLayers(server))[2]).toMatchObject({
    font: 'greatVibes',
    color: '#D9B861',
    align: 'left',
  });
});

test('each drag of a slider is one undo step', async () => {
  const { server } = await renderEditor();
  await selectLayer('Event name');
  await openTab('Format');
  // Position 1 is the smallest size, 16.
  for (const positions of [
    [85, 95],
    [105, 115],
  ]) {
    positions.forEach((position) =>
      fireEvent(screen.getByLabelText('Size'), 'valueChange', position),
    );
    fireEvent(screen.getByLabelText('Size'), 'slidingComplete');
  }

  await pressButton('Undo');

  expect((await saveLayers(server))[2].fontSize).toBe(110);
});

test('redo repeats an edit that was undone', async () => {
  const { server } = await renderEditor();
  await pressButton('Add logo');
  await pressButton('Undo');

  await pressButton('Redo');

  expect((await saveLayers(server)).at(-1).type).toBe('logo');
});

test('a photo that is sent behind another becomes the earlier shot', async () => {
  const { server } = await renderEditor();
  await selectLayer('Photo 1');
  await pressButton('Duplicate layer');

  await pressButton('Layers');
  await pressButton('Send backward');
  await pressButton('Close');

  expect((await saveLayers(server)).slice(1, 3)).toMatchObject([
    { x: 132, slotIndex: 0 },
    { x: 100, slotIndex: 1 },
  ]);
});

test('a fifth photo slot is refused', async () => {
  await renderEditor();

  for (let count = 0; count < 4; count += 1) {
    await pressButton('Add photo slot');
  }

  expect(screen.getByText('A design can have up to 4 photos.')).toBeVisible();
});

test('the only photo slot cannot be deleted', async () => {
  await renderEditor();

  await selectLayer('Photo 1');

  expect(screen.getByLabelText('Delete layer')).toBeDisabled();
});

test('discarded changes leave no draft', async () => {
  await renderEditor();
  await pressButton('Add logo');
  await advanceTime(250);
  await pressButton('Close editor');
  await pressButton('Discard');

  await pressButton('Edit design');
  await pressButton('Layers');

  expect(screen.queryByLabelText('Select Logo')).toBeNull();
});

test('a save that fails is shown, and the editor stays open', async () => {
  await renderEditor();
  await pressButton('Save');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save design');

  expect(screen.getByText('Something went wrong: Disk full')).toBeVisible();
});

describe('deleting a design that an event uses', () => {
  const event = buildEvent({ designId: design.id, printSize: '4x6', status: 'draft', date: null });

  test('names the event first', async () => {
    await renderEditor({ event: [event] });

    await pressButton('Delete design');

    expect(screen.getByText(/It is used by 1 event: Ava & Noah\./)).toBeVisible();
  });

  test('gives the event a built-in design of its print size', async () => {
    const { server } = await renderEditor({ event: [event] });
    await pressButton('Delete design');

    await pressButton('Delete design');

    expect(server.listRecords('design')).toEqual([]);
    expect(server.listRecords('event')[0].designId).toBe('builtin:eucalyptus:landscape-1');
  });
});
