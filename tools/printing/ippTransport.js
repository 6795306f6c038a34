import { Buffer } from 'buffer';
import ipp from 'ipp-encoder';
import { getHttpUrl } from './printerAddress';

// ipp-encoder uses the global Buffer, which Hermes lacks.
globalThis.Buffer ??= Buffer;

export const IPP = ipp.CONSTANTS;

const CONTENT_TYPE = 'application/ipp';
const QUERY_TIMEOUT_MS = 5000;
const DOCUMENT_TIMEOUT_MS = 60000;

/** The printer received the request and refused it. After any other error, it may have acted. */
export class IppError extends Error {
  constructor(statusCode) {
    super(`The printer answered with status-code=${ipp.STATUS_CODES[statusCode] ?? statusCode}.`);
    this.statusCode = statusCode;
  }
}

/** Maps each attribute name of a decoded message to its array of values. */
export const readAttributes = ({ groups }) =>
  Object.fromEntries(
    groups.flatMap(({ attributes }) => attributes).map(({ name, value }) => [name, value]),
  );

const encodeRequest = (url, { operationId, attributes = [], jobAttributes, document }) =>
  ipp.request.encode({
    version: { major: 2, minor: 0 },
    operationId,
    requestId: 1,
    groups: [
      {
        tag: IPP.OPERATION_ATTRIBUTES_TAG,
        attributes: [
          { tag: IPP.CHARSET, name: 'attributes-charset', value: 'utf-8' },
          { tag: IPP.NATURAL_LANG, name: 'attributes-natural-language', value: 'en' },
          { tag: IPP.URI, name: 'printer-uri', value: url },
          ...attributes,
          { tag: IPP.NAME_WITHOUT_LANG, name: 'requesting-user-name', value: 'Boothlight' },
        ],
      },
      ...(jobAttributes ? [{ tag: IPP.JOB_ATTRIBUTES_TAG, attributes: jobAttributes }] : []),
    ],
    data: document && Buffer.from(document),
  });

/** Posts one operation to the printer at the IPP `url`, and resolves to the reply's attributes. */
export const sendIppRequest = async ({ fetch, url }, request) => {
  const controller = new AbortController();
  const timeoutMs = request.document ? DOCUMENT_TIMEOUT_MS : QUERY_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(getHttpUrl(url), {
      method: 'POST',
      headers: { 'Content-Type': CONTENT_TYPE },
      body: encodeRequest(url, request),
      signal: controller.signal,
    });
    if (!response.headers.get('content-type')?.startsWith(CONTENT_TYPE)) {
      throw new Error(`url=${url} answered with HTTP status=${response.status} and no IPP body.`);
    }
    const reply = ipp.response.decode(Buffer.from(await response.arrayBuffer()));
    if (reply.statusCode >= IPP.CLIENT_ERROR_BAD_REQUEST) {
      throw new IppError(reply.statusCode);
    }
    return readAttributes(reply);
  } finally {
    clearTimeout(timer);
  }
};
