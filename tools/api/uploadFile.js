import attempt from 'lodash/attempt';
import { UPLOAD_STALL_TIMEOUT_MS } from '../../config';
import { getMimeType } from '../../constants/mimeTypes';
import { toRequestError, UnreachableError } from './errors';

const transferFile = async (fileSystem, request, onProgress) => {
  const controller = new AbortController();
  let stallTimer;
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  };
  restartStallTimer();
  try {
    return await fileSystem.uploadFile({
      ...request,
      signal: controller.signal,
      onProgress: (fraction) => {
        restartStallTimer();
        onProgress(fraction);
      },
    });
  } catch (error) {
    throw new UnreachableError(`Upload of path=${request.path} failed: ${error.message}`);
  } finally {
    clearTimeout(stallTimer);
  }
};

/** Resolves only when the server has confirmed the checksum of `file`, now or as `serverMd5`. */
export const uploadFile = async ({ api, fileSystem, file, serverMd5, onProgress }) => {
  const md5 = await fileSystem.getMd5(file.localPath);
  if (!md5) {
    throw new Error(`The file at path=${file.localPath} is missing or unreadable.`);
  }
  if (md5 === serverMd5) {
    return;
  }
  const request = {
    url: `${api.instance.defaults.baseURL}/${file.entity}s/${file.id}/upload`,
    path: file.localPath,
    mimeType: getMimeType(file.localPath),
    parameters: { md5 },
  };
  await api.sendAuthorized(async (headers) => {
    const response = await transferFile(fileSystem, { ...request, headers }, onProgress);
    const body = attempt(JSON.parse, response.body);
    if (response.status !== 200 || body?.md5 !== md5) {
      throw toRequestError(response.status, body);
    }
  });
};
