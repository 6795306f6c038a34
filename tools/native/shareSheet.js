import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

export const shareSheet = {
  /** Resolves to false if the sheet was dismissed. */
  shareFile: async ({ uri, mimeType }) => {
    // On Android, the library's FileProvider exposes the cache directory but not documents.
    const source = new File(uri);
    const copy = new File(Paths.cache, source.name);
    await source.copy(copy, { overwrite: true });
    const { success } = await Share.open({ url: copy.uri, type: mimeType, failOnCancel: false });
    return success;
  },
};
