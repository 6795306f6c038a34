import { getUserDirectory } from '../sync/fileLibrary';
import { listStoredWorkspaces, openUserDatabase } from './storedWorkspaces';

const eraseStorage = async ({ database, fileSystem, keyValueStore, userId }) => {
  await database.execAsync(`PRAGMA secure_delete = ON;
    DELETE FROM records; DELETE FROM files; DELETE FROM tombstones;
    PRAGMA wal_checkpoint(TRUNCATE);`);
  await fileSystem.deleteDirectory(getUserDirectory(userId));
  // The keys go last: one of them lists the workspace, so an interrupted erasure is repeated.
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(`boothlight/${userId}/`)));
};

/** Removes the open workspace's records, files, queue and settings, sent or not. */
export const eraseWorkspace = async (workspace, { keyValueStore, userId }) => {
  const { database, fileSystem, store, sync } = workspace;
  sync.stop();
  await store.runWrite([], () => eraseStorage({ database, fileSystem, keyValueStore, userId }));
};

/**
 * Erases the workspace of each signed-out user whose account the server reports as deleted.
 * A 401 is no evidence: a remote sign-out, a removed operator and a restore all cause one.
 */
export const eraseDeletedWorkspaces = async ({ api, services, keyValueStore, signedInUserId }) => {
  for (const { userId, accountId } of await listStoredWorkspaces(keyValueStore)) {
    if (userId !== signedInUserId && (await api.sync.getAccountStatus(accountId)).isDeleted) {
      const database = await openUserDatabase(services, userId);
      await eraseStorage({ database, fileSystem: services.fileSystem, keyValueStore, userId });
    }
  }
};
