import { getRecord, listRecords } from '../database/records';
import { coalesceCalls } from '../sync/coalesceCalls';
import { buildSheetDesign, buildSheetHtml, PAGE_SIZE } from './printSheet';

export const PRINTER_SETTING = 'printer';
export const PRINTER_UNAVAILABLE = 'printer_unavailable';

/** Prints this device's PrintJobs one at a time, oldest first. */
export const createPrintQueue = ({ workspace, printer, renderDesign }) => {
  const { database, files, fileSystem, installationId, settings, store } = workspace;

  const listJobs = (status) =>
    listRecords(database, 'printJob', { where: { status, installationId }, orderBy: 'createdAt' });

  const setStatus = (job, status, error = null) =>
    store.updateRecord('printJob', job.id, { status, error });

  // A GIF or a clip has its print layout as a separate asset.
  const getPrintImageUri = async (captureId) => {
    const [asset] = await listRecords(database, 'asset', { where: { captureId, kind: 'print' } });
    return asset
      ? files.ensureLocalFile('asset', asset)
      : files.ensureLocalFile('capture', await getRecord(database, 'capture', captureId));
  };

  const renderSheet = async (job) => {
    const imageUri = await getPrintImageUri(job.captureId);
    const { width, height } = await fileSystem.getImageSize(imageUri);
    const design = buildSheetDesign({ size: job.size, isLandscape: width > height });
    const sheetUri = await renderDesign({ design, photoUris: [imageUri] });
    const jpegBase64 = await fileSystem.readBase64(sheetUri);
    await fileSystem.deleteFile(sheetUri);
    return jpegBase64;
  };

  const printJob = async (job) => {
    const selectedPrinter = settings.getValue(PRINTER_SETTING);
    if (!selectedPrinter) {
      return setStatus(job, 'failed', PRINTER_UNAVAILABLE);
    }
    await setStatus(job, 'printing');
    try {
      const html = buildSheetHtml(await renderSheet(job), job.copies);
      const outcome = await printer.printDocument({
        html,
        ...PAGE_SIZE,
        printerUrl: selectedPrinter.url,
      });
      return outcome === 'unavailable'
        ? setStatus(job, 'failed', PRINTER_UNAVAILABLE)
        : setStatus(job, outcome);
    } catch (error) {
      return setStatus(job, 'failed', error.message);
    }
  };

  const printQueuedJobs = coalesceCalls(async () => {
    for (const job of await listJobs('queued')) {
      await printJob(job);
    }
  });

  return {
    /** Resolves to the job's id as soon as it is queued. */
    addJob: async ({ event, captureId }) => {
      const jobId = await store.createRecord('printJob', {
        eventId: event.id,
        captureId,
        installationId,
        size: event.printSize,
        copies: event.printCopies,
        status: 'queued',
      });
      printQueuedJobs();
      return jobId;
    },

    retryJob: async (job) => {
      await setStatus(job, 'queued');
      printQueuedJobs();
    },

    /** A job that was printing when the app stopped may have printed, so it is not repeated. */
    resumeJobs: async () => {
      for (const job of await listJobs('printing')) {
        await setStatus(job, 'unconfirmed');
      }
      await printQueuedJobs();
    },
  };
};
