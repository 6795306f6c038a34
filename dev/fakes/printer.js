import { showOutput } from '../controlPanel';
import { defineControl } from '../controls';

const printerControl = defineControl('Printer', ['ready', 'unreachable', 'paper jam']);

export const printer = {
  selectPrinter: async () => ({ name: 'Preview printer', url: 'preview:printer' }),

  printDocument: async ({ html }) => {
    if (printerControl.getValue() === 'unreachable') {
      return 'unavailable';
    }
    if (printerControl.getValue() === 'paper jam') {
      throw new Error('Paper jam');
    }
    for (const { src } of new DOMParser().parseFromString(html, 'text/html').images) {
      showOutput({ caption: 'Printed sheet', imageUri: src });
    }
    return 'done';
  },
};
