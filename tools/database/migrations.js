// The database's user_version is the number of entries applied. Append; never edit a released one.
const MIGRATIONS = [
  `CREATE TABLE records (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT,  -- server_data with the queued operations applied; NULL after a queued delete
    server_data TEXT,
    search_text TEXT NOT NULL,
    PRIMARY KEY (entity, id)
  );
  CREATE INDEX records_by_time ON records (entity, data ->> 'createdAt');
  CREATE INDEX records_by_status ON records (entity, data ->> 'status', data ->> 'createdAt');
  CREATE INDEX records_by_event ON records (entity, data ->> 'eventId', data ->> 'createdAt');
  CREATE INDEX records_by_capture ON records (entity, data ->> 'captureId', data ->> 'createdAt');
  CREATE INDEX records_by_kind ON records (entity, data ->> 'kind');

  CREATE TABLE files (
    id TEXT PRIMARY KEY,  -- the id of a capture or an asset
    entity TEXT NOT NULL,
    event_id TEXT,
    local_path TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    upload_state TEXT NOT NULL,
    priority INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER,  -- NULL when uploaded, or when only a manual retry remains
    error TEXT
  );
  CREATE INDEX files_unsent ON files (priority) WHERE upload_state != 'uploaded';
  CREATE INDEX files_by_event ON files (event_id);

  CREATE TABLE sync_state (cursor TEXT);
  INSERT INTO sync_state VALUES (NULL);`,

  `ALTER TABLE sync_state ADD COLUMN checkpoint TEXT;

  CREATE TABLE tombstones (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    PRIMARY KEY (entity, id)
  );

  -- 1 from the end of an upload until the end of the next pull
  ALTER TABLE files ADD COLUMN is_unconfirmed INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX files_unconfirmed ON files (id) WHERE is_unconfirmed;`,
];

export const migrateDatabase = async (database, targetVersion = MIGRATIONS.length) => {
  // FULL makes a commit durable before its queued operation or draft is removed.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  const [{ user_version: appliedCount }] = await database.getAllAsync('PRAGMA user_version');
  for (let index = appliedCount; index < targetVersion; index += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
};
