import { Mutex } from 'async-mutex';
import { getRecord, listRecords } from '../database/records';
import { coalesceCalls } from '../sync/coalesceCalls';
import { PRINTER_SETTING } from './printerSettings';
import { findPrintImage } from './printImage';
import { loadImageSheet } from './printSheet';

const RESUME_INTERVAL_MS = 3000;
// A job left over from one event must not come out of the printer at the next.
const MAX_WAIT_MS = 4 * 60 * 60 * 1000;

/** Prints this device's queued PrintJobs one at a time, oldest first. */
export const createPrintWorker = ({ workspace, connection }) => {
  const { clock, database, files, fileSystem, installationId, settings, store } = workspace;
  // Held to take a job or to cancel one, so that no job is both.
  const mutex = new Mutex();
  let currentJob = null;
  let isRunning = false;
  let resumeTimer;

  const listJobs = (status) =>
    listRecords(database, 'printJob', { where: { status, installationId }, orderBy: 'createdAt' });

  const setOutcome = (job, { status, error = null }) =>
    store.updateRecord('printJob', job.id, { status, error });

  const takeNextJob = () =>
    mutex.runExclusive(async () => {
      const [job] = await listJobs('queued');
      currentJob = job ? { ...job, controller: new AbortController() } : null;
      return currentJob;
    });

  const printJob = async (job) => {
    const image = await findPrintImage(database, job.captureId);
    if (!image) {
      return { status: 'failed', error: 'image_missing' };
    }
    if (!files.getUri(image.record)) {
      return { status: 'failed', error: 'image_not_uploaded' };
    }
    const imageUri = await files.ensureLocalFile(image.entity, image.record).catch(() => null);
    if (!imageUri) {
      return { status: 'failed', error: 'image_not_downloaded' };
    }
    return connection.printSheet(await loadImageSheet(fileSystem, imageUri), {
      copies: job.copies,
      signal: job.controller.signal,
      // "printing" is stored before the first byte is sent, so a restart never repeats the job.
      onRendered: () => setOutcome(job, { status: 'printing' }),
    });
  };

  /** Resolves to the job's `{status, error}`, or to null if it must wait for the printer. */
  const attemptJob = async (job) => {
    if (!settings.getValue(PRINTER_SETTING)) {
      return { status: 'failed', error: 'printer_unavailable' };
    }
    if (Date.parse(clock.getServerTime()) - Date.parse(job.updatedAt) > MAX_WAIT_MS) {
      return { status: 'failed', error: 'job_expired' };
    }
    if ((await connection.refreshState()) !== 'ready') {
      return null;
    }
    return printJob(job).catch((error) => ({ status: 'failed', error: error.message }));
  };

  /** Resolves to whether the job has left the queue. */
  const finishJob = (job, outcome) =>
    mutex.runExclusive(async () => {
      currentJob = null;
      const isWaiting = !outcome || outcome.status === 'queued';
      if (isWaiting && job.controller.signal.aborted) {
        await setOutcome(job, { status: 'cancelled' });
        return true;
      }
      if (outcome) {
        await setOutcome(job, outcome);
      }
      return !isWaiting;
    });

  const scheduleResume = () => {
    resumeTimer = isRunning && setTimeout(printQueuedJobs, RESUME_INTERVAL_MS);
  };

  const printQueuedJobs = coalesceCalls(async () => {
    clearTimeout(resumeTimer);
    try {
      // No job is in progress here, so one that is "printing" was interrupted and may have printed.
      for (const job of await listJobs('printing')) {
        await setOutcome(job, { status: 'unconfirmed' });
      }
      while (isRunning && (await takeNextJob())) {
        if (!(await finishJob(currentJob, await attemptJob(currentJob)))) {
          scheduleResume();
          return;
        }
      }
    } catch (error) {
      console.warn('The print queue could not read or store a job.', error);
      scheduleResume();
    }
  });

  return {
    printQueuedJobs,

    start: () => {
      isRunning = true;
      printQueuedJobs();
    },

    stop: () => {
      isRunning = false;
      clearTimeout(resumeTimer);
    },

    cancelJob: ({ id }) =>
      mutex.runExclusive(async () => {
        if (currentJob?.id === id) {
          currentJob.controller.abort();
        } else if ((await getRecord(database, 'printJob', id))?.status === 'queued') {
          await setOutcome({ id }, { status: 'cancelled' });
        }
      }),
  };
};
