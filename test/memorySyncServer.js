import { AxiosError } from 'axios';
import omit from 'lodash/omit';
import { createEmitter } from '../tools/emitter';

export const buildErrorReply = (status, code) => ({
  status,
  data: { error: { code, message: code } },
});

const FAULT_REPLIES = {
  serverError: buildErrorReply(500, 'server_error'),
  captivePortal: { status: 200, data: '<html>Hotel Wi-Fi</html>', contentType: 'text/html' },
};

const SERVER_FIELDS = ['payload.md5', 'payload.remoteUrl'];

const waitFor = (delayMs) => delayMs > 0 && new Promise((resolve) => setTimeout(resolve, delayMs));

/** A stand-in for push, pull and upload. It has none of the real server's validation or merging. */
export const createMemorySyncServer = () => {
  let changesById = new Map();
  const networkEmitter = createEmitter();
  const routes = new Map();
  const socket = { close: () => {} };
  let changeClock = 0;
  let checkpoint = 0;
  let fault = null;
  let delayMs = 0;

  const writeChange = ({
    entity,
    entityId,
    op = 'upsert',
    payload,
    createdAt = new Date().toISOString(),
  }) => {
    changeClock += 1;
    const record = {
      id: entityId,
      createdAt,
      ...changesById.get(entityId)?.payload,
      ...payload,
      serverUpdatedAt: String(changeClock),
    };
    return changesById.set(entityId, { entity, entityId, op, payload: record }).get(entityId);
  };

  const replyUnlessRestored = (deviceCheckpoint, buildBody) => {
    if (Number(deviceCheckpoint) > checkpoint) {
      return { data: { checkpoint: String(checkpoint) } };
    }
    const body = buildBody();
    checkpoint = changeClock;
    return { data: { ...body, checkpoint: String(checkpoint) } };
  };

  const handleRequest = async (route, request) => {
    if (fault === 'offline') {
      throw new AxiosError('Network Error');
    }
    server.requests.push({ route, ...request });
    return (
      FAULT_REPLIES[fault] ??
      (await routes.get(route)?.(request)) ??
      buildErrorReply(404, 'not_found')
    );
  };

  const server = {
    requests: [],
    uploads: new Map(),
    network: { subscribe: networkEmitter.subscribe, openSocket: () => socket },

    /** Tells the connected device to pull, as the real server does after each write. */
    announceChange: () => socket.onmessage({ data: 'pull' }),

    /** `route` is like "GET /health"; `handler({body, params, headers})` returns `{status, data}`. */
    setRoute: (route, handler) => routes.set(route, handler),

    /** `nextFault` is "offline", "serverError", "captivePortal" or null. */
    setFault: (nextFault) => {
      fault = nextFault;
      networkEmitter.emit();
    },
    setDelay: (nextDelayMs) => {
      delayMs = nextDelayMs;
    },

    /** Returns a function that restores the server to its present state. */
    createBackup: () => {
      const backup = [new Map(changesById), new Map(server.uploads), checkpoint];
      return () => {
        [changesById, server.uploads, checkpoint] = backup;
      };
    },
    saveRecord: (entity, record) =>
      writeChange({ entity, entityId: record.id, payload: record }).payload,
    deleteRecord: (entity, entityId) => writeChange({ entity, entityId, op: 'delete' }),
    listRecords: (entity) =>
      [...changesById.values()]
        .filter((change) => change.entity === entity && change.op === 'upsert')
        .map(({ payload }) => payload),

    httpAdapter: async (config) => {
      await waitFor(Math.min(delayMs, config.timeout));
      if (delayMs >= config.timeout) {
        throw new AxiosError('Timeout');
      }
      const request = {
        body: JSON.parse(config.data ?? null),
        params: config.params,
        headers: config.headers,
      };
      const {
        status = 200,
        data,
        contentType = 'application/json',
      } = await handleRequest(`${config.method.toUpperCase()} ${config.url}`, request);
      const response = { status, data, headers: { 'content-type': contentType }, config };
      if (status >= 400) {
        throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
      }
      return response;
    },

    uploadFile: async ({ url, ...request }) => {
      const { status = 200, data } = await handleRequest('POST upload', {
        ...request,
        id: url.split('/').at(-2),
      });
      return { status, body: JSON.stringify(data) };
    },
    downloadFile: async (url) =>
      (await handleRequest('GET download', { id: url.split('/').at(-1) })).data,
  };

  server.setRoute('GET /health', () => ({ data: { serverTime: new Date().toISOString() } }));
  server.setRoute('POST /sync/push', ({ body }) =>
    replyUnlessRestored(body.checkpoint, () => ({
      results: body.ops.map((operation) => ({
        id: operation.id,
        status: 'applied',
        change: writeChange(operation.lostStamp ? omit(operation, SERVER_FIELDS) : operation),
      })),
    })),
  );
  server.setRoute('GET /sync/pull', ({ params }) =>
    replyUnlessRestored(params.checkpoint, () => ({
      changes: [...changesById.values()].filter(
        ({ payload }) => Number(payload.serverUpdatedAt) > Number(params.since ?? 0),
      ),
      cursor: String(changeClock),
      hasMore: false,
    })),
  );
  server.setRoute('POST upload', ({ id, content, parameters }) => {
    server.uploads.set(id, content);
    return {
      data: server.saveRecord(changesById.get(id).entity, {
        id,
        remoteUrl: `http://api.test/${id}`,
        md5: parameters.md5,
      }),
    };
  });
  server.setRoute('GET download', ({ id }) => ({ data: server.uploads.get(id) }));

  return server;
};
