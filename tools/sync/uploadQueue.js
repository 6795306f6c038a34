import { UnreachableError } from '../api/errors';
import { uploadFile } from '../api/uploadFile';
import { getNextUpload } from '../database/files';
import { MAX_RETRY_DELAY_MS, recordFailure } from './retryPolicy';

// Sending the same bytes again cannot change these answers.
const FINAL_ERROR_CODES = ['too_large', 'unreadable_file', 'not_found', 'forbidden', 'conflict'];

const attemptUpload = async ({ api, fileSystem, files, onProgress }, file) => {
  await files.setUploadState({ ...file, uploadState: 'uploading' });
  try {
    await uploadFile({
      api,
      fileSystem,
      file,
      onProgress: (fraction) => onProgress({ id: file.id, fraction }),
    });
  } catch (error) {
    if (error instanceof UnreachableError || error.status === 401) {
      await files.setUploadState({ ...file, uploadState: 'local' });
      throw error;
    }
    const isFinal = FINAL_ERROR_CODES.includes(error.code);
    await files.setUploadState({
      ...recordFailure(file, error, { isFinal }),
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

/** Uploads due files, one at a time, except those whose record the server does not have yet. */
export const uploadFiles = async (dependencies) => {
  const { database, queue, signal } = dependencies;
  while (!signal.aborted) {
    const now = Date.now();
    const file = await getNextUpload(database, {
      now,
      latestPlausibleTime: now + MAX_RETRY_DELAY_MS,
      excludedIds: queue.listRecordIds(),
    });
    // The record may have been queued while the query ran.
    if (!file || queue.listRecordOperations(file.entity, file.id).length > 0) {
      return;
    }
    await attemptUpload(dependencies, file);
  }
};
