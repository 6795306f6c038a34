import { buildErrorReply } from '../../../test/memorySyncServer';
import { createCapture, createTestDevice } from '../../../test/testDevice';
import { listUnsentFiles } from '../../../tools/database/files';
import { getRecord } from '../../../tools/database/records';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let workspace;

beforeEach(async () => {
  const device = createTestDevice();
  server = device.server;
  workspace = await device.launchApp();
  jest.useFakeTimers({ now: new Date('2027-06-12T19:00:00Z') });
});

afterEach(() => {
  workspace.sync.stop();
  jest.useRealTimers();
});

const createEvent = () => workspace.store.createRecord('event', { name: 'Gala' });

const rejectPushes = () =>
  server.setRoute('POST /sync/push', ({ body }) => ({
    data: {
      results: body.ops.map(({ id }) => ({ id, status: 'rejected', error: { code: 'conflict' } })),
    },
  }));

test('retries double from 5 s to 5 min and stop after 10 attempts', async () => {
  const attemptTimes = [];
  server.setRoute('POST /sync/push', () => {
    attemptTimes.push(Date.now());
    return buildErrorReply(500, 'server_error');
  });
  await createEvent();

  workspace.sync.start();
  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

  const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 300, 300, 300]);
  expect(workspace.sync.getStatus().failedCount).toBe(1);
});

test('a manual retry does not wait for the backoff', async () => {
  await createEvent();
  const [operation] = workspace.queue.listOperations();
  await workspace.store.settleOperations({
    updated: [{ ...operation, attempts: 10, nextAttemptAt: null, error: { code: 'server_error' } }],
  });

  await workspace.sync.retryFailed();

  expect(server.listRecords('event')).toHaveLength(1);
});

test.each(['offline', 'captivePortal'])('%s uses no attempt', async (fault) => {
  await createEvent();
  server.setFault(fault);

  await workspace.sync.syncNow();

  expect(workspace.queue.listOperations()).toMatchObject([{ attempts: 0 }]);
  expect(workspace.sync.getStatus().isOnline).toBe(false);
});

test('three days offline with 3,000 captures uses no attempt and fails no item', async () => {
  server.setFault('offline');
  const eventId = await createEvent();
  for (let index = 0; index < 3000; index += 1) {
    await createCapture(workspace, { eventId });
  }

  workspace.sync.start();
  await jest.advanceTimersByTimeAsync(3 * DAY_MS);

  const items = [
    ...workspace.queue.listOperations(),
    ...(await listUnsentFiles(workspace.database)),
  ];
  expect(items.filter(({ attempts }) => attempts > 0)).toEqual([]);
  server.setFault(null);
  await workspace.sync.syncNow();
  expect(server.uploads.size).toBe(3000);
}, 300000);

test('a network change resumes sync at once', async () => {
  server.setFault('offline');
  workspace.sync.start();
  await createEvent();

  server.setFault(null);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRecords('event')).toHaveLength(1);
});

test('a socket message pulls without waiting for the poll', async () => {
  workspace.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  server.saveRecord('event', { id: 'event-1', name: 'Prom' });

  server.announceChange();
  await jest.advanceTimersByTimeAsync(0);

  expect(await getRecord(workspace.database, 'event', 'event-1')).toMatchObject({ name: 'Prom' });
});

test('operations carry the server’s time when the device clock is wrong', async () => {
  server.setRoute('GET /health', () => ({ data: { serverTime: '2027-06-11T19:00:00.000Z' } }));
  await workspace.sync.syncNow();

  await createEvent();

  expect(workspace.queue.listOperations()[0].createdAt).toBe('2027-06-11T19:00:00.000Z');
});

test('a rejected record stays visible on the device', async () => {
  rejectPushes();
  const eventId = await createEvent();

  await workspace.sync.syncNow();

  expect(await getRecord(workspace.database, 'event', eventId)).toMatchObject({ name: 'Gala' });
});

test('a record reappears when its delete is rejected', async () => {
  const eventId = await createEvent();
  await workspace.sync.syncNow();
  rejectPushes();
  await workspace.store.deleteRecord('event', eventId);

  await workspace.sync.syncNow();

  expect(await getRecord(workspace.database, 'event', eventId)).toMatchObject({ name: 'Gala' });
});

test('unassignment removes the event but not its unsent capture', async () => {
  const eventId = await createEvent();
  await workspace.sync.syncNow();
  const capture = await createCapture(workspace, { eventId });
  server.setRoute('GET /sync/pull', () => ({
    data: { changes: [], cursor: 'next', assignedEventIds: [] },
  }));

  await workspace.sync.syncNow();

  expect(await getRecord(workspace.database, 'event', eventId)).toBeNull();
  expect(server.uploads.has(capture.id)).toBe(true);
});
