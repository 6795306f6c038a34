import { getLocales } from 'expo-localization';
import { MIME_TYPES } from '../../constants/mimeTypes';
import { formatCsv } from '../csv';
import { useAction } from './FeedbackContext';
import { useServices } from './ServicesContext';

/** Like `useAction`, for an action that opens the share sheet with `loadRows()` as a CSV file. */
export const useCsvExport = (fileName, loadRows) => {
  const { fileSystem, shareSheet } = useServices();
  return useAction(async () => {
    const content = formatCsv(await loadRows(), getLocales()[0].decimalSeparator);
    await shareSheet.shareFile({
      uri: await fileSystem.writeTemporaryFile(fileName, content),
      mimeType: MIME_TYPES.csv,
    });
  });
};
