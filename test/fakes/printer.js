import { createIppPrinter, PRINTER_SERVICE } from '../../dev/fakes/ippPrinter';

export const PRINTER_URL = 'ipp://127.0.0.1:631/ipp/print';
const PRINT_DURATION_MS = 2000;

/** A test sets `condition` to one of PRINTER_CONDITIONS. `printedJobs` lists what came out. */
export const createPrinter = () => {
  const printer = {
    condition: 'ready',
    printedJobs: [],
    ...createIppPrinter({
      getCondition: () => printer.condition,
      printDurationMs: PRINT_DURATION_MS,
      onPrinted: (job) => printer.printedJobs.push(job),
    }),
    discoverServices: ({ onChange }) => {
      onChange([PRINTER_SERVICE]);
      return () => {};
    },
    selectPrinter: async () => ({ name: 'Test printer', url: 'test:printer' }),
    printDocument: jest.fn(async () => true),
  };
  return printer;
};
