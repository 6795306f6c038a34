import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { getTemporaryFile } from './temporaryFiles';

// On Android, the library's FileProvider exposes the cache directory but not documents.
const copyToCache = async (uri) => {
  const source = new File(uri);
  const copy = getTemporaryFile(source.name);
  await source.copy(copy);
  return copy.uri;
};

// On Android, `success` is the receiving app's activity result, which most apps leave as cancelled.
const openSheet = async (options) => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success || Platform.OS === 'android';
};

// Each resolves to false if the sheet was dismissed, which only iOS reports.
export const shareSheet = {
  shareFile: async ({ uri, mimeType }) =>
    openSheet({ url: await copyToCache(uri), type: mimeType }),
  shareFiles: async (uris) => openSheet({ urls: await Promise.all(uris.map(copyToCache)) }),
  shareLink: (url) => openSheet({ url }),
};
