import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { buildEvent } from '../../test/factories';
import { fillField, openTab, pressButton, pressByRole, renderApp } from '../../test/renderApp';

const renderEditor = async () => {
  const app = await renderApp();
  await pressButton('Create event');
  await fillField('Event name', 'Winter Gala');
  return app;
};

const renderDetail = async (fields) => {
  const event = buildEvent(fields);
  const app = await renderApp({ records: { event: [event] } });
  await pressButton(/Ava & Noah/);
  return { ...app, event };
};

test('an event with only a name is a draft', async () => {
  const { server } = await renderEditor();

  await pressButton('Save event');

  expect(server.listRecords('event')).toMatchObject([{ name: 'Winter Gala', status: 'draft' }]);
});

test('an event with a date is scheduled', async () => {
  const { server } = await renderEditor();
  await pressButton(/Date/);
  await pressButton('June 20, 2027');

  await pressButton('Save event');

  expect(server.listRecords('event')).toMatchObject([{ date: '2027-06-20', status: 'scheduled' }]);
});

test('a blank name is refused at the field', async () => {
  await renderEditor();
  await fillField('Event name', '   ');

  await pressButton('Save event');

  expect(screen.getByText('Give the event a name.')).toBeVisible();
});

test('changing the print size changes to a design of that size', async () => {
  await renderEditor();
  await pressButton(/Printing/);

  await pressByRole('radio', '4×6 print');

  await pressButton('Done');
  expect(screen.getByText(/Eucalyptus · 4×6/)).toBeVisible();
});

test('leaving with unsaved edits asks first', async () => {
  await renderEditor();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a failed write is shown and the form keeps its text', async () => {
  await renderEditor();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Save event');

  expect(screen.getByText(/disk is full/)).toBeVisible();
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Winter Gala');
});

test('an event saved offline is counted as waiting to sync', async () => {
  const { server } = await renderEditor();
  await act(async () => server.setFault('offline'));

  await pressButton('Save event');

  expect(screen.getByLabelText('1 waiting to sync')).toBeVisible();
});

test('an edit does not overwrite a field that another device changed meanwhile', async () => {
  const { server, event } = await renderDetail();
  await pressButton('Edit event');
  server.saveRecord('event', { id: event.id, notes: 'Bring the red backdrop' });

  await fillField('Venue', 'Cedar Barn');
  await pressButton('Save event');

  expect(server.listRecords('event')).toMatchObject([
    { venue: 'Cedar Barn', notes: 'Bring the red backdrop' },
  ]);
});

test('an ended event that moves to a later date is scheduled again', async () => {
  const event = buildEvent({ status: 'ended', date: '2027-06-05' });
  const { server } = await renderApp({ records: { event: [event] } });
  await openTab('Events');
  await pressByRole('tab', 'Past');
  await pressButton(/Ava & Noah/);
  await pressButton('Edit event');

  await pressButton(/Date/);
  await pressButton('June 20, 2027');
  await pressButton('Save event');

  expect(server.listRecords('event')).toMatchObject([{ status: 'scheduled' }]);
});

test('a duplicate is an undated draft with the same settings', async () => {
  const { server } = await renderDetail({ printCopies: 3 });

  await pressButton('Duplicate');

  expect(server.listRecords('event')[1]).toMatchObject({
    name: 'Ava & Noah (copy)',
    status: 'draft',
    date: null,
    printCopies: 3,
  });
});

test.each([
  ['Delete event', 0],
  ['Cancel', 1],
])('answering "%s" to the delete question leaves %i events', async (answer, expectedCount) => {
  const { server } = await renderDetail();

  await pressButton('Delete');
  await pressButton(answer);

  expect(server.listRecords('event')).toHaveLength(expectedCount);
});

test('a live event cannot be deleted', async () => {
  await renderDetail({ status: 'live' });

  expect(screen.getByRole('button', { name: /Delete/ })).toBeDisabled();
});

test('search ignores case and accents', async () => {
  await renderApp({ records: { event: [buildEvent(), buildEvent({ name: 'Zoë at the Café' })] } });
  await openTab('Events');

  await fillField('Search events', 'ZOE cafe');

  expect(screen.getByText('Zoë at the Café')).toBeOnTheScreen();
  expect(screen.queryByText('Ava & Noah')).toBeNull();
});

test('a set-up row opens its section of the editor', async () => {
  await renderDetail();

  await pressButton(/^Edit printing/);

  expect(screen.getByText('Auto-print')).toBeVisible();
});
