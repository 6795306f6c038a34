import { listRecords } from '../tools/database/records';
import { createPrinterConnection } from '../tools/printing/printerConnection';
import { loadIppPrinter, selectPrinter } from '../tools/printing/printerSettings';
import { createPrintQueue } from '../tools/printing/printQueue';
import { buildEvent } from './factories';
import { PRINTER_URL } from './fakes/printer';
import { createCapture, createTestDevice } from './testDevice';

const IMAGE_SIZES = { '2x6': { width: 600, height: 1800 }, '4x6': { width: 1200, height: 1800 } };

/**
 * Launches `device` with no screens and a running print queue. It selects the printer at
 * `printerUrl`, unless that is null. Every sheet renders as `sheetContent`.
 */
export const launchPrintingDevice = async ({
  device = createTestDevice(),
  printerUrl = PRINTER_URL,
  eventFields,
  sheetContent = 'sheet',
} = {}) => {
  const { printer } = device.services;
  const event = buildEvent(eventFields);
  const workspace = await device.launchApp();
  const renderDesign = jest.fn(() =>
    workspace.fileSystem.writeTemporaryFile('sheet.jpg', sheetContent),
  );
  if (printerUrl) {
    const ippPrinter = await loadIppPrinter({ fetch: printer.fetch, url: printerUrl });
    await selectPrinter(workspace.settings, ippPrinter);
  }
  const connection = createPrinterConnection({ workspace, printerService: printer, renderDesign });
  const printQueue = createPrintQueue({ workspace, connection });
  printQueue.start();

  return {
    ...workspace,
    device,
    event,
    printer,
    connection,
    printQueue,
    renderDesign,
    listJobs: () => listRecords(workspace.database, 'printJob', { orderBy: 'createdAt' }),

    /** Resolves to the request that it made, for a test to repeat. */
    printNewCapture: async () => {
      const content = JSON.stringify(IMAGE_SIZES[event.printSize]);
      const capture = await createCapture(workspace, { eventId: event.id, content });
      const request = { event, captureId: capture.id };
      await printQueue.addJob(request);
      return request;
    },
  };
};
