import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import { SYNC_POLL_INTERVAL_MS } from '../../config';
import { UnreachableError } from '../api/errors';
import { listUnsentFiles, summarizeUploads } from '../database/files';
import { createEmitter } from '../emitter';
import { coalesceCalls } from './coalesceCalls';
import { queueLostChanges, ServerRestoredError } from './lostChanges';
import { pullChanges } from './pull';
import { pushOperations } from './push';
import { hasFailed, INITIAL_RETRY_STATE } from './retryPolicy';
import { createChangeSocket } from './socket';
import { uploadFiles } from './uploadQueue';

const INITIAL_STATUS = {
  isOnline: true,
  pendingCount: 0,
  failedCount: 0,
  lastSyncAt: null,
  // `{id, fraction}` of the file that is uploading.
  upload: null,
  // A failure that belongs to no single item, such as a full disk.
  error: null,
};

const exchangeRecords = async (dependencies) => {
  try {
    await pushOperations(dependencies);
    await pullChanges(dependencies);
  } catch (error) {
    if (!(error instanceof ServerRestoredError)) {
      throw error;
    }
    await queueLostChanges(dependencies, error.checkpoint);
    await exchangeRecords(dependencies);
  }
};

/** Runs two independent loops, records and files, so that a video never delays an email. */
export const createSyncEngine = ({ network, ...services }) => {
  const { clock, database, queue, store, files } = services;
  const controller = new AbortController();
  const emitter = createEmitter();
  let status = INITIAL_STATUS;
  let nextRunTimer;
  let socket;

  const updateStatus = (fields) => {
    const nextStatus = { ...status, ...fields };
    if (!isEqual(status, nextStatus)) {
      status = nextStatus;
      emitter.emit();
    }
  };
  const dependencies = {
    ...services,
    signal: controller.signal,
    interruptedIds: new Set(),
    onProgress: (upload) => updateStatus({ upload }),
  };

  const scheduleNextRun = (retryTimes) => {
    const delays = retryTimes.map((time) => time - Date.now()).filter((delay) => delay > 0);
    clearTimeout(nextRunTimer);
    if (!controller.signal.aborted) {
      nextRunTimer = setTimeout(syncNow, min([...delays, SYNC_POLL_INTERVAL_MS]));
    }
  };

  const createLoop = (task) =>
    coalesceCalls(async () => {
      try {
        if (!controller.signal.aborted) {
          await task();
        }
      } catch (error) {
        updateStatus(error instanceof UnreachableError ? { isOnline: false } : { error });
      }
    });

  let nextUploadAt = null;
  const refreshCounts = createLoop(async () => {
    const uploads = await summarizeUploads(database, Date.now());
    const operations = queue.listOperations();
    const failedOperationCount = operations.filter(hasFailed).length;
    nextUploadAt = uploads.nextAttemptAt;
    updateStatus({
      pendingCount: operations.length - failedOperationCount + uploads.pendingCount,
      failedCount: failedOperationCount + uploads.failedCount,
    });
  });

  const syncRecords = createLoop(async () => {
    await clock.synchronizeClock();
    updateStatus({ isOnline: true });
    await exchangeRecords(dependencies);
    updateStatus({ lastSyncAt: Date.now(), error: null });
    if (!controller.signal.aborted) {
      await socket?.ensureOpen();
    }
  });

  const syncFiles = createLoop(async () => {
    if (status.isOnline) {
      await files.cacheAssets();
      await uploadFiles(dependencies).finally(() => updateStatus({ upload: null }));
    }
  });

  /** Resolves when both loops have finished a run. It never rejects; see `getStatus`. */
  const syncNow = async () => {
    for (const runLoop of [syncRecords, syncFiles]) {
      await runLoop();
      if (!status.isOnline) {
        scheduleNextRun([]);
        return;
      }
      await refreshCounts();
      scheduleNextRun([
        nextUploadAt,
        ...queue.listOperations().map(({ nextAttemptAt }) => nextAttemptAt),
      ]);
    }
  };

  const handleStoreChange = ({ isLocalWrite }) => {
    refreshCounts();
    if (isLocalWrite && status.isOnline) {
      syncNow();
    }
  };

  return {
    subscribe: emitter.subscribe,
    getStatus: () => status,
    syncRecords,
    syncNow,

    start: () => {
      socket = createChangeSocket({ api: services.api, network, onChange: syncNow });
      const cleanUps = [
        store.subscribe(handleStoreChange),
        network.subscribe(syncNow),
        socket.close,
      ];
      cleanUps.forEach((cleanUp) => controller.signal.addEventListener('abort', cleanUp));
      refreshCounts();
      syncNow();
    },

    stop: () => {
      controller.abort();
      clearTimeout(nextRunTimer);
    },

    /** Retries the operation or upload with `id`, or with no `id` every one that has an error. */
    retryFailed: async (id) => {
      const isSelected = (item) => item.error && (id === undefined || item.id === id);
      const updated = queue
        .listOperations()
        .filter(isSelected)
        .map((operation) => ({ ...operation, ...INITIAL_RETRY_STATE, isRejected: false }));
      await store.settleOperations({ updated });
      for (const file of (await listUnsentFiles(database)).filter(isSelected)) {
        await files.setUploadState({ ...file, ...INITIAL_RETRY_STATE, uploadState: 'local' });
      }
      await syncNow();
    },
  };
};
