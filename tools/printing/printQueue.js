import { Mutex } from 'async-mutex';
import { ACTIVE_PRINT_STATUSES } from '../../constants/printing';
import { countRecords, getRecord, listRecords } from '../database/records';
import { getAllowedCopies } from './printLimits';
import { createPrintWorker } from './printWorker';

// Behind a printer that cannot print, any further job fails at once and can be retried later.
const MAX_WAITING_JOB_COUNT = 5;

const getEventFields = ({ id, printSize }) => ({
  eventId: id,
  size: printSize === 'none' ? '4x6' : printSize,
});

/** Adds, retries and cancels this device's PrintJobs. `connection` is its printer connection. */
export const createPrintQueue = ({ workspace, connection }) => {
  const { database, installationId, store } = workspace;
  const worker = createPrintWorker({ workspace, connection });
  const mutex = new Mutex();

  // Commands run in turn, so repeated taps see the job that the first one created.
  const defineCommand = (command) => async (parameters) => {
    await mutex.runExclusive(() => command(parameters));
    worker.printQueuedJobs();
  };

  const getInitialStatus = async () => {
    const printerState = connection.getState() ?? 'ready';
    const waitingCount = await countRecords(database, 'printJob', {
      where: { status: ACTIVE_PRINT_STATUSES, installationId },
    });
    return printerState !== 'ready' && waitingCount >= MAX_WAITING_JOB_COUNT
      ? { status: 'failed', error: printerState }
      : { status: 'queued', error: null };
  };

  const queueCapture = async ({ eventId, size, captureId, copies }) => {
    const jobs = await listRecords(database, 'printJob', { where: { captureId, installationId } });
    if (copies === 0 || jobs.some(({ status }) => ACTIVE_PRINT_STATUSES.includes(status))) {
      return;
    }
    const [latestJob] = jobs;
    const fields = { copies, ...(await getInitialStatus()) };
    await (latestJob?.status === 'failed'
      ? store.updateRecord('printJob', latestJob.id, fields)
      : store.createRecord('printJob', { eventId, captureId, installationId, size, ...fields }));
  };

  const getJobStatus = async (job) => (await getRecord(database, 'printJob', job.id))?.status;

  return {
    start: worker.start,
    stop: worker.stop,

    /** A guest's print. It does nothing past the event's limits. */
    addJob: defineCommand(async ({ event, captureId }) =>
      queueCapture({
        ...getEventFields(event),
        captureId,
        copies: await getAllowedCopies(database, event, captureId),
      }),
    ),

    /** One more sheet, at the request of staff, to whom the limits do not apply. */
    addReprint: defineCommand(({ event, captureId }) =>
      queueCapture({ ...getEventFields(event), captureId, copies: 1 }),
    ),

    reprintJob: defineCommand((job) => queueCapture({ ...job, copies: 1 })),

    retryJob: defineCommand(async (job) => {
      if ((await getJobStatus(job)) === 'failed') {
        await store.updateRecord('printJob', job.id, await getInitialStatus());
      }
    }),

    cancelJob: defineCommand(worker.cancelJob),
  };
};
