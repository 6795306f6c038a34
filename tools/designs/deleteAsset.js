import { deleteFileRow } from '../database/files';

/** Deletes `asset` and its file, even before the upload. Never use it for a guest's media. */
export const deleteAsset = async ({ database, fileSystem, store }, asset) => {
  if (asset.localPath) {
    await store.runWrite([], () => deleteFileRow(database, asset.id));
    await fileSystem.deleteFile(fileSystem.resolveUri(asset.localPath));
  }
  await store.deleteRecord('asset', asset.id);
};
