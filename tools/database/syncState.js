/** Returns `{cursor, checkpoint}`. Each is undefined until the server has sent one. */
export const getSyncState = async (database) => {
  const [row] = await database.getAllAsync('SELECT cursor, checkpoint FROM sync_state');
  return { cursor: row.cursor ?? undefined, checkpoint: row.checkpoint ?? undefined };
};

export const setCursor = (database, cursor) =>
  database.runAsync('UPDATE sync_state SET cursor = ?', [cursor]);

export const setCheckpoint = async (database, checkpoint) => {
  if (checkpoint !== undefined) {
    await database.runAsync('UPDATE sync_state SET checkpoint = ?', [checkpoint]);
  }
};

export const insertTombstone = (database, { entity, entityId, payload }) =>
  database.runAsync('INSERT OR REPLACE INTO tombstones VALUES (?, ?, ?)', [
    entity,
    entityId,
    payload.serverUpdatedAt,
  ]);

const IS_AFTER_CHECKPOINT =
  "CAST(server_data ->> 'serverUpdatedAt' AS INTEGER) > CAST(? AS INTEGER)";

/** Returns the server's latest change of each record that it stamped after `checkpoint`. */
export const listChangesAfter = async (database, checkpoint) => {
  const rows = await database.getAllAsync(
    `SELECT entity, id AS entityId, 'upsert' AS op, server_data AS payload
      FROM records WHERE ${IS_AFTER_CHECKPOINT}
    UNION ALL
    SELECT entity, id, 'delete', json_object('serverUpdatedAt', CAST(stamp AS TEXT))
      FROM tombstones WHERE stamp > CAST(? AS INTEGER) AND NOT EXISTS (
        SELECT 1 FROM records WHERE records.entity = tombstones.entity
          AND records.id = tombstones.id AND server_data IS NOT NULL)`,
    [checkpoint, checkpoint],
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
};

/** Forgets the server's versions after `checkpoint`, and makes the next pull start again. */
export const rewindToCheckpoint = async (database, checkpoint) => {
  await database.runAsync(`UPDATE records SET server_data = NULL WHERE ${IS_AFTER_CHECKPOINT}`, [
    checkpoint,
  ]);
  await database.runAsync('UPDATE sync_state SET cursor = NULL, checkpoint = ?', [checkpoint]);
};
