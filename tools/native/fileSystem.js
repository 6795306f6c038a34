import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'react-native';
import { getTemporaryFile } from './temporaryFiles';

const getFile = (path) => new File(Paths.document, path);

const createParentDirectory = (file) => {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

const deleteIfPresent = (entry) => entry.exists && entry.delete();

// A `path` is relative to the document directory, which iOS moves on each app update.
export const fileSystem = {
  resolveUri: (path) => getFile(path).uri,
  getFreeBytes: () => Paths.availableDiskSpace,
  getByteSize: async (path) => getFile(path).size,
  getMd5: async (path) => getFile(path).md5,
  getImageSize: (uri) => Image.getSize(uri),
  readText: (path) => getFile(path).text(),
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  writeText: async (path, text) => createParentDirectory(getFile(path)).write(text),
  moveFile: (uri, path) =>
    new File(uri).move(createParentDirectory(getFile(path)), { overwrite: true }),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

  listDirectory: async (path) => {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  /** `content` is a string or a Uint8Array. Resolves to the file's URI. */
  writeTemporaryFile: async (fileName, content) => {
    const file = getTemporaryFile(fileName);
    file.write(content);
    return file.uri;
  },

  /** Resolves to the URI of a temporary file, and rejects on a non-2xx status. */
  downloadFile: async (url, { fileName = 'download', headers } = {}) =>
    (await File.downloadFileAsync(url, getTemporaryFile(fileName), { headers })).uri,

  /** Resolves to `{status, body}` for every status. */
  uploadFile: ({ url, path, onProgress, ...options }) =>
    getFile(path).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
