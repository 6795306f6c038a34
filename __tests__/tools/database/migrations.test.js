import { createDatabaseService } from '../../../test/fakes/database';
import { listUploadedFiles } from '../../../tools/database/files';
import { migrateDatabase } from '../../../tools/database/migrations';
import { getSyncState } from '../../../tools/database/syncState';

test('a database from the first release keeps its cursor and files', async () => {
  const database = await createDatabaseService().openDatabase('first-release');
  await migrateDatabase(database, 1);
  await database.execAsync(`UPDATE sync_state SET cursor = '42';
    INSERT INTO files (id, entity, local_path, byte_size, upload_state, priority)
      VALUES ('capture-1', 'capture', 'photo.jpg', 5, 'uploaded', 2);`);

  await migrateDatabase(database);

  expect(await getSyncState(database)).toEqual({ cursor: '42' });
  expect(await listUploadedFiles(database, ['capture-1'])).toHaveLength(1);
});
