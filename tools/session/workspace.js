import { createCaptureDrafts } from '../booth/captureDrafts';
import { getRecord, writeRecord } from '../database/records';
import { openDeviceSettings } from '../deviceSettings';
import { createFileLibrary } from '../sync/fileLibrary';
import { openOperationQueue } from '../sync/operationQueue';
import { createRecordStore } from '../sync/recordStore';
import { createServerClock } from '../sync/serverClock';
import { createSyncEngine } from '../sync/syncEngine';
import { openUserDatabase, registerWorkspace } from './storedWorkspaces';

/** Opens one user's storage and recovers interrupted work. The caller starts `sync`. */
export const openWorkspace = async ({ services, keyValueStore, api, profile, installationId }) => {
  const { fileSystem, network } = services;
  const { account, user } = profile;
  await registerWorkspace(keyValueStore, profile);
  const database = await openUserDatabase(services, user.id);
  if (!(await getRecord(database, 'account', account.id))) {
    await writeRecord(database, {
      entity: 'account',
      id: account.id,
      record: account,
      serverRecord: account,
    });
  }

  const settings = await openDeviceSettings(keyValueStore, user.id);
  const queue = await openOperationQueue(keyValueStore, user.id);
  const clock = createServerClock({ api, settings });
  const store = createRecordStore({ database, queue, getServerTime: clock.getServerTime });
  const files = createFileLibrary({ database, fileSystem, store, userId: user.id });
  const drafts = createCaptureDrafts({ database, fileSystem, store, files, clock });
  await store.replayQueue();
  await drafts.recoverDrafts();

  const workspace = { api, clock, database, fileSystem, files, installationId, queue, store };
  return { ...workspace, drafts, settings, sync: createSyncEngine({ ...workspace, network }) };
};
