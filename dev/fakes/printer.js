import times from 'lodash/times';
import { showOutput } from '../controlPanel';
import { defineControl, subscribeToControls } from '../controls';
import { createIppPrinter, PRINTER_CONDITIONS, PRINTER_SERVICE } from './ippPrinter';

const printerControl = defineControl('Printer', PRINTER_CONDITIONS);

const isReachable = () => printerControl.getValue() !== 'unreachable';
const showSheet = (imageUri) => showOutput({ caption: 'Printed sheet', imageUri });

const ippPrinter = createIppPrinter({
  getCondition: printerControl.getValue,
  printDurationMs: 1500,
  onPrinted: ({ attributes, document }) =>
    times(attributes.copies[0], () =>
      showSheet(`data:image/jpeg;base64,${document.toString('base64')}`),
    ),
});

export const printer = {
  fetch: ippPrinter.fetch,

  discoverServices: ({ onChange }) => {
    const reportServices = () => onChange(isReachable() ? [PRINTER_SERVICE] : []);
    reportServices();
    return subscribeToControls(reportServices);
  },

  selectPrinter: async () => ({ name: 'Preview printer', url: 'preview:printer' }),

  printDocument: async ({ html }) => {
    if (!isReachable()) {
      return false;
    }
    for (const { src } of new DOMParser().parseFromString(html, 'text/html').images) {
      showSheet(src);
    }
    return true;
  },
};
