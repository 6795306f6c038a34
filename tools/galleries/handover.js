import { countRecords } from '../database/records';
import { buildApprovalFilter } from './approval';

/** Counts what the client's download holds, and the files that the server is still waiting for. */
export const summarizeHandover = async (database, event) => {
  const countWhere = (entity, where) => countRecords(database, entity, { where });
  const approvedFilter = buildApprovalFilter(event, true);
  const pendingCaptureCount = await countWhere('capture', { ...approvedFilter, mediaType: null });
  const pendingShotCount = await countWhere('asset', {
    eventId: event.id,
    kind: 'original',
    remoteUrl: null,
  });
  return {
    readyCount: (await countWhere('capture', approvedFilter)) - pendingCaptureCount,
    hiddenCount: await countWhere('capture', buildApprovalFilter(event, false)),
    pendingCount: pendingCaptureCount + pendingShotCount,
  };
};
