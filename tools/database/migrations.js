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

  // Triggers keep running totals, so that no screen counts or sums every capture.
  `ALTER TABLE records ADD COLUMN counted_fields TEXT AS (iif(data IS NULL, NULL, json_object(
    'eventId', data ->> 'eventId', 'status', data ->> 'status', 'approved', data ->> 'approved')));
  CREATE TABLE record_counts (
    entity TEXT NOT NULL,
    data TEXT NOT NULL,  -- the records' counted_fields
    count INTEGER NOT NULL,
    PRIMARY KEY (entity, data)
  );
  CREATE INDEX record_counts_by_event ON record_counts (entity, data ->> 'eventId');
  INSERT INTO record_counts SELECT entity, counted_fields, count(*) FROM records
    WHERE data IS NOT NULL GROUP BY entity, counted_fields;

  ALTER TABLE files ADD COLUMN has_record INTEGER NOT NULL DEFAULT 1;
  UPDATE files SET has_record = 0 WHERE (entity, id) NOT IN (SELECT entity, id FROM records);
  CREATE INDEX files_without_record ON files (id) WHERE NOT has_record;
  CREATE INDEX records_without_remote_file ON records (entity, server_data ->> 'remoteUrl')
    WHERE server_data ->> 'remoteUrl' IS NULL;

  CREATE TRIGGER record_inserted AFTER INSERT ON records BEGIN
    INSERT INTO record_counts SELECT new.entity, new.counted_fields, 1 WHERE new.data IS NOT NULL
      ON CONFLICT DO UPDATE SET count = count + 1;
    UPDATE files SET has_record = 1 WHERE id = new.id;
  END;
  CREATE TRIGGER record_deleted AFTER DELETE ON records BEGIN
    UPDATE record_counts SET count = count - 1 WHERE entity = old.entity AND data = old.counted_fields;
    DELETE FROM record_counts WHERE entity = old.entity AND data = old.counted_fields AND count = 0;
    UPDATE files SET has_record = 0 WHERE id = old.id;
  END;

  CREATE TABLE file_totals (
    event_id TEXT PRIMARY KEY,  -- '' for the files of no event
    file_count INTEGER NOT NULL,
    capture_count INTEGER NOT NULL,
    byte_size INTEGER NOT NULL
  );
  INSERT INTO file_totals
    SELECT ifnull(event_id, ''), count(*), sum(entity = 'capture'), sum(byte_size) FROM files GROUP BY 1;

  CREATE TRIGGER file_inserted AFTER INSERT ON files BEGIN
    INSERT INTO file_totals VALUES (ifnull(new.event_id, ''), 1, new.entity = 'capture', new.byte_size)
      ON CONFLICT DO UPDATE SET file_count = file_count + 1,
        capture_count = capture_count + excluded.capture_count, byte_size = byte_size + new.byte_size;
  END;
  CREATE TRIGGER file_deleted AFTER DELETE ON files BEGIN
    UPDATE file_totals SET file_count = file_count - 1,
      capture_count = capture_count - (old.entity = 'capture'), byte_size = byte_size - old.byte_size
      WHERE event_id = ifnull(old.event_id, '');
    DELETE FROM file_totals WHERE event_id = ifnull(old.event_id, '') AND file_count = 0;
  END;`,
];

export const migrateDatabase = async (database, targetVersion = MIGRATIONS.length) => {
  // FULL makes a commit durable before its queued operation or draft is removed.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  // Without this, INSERT OR REPLACE would not run the delete trigger of the row that it replaces.
  await database.execAsync('PRAGMA recursive_triggers = ON;');
  const [{ user_version: appliedCount }] = await database.getAllAsync('PRAGMA user_version');
  for (let index = appliedCount; index < targetVersion; index += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
};
