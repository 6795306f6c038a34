import { randomUUID } from 'expo-crypto';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { requeueUploads } from '../database/files';
import { listChangesAfter, rewindToCheckpoint } from '../database/syncState';
import { INITIAL_RETRY_STATE } from './retryPolicy';

// Each precedes the entities that refer to it. The rest follow.
const ENTITY_ORDER = [
  'event',
  'asset',
  'survey',
  'design',
  'soundtrack',
  'boothSession',
  'capture',
];

/** The server has been restored from a backup, and lacks the changes after `checkpoint`. */
export class ServerRestoredError extends Error {
  constructor(checkpoint) {
    super(`The server went back to checkpoint=${checkpoint}.`);
    this.checkpoint = checkpoint;
  }
}

export const throwIfRestored = (sentCheckpoint, { checkpoint }) => {
  if (Number(checkpoint) < Number(sentCheckpoint)) {
    throw new ServerRestoredError(checkpoint);
  }
};

const getRank = ({ entity, payload }) =>
  ENTITY_ORDER.includes(entity) && !payload.captureId
    ? ENTITY_ORDER.indexOf(entity)
    : ENTITY_ORDER.length;

const orderChanges = (changes) => {
  const [deletions, upserts] = partition(sortBy(changes, getRank), { op: 'delete' });
  const [configuration, boothData] = partition(
    upserts,
    (change) => getRank(change) < ENTITY_ORDER.indexOf('boothSession'),
  );
  // An event and its assets refer to each other, so the event is sent before and after them.
  const events = configuration.filter(({ entity }) => entity === 'event');
  return [...deletions.reverse(), ...configuration, ...events, ...boothData];
};

/** Queues the changes after `checkpoint` ahead of the unsent ones, and their files with them. */
export const queueLostChanges = async ({ clock, database, queue, store }, checkpoint) => {
  const changes = await listChangesAfter(database, checkpoint);
  // A crash can have interrupted an earlier call between its two writes.
  const isQueued = ({ entity, entityId, payload }) =>
    queue
      .listRecordOperations(entity, entityId)
      .some(({ lostStamp }) => lostStamp === payload.serverUpdatedAt);
  const operations = orderChanges(changes.filter((change) => !isQueued(change))).map((change) => ({
    ...change,
    ...INITIAL_RETRY_STATE,
    id: randomUUID(),
    createdAt: change.payload.createdAt ?? clock.getServerTime(),
    isCreation: change.op === 'upsert',
    lostStamp: change.payload.serverUpdatedAt,
  }));

  await store.runWrite(changes, async () => {
    await queue.prependOperations(operations);
    await database.withTransactionAsync(async () => {
      await requeueUploads(
        database,
        changes.filter(({ op }) => op === 'upsert').map(({ entityId }) => entityId),
      );
      await rewindToCheckpoint(database, checkpoint);
    });
  });
};

/** An operator's lost changes wait for their event, which only an owner's device can send. */
export const resumeLostChanges = async ({ queue, store }, pulledChanges) => {
  const updated = queue
    .listOperations()
    .filter(({ lostStamp, error }) => lostStamp && error?.code === 'missing_parent')
    .map((operation) => ({ ...operation, ...INITIAL_RETRY_STATE }));
  if (updated.length > 0 && pulledChanges.some(({ entity }) => entity === 'event')) {
    await store.settleOperations({ updated });
  }
};
