import { SYNC_TIMEOUT_MS } from '../../config';
import { getCursor } from '../database/records';

export const pullChanges = async ({ api, database, store, files, signal }) => {
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    const since = (await getCursor(database)) ?? undefined;
    const page = await api.sync.pullChanges({ since }, { timeout: SYNC_TIMEOUT_MS });
    if (page.cursor !== since) {
      const deletions = page.changes.filter(({ op }) => op === 'delete');
      await files.removeUploadedFiles(deletions.map(({ entityId }) => entityId));
      await store.applyPull(page);
    }
    hasMore = page.hasMore;
  }
};
