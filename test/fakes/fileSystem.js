import { createHash, randomUUID } from 'node:crypto';

const resolveUri = (path) => `file:///documents/${path}`;

/** `contents` maps each URI to a Buffer. Transfers go to `server`. */
export const createFileSystem = (server) => {
  const contents = new Map();
  const listUris = (path) => {
    const prefix = resolveUri(`${path}/`);
    return [...contents.keys()].filter((uri) => uri.startsWith(prefix));
  };
  const readFile = (uri) => {
    if (!contents.has(uri)) {
      throw new Error(`No file has uri=${uri}.`);
    }
    return contents.get(uri);
  };
  const writeTemporaryFile = async (fileName, content) => {
    const uri = `file:///cache/${randomUUID()}/${fileName}`;
    contents.set(uri, Buffer.from(content));
    return uri;
  };

  return {
    contents,
    resolveUri,
    writeTemporaryFile,
    getFreeBytes: () => 41e9,
    getByteSize: async (path) => readFile(resolveUri(path)).length,
    getMd5: async (path) =>
      createHash('md5')
        .update(readFile(resolveUri(path)))
        .digest('hex'),
    // The fake camera and view capture write their image's size as the file's content.
    getImageSize: async (uri) => JSON.parse(readFile(uri)),
    readText: async (path) => readFile(resolveUri(path)).toString(),
    readBytes: async (uri) => readFile(uri),
    readBase64: async (uri) => readFile(uri).toString('base64'),
    writeText: async (path, text) => contents.set(resolveUri(path), Buffer.from(text)),
    moveFile: async (uri, path) => contents.set(resolveUri(path), readFile(uri)).delete(uri),
    deleteFile: async (uri) => contents.delete(uri),
    deleteDirectory: async (path) => listUris(path).forEach((uri) => contents.delete(uri)),
    listDirectory: async (path) => [
      ...new Set(listUris(path).map((uri) => uri.slice(resolveUri(path).length + 1).split('/')[0])),
    ],
    downloadFile: async (url, { fileName = 'download' } = {}) =>
      writeTemporaryFile(fileName, await server.downloadFile(url)),
    uploadFile: ({ path, ...request }) =>
      server.uploadFile({ ...request, content: readFile(resolveUri(path)) }),
  };
};
