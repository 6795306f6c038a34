import partition from 'lodash/partition';
import { getUnsentFile, listFailedFiles, listPendingFiles } from '../database/files';
import { getRecord, getServerRecord, listRecords } from '../database/records';
import { hasFailed } from '../sync/retryPolicy';

export const FAILED_EMAILS = { where: { status: 'failed', channel: 'email' } };

/**
 * An item is `{id, type, entity, entityId, error, file, record, event, capture}`, and its `type`
 * is "operation", "upload" or "email". `file` is set until it is uploaded, and has `isMissing`.
 */
const loadItem = async ({ database, files }, item) => {
  const { entity, entityId } = item;
  const file = await getUnsentFile(database, entityId);
  const record =
    (await getRecord(database, entity, entityId)) ??
    (await getServerRecord(database, entity, entityId));
  const captureId = entity === 'capture' ? entityId : record?.captureId;
  return {
    ...item,
    file: file && { ...file, isMissing: await files.isFileMissing(file) },
    record,
    event: await getRecord(database, 'event', record?.eventId ?? file?.eventId),
    capture: await getRecord(database, 'capture', captureId),
  };
};

const loadPage = async (workspace, items, limit) => ({
  items: await Promise.all(items.slice(0, limit).map((item) => loadItem(workspace, item))),
  hasMore: items.length > limit,
});

const toOperationItem = ({ id, entity, entityId, error, op, isCreation }) => ({
  id,
  type: 'operation',
  entity,
  entityId,
  error,
  op,
  isCreation,
});

const toUploadItem = ({ id, entity, error }) => ({
  id,
  type: 'upload',
  entity,
  entityId: id,
  error,
});

const toEmailItem = ({ id, error }) => ({
  id,
  type: 'email',
  entity: 'share',
  entityId: id,
  error: { code: error },
});

/** `failures` and `uploads` are `{items, hasMore}`, with at most `limit` items each. */
export const loadUnsentWork = async (workspace, limit) => {
  const { database, queue } = workspace;
  const [failedOperations, pendingOperations] = partition(queue.listOperations(), hasFailed);
  const failedEmails = await listRecords(database, 'share', { ...FAILED_EMAILS, limit: limit + 1 });
  const failures = [
    ...(await listFailedFiles(database, limit + 1)).map(toUploadItem),
    ...failedOperations.map(toOperationItem),
    ...failedEmails.map(toEmailItem),
  ];
  const uploads = (await listPendingFiles(database, limit + 1)).map(toUploadItem);
  return {
    failures: await loadPage(workspace, failures, limit),
    uploads: await loadPage(workspace, uploads, limit),
    pendingOperations,
  };
};

export const retryItem = async ({ api, sync }, { id, type }) => {
  if (type === 'email') {
    await api.shares.sendShare(id);
    await sync.syncRecords();
  } else {
    await sync.retryFailed(id);
  }
};

export const retryAllItems = async ({ api, database, sync }) => {
  const retryEmails = async () => {
    for (const { id } of await listRecords(database, 'share', FAILED_EMAILS)) {
      await api.shares.sendShare(id);
    }
    await sync.syncRecords();
  };
  await Promise.all([sync.retryFailed(), retryEmails()]);
};

/** Returns whether `discardItem` would also remove the item's file. */
export const isFileDiscarded = ({ file, type, isCreation }) =>
  Boolean(file && (type === 'upload' || isCreation));

export const discardItem = async ({ files, queue, store }, item) => {
  if (item.type === 'email') {
    await store.deleteRecord('share', item.id);
    return;
  }
  if (isFileDiscarded(item)) {
    await files.removeUnsentFile(item.file);
  }
  // The later edits of a record cannot apply without its creation.
  const removed = queue
    .listRecordOperations(item.entity, item.entityId)
    .filter(({ id }) => item.isCreation || id === item.id);
  await store.settleOperations({ removed });
};
