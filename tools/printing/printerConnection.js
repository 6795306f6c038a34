import { Mutex } from 'async-mutex';
import { SENT_PRINT_STATUSES } from '../../constants/printing';
import { createEmitter } from '../emitter';
import { coalesceCalls } from '../sync/coalesceCalls';
import { createIppClient } from './ippClient';
import { runIppJob } from './ippJob';
import { countUsedSheets, PRINTER_SETTING } from './printerSettings';
import { buildSheetDesign, buildSheetHtml, PAGE_SIZE } from './printSheet';

/** The selected printer: its state, and one sheet at a time over IPP or the system service. */
export const createPrinterConnection = ({ workspace, printerService, renderDesign }) => {
  const { fileSystem, settings } = workspace;
  const emitter = createEmitter();
  const mutex = new Mutex();
  let state = null;

  const createClient = ({ url }) => createIppClient({ fetch: printerService.fetch, url });

  const readState = async (printer) => {
    if (!printer) {
      return 'printer_unavailable';
    }
    if (printer.kind === 'system') {
      // The system service reports nothing, so the paper counter is the only signal.
      return printer.sheetsLeft === 0 ? 'paper_out' : 'ready';
    }
    return createClient(printer)
      .getPrinterState()
      .catch(() => 'printer_unavailable');
  };

  const refreshState = coalesceCalls(async () => {
    state = await readState(settings.getValue(PRINTER_SETTING));
    emitter.emit();
    return state;
  });

  const sendOverIpp = async (printer, { sheetUri, isStrip, copies, signal }) => {
    const job = {
      document: await fileSystem.readBytes(sheetUri),
      copies,
      isBorderless: printer.isBorderless,
      cutOption: isStrip && printer.isCutEnabled ? printer.cutOption : null,
    };
    return runIppJob(createClient(printer), job, { refreshState, signal });
  };

  const sendToSystemService = async (printer, { sheetUri, copies }) => {
    const html = buildSheetHtml(await fileSystem.readBase64(sheetUri), copies);
    const isSent = await printerService.printDocument({
      html,
      ...PAGE_SIZE,
      printerUrl: printer.url,
    });
    return isSent ? { status: 'unconfirmed' } : { status: 'failed', error: 'printer_unavailable' };
  };

  const printSheet = async ({ layers, photoUris, isStrip }, { copies, signal, onRendered }) => {
    const printer = settings.getValue(PRINTER_SETTING);
    const design = buildSheetDesign(layers, printer.alignment);
    const sheetUri = await renderDesign({ design, photoUris });
    try {
      if (signal?.aborted) {
        return { status: 'cancelled' };
      }
      await onRendered?.();
      const sendSheet = printer.kind === 'ipp' ? sendOverIpp : sendToSystemService;
      const outcome = await sendSheet(printer, { sheetUri, isStrip, copies, signal });
      if (SENT_PRINT_STATUSES.includes(outcome.status)) {
        await countUsedSheets(settings, printer.id, copies);
      }
      return outcome;
    } finally {
      await fileSystem.deleteFile(sheetUri);
    }
  };

  const connection = {
    subscribe: emitter.subscribe,
    /** Returns a key of PRINTER_STATES, or null before the first refresh. */
    getState: () => state,
    refreshState,

    /** Resolves to `{status, error}`. `onRendered` is awaited before anything is sent. */
    printSheet: (sheet, options) => mutex.runExclusive(() => printSheet(sheet, options)),

    /** Prints one copy with no PrintJob. It fails, rather than waits, if the printer cannot. */
    printTestSheet: async (sheet) => {
      if ((await refreshState()) !== 'ready') {
        return { status: 'failed', error: state };
      }
      const outcome = await connection.printSheet(sheet, { copies: 1 });
      return outcome.status === 'queued' ? { status: 'failed', error: 'printer_busy' } : outcome;
    },
  };
  return connection;
};
