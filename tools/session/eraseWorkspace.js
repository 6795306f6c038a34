/** Removes a user's records, files, queue and settings from this device, sent or not. */
export const eraseWorkspace = async (workspace, { keyValueStore, userId }) => {
  const { database, fileSystem, files, store, sync } = workspace;
  sync.stop();
  await store.runWrite([], async () => {
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(`boothlight/${userId}/`)));
    await database.execAsync(
      'PRAGMA secure_delete = ON; DELETE FROM records; DELETE FROM files; DELETE FROM tombstones;',
    );
    await fileSystem.deleteDirectory(files.rootDirectory);
  });
};
