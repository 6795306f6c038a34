import { CAPTURE_MODES } from '../../constants/captureModes';
import { UnreachableError } from '../api/errors';

/**
 * Returns a local URI of the file that guests receive. A clip's own local file is its raw
 * recording, so its render, which must have finished, is downloaded to the cache.
 */
export const loadGuestFile = async ({ files, fileSystem }, capture) => {
  if (!CAPTURE_MODES[capture.mode].isVideo) {
    return files.ensureLocalFile('capture', capture);
  }
  try {
    const fileName = `booth-${capture.id.slice(0, 8)}.mp4`;
    return await fileSystem.downloadFile(capture.remoteUrl, { fileName });
  } catch (error) {
    throw new UnreachableError(`Download of capture id=${capture.id} failed: ${error.message}`);
  }
};
