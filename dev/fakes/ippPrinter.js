import ipp from 'ipp-encoder';
import { IPP, readAttributes } from '../../tools/printing/ippTransport';

const STATE_REASONS = { 'out of paper': 'media-empty-error', 'paper jam': 'media-jam-error' };

export const PRINTER_CONDITIONS = ['ready', 'out of paper', 'paper jam', 'unreachable', 'timeout'];

export const PRINTER_SERVICE = {
  name: 'Photo printer',
  host: 'localhost',
  ipv4: ['127.0.0.1'],
  port: 631,
  txt: { rp: 'ipp/print' },
};
const HTTP_URL = 'http://127.0.0.1:631/ipp/print';

const DESCRIPTION = [
  { tag: IPP.TEXT_WITHOUT_LANG, name: 'printer-make-and-model', value: 'Dye-sub 4x6' },
  { tag: IPP.MIME_MEDIA_TYPE, name: 'document-format-supported', value: 'image/jpeg' },
  {
    tag: IPP.KEYWORD,
    name: 'media-supported',
    value: ['na_index-4x6_4x6in', 'oe_w288h432-div2_4x6in'],
  },
];

const waitForAbort = (signal) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.'))),
  );

/**
 * An IPP printer in memory, for the preview and Jest; its `fetch` opens no socket.
 * `getCondition()` returns one of PRINTER_CONDITIONS. A job completes when it is queried
 * `printDurationMs` or more after its submission, and is then passed to `onPrinted`.
 */
export const createIppPrinter = ({ getCondition, printDurationMs, onPrinted }) => {
  const unfinishedJobs = new Map();
  let lastJobId = 0;

  const describePrinter = () => {
    const reason = STATE_REASONS[getCondition()];
    const state = reason ? IPP.PRINTER_STOPPED : IPP.PRINTER_IDLE;
    return [
      ...DESCRIPTION,
      { tag: IPP.ENUM, name: 'printer-state', value: state },
      { tag: IPP.KEYWORD, name: 'printer-state-reasons', value: reason ?? 'none' },
    ];
  };

  const acceptJob = (attributes, document) => {
    lastJobId += 1;
    unfinishedJobs.set(lastJobId, { attributes, document, dueAt: Date.now() + printDurationMs });
    return [{ tag: IPP.INTEGER, name: 'job-id', value: lastJobId }];
  };

  const describeJob = ({ 'job-id': [jobId] }) => {
    const job = unfinishedJobs.get(jobId);
    if (!job) {
      return null;
    }
    const isComplete = getCondition() === 'ready' && Date.now() >= job.dueAt;
    if (isComplete) {
      unfinishedJobs.delete(jobId);
      onPrinted(job);
    }
    const state = isComplete ? IPP.JOB_COMPLETED : IPP.JOB_PROCESSING;
    return [{ tag: IPP.ENUM, name: 'job-state', value: state }];
  };

  // Each returns the reply's attributes, or null for an unknown job.
  const operations = {
    [IPP.GET_PRINTER_ATTRIBUTES]: describePrinter,
    [IPP.PRINT_JOB]: acceptJob,
    [IPP.GET_JOB_ATTRIBUTES]: describeJob,
    [IPP.CANCEL_JOB]: ({ 'job-id': [jobId] }) => (unfinishedJobs.delete(jobId) ? [] : null),
  };

  const handleRequest = async (url, { body, signal }) => {
    if (url !== HTTP_URL || getCondition() === 'unreachable') {
      throw new Error(`Nothing answers at url=${url}.`);
    }
    if (getCondition() === 'timeout') {
      return waitForAbort(signal);
    }
    const request = ipp.request.decode(body);
    const document = body.slice(ipp.request.decode.bytes);
    const attributes = operations[request.operationId](readAttributes(request), document);
    const reply = ipp.response.encode({
      statusCode: attributes ? IPP.SUCCESSFUL_OK : IPP.CLIENT_ERROR_NOT_FOUND,
      requestId: request.requestId,
      groups: [{ tag: IPP.OPERATION_ATTRIBUTES_TAG, attributes: attributes ?? [] }],
    });
    return {
      status: 200,
      headers: new Map([['content-type', 'application/ipp']]),
      arrayBuffer: async () => new Uint8Array(reply).buffer,
    };
  };

  return { fetch: handleRequest, unfinishedJobs };
};
