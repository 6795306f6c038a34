import { SYNC_TIMEOUT_MS } from '../../config';
import { listUnconfirmedFiles, settleUnconfirmedFiles } from '../database/files';
import { listRecordsOutsideEvents } from '../database/records';
import { getSyncState } from '../database/syncState';
import { resumeLostChanges, throwIfRestored } from './lostChanges';

// These remove only the server's version of a record; its queued operations and file remain.
const listUnassignments = async (database, { assignedEventIds }) => {
  const records = assignedEventIds
    ? await listRecordsOutsideEvents(database, assignedEventIds)
    : [];
  return records.map((record) => ({ ...record, op: 'delete' }));
};

/** Resolves to whether the server has more changes. */
const pullPage = async (dependencies) => {
  const { api, database, store, files } = dependencies;
  const { cursor: since, checkpoint } = await getSyncState(database);
  const page = await api.sync.pullChanges({ since, checkpoint }, { timeout: SYNC_TIMEOUT_MS });
  throwIfRestored(checkpoint, page);
  if (page.cursor !== since) {
    const changes = [...(await listUnassignments(database, page)), ...page.changes];
    const deletions = changes.filter(({ op }) => op === 'delete');
    await files.removeUploadedFiles(deletions.map(({ entityId }) => entityId));
    await store.applyPull({ changes, cursor: page.cursor, checkpoint: page.checkpoint });
    await resumeLostChanges(dependencies, page.changes);
  }
  return page.hasMore;
};

/**
 * An upload's reply has no checkpoint. A complete pull therefore confirms each earlier upload,
 * and queues it again if a restore has removed it.
 */
export const pullChanges = async (dependencies) => {
  const { database, store, signal } = dependencies;
  const unconfirmedFiles = await listUnconfirmedFiles(database);
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    hasMore = await pullPage(dependencies);
  }
  if (!hasMore && unconfirmedFiles.length > 0) {
    const ids = unconfirmedFiles.map(({ id }) => id);
    await store.runWrite(unconfirmedFiles, () => settleUnconfirmedFiles(database, ids));
  }
};
