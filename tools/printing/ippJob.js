import { IPP, IppError } from './ippTransport';

const POLL_INTERVAL_MS = 1000;
// Two minutes for each sheet. Polls during a problem that a person must fix are not counted.
const MAX_POLLS_PER_SHEET = 120;

const UNCONFIRMED = { status: 'unconfirmed' };
const TEMPORARY_STATUS_CODES = [
  IPP.SERVER_ERROR_BUSY,
  IPP.SERVER_ERROR_NOT_ACCEPTING_JOBS,
  IPP.SERVER_ERROR_SERVICE_UNAVAILABLE,
  IPP.SERVER_ERROR_TEMPORARY_ERROR,
];
// With these reasons, job-state=completed does not mean that a sheet came out.
const UNCERTAIN_REASONS = ['job-completed-with-errors', 'queued-in-device'];

const needsAttendant = (printerState) => !['ready', 'printer_unavailable'].includes(printerState);

const getSubmissionOutcome = (error) => {
  if (!(error instanceof IppError)) {
    return UNCONFIRMED;
  }
  return TEMPORARY_STATUS_CODES.includes(error.statusCode)
    ? { status: 'queued' }
    : { status: 'failed', error: error.message };
};

/** Resolves to null while the job has not ended or the printer does not answer. */
const getJobOutcome = async (client, jobId, printerState) => {
  try {
    const { state, reasons } = await client.getJob(jobId);
    const isUncertain = reasons.some((reason) => UNCERTAIN_REASONS.includes(reason));
    const error = needsAttendant(printerState) ? printerState : 'job_aborted';
    const outcomes = {
      [IPP.JOB_COMPLETED]: isUncertain ? UNCONFIRMED : { status: 'done' },
      [IPP.JOB_CANCELED]: { status: 'cancelled' },
      [IPP.JOB_ABORTED]: { status: 'failed', error },
    };
    return outcomes[state] ?? null;
  } catch (error) {
    return error.statusCode === IPP.CLIENT_ERROR_NOT_FOUND ? UNCONFIRMED : null;
  }
};

const cancelJob = (client, jobId) =>
  client.cancelJob(jobId).then(
    () => ({ status: 'cancelled' }),
    async () => (await getJobOutcome(client, jobId, 'ready')) ?? UNCONFIRMED,
  );

/**
 * Submits `job` and follows it to its end. Resolves to the PrintJob's `{status, error}`, where
 * "queued" means that the printer is busy and took nothing. `signal` cancels the job.
 */
export const runIppJob = async (client, job, { refreshState, signal }) => {
  let jobId;
  try {
    jobId = await client.submitJob(job);
  } catch (error) {
    return getSubmissionOutcome(error);
  }

  let pollCount = 0;
  while (pollCount < MAX_POLLS_PER_SHEET * job.copies) {
    if (signal?.aborted) {
      return cancelJob(client, jobId);
    }
    const printerState = await refreshState();
    const outcome = await getJobOutcome(client, jobId, printerState);
    if (outcome) {
      return outcome;
    }
    pollCount = needsAttendant(printerState) ? 0 : pollCount + 1;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return UNCONFIRMED;
};
