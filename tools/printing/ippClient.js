import findKey from 'lodash/findKey';
import { buildJobAttributes, MEDIA_ATTRIBUTE_NAMES, readMediaCapabilities } from './ippMedia';
import { IPP, sendIppRequest } from './ippTransport';

const DOCUMENT_FORMAT = 'image/jpeg';

const REASON_PATTERNS = {
  paper_jam: /^media-jam/,
  paper_out: /^(media-empty|media-needed|input-tray-missing)/,
  ink_out: /^(marker-supply-empty|toner-empty)/,
  cover_open: /^(cover|door)-open/,
};

// A working printer also reports conditions that do not stop it, such as an empty second tray.
const isAdvisory = (reason) =>
  /-(report|warning)$/.test(reason) && !/^media-(needed|jam)/.test(reason);

const parsePrinterState = (attributes) => {
  const isStopped =
    attributes['printer-state']?.[0] === IPP.PRINTER_STOPPED ||
    attributes['printer-is-accepting-jobs']?.[0] === false;
  const reasons = (attributes['printer-state-reasons'] ?? []).filter(
    (reason) => isStopped || !isAdvisory(reason),
  );
  const problem = findKey(REASON_PATTERNS, (pattern) =>
    reasons.some((reason) => pattern.test(reason)),
  );
  return problem ?? (isStopped ? 'printer_unavailable' : 'ready');
};

const requestAttributes = (names) => ({
  tag: IPP.KEYWORD,
  name: 'requested-attributes',
  value: names,
});

const identifyJob = (jobId) => ({ tag: IPP.INTEGER, name: 'job-id', value: jobId });

/** `endpoint` is `{fetch, url}`. Each method rejects if the printer refuses or does not answer. */
export const createIppClient = (endpoint) => {
  const getPrinterAttributes = (names) =>
    sendIppRequest(endpoint, {
      operationId: IPP.GET_PRINTER_ATTRIBUTES,
      attributes: [requestAttributes(names)],
    });

  return {
    describePrinter: async () => {
      const attributes = await getPrinterAttributes([
        'printer-uuid',
        'printer-make-and-model',
        'document-format-supported',
        ...MEDIA_ATTRIBUTE_NAMES,
      ]);
      // Text with a language decodes to `{lang, value}`.
      const [model] = attributes['printer-make-and-model'] ?? [];
      return {
        id: attributes['printer-uuid']?.[0] ?? endpoint.url,
        name: model?.value ?? model,
        canPrintPhotos: attributes['document-format-supported']?.includes(DOCUMENT_FORMAT) ?? false,
        ...readMediaCapabilities(attributes),
      };
    },

    /** Resolves to a key of PRINTER_STATES. */
    getPrinterState: async () =>
      parsePrinterState(
        await getPrinterAttributes([
          'printer-state',
          'printer-state-reasons',
          'printer-is-accepting-jobs',
        ]),
      ),

    /** `document` holds the bytes of a JPEG. Resolves to the printer's job id. */
    submitJob: async ({ document, ...options }) => {
      const attributes = await sendIppRequest(endpoint, {
        operationId: IPP.PRINT_JOB,
        attributes: [
          { tag: IPP.NAME_WITHOUT_LANG, name: 'job-name', value: 'Boothlight' },
          { tag: IPP.MIME_MEDIA_TYPE, name: 'document-format', value: DOCUMENT_FORMAT },
        ],
        jobAttributes: buildJobAttributes(options),
        document,
      });
      return attributes['job-id'][0];
    },

    /** Resolves to `{state, reasons}`, where `state` is one of the IPP.JOB_* values. */
    getJob: async (jobId) => {
      const attributes = await sendIppRequest(endpoint, {
        operationId: IPP.GET_JOB_ATTRIBUTES,
        attributes: [identifyJob(jobId), requestAttributes(['job-state', 'job-state-reasons'])],
      });
      return { state: attributes['job-state'][0], reasons: attributes['job-state-reasons'] ?? [] };
    },

    cancelJob: (jobId) =>
      sendIppRequest(endpoint, { operationId: IPP.CANCEL_JOB, attributes: [identifyJob(jobId)] }),
  };
};
