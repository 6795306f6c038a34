import { screen } from '@testing-library/react-native';
import { renderEventDetail } from '../../test/galleryActions';
import { fillField, pressButton, pressByRole } from '../../test/renderApp';

const TWO_CAPTURES = [{ id: 'first' }, { id: 'second' }];

const renderModeration = async (captures = TWO_CAPTURES) => {
  const app = await renderEventDetail({ captures });
  await pressButton('Review all');
  return app;
};

const applyToAll = async (actionLabel) => {
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton(actionLabel);
};

const listApprovals = (server) => server.listRecords('capture').map(({ approved }) => approved);

test('one capture is hidden from its detail screen', async () => {
  const { server } = await renderModeration([{ id: 'first' }]);

  await pressButton('Photo, approved');
  await pressButton('Hide');

  expect(screen.getByText('Only the guest’s own link shows it.')).toBeVisible();
  expect(listApprovals(server)).toEqual([false]);
});

test('only the selected captures are hidden', async () => {
  const { server } = await renderModeration([{ id: 'first' }, { id: 'second', mode: 'gif' }]);

  await pressButton('Select');
  await pressByRole('checkbox', 'GIF, approved');
  await pressButton('Hide');

  expect(listApprovals(server)).toEqual([true, false]);
});

test('approving skips a capture that its guest kept private', async () => {
  const { server } = await renderModeration([
    { id: 'first', approved: false },
    { id: 'second', approved: false, isPrivate: true },
  ]);

  await applyToAll('Approve');

  expect(listApprovals(server)).toEqual([true, false]);
  expect(screen.getByText('Approved, except 1 capture that guests kept private.')).toBeVisible();
});

test('"Select all" in the Hidden tab deletes only hidden captures', async () => {
  const { server } = await renderModeration([{ id: 'first' }, { id: 'second', approved: false }]);
  await pressByRole('tab', 'Hidden (1)');

  await applyToAll('Delete');
  await pressButton('Delete for everyone');

  expect(server.listRecords('capture')).toMatchObject([{ id: 'first' }]);
});

test('a cancelled delete keeps the captures', async () => {
  const { server } = await renderModeration();

  await applyToAll('Delete');
  await pressButton('Cancel');

  expect(server.listRecords('capture')).toHaveLength(2);
});

test('emailing a selection queues a share for each capture and saves no contact', async () => {
  const { server } = await renderModeration();

  await applyToAll('Share');
  await fillField('Email', 'Ana@Example.com');
  await pressButton('Send by email');

  expect(server.listRecords('share').map(({ recipient }) => recipient)).toEqual([
    'ana@example.com',
    'ana@example.com',
  ]);
  expect(server.listRecords('contact')).toEqual([]);
});

test('sharing a selection opens one share sheet with every file', async () => {
  const { services } = await renderModeration();

  await applyToAll('Share');
  await pressButton('Save or send with another app');

  const localUri = expect.stringMatching(/^file:.*\.jpg$/);
  expect(services.shareSheet.shareFiles.mock.calls).toEqual([[[localUri, localUri]]]);
});

test('reprinting with no printer queues nothing and offers to set one up', async () => {
  const { server } = await renderModeration();

  await applyToAll('Reprint');

  expect(screen.getByRole('button', { name: 'Set up a printer' })).toBeVisible();
  expect(server.listRecords('printJob')).toEqual([]);
});

test('an operator has the station and the slideshow, but no owner tools', async () => {
  await renderEventDetail({ captures: TWO_CAPTURES, role: 'operator' });

  expect(screen.getAllByRole('button', { name: /^(Sharing station|Slideshow)/ })).toHaveLength(2);
  expect(
    screen.queryByText(/^(Review all|Gallery and TV|Virtual booth|Client handover)$/),
  ).toBeNull();
});
