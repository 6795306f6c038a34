import * as Print from 'expo-print';
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

export const printer = {
  /** Resolves to `{name, url}`, or to null if cancelled. Android chooses in its print dialog. */
  selectPrinter: async () => {
    if (!IS_IOS) {
      return { name: 'Android print service', url: undefined };
    }
    try {
      return await Print.selectPrinterAsync();
    } catch (error) {
      if (error.code === 'ERR_PICKER_CANCELED') {
        return null;
      }
      throw error;
    }
  },

  /** Resolves to "done", "unavailable" or, as Android reports no outcome, "unconfirmed". */
  printDocument: async ({ html, width, height, printerUrl }) => {
    try {
      await Print.printAsync({ html, width, height, printerUrl });
    } catch (error) {
      if (error.message.includes('printer is not available')) {
        return 'unavailable';
      }
      throw error;
    }
    return IS_IOS ? 'done' : 'unconfirmed';
  },
};
