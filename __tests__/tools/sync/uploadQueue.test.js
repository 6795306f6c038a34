import { buildErrorReply } from '../../../test/memorySyncServer';
import { createCapture, createTestDevice } from '../../../test/testDevice';
import { queueShare } from '../../../tools/booth/sharing';
import { getRecord } from '../../../tools/database/records';

let server;
let workspace;

beforeEach(async () => {
  const device = createTestDevice();
  server = device.server;
  workspace = await device.launchApp();
});

afterEach(() => workspace.sync.stop());

const shareByEmail = (capture) =>
  queueShare(workspace, {
    capture,
    channel: 'email',
    recipient: 'ana@example.com',
    consentText: null,
  });

const reloadCapture = ({ id }) => getRecord(workspace.database, 'capture', id);

test('shared captures upload first and original shots last', async () => {
  const unshared = await createCapture(workspace, { roles: ['original', 'output'] });
  const shared = await createCapture(workspace);
  await shareByEmail(shared);

  await workspace.sync.syncNow();

  expect([...server.uploads.keys()]).toEqual([
    shared.id,
    unshared.id,
    server.listRecords('asset')[0].id,
  ]);
});

test('an upload in progress does not delay an email', async () => {
  const capture = await createCapture(workspace);
  const finishUpload = await new Promise((resolveStart) => {
    server.setRoute('POST upload', () => new Promise(resolveStart));
    workspace.sync.syncNow();
  });
  await shareByEmail(capture);

  await workspace.sync.syncRecords();

  expect(server.listRecords('share')).toHaveLength(1);
  finishUpload();
});

test('a refused upload is marked failed and its file is kept', async () => {
  server.setRoute('POST upload', () => buildErrorReply(422, 'unreadable_file'));
  const capture = await createCapture(workspace, { content: 'damaged' });

  await workspace.sync.syncNow();

  const { uploadState, localPath } = await reloadCapture(capture);
  expect(uploadState).toBe('failed');
  expect(await workspace.fileSystem.readText(localPath)).toBe('damaged');
});

test('status 200 without the checksum does not count as uploaded', async () => {
  server.setRoute('POST upload', () => ({ status: 200, data: '<html>Hotel Wi-Fi</html>' }));
  const capture = await createCapture(workspace);

  await workspace.sync.syncNow();

  expect((await reloadCapture(capture)).uploadState).toBe('local');
});

test('a file that a proxy always refuses does not block the files behind it', async () => {
  const oversized = await createCapture(workspace);
  const next = await createCapture(workspace);
  server.setRoute('POST upload', ({ id, parameters }) =>
    id === oversized.id ? { status: 413, data: '<html></html>' } : { data: parameters },
  );

  await workspace.sync.syncNow();
  await workspace.sync.syncNow();

  expect((await reloadCapture(next)).uploadState).toBe('uploaded');
});

test('a file that has not uploaded survives the deletion of its capture', async () => {
  const capture = await createCapture(workspace, { content: 'only copy' });
  const { localPath } = await reloadCapture(capture);
  await workspace.sync.syncRecords();
  server.deleteRecord('capture', capture.id);

  await workspace.sync.syncRecords();

  expect(await workspace.fileSystem.readText(localPath)).toBe('only copy');
});
