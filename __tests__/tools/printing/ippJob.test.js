import { runIppJob } from '../../../tools/printing/ippJob';
import { IPP, IppError } from '../../../tools/printing/ippTransport';

const runJob = (client, printerState = 'ready') =>
  runIppJob(
    { submitJob: async () => 7, ...client },
    { copies: 1 },
    { refreshState: async () => printerState },
  );

test.each([
  ['a lost reply', new Error('Timeout'), 'unconfirmed'],
  ['a busy printer', new IppError(IPP.SERVER_ERROR_BUSY), 'queued'],
  ['a refusal', new IppError(IPP.CLIENT_ERROR_FORBIDDEN), 'failed'],
])('submission with %s gives the matching status', async (_, error, expectedStatus) => {
  const { status } = await runJob({ submitJob: () => Promise.reject(error) });

  expect(status).toBe(expectedStatus);
});

test('a job that the printer aborts during a jam fails with the jam', async () => {
  const getJob = async () => ({ state: IPP.JOB_ABORTED, reasons: [] });

  expect(await runJob({ getJob }, 'paper_jam')).toEqual({ status: 'failed', error: 'paper_jam' });
});

test('a job that completed with errors is unconfirmed', async () => {
  const getJob = async () => ({ state: IPP.JOB_COMPLETED, reasons: ['job-completed-with-errors'] });

  expect(await runJob({ getJob })).toEqual({ status: 'unconfirmed' });
});

test('a job that the printer has forgotten is unconfirmed', async () => {
  const getJob = () => Promise.reject(new IppError(IPP.CLIENT_ERROR_NOT_FOUND));

  expect(await runJob({ getJob })).toEqual({ status: 'unconfirmed' });
});
