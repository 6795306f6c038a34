// A lower number uploads first.
export const UPLOAD_PRIORITIES = { shared: 0, asset: 1, capture: 2, original: 3 };

const SELECT_FILES = `SELECT id, entity, event_id AS eventId, local_path AS localPath,
  byte_size AS byteSize, upload_state AS uploadState, attempts,
  next_attempt_at AS nextAttemptAt, error FROM files`;
const IS_UNSENT = "upload_state != 'uploaded'";
const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))';
// A download is the server's output, such as a rendered clip, and is never uploaded.
export const IS_DOWNLOAD = "local_path LIKE '%/downloads/%'";
const REQUEUE_FILES = `UPDATE files SET upload_state = 'local', attempts = 0, next_attempt_at = 0,
  error = NULL, is_unconfirmed = 0`;

const listFiles = async (database, condition, parameters = []) => {
  const rows = await database.getAllAsync(`${SELECT_FILES} WHERE ${condition}`, parameters);
  return rows.map((row) => ({ ...row, error: JSON.parse(row.error) }));
};

export const insertFile = (database, file) =>
  database.runAsync(
    `INSERT OR IGNORE INTO files
      (id, entity, event_id, local_path, byte_size, upload_state, priority, next_attempt_at)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      file.id,
      file.entity,
      file.eventId ?? null,
      file.localPath,
      file.byteSize,
      file.uploadState,
      file.priority,
      file.uploadState === 'uploaded' ? null : 0,
    ],
  );

export const updateUpload = (database, { id, uploadState, attempts, nextAttemptAt, error }) =>
  database.runAsync(
    `UPDATE files SET upload_state = ?1, is_unconfirmed = (?1 = 'uploaded'), attempts = ?2,
      next_attempt_at = ?3, error = ?4 WHERE id = ?5`,
    [uploadState, attempts, nextAttemptAt, JSON.stringify(error), id],
  );

export const requeueUploads = (database, ids) =>
  database.runAsync(`${REQUEUE_FILES} WHERE ${HAS_LISTED_ID} AND NOT ${IS_DOWNLOAD}`, [
    JSON.stringify(ids),
  ]);

export const listUnconfirmedFiles = (database) => listFiles(database, 'is_unconfirmed');

/** Confirms the files with `ids`, but queues again each whose pulled record has no checksum. */
export const settleUnconfirmedFiles = async (database, ids) => {
  await database.runAsync(
    `${REQUEUE_FILES} WHERE ${HAS_LISTED_ID} AND EXISTS (
      SELECT 1 FROM records WHERE records.entity = files.entity AND records.id = files.id
        AND server_data IS NOT NULL AND server_data ->> 'md5' IS NULL)`,
    [JSON.stringify(ids)],
  );
  await database.runAsync(`UPDATE files SET is_unconfirmed = 0 WHERE ${HAS_LISTED_ID}`, [
    JSON.stringify(ids),
  ]);
};

export const prioritizeUpload = (database, id) =>
  database.runAsync('UPDATE files SET priority = ? WHERE id = ?', [UPLOAD_PRIORITIES.shared, id]);

export const deleteFileRow = (database, id) =>
  database.runAsync('DELETE FROM files WHERE id = ?', [id]);

const listInUploadOrder = (database, condition, limit) =>
  listFiles(database, `${condition} ORDER BY priority, rowid LIMIT ?`, [limit]);

export const listUnsentFiles = (database, limit = -1) =>
  listInUploadOrder(database, IS_UNSENT, limit);

export const listPendingFiles = (database, limit) =>
  listInUploadOrder(database, `${IS_UNSENT} AND next_attempt_at IS NOT NULL`, limit);

export const listFailedFiles = (database, limit) =>
  listInUploadOrder(database, `${IS_UNSENT} AND next_attempt_at IS NULL`, limit);

export const getUnsentFile = async (database, id) =>
  (await listFiles(database, `${IS_UNSENT} AND id = ?`, [id]))[0] ?? null;

/** A `next_attempt_at` after `latestPlausibleTime` means that the device clock was set back. */
export const getNextUpload = async (database, { now, latestPlausibleTime, excludedIds }) => {
  const [file] = await listFiles(
    database,
    `${IS_UNSENT} AND (next_attempt_at <= ? OR next_attempt_at > ?)
      AND NOT ${HAS_LISTED_ID} ORDER BY priority, rowid LIMIT 1`,
    [now, latestPlausibleTime, JSON.stringify(excludedIds)],
  );
  return file;
};

export const summarizeUploads = async (database, now) => {
  const [summary] = await database.getAllAsync(
    `SELECT count(next_attempt_at) AS pendingCount,
      count(*) - count(next_attempt_at) AS failedCount,
      min(next_attempt_at) FILTER (WHERE next_attempt_at > ?) AS nextAttemptAt
      FROM files WHERE ${IS_UNSENT}`,
    [now],
  );
  return summary;
};

export const listUploadedFiles = (database, ids) =>
  listFiles(database, `upload_state = 'uploaded' AND ${HAS_LISTED_ID}`, [JSON.stringify(ids)]);
