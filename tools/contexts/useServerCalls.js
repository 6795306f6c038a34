import { UnreachableError } from '../api/errors';
import { getRecord } from '../database/records';
import { useWorkspace } from './WorkspaceContext';

/** For actions that need the server's answer. Each function rejects while the device is offline. */
export const useServerCalls = () => {
  const { api, database, queue, sync } = useWorkspace();

  return {
    /** Resolves to the record once the server has all of its queued edits. */
    pushRecord: async (entity, id) => {
      await sync.syncRecords();
      const [operation] = queue.listRecordOperations(entity, id);
      if (operation || !sync.getStatus().isOnline) {
        throw operation?.error ?? new UnreachableError(`${entity} id=${id} was not pushed.`);
      }
      return getRecord(database, entity, id);
    },

    /** Resolves to the reply of `sendRequest(api)` after pulling the records that it changed. */
    callAndPull: async (sendRequest) => {
      const reply = await sendRequest(api);
      await sync.syncRecords();
      return reply;
    },
  };
};
