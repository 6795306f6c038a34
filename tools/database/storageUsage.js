import { IS_DOWNLOAD } from './files';

const FILES_WITH_RECORDS = `files
  LEFT JOIN records ON records.entity = files.entity AND records.id = files.id`;
const CAPTURE_ID = "iif(files.entity = 'capture', files.id, records.data ->> 'captureId')";

// After a restore, a download can be the only copy of a file.
const IS_ON_SERVER = `upload_state = 'uploaded'
  AND NOT (${IS_DOWNLOAD} AND records.server_data ->> 'remoteUrl' IS NULL)`;

// A booth needs its designs, its music and its queued prints offline, so those files stay.
const IS_REMOVABLE = `${IS_ON_SERVER} AND ${CAPTURE_ID} IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM records AS jobs
  WHERE jobs.entity = 'printJob' AND jobs.data ->> 'captureId' = ${CAPTURE_ID}
    AND jobs.data ->> 'status' IN ('queued', 'printing'))`;

const SELECT_PRINTING_CAPTURE_IDS = `SELECT data ->> 'captureId' FROM records
  WHERE entity = 'printJob' AND data ->> 'status' IN ('queued', 'printing')`;

// Nearly all files are removable. Each way of failing IS_REMOVABLE has an index that finds the rest.
const IS_KEPT = `NOT (${IS_REMOVABLE}) AND files.id IN (
    SELECT id FROM files WHERE upload_state != 'uploaded'
    UNION ALL SELECT id FROM files WHERE NOT has_record
    UNION ALL SELECT id FROM records
      WHERE entity IN ('capture', 'asset') AND server_data ->> 'remoteUrl' IS NULL
    UNION ALL SELECT id FROM records WHERE entity = 'asset' AND data ->> 'captureId' IS NULL
    UNION ALL ${SELECT_PRINTING_CAPTURE_IDS}
    UNION ALL SELECT id FROM records
      WHERE entity = 'asset' AND data ->> 'captureId' IN (${SELECT_PRINTING_CAPTURE_IDS})
  )`;

// Each event's total counts as removable, and each of its kept files is then subtracted.
const USAGE_ROWS = `(
  SELECT event_id, capture_count, byte_size, byte_size AS removable, 0 AS unsent
    FROM file_totals
  UNION ALL SELECT event_id, 0, 0, -byte_size, iif(${IS_ON_SERVER}, 0, byte_size)
    FROM ${FILES_WITH_RECORDS} WHERE ${IS_KEPT})`;

// Both results come from one evaluation of USAGE_ROWS. The first row is the sum of all events.
const SELECT_USAGE = `WITH usage AS (
  SELECT event_id AS eventId, sum(capture_count) AS captureCount, total(byte_size) AS totalBytes,
    total(removable) AS removableBytes, total(unsent) AS unsentBytes
    FROM ${USAGE_ROWS} GROUP BY event_id)
  SELECT NULL AS eventId, total(captureCount) AS captureCount, total(totalBytes) AS totalBytes,
    total(removableBytes) AS removableBytes, total(unsentBytes) AS unsentBytes FROM usage
  UNION ALL SELECT * FROM usage WHERE captureCount > 0
  ORDER BY totalBytes DESC, eventId LIMIT ? + 1`;

/** Returns the device's `summary`, and the `usages` of the `limit` largest events with captures. */
export const loadStorageUsage = async (database, limit) => {
  const [summary, ...usages] = await database.getAllAsync(SELECT_USAGE, [limit]);
  return { summary, usages };
};

/** Without `eventIds`, it lists those of every event. */
export const listRemovableFileIds = async (database, eventIds) => {
  const rows = await database.getAllAsync(
    `SELECT files.id FROM ${FILES_WITH_RECORDS}
      WHERE (?1 IS NULL OR event_id IN (SELECT value FROM json_each(?1))) AND ${IS_REMOVABLE}`,
    [eventIds ? JSON.stringify(eventIds) : null],
  );
  return rows.map(({ id }) => id);
};
