import sumBy from 'lodash/sumBy';
import seedrandom from 'seedrandom';
import { createDatabaseService } from '../../../test/fakes/database';
import { deleteFileRow, insertFile } from '../../../tools/database/files';
import { migrateDatabase } from '../../../tools/database/migrations';
import { countRecords, getRecord, listRecords, writeRecord } from '../../../tools/database/records';
import { listRemovableFileIds, loadStorageUsage } from '../../../tools/database/storageUsage';

const VERSION_BEFORE_TOTALS = 2;
const WRITE_COUNT = 300;
const EVENT_IDS = ['wedding', 'gala', null];
const FILTERS = [
  {},
  { eventId: 'gala' },
  { eventId: 'gala', approved: false },
  { eventId: 'gala', approved: { not: false } },
  { status: ['queued', 'done'] },
  { status: { not: 'done' } },
];

const writeAtRandom = async (database, random) => {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const pickId = (prefix) => `${prefix}-${Math.floor(random() * 8)}`;
  const entity = pickItem(['capture', 'asset', 'printJob']);
  const id = pickId(entity);
  const record = {
    eventId: pickItem(EVENT_IDS),
    status: pickItem(['queued', 'done', undefined]),
    approved: pickItem([true, false, undefined]),
    captureId: pickItem([pickId('capture'), undefined]),
    remoteUrl: pickItem(['http://api.test/file', undefined]),
  };
  await writeRecord(database, {
    entity,
    id,
    record: pickItem([record, record, null]),
    serverRecord: pickItem([record, record, null]),
  });
  if (entity !== 'printJob' && (await getRecord(database, entity, id))) {
    await insertFile(database, {
      id,
      entity,
      eventId: record.eventId,
      localPath: pickItem(['user/events/file', 'user/downloads/file']),
      byteSize: Math.ceil(random() * 1e6),
      uploadState: pickItem(['uploaded', 'uploaded', 'local']),
      priority: 1,
    });
  }
  if (random() < 0.1) {
    await deleteFileRow(database, pickId(entity));
  }
};

/** Calls `checkTotals(database)` after upgrading a used database, and after each later write. */
const checkAfterEachWrite = async (checkTotals) => {
  const database = await createDatabaseService().openDatabase('totals');
  const random = seedrandom('totals');
  await migrateDatabase(database, VERSION_BEFORE_TOTALS);
  for (let index = 0; index < WRITE_COUNT; index += 1) {
    await writeAtRandom(database, random);
  }
  await migrateDatabase(database);
  for (let index = 0; index < WRITE_COUNT; index += 1) {
    await checkTotals(database);
    await writeAtRandom(database, random);
  }
};

test('a count equals the number of listed records', () =>
  checkAfterEachWrite(async (database) => {
    for (const where of FILTERS) {
      const records = await listRecords(database, 'capture', { where });
      expect(await countRecords(database, 'capture', { where })).toBe(records.length);
    }
  }));

test('the storage totals equal the sums over the files', () =>
  checkAfterEachWrite(async (database) => {
    const files = await database.getAllAsync('SELECT id, byte_size FROM files');
    const removableIds = await listRemovableFileIds(database);

    expect((await loadStorageUsage(database, 3)).summary).toMatchObject({
      totalBytes: sumBy(files, 'byte_size'),
      removableBytes: sumBy(files, (file) => (removableIds.includes(file.id) ? file.byte_size : 0)),
    });
  }));
