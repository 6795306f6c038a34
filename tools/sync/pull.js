import { SYNC_TIMEOUT_MS } from '../../config';
import { getCursor, listRecordsOutsideEvents } from '../database/records';

// These remove only the server's version of a record; its queued operations and file remain.
const listUnassignments = async (database, { assignedEventIds }) => {
  const records = assignedEventIds
    ? await listRecordsOutsideEvents(database, assignedEventIds)
    : [];
  return records.map((record) => ({ ...record, op: 'delete' }));
};

export const pullChanges = async ({ api, database, store, files, signal }) => {
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    const since = (await getCursor(database)) ?? undefined;
    const page = await api.sync.pullChanges({ since }, { timeout: SYNC_TIMEOUT_MS });
    if (page.cursor !== since) {
      const changes = [...(await listUnassignments(database, page)), ...page.changes];
      const deletions = changes.filter(({ op }) => op === 'delete');
      await files.removeUploadedFiles(deletions.map(({ entityId }) => entityId));
      await store.applyPull({ changes, cursor: page.cursor });
    }
    hasMore = page.hasMore;
  }
};
