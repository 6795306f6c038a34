import pick from 'lodash/pick';
import { SYNC_TIMEOUT_MS } from '../../config';
import { ServerError } from '../api/errors';
import { getSyncState } from '../database/syncState';
import { throwIfRestored } from './lostChanges';
import { isDue, recordFailure } from './retryPolicy';

const MAX_BATCH_OPERATIONS = 500;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so this stays below the server's 5 MB.
const MAX_BATCH_LENGTH = 1500000;
const SENT_FIELDS = [
  'id',
  'entity',
  'entityId',
  'op',
  'payload',
  'createdAt',
  'baseUpdatedAt',
  'lostStamp',
];

/** Returns due operations in order, except those queued after a waiting one for the same record. */
const selectBatch = (operations) => {
  const batch = [];
  const waitingRecordIds = new Set();
  let batchLength = 0;
  for (const operation of operations.filter(({ isRejected }) => !isRejected)) {
    if (!isDue(operation) || waitingRecordIds.has(operation.entityId)) {
      waitingRecordIds.add(operation.entityId);
      continue;
    }
    batchLength += JSON.stringify(operation).length;
    if (
      batch.length === MAX_BATCH_OPERATIONS ||
      (batch.length > 0 && batchLength > MAX_BATCH_LENGTH)
    ) {
      break;
    }
    batch.push(operation);
  }
  return batch;
};

const sendBatch = async ({ api, database, installationId }, batch) => {
  const { checkpoint } = await getSyncState(database);
  const ops = batch.map((operation) => pick(operation, SENT_FIELDS));
  try {
    const request = { deviceId: installationId, checkpoint, ops };
    const response = await api.sync.pushOperations(request, { timeout: SYNC_TIMEOUT_MS });
    throwIfRestored(checkpoint, response);
    return response;
  } catch (error) {
    if (error instanceof ServerError && error.status !== 401) {
      return { results: batch.map(() => ({ status: 'retry', error })) };
    }
    throw error;
  }
};

export const pushOperations = async (dependencies) => {
  const { queue, store, signal } = dependencies;
  let batch = selectBatch(queue.listOperations());
  while (batch.length > 0 && !signal.aborted) {
    const { results, checkpoint } = await sendBatch(dependencies, batch);
    const outcome = {
      removed: [],
      updated: [],
      changes: results.map(({ change }) => change).filter(Boolean),
      checkpoint,
    };
    for (const [index, { status, error }] of results.entries()) {
      if (status === 'applied') {
        outcome.removed.push(batch[index]);
      } else {
        const isRejected = status === 'rejected';
        outcome.updated.push({
          ...recordFailure(batch[index], error, { isFinal: isRejected }),
          isRejected,
        });
      }
    }
    await store.settleOperations(outcome);
    batch = selectBatch(queue.listOperations());
  }
};
