// A lower number uploads first.
export const UPLOAD_PRIORITIES = { shared: 0, asset: 1, capture: 2, original: 3 };

const SELECT_FILES = `SELECT id, entity, event_id AS eventId, local_path AS localPath,
  byte_size AS byteSize, upload_state AS uploadState, attempts,
  next_attempt_at AS nextAttemptAt, error FROM files`;
const IS_UNSENT = "upload_state != 'uploaded'";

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
    'UPDATE files SET upload_state = ?, attempts = ?, next_attempt_at = ?, error = ? WHERE id = ?',
    [uploadState, attempts, nextAttemptAt, JSON.stringify(error), id],
  );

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
      AND id NOT IN (SELECT value FROM json_each(?)) ORDER BY priority, rowid LIMIT 1`,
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
  listFiles(database, "upload_state = 'uploaded' AND id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
