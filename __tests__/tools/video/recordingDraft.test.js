import { randomUUID } from 'node:crypto';
import { createTestDevice } from '../../../test/testDevice';
import { listRecords } from '../../../tools/database/records';

test('a recording that was interrupted before review is recovered as the capture’s file', async () => {
  const device = createTestDevice();
  const { drafts, fileSystem } = await device.launchApp();
  const draft = drafts.buildDraft({ eventId: randomUUID(), mode: 'v360' });
  const uri = await fileSystem.writeTemporaryFile('recording.mov', 'recording');
  await drafts.addFile(draft, { role: 'original', uri, extension: 'mov' });

  const { database } = await device.launchApp();

  const [capture] = await listRecords(database, 'capture');
  expect([capture.mode, await fileSystem.readText(capture.localPath)]).toEqual([
    'v360',
    'recording',
  ]);
  expect(await listRecords(database, 'asset')).toEqual([]);
});
