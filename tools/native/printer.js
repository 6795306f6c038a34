import { fetch } from 'expo/fetch';
import * as Print from 'expo-print';
import { Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

export const printer = {
  // Carries IPP. Unlike axios, it sends only a typed array's own bytes.
  fetch,

  /** Calls `onChange(services)` with the network's IPP services. Returns a function that stops. */
  discoverServices: ({ onChange, onError }) => {
    const zeroconf = new Zeroconf();
    zeroconf.on('update', () => onChange(Object.values(zeroconf.getServices())));
    zeroconf.on('error', onError);
    zeroconf.scan({ type: 'ipp' });
    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },

  /** Resolves to `{name, url}`, or to null if cancelled. Android chooses in its print dialog. */
  selectPrinter: async () => {
    if (Platform.OS === 'android') {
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

  /** Hands the document to the system service. Resolves to false if the printer is absent. */
  printDocument: async ({ html, width, height, printerUrl }) => {
    try {
      await Print.printAsync({ html, width, height, printerUrl });
      return true;
    } catch (error) {
      if (error.message.includes('printer is not available')) {
        return false;
      }
      throw error;
    }
  },
};
