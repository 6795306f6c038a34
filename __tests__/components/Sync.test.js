import { screen } from '@testing-library/react-native';
import { renderArea } from '../../test/accountActions';
import { buildCapture, buildEvent } from '../../test/factories';
import { buildErrorReply } from '../../test/memorySyncServer';
import { pressButton, renderApp } from '../../test/renderApp';
import { openStoredWorkspace } from '../../test/storedWork';
import { createCapture } from '../../test/testDevice';

const event = buildEvent();

const renderWithCaptures = (configureFault, captureCount = 1) =>
  renderArea('Sync', {
    records: { event: [event] },
    configure: async (app) => {
      const workspace = await openStoredWorkspace(app);
      for (let index = 0; index < captureCount; index += 1) {
        await createCapture(workspace, { eventId: event.id });
      }
      configureFault(app);
    },
  });

const goOffline = ({ server }) => server.setFault('offline');

test('the Dashboard indicator opens Sync', async () => {
  await renderApp();

  await pressButton('Everything is synced');

  expect(await screen.findByText('Nothing is queued')).toBeVisible();
});

test('an offline capture is listed with its event and size', async () => {
  await renderArea('Sync', {
    configure: async (app) => {
      const workspace = await openStoredWorkspace(app);
      const eventId = await workspace.store.createRecord('event', event, { id: event.id });
      await createCapture(workspace, { eventId, content: 'x'.repeat(240000) });
      goOffline(app);
    },
  });

  expect(await screen.findByText('240 KB · Ava & Noah')).toBeVisible();
});

test('Show more lists the uploads after the first 20', async () => {
  await renderWithCaptures(goOffline, 21);

  await pressButton('Show more');

  expect(screen.getAllByLabelText('Export Photo')).toHaveLength(21);
});

test('the file in transfer shows its progress', async () => {
  await renderWithCaptures(({ services }) => {
    services.fileSystem.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.4));
  });

  expect(await screen.findByText('Uploading · 40%')).toBeVisible();
});

test('a change that is being retried shows the reason', async () => {
  await renderWithCaptures(({ server }) =>
    server.setRoute('POST /sync/push', () => buildErrorReply(500, 'server_error')),
  );

  expect(
    await screen.findByText('Retrying automatically. The server had a problem.'),
  ).toBeVisible();
});

describe('a refused upload', () => {
  const renderRefusedUpload = () =>
    renderWithCaptures(({ services }) => {
      const { status, data } = buildErrorReply(413, 'too_large');
      jest
        .spyOn(services.fileSystem, 'uploadFile')
        .mockResolvedValueOnce({ status, body: JSON.stringify(data) });
    });

  test('shows the reason', async () => {
    await renderRefusedUpload();

    expect(await screen.findByText(/over the size limit/)).toBeVisible();
  });

  test.each(['Retry', 'Retry all'])('uploads after %s', async (buttonName) => {
    const { server } = await renderRefusedUpload();

    await pressButton(buttonName);

    expect(server.uploads.size).toBe(1);
  });

  test('is exported through the share sheet', async () => {
    const { services } = await renderRefusedUpload();

    await pressButton('Export');

    const [{ uri }] = services.shareSheet.shareFile.mock.lastCall;
    expect(services.fileSystem.contents.get(uri).toString()).toBe('photo');
  });

  test('cannot be discarded after a cancelled export', async () => {
    const { services } = await renderRefusedUpload();
    services.shareSheet.shareFile.mockResolvedValue(false);

    await pressButton('Export');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('can be discarded after an export', async () => {
    await renderRefusedUpload();

    await pressButton('Export');
    await pressButton('Discard');
    await pressButton('Delete file');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });
});

describe('an upload whose file is missing', () => {
  const renderMissingFile = () =>
    renderWithCaptures(({ services }) => services.fileSystem.contents.clear());

  test('fails at once, with nothing to export', async () => {
    await renderMissingFile();

    expect(await screen.findByText('The file is no longer on this device.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });

  test('can be discarded', async () => {
    await renderMissingFile();

    await pressButton('Discard');
    await pressButton('Discard upload');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });
});

test('discarding a rejected edit restores the server’s record', async () => {
  await renderArea('Sync', {
    records: { event: [event] },
    configure: async (app) => {
      const { store } = await openStoredWorkspace(app);
      await store.updateRecord('event', event.id, { name: 'Renamed' });
      app.server.setRoute('POST /sync/push', () => ({
        data: { results: [{ status: 'rejected', error: { code: 'forbidden' } }] },
      }));
    },
  });

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(screen.queryByText(/Renamed/, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Everything is synced')).toBeVisible();
});

describe('a failed email', () => {
  const capture = buildCapture(event);
  const share = {
    id: 'share-1',
    eventId: event.id,
    captureId: capture.id,
    channel: 'email',
    recipient: 'ana@example.com',
    status: 'failed',
    error: 'recipient_refused',
  };
  const records = { event: [event], capture: [capture], share: [share] };

  test('is counted on the Dashboard', async () => {
    await renderApp({ records });

    expect(await screen.findByRole('button', { name: '1 failed to sync' })).toBeVisible();
  });

  test.each(['Retry', 'Retry all'])('is sent again by %s', async (buttonName) => {
    const { server } = await renderArea('Sync', { records });
    server.setRoute('POST /shares/share-1/send', () => ({
      data: server.saveRecord('share', { id: 'share-1', status: 'queued' }),
    }));
    await screen.findByText('ana@example.com');

    await pressButton(buttonName);

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  test('is deleted by Discard', async () => {
    const { server } = await renderArea('Sync', { records });

    await pressButton('Discard');
    await pressButton('Discard email');

    expect(server.listRecords('share')).toEqual([]);
  });
});
