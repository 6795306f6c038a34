import { createCapture, createTestDevice } from '../../../test/testDevice';
import { listRemovableFileIds, loadStorageUsage } from '../../../tools/database/storageUsage';

const eventId = 'event-1';

const listRemovableAfterSync = async (workspace) => {
  await workspace.sync.syncNow();
  workspace.sync.stop();
  return listRemovableFileIds(workspace.database, [eventId]);
};

test('an uploaded capture and its original shot are removable', async () => {
  const workspace = await createTestDevice().launchApp();
  await createCapture(workspace, { eventId, roles: ['output', 'original'] });

  expect(await listRemovableAfterSync(workspace)).toHaveLength(2);
});

test('a file whose checksum the server did not confirm is not removable', async () => {
  const { server, launchApp } = createTestDevice();
  server.setRoute('POST upload', () => ({ data: { md5: 'another checksum' } }));
  const workspace = await launchApp();
  await createCapture(workspace, { eventId });

  expect(await listRemovableAfterSync(workspace)).toEqual([]);
});

test('an uploaded logo is not removable', async () => {
  const workspace = await createTestDevice().launchApp();
  const uri = await workspace.fileSystem.writeTemporaryFile('logo.png', 'logo');
  await workspace.files.createAsset({ uri, extension: 'png', kind: 'logo', eventId });

  expect(await listRemovableAfterSync(workspace)).toEqual([]);
});

test.each([
  ['queued', 0],
  ['done', 1],
])('a capture with a %s print job has %i removable files', async (status, expectedCount) => {
  const workspace = await createTestDevice().launchApp();
  const capture = await createCapture(workspace, { eventId });
  await workspace.store.createRecord('printJob', { eventId, captureId: capture.id, status });

  expect(await listRemovableAfterSync(workspace)).toHaveLength(expectedCount);
});

test('usage separates removable bytes from unsent bytes', async () => {
  const workspace = await createTestDevice().launchApp();
  await createCapture(workspace, { eventId, content: '1234567' });
  await listRemovableAfterSync(workspace);
  await createCapture(workspace, { eventId, content: '123' });

  expect((await loadStorageUsage(workspace.database, 1)).usages).toEqual([
    { eventId, totalBytes: 10, removableBytes: 7, unsentBytes: 3, captureCount: 2 },
  ]);
});
