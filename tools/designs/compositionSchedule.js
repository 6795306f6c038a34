import { coalesceCalls } from '../sync/coalesceCalls';
import { exportCompositions } from './compositionExport';

const INPUT_ENTITIES = ['event', 'design', 'account', 'videoTemplate'];

/**
 * Exports after each completed sync that follows a change of the inputs, and returns a function
 * that stops it. An offline or half-synced device would export from stale records.
 */
export const startCompositionExport = (dependencies) => {
  const { store, sync } = dependencies;
  const controller = new AbortController();
  let isExportDue = true;
  let handledSyncAt = null;

  const runExport = coalesceCalls(async () => {
    if (isExportDue) {
      isExportDue = false;
      const isComplete = await exportCompositions({ ...dependencies, signal: controller.signal });
      isExportDue ||= !isComplete;
    }
  });

  const handleSyncStatus = () => {
    const { lastSyncAt } = sync.getStatus();
    if (lastSyncAt !== handledSyncAt) {
      handledSyncAt = lastSyncAt;
      runExport();
    }
  };
  const handleStoreChange = ({ entities }) => {
    isExportDue ||= INPUT_ENTITIES.some((entity) => entities.has(entity));
  };

  const subscriptions = [store.subscribe(handleStoreChange), sync.subscribe(handleSyncStatus)];
  handleSyncStatus();
  return () => {
    controller.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};
