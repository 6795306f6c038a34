import { normalizeSearchText } from '../searchText';

const SEARCHED_FIELDS = [
  'name',
  'printedTitle',
  'venue',
  'email',
  'phone',
  'clientName',
  'clientEmail',
];

// The record_counts table has a row for each combination of these.
const COUNTED_FIELDS = ['eventId', 'status', 'approved'];

const SELECT_RECORDS = `SELECT data, local_path, upload_state FROM records
  LEFT JOIN files ON files.id = records.id`;

const parseRow = ({ data, local_path: localPath, upload_state: uploadState }) =>
  localPath ? { ...JSON.parse(data), localPath, uploadState } : JSON.parse(data);

// `field` comes from source code, never from user input. It is inlined to match the indexes.
const selectField = (field) => `data ->> '${field}'`;

const buildCondition = (field, value) => {
  const column = selectField(field);
  if (Array.isArray(value)) {
    return [`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(value)];
  }
  if (value?.from !== undefined) {
    return [`${column} >= ?`, value.from];
  }
  const [operator, operand] = value?.not === undefined ? ['IS', value] : ['IS NOT', value.not];
  return [
    `${column} ${operator} ?`,
    typeof operand === 'boolean' ? Number(operand) : (operand ?? null),
  ];
};

const buildFilter = (entity, { where = {}, search = '' }) => {
  const conditions = [
    ['records.entity = ? AND data IS NOT NULL', entity],
    ...Object.entries(where).map(([field, value]) => buildCondition(field, value)),
    ...normalizeSearchText(search)
      .split(/[\s().,-]+/)
      .filter(Boolean)
      .map((word) => ['instr(search_text, ?)', word]),
  ];
  return {
    sql: conditions.map(([sql]) => sql).join(' AND '),
    parameters: conditions.map(([, parameter]) => parameter),
  };
};

/** A capture or asset whose file is on this device also has `localPath` and `uploadState`. */
export const getRecord = async (database, entity, id) => {
  const sql = `${SELECT_RECORDS} WHERE records.entity = ? AND records.id = ?`;
  const [row] = await database.getAllAsync(sql, [entity, id ?? null]);
  return row?.data ? parseRow(row) : null;
};

/**
 * `query` has `where` (field to a value, an array of values, `{from}` or `{not}`), `search`,
 * `orderBy` (a field, with a leading "-" for descending order), `limit` and `offset`.
 */
export const listRecords = async (database, entity, query = {}) => {
  const { orderBy = '-createdAt', limit = -1, offset = 0 } = query;
  const filter = buildFilter(entity, query);
  const order = orderBy.startsWith('-')
    ? `${selectField(orderBy.slice(1))} DESC`
    : `${selectField(orderBy)} NULLS LAST`;
  const rows = await database.getAllAsync(
    `${SELECT_RECORDS} WHERE ${filter.sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...filter.parameters, limit, offset],
  );
  return rows.map(parseRow);
};

export const countRecords = async (database, entity, query = {}) => {
  const { sql, parameters } = buildFilter(entity, query);
  const isPrecounted =
    !query.search &&
    Object.keys(query.where ?? {}).every((field) => COUNTED_FIELDS.includes(field));
  const select = isPrecounted
    ? 'SELECT ifnull(sum(count), 0) AS count FROM record_counts AS records'
    : 'SELECT count(*) AS count FROM records';
  const [{ count }] = await database.getAllAsync(`${select} WHERE ${sql}`, parameters);
  return count;
};

/** Returns `{entity, entityId}` of each other event, and of each record that belongs to one. */
export const listRecordsOutsideEvents = (database, eventIds) =>
  database.getAllAsync(
    `SELECT entity, id AS entityId FROM (
      SELECT entity, id, iif(entity = 'event', id, server_data ->> 'eventId') AS event_id
      FROM records
    ) WHERE event_id IS NOT NULL AND event_id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(eventIds)],
  );

export const getServerRecord = async (database, entity, id) => {
  const sql = 'SELECT server_data FROM records WHERE entity = ? AND id = ?';
  const [row] = await database.getAllAsync(sql, [entity, id]);
  return JSON.parse(row?.server_data ?? null);
};

/** A null `record` with a `serverRecord` is hidden by a queued delete, which may be rejected. */
export const writeRecord = (database, { entity, id, record, serverRecord }) => {
  if (!record && !serverRecord) {
    return database.runAsync('DELETE FROM records WHERE entity = ? AND id = ?', [entity, id]);
  }
  const searchText = normalizeSearchText(SEARCHED_FIELDS.map((field) => record?.[field]).join(' '));
  return database.runAsync('INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?)', [
    entity,
    id,
    record && JSON.stringify(record),
    serverRecord && JSON.stringify(serverRecord),
    searchText,
  ]);
};
