import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

// On Android, the library's FileProvider exposes the cache directory but not documents.
const copyToCache = async (uri) => {
  const source = new File(uri);
  const copy = new File(Paths.cache, source.name);
  await source.copy(copy, { overwrite: true });
  return copy.uri;
};

const openSheet = async (options) =>
  (await Share.open({ ...options, failOnCancel: false })).success;

// Each resolves to false if the sheet was dismissed.
export const shareSheet = {
  shareFile: async ({ uri, mimeType }) =>
    openSheet({ url: await copyToCache(uri), type: mimeType }),
  shareFiles: async (uris) => openSheet({ urls: await Promise.all(uris.map(copyToCache)) }),
  shareLink: (url) => openSheet({ url }),
};
