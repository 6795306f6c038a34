import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import findKey from 'lodash/findKey';
import sumBy from 'lodash/sumBy';
import { MIME_TYPES } from '../../constants/mimeTypes';
import { UnreachableError } from '../api/errors';
import {
  deleteFileRow,
  insertFile,
  listUploadedFiles,
  prioritizeUpload,
  updateUpload,
  UPLOAD_PRIORITIES,
} from '../database/files';
import { listRecords } from '../database/records';

// The booth needs these offline, so every device keeps a copy.
const CACHED_ASSET_KINDS = ['logo', 'designImage', 'music'];
// Each write runs the live queries again, so thousands of files are not removed one write each.
const REMOVAL_BATCH_SIZE = 100;

export const getUserDirectory = (userId) => `users/${userId}`;

/** The files of one user's captures and assets. Paths are relative to the document directory. */
export const createFileLibrary = ({ database, fileSystem, store, userId }) => {
  const rootDirectory = getUserDirectory(userId);

  const registerFile = async ({
    uploadState = 'local',
    priority = UPLOAD_PRIORITIES.asset,
    ...file
  }) => {
    const byteSize = await fileSystem.getByteSize(file.localPath);
    const row = { ...file, uploadState, priority, byteSize };
    await store.runWrite([file], () => insertFile(database, row), {
      isLocalWrite: uploadState === 'local',
    });
  };

  /** Returns the local URI of a capture's or asset's file, which it downloads if necessary. */
  const ensureLocalFile = async (entity, record) => {
    if (record.localPath) {
      return fileSystem.resolveUri(record.localPath);
    }
    const contentType = record.mediaType ?? record.contentType;
    const extension = findKey(MIME_TYPES, (mimeType) => mimeType === contentType) ?? 'bin';
    const localPath = `${rootDirectory}/downloads/${record.id}.${extension}`;
    try {
      await fileSystem.moveFile(await fileSystem.downloadFile(record.remoteUrl), localPath);
    } catch (error) {
      throw new UnreachableError(`Download of ${entity} id=${record.id} failed: ${error.message}`);
    }
    await registerFile({
      id: record.id,
      entity,
      eventId: record.eventId,
      localPath,
      uploadState: 'uploaded',
    });
    return fileSystem.resolveUri(localPath);
  };

  const isFileMissing = async ({ localPath }) => {
    const segments = localPath.split('/');
    const names = await fileSystem.listDirectory(segments.slice(0, -1).join('/'));
    return !names.includes(segments.at(-1));
  };

  const deleteFileRows = (files) =>
    database.withTransactionAsync(async () => {
      for (const { id } of files) {
        await deleteFileRow(database, id);
      }
    });

  const removeFiles = async (files) => {
    for (const batch of chunk(files, REMOVAL_BATCH_SIZE)) {
      await store.runWrite(batch, () => deleteFileRows(batch));
      for (const { localPath } of batch) {
        await fileSystem.deleteFile(fileSystem.resolveUri(localPath));
      }
    }
    return sumBy(files, 'byteSize');
  };

  return {
    rootDirectory,
    registerFile,
    ensureLocalFile,
    isFileMissing,

    /** Returns a displayable URI for a capture or asset record, or null. */
    getUri: (record) =>
      record?.localPath ? fileSystem.resolveUri(record.localPath) : (record?.remoteUrl ?? null),

    /** Moves the temporary file at `uri` into the library, queues it, and returns the asset id. */
    createAsset: async ({ uri, extension, kind, eventId = null }) => {
      const id = randomUUID();
      const localPath = `${rootDirectory}/assets/${id}.${extension}`;
      await fileSystem.moveFile(uri, localPath);
      await store.createRecord('asset', { kind, eventId }, { id });
      await registerFile({ id, entity: 'asset', eventId, localPath });
      return id;
    },

    /** A download that fails does not stop the others, and the next sync repeats it. */
    cacheAssets: async () => {
      const assets = await listRecords(database, 'asset', {
        where: { kind: CACHED_ASSET_KINDS },
        orderBy: 'kind',
      });
      const missingAssets = assets.filter(({ remoteUrl, localPath }) => remoteUrl && !localPath);
      await Promise.allSettled(missingAssets.map((asset) => ensureLocalFile('asset', asset)));
    },

    setUploadState: (file) => store.runWrite([file], () => updateUpload(database, file)),

    prioritizeUpload: (id) => store.runWrite([], () => prioritizeUpload(database, id)),

    /** Of the files with `ids`, removes those that are uploaded. Resolves to their byte count. */
    removeUploadedFiles: async (ids) => removeFiles(await listUploadedFiles(database, ids)),

    /** Removes an unsent `file`. Call it only if it is missing, or the user has exported a copy. */
    removeUnsentFile: (file) => removeFiles([file]),
  };
};
