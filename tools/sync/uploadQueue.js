import { UnreachableError } from '../api/errors';
import { uploadFile } from '../api/uploadFile';
import { getNextUpload } from '../database/files';
import { getServerRecord } from '../database/records';
import { MAX_RETRY_DELAY_MS, recordFailure } from './retryPolicy';

const MISSING_FILE_ERROR = { code: 'file_missing', message: 'The local file is missing.' };

// Sending the same bytes again cannot change these answers.
const FINAL_ERROR_CODES = [
  'too_large',
  'unreadable_file',
  'not_found',
  'forbidden',
  'conflict',
  MISSING_FILE_ERROR.code,
];

const attemptUpload = async (dependencies, file) => {
  const { api, database, fileSystem, files, interruptedIds, onProgress } = dependencies;
  await files.setUploadState({ ...file, uploadState: 'uploading' });
  try {
    await uploadFile({
      api,
      fileSystem,
      file,
      serverMd5: (await getServerRecord(database, file.entity, file.id))?.md5,
      onProgress: (fraction) => onProgress({ id: file.id, fraction }),
    });
  } catch (error) {
    if (error instanceof UnreachableError || error.status === 401) {
      // No attempt is used. The next run starts with another file, in case only this one fails.
      interruptedIds.add(file.id);
      await files.setUploadState({ ...file, uploadState: 'local' });
      throw error;
    }
    const failure = (await files.isFileMissing(file)) ? MISSING_FILE_ERROR : error;
    const isFinal = FINAL_ERROR_CODES.includes(failure.code);
    await files.setUploadState({
      ...recordFailure(file, failure, { isFinal }),
      uploadState: 'failed',
    });
    return;
  }
  await files.setUploadState({
    ...file,
    uploadState: 'uploaded',
    nextAttemptAt: null,
    error: null,
  });
};

/** Prefers a file that has not been interrupted. Skips those whose record is still queued. */
const selectNextFile = async ({ database, queue, interruptedIds }) => {
  const now = Date.now();
  const findFile = () =>
    getNextUpload(database, {
      now,
      latestPlausibleTime: now + MAX_RETRY_DELAY_MS,
      excludedIds: [...queue.listRecordIds(), ...interruptedIds],
    });
  const file = await findFile();
  if (file || interruptedIds.size === 0) {
    return file;
  }
  interruptedIds.clear();
  return findFile();
};

/** Uploads due files, one at a time. */
export const uploadFiles = async (dependencies) => {
  const { queue, signal } = dependencies;
  while (!signal.aborted) {
    const file = await selectNextFile(dependencies);
    // The record may have been queued while the query ran.
    if (!file || queue.listRecordOperations(file.entity, file.id).length > 0) {
      return;
    }
    await attemptUpload(dependencies, file);
  }
};
