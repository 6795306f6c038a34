import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { getServerRecord, writeRecord } from '../database/records';
import { insertTombstone, setCheckpoint, setCursor } from '../database/syncState';
import { createEmitter } from '../emitter';
import { INITIAL_RETRY_STATE } from './retryPolicy';

const applyOperation = (record, { op, entityId, payload, createdAt, isRejected }) => {
  if (op === 'delete') {
    return isRejected ? record : null;
  }
  return { id: entityId, createdAt, ...record, ...payload, updatedAt: createdAt };
};

// An update of a record that the server has deleted must not show as a partial record.
const replayOperations = (serverRecord, operations) =>
  operations.reduce(
    (record, operation) =>
      record || operation.isCreation ? applyOperation(record, operation) : null,
    serverRecord,
  );

/**
 * The one serial writer. A record is the server's version with the queued operations applied
 * over it, so each step can be repeated after a crash. Subscribers receive
 * `{entities, isLocalWrite}` after each write.
 */
export const createRecordStore = ({ database, queue, getServerTime }) => {
  const mutex = new Mutex();
  const emitter = createEmitter();

  const rebuildRecord = async ({ entity, entityId }, { change, removedIds } = {}) => {
    const pulledRecord = change?.op === 'upsert' ? change.payload : null;
    const serverRecord = change ? pulledRecord : await getServerRecord(database, entity, entityId);
    const operations = queue
      .listRecordOperations(entity, entityId)
      .filter(({ id }) => !removedIds?.has(id));
    const record = replayOperations(serverRecord, operations);
    await writeRecord(database, { entity, id: entityId, record, serverRecord });
  };

  /** Runs `write` alone, then notifies subscribers about the `entity` of each of `items`. */
  const runWrite = async (items, write, { isLocalWrite = false } = {}) => {
    try {
      await mutex.runExclusive(write);
    } finally {
      emitter.emit({ entities: new Set(items.map(({ entity }) => entity)), isLocalWrite });
    }
  };

  const rebuildRecords = async (operations, removedIds) => {
    for (const operation of operations) {
      await rebuildRecord(operation, { removedIds });
    }
  };

  const storeChanges = async (changes, removedIds) => {
    for (const change of changes) {
      await rebuildRecord(change, { change, removedIds });
      // An unassignment has no payload, and is not a deletion on the server.
      if (change.op === 'delete' && change.payload?.serverUpdatedAt) {
        await insertTombstone(database, change);
      }
    }
  };

  const enqueueOperation = ({ createdAt = getServerTime(), ...fields }) => {
    const operation = { id: randomUUID(), createdAt, ...INITIAL_RETRY_STATE, ...fields };
    const writeOperation = async () => {
      await queue.appendOperation(operation);
      await rebuildRecord(operation);
    };
    return runWrite([operation], writeOperation, { isLocalWrite: true });
  };

  return {
    subscribe: emitter.subscribe,
    runWrite,

    createRecord: async (entity, payload, { id = randomUUID(), createdAt } = {}) => {
      await enqueueOperation({
        entity,
        entityId: id,
        op: 'upsert',
        payload,
        createdAt,
        isCreation: true,
      });
      return id;
    },

    /** `payload` has only the changed fields. A design has all of them, and `baseUpdatedAt`. */
    updateRecord: (entity, entityId, payload, { baseUpdatedAt } = {}) =>
      enqueueOperation({ entity, entityId, op: 'upsert', payload, baseUpdatedAt }),

    deleteRecord: (entity, entityId) =>
      enqueueOperation({ entity, entityId, op: 'delete', payload: {} }),

    replayQueue: () =>
      runWrite([], () =>
        database.withTransactionAsync(() => rebuildRecords(queue.listOperations())),
      ),

    applyPull: ({ changes, cursor, checkpoint }) =>
      runWrite(changes, () =>
        database.withTransactionAsync(async () => {
          await storeChanges(changes);
          await setCursor(database, cursor);
          await setCheckpoint(database, checkpoint);
        }),
      ),

    /** Stores the server's `changes`, rewrites `updated` operations, and drops `removed` ones. */
    settleOperations: ({ removed = [], updated = [], changes = [], checkpoint }) =>
      runWrite([...removed, ...updated], async () => {
        const removedIds = new Set(removed.map(({ id }) => id));
        await queue.storeOperations(updated);
        await database.withTransactionAsync(async () => {
          await storeChanges(changes, removedIds);
          const changedIds = new Set(changes.map(({ entityId }) => entityId));
          await rebuildRecords(
            [...removed, ...updated].filter(({ entityId }) => !changedIds.has(entityId)),
            removedIds,
          );
          await setCheckpoint(database, checkpoint);
        });
        await queue.removeOperations(removed);
      }),
  };
};
