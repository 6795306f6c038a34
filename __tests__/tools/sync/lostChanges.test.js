import { buildErrorReply } from '../../../test/memorySyncServer';
import { createCapture, createTestDevice } from '../../../test/testDevice';
import { getRecord } from '../../../tools/database/records';
import { listRemovableFileIds } from '../../../tools/database/storageUsage';

let device;
let server;
let workspace;
let eventId;

beforeEach(async () => {
  device = createTestDevice();
  server = device.server;
  workspace = await device.launchApp();
  eventId = await workspace.store.createRecord('event', { name: 'Gala' });
  await workspace.sync.syncNow();
});

afterEach(() => workspace.sync.stop());

const createUploadedCapture = async () => {
  const capture = await createCapture(workspace, { eventId });
  await workspace.sync.syncNow();
  await workspace.sync.syncNow();
  return capture;
};

const listRequests = (route) => server.requests.filter((request) => request.route === route);

test('a capture that was uploaded after the backup is uploaded again', async () => {
  const restoreBackup = server.createBackup();
  const capture = await createUploadedCapture();
  restoreBackup();

  await workspace.sync.syncNow();

  expect(String(server.uploads.get(capture.id))).toBe('photo');
});

test('an upload that no pull had confirmed is uploaded again', async () => {
  const capture = await createCapture(workspace, { eventId });
  await workspace.sync.syncRecords();
  const restoreBackup = server.createBackup();
  await workspace.sync.syncNow();
  restoreBackup();

  await workspace.sync.syncNow();

  expect(server.uploads.has(capture.id)).toBe(true);
});

test('a file that the backup has is not transferred again', async () => {
  const capture = await createUploadedCapture();
  const restoreBackup = server.createBackup();
  await workspace.store.updateRecord('capture', capture.id, { approved: false });
  await workspace.sync.syncNow();
  restoreBackup();

  await workspace.sync.syncNow();

  expect(listRequests('POST upload')).toHaveLength(1);
  expect(workspace.sync.getStatus().pendingCount).toBe(0);
});

test('a lost change is sent before an unsent edit of its record', async () => {
  const restoreBackup = server.createBackup();
  const capture = await createUploadedCapture();
  await workspace.store.updateRecord('capture', capture.id, { approved: false });
  restoreBackup();

  await workspace.sync.syncNow();

  expect(server.listRecords('capture')).toMatchObject([{ eventId, approved: false }]);
});

test('a deletion after the backup is sent again', async () => {
  await createUploadedCapture();
  const restoreBackup = server.createBackup();
  server.deleteRecord('capture', server.listRecords('capture')[0].id);
  await workspace.sync.syncNow();
  restoreBackup();

  await workspace.sync.syncNow();

  expect(server.listRecords('capture')).toEqual([]);
});

test('a crash after the lost changes were queued sends each once', async () => {
  const restoreBackup = server.createBackup();
  await createUploadedCapture();
  restoreBackup();
  jest.spyOn(workspace.database, 'withTransactionAsync').mockRejectedValueOnce(new Error('Crash'));
  await workspace.sync.syncRecords();
  workspace.sync.stop();
  workspace = await device.launchApp();

  await workspace.sync.syncNow();

  expect(listRequests('POST /sync/push').at(-1).body.ops).toHaveLength(1);
  expect(server.uploads.size).toBe(1);
});

test('a lost change that failed with a missing parent resumes when an event arrives', async () => {
  const restoreBackup = server.createBackup();
  await createUploadedCapture();
  restoreBackup();
  server.setRoute('POST /sync/push', () => buildErrorReply(409, 'missing_parent'));
  await workspace.sync.syncRecords();
  const [operation] = workspace.queue.listOperations();
  await workspace.store.settleOperations({
    updated: [
      { ...operation, attempts: 10, nextAttemptAt: null, error: { code: 'missing_parent' } },
    ],
  });
  server.saveRecord('event', { id: eventId });

  await workspace.sync.syncRecords();

  expect(workspace.queue.listOperations()).toMatchObject([{ attempts: 0 }]);
});

test('a download that the server has lost is neither uploaded nor removable', async () => {
  const restoreBackup = server.createBackup();
  const remoteUrl = 'http://api.test/capture-1';
  server.saveRecord('capture', { id: 'capture-1', eventId, remoteUrl });
  server.uploads.set('capture-1', 'rendered clip');
  await workspace.sync.syncNow();
  const capture = await getRecord(workspace.database, 'capture', 'capture-1');
  await workspace.files.ensureLocalFile('capture', capture);
  restoreBackup();

  await workspace.sync.syncNow();

  expect(server.uploads.size).toBe(0);
  expect(await listRemovableFileIds(workspace.database, [eventId])).toEqual([]);
});
