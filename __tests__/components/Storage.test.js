import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { renderArea } from '../../test/accountActions';
import { buildEvent } from '../../test/factories';
import { buildErrorReply } from '../../test/memorySyncServer';
import { pressButton } from '../../test/renderApp';
import { openStoredWorkspace } from '../../test/storedWork';
import { createCapture } from '../../test/testDevice';

const wedding = buildEvent();
const gala = buildEvent({ name: 'Winter Gala' });

let restoreEmptyBackup;

const renderStorage = (fault = null) =>
  renderArea('Storage', {
    records: { event: [wedding, gala] },
    configure: async (app) => {
      const workspace = await openStoredWorkspace(app);
      await createCapture(workspace, { eventId: wedding.id, content: 'w'.repeat(3e6) });
      await createCapture(workspace, { eventId: gala.id, content: 'g'.repeat(2e6) });
      restoreEmptyBackup = app.server.createBackup();
      app.server.setFault(fault);
    },
  });

const listCaptureSizes = ({ fileSystem }) =>
  [...fileSystem.contents]
    .filter(([uri]) => uri.includes('/events/'))
    .map(([, content]) => content.length);

test('each event shows the space that it uses', async () => {
  await renderStorage();

  expect(await screen.findByText('2 MB · 1 capture')).toBeVisible();
});

test('the eleventh largest event appears on request', async () => {
  await renderArea('Storage', {
    configure: async (app) => {
      const workspace = await openStoredWorkspace(app);
      for (const size of range(1, 12)) {
        await createCapture(workspace, { content: 'x'.repeat(size * 1000) });
      }
    },
  });
  expect(screen.queryByText('1 KB · 1 capture')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('1 KB · 1 capture')).toBeVisible();
});

test('Free up space removes the uploaded files of every event', async () => {
  const { services } = await renderStorage();

  await pressButton('Free up space');
  await pressButton('Remove from this device');

  expect(listCaptureSizes(services)).toEqual([]);
});

test('freeing one event keeps the files of the others', async () => {
  const { services } = await renderStorage();

  await pressButton('Free up Winter Gala');
  await pressButton('Remove from this device');

  expect(listCaptureSizes(services)).toEqual([3e6]);
});

test('nothing can be freed before it is uploaded', async () => {
  await renderStorage('offline');

  await screen.findByText('2 MB · 1 capture 2 MB not backed up');
  expect(screen.getByRole('button', { name: 'Free up space' })).toBeDisabled();
});

test('a file that a restore removed from the server is not freed', async () => {
  const { server, services } = await renderStorage();
  await pressButton('Free up space');
  restoreEmptyBackup();
  server.setRoute('POST upload', () => buildErrorReply(500, 'server_error'));

  await pressButton('Remove from this device');

  expect(listCaptureSizes(services)).toEqual([3e6, 2e6]);
});

test('uploaded files can be freed offline', async () => {
  const { server, services } = await renderStorage();
  await pressButton('Free up space');
  server.setFault('offline');

  await pressButton('Remove from this device');

  expect(listCaptureSizes(services)).toEqual([]);
});
