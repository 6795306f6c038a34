import axios from 'axios';
import { del, entries, set } from 'idb-keyval';
import SparkMD5 from 'spark-md5';
import { getMimeType } from '../../constants/mimeTypes';
import { defineControl } from '../controls';
import { requireNetwork } from './network';

const FREE_BYTES = { '41 GB': 41e9, '800 MB': 800e6, '20 MB': 20e6 };
const freeSpaceControl = defineControl('Free space', Object.keys(FREE_BYTES));

// Path to `{blob, uri}`. IndexedDB keeps the blobs across reloads.
const files = new Map();

// The fragment gives a blob URL a file extension, as a file URI has.
const createUri = (blob, path) => `${URL.createObjectURL(blob)}#${path}`;
const revokeUri = (uri) => URL.revokeObjectURL(uri.split('#')[0]);
const cacheFile = ([path, blob]) => files.set(path, { blob, uri: createUri(blob, path) });
const fetchBlob = async (uri) => (await fetch(uri)).blob();
const listPaths = (directory) =>
  [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

const storeFile = async (path, blob) => {
  await set(path, blob);
  cacheFile([path, blob]);
};

const deleteFile = async (uri) => {
  const path = uri.split('#')[1];
  revokeUri(uri);
  if (files.delete(path)) {
    await del(path);
  }
};

export const restoreFiles = async () => (await entries()).forEach(cacheFile);

export const fileSystem = {
  resolveUri: (path) => files.get(path)?.uri ?? `blob:missing#${path}`,
  getFreeBytes: () => FREE_BYTES[freeSpaceControl.getValue()],
  getByteSize: async (path) => files.get(path)?.blob.size ?? 0,
  getMd5: async (path) =>
    files.has(path) ? SparkMD5.ArrayBuffer.hash(await files.get(path).blob.arrayBuffer()) : null,
  readText: (path) => files.get(path).blob.text(),
  readBytes: async (uri) => (await fetch(uri)).bytes(),
  readBase64: async (uri) => (await fileSystem.readBytes(uri)).toBase64(),
  writeText: (path, text) => storeFile(path, new Blob([text])),
  writeTemporaryFile: async (fileName, content) =>
    createUri(new Blob([content], { type: getMimeType(fileName) }), fileName),
  deleteFile,
  deleteDirectory: (directory) =>
    Promise.all(listPaths(directory).map((path) => deleteFile(files.get(path).uri))),
  listDirectory: async (directory) => [
    ...new Set(listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0])),
  ],

  getImageSize: async (uri) => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  },

  moveFile: async (uri, path) => {
    await storeFile(path, await fetchBlob(uri));
    await deleteFile(uri);
  },

  downloadFile: async (url, { fileName = 'download', headers } = {}) => {
    requireNetwork();
    return createUri((await axios.get(url, { headers, responseType: 'blob' })).data, fileName);
  },

  uploadFile: async ({ url, path, headers, parameters, signal, onProgress }) => {
    requireNetwork();
    const { status, data } = await axios.postForm(
      url,
      { ...parameters, file: files.get(path).blob },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress(progress),
      },
    );
    return { status, body: data };
  },
};
