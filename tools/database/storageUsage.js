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

/** Returns the bytes on this device for each event, largest first. `eventId` can be null. */
export const listStorageUsage = (database) =>
  database.getAllAsync(
    `SELECT event_id AS eventId, total(byte_size) AS totalBytes,
      total(byte_size) FILTER (WHERE ${IS_REMOVABLE}) AS removableBytes,
      total(byte_size) FILTER (WHERE NOT (${IS_ON_SERVER})) AS unsentBytes,
      count(*) FILTER (WHERE files.entity = 'capture') AS captureCount
      FROM ${FILES_WITH_RECORDS} GROUP BY event_id ORDER BY totalBytes DESC`,
  );

export const listRemovableFileIds = async (database, eventIds) => {
  const rows = await database.getAllAsync(
    `SELECT files.id FROM ${FILES_WITH_RECORDS}
      WHERE ${IS_REMOVABLE} AND event_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(eventIds)],
  );
  return rows.map(({ id }) => id);
};
