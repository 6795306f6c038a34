import { showOutput } from '../controlPanel';
import { defineControl } from '../controls';

const textingControl = defineControl('Texting', ['available', 'unavailable']);

export const smsComposer = {
  isAvailable: async () => textingControl.getValue() === 'available',
  composeMessage: async (recipient, message) => {
    showOutput({ caption: `Text to ${recipient}: ${message}` });
    return 'sent';
  },
};

export const shareSheet = {
  shareFile: async ({ uri, mimeType }) => {
    showOutput({ caption: `Shared ${mimeType}`, imageUri: uri });
    return true;
  },
  shareFiles: async (uris) => {
    uris.forEach((uri) => showOutput({ caption: 'Shared file', imageUri: uri }));
    return true;
  },
  shareLink: async (url) => {
    showOutput({ caption: `Shared ${url}` });
    return true;
  },
};
