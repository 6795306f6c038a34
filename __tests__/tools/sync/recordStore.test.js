import { buildProfile } from '../../../test/factories';
import { createTestDevice } from '../../../test/testDevice';
import { getRecord, listRecords } from '../../../tools/database/records';
import { openWorkspace } from '../../../tools/session/workspace';

const buildPull = (payload, op = 'upsert') => ({
  cursor: '1',
  changes: [{ entity: 'event', entityId: 'event-1', op, payload }],
});

test('a queued edit is applied over a pulled record', async () => {
  const { store, database } = await createTestDevice().launchApp();
  await store.applyPull(buildPull({ name: 'Gala' }));
  await store.updateRecord('event', 'event-1', { venue: 'Barn' });

  await store.applyPull(buildPull({ name: 'Prom', venue: 'Gym' }));

  expect(await getRecord(database, 'event', 'event-1')).toMatchObject({
    name: 'Prom',
    venue: 'Barn',
  });
});

test('a queued edit does not restore a deleted record', async () => {
  const { store, database } = await createTestDevice().launchApp();
  await store.applyPull(buildPull({ name: 'Gala' }));
  await store.updateRecord('event', 'event-1', { venue: 'Barn' });

  await store.applyPull(buildPull({}, 'delete'));

  expect(await listRecords(database, 'event')).toEqual([]);
});

test('an operation that never reached SQLite is applied at the next start', async () => {
  const device = createTestDevice();
  const { store, database } = await device.launchApp();
  jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('crash'));
  await expect(store.createRecord('event', { name: 'Gala' })).rejects.toThrow('crash');

  await device.launchApp();

  expect(await listRecords(database, 'event')).toMatchObject([{ name: 'Gala' }]);
});

test('a contact that the server merged is replaced by the surviving one', async () => {
  const { store, database, queue } = await createTestDevice().launchApp();
  await store.createRecord('contact', { email: 'ana@example.com' });
  const survivor = { entity: 'contact', entityId: 'first', op: 'upsert', payload: { id: 'first' } };

  await store.settleOperations({ removed: queue.listOperations(), changes: [survivor] });

  expect(await listRecords(database, 'contact')).toEqual([{ id: 'first' }]);
});

test('another user of the device sees neither the records nor the queue', async () => {
  const device = createTestDevice();
  await (await device.launchApp()).store.createRecord('event', { name: 'Gala' });

  const other = await openWorkspace({ ...device, profile: buildProfile() });

  expect([await listRecords(other.database, 'event'), other.queue.listOperations()]).toEqual([
    [],
    [],
  ]);
});
