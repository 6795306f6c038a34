import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

// Those of test/startTestServer.sh.
const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql:///boothlight_e2e';
const MEDIA_ROOT = 'build/e2e-media';

const runCommand = promisify(execFile);

// Unlike `pg_restore --clean`, this cannot deadlock with the server, which keeps running.
const recreateDatabase = () => {
  const url = new URL(DATABASE_URL);
  const name = url.pathname.slice(1);
  url.pathname = '/postgres';
  return runCommand('psql', [
    `--dbname=${url}`,
    `--command=DROP DATABASE "${name}" WITH (FORCE)`,
    `--command=CREATE DATABASE "${name}" ENCODING 'UTF8' TEMPLATE template0`,
  ]);
};

/** Backs up the test server's database and one account's media. Returns the restoring function. */
export const createBackup = async (accountId) => {
  const directory = await mkdtemp(join(tmpdir(), 'boothlight-backup-'));
  const [dumpPath, mediaCopy] = ['dump', 'media'].map((name) => join(directory, name));
  const mediaDirectory = join(MEDIA_ROOT, accountId);
  const databaseOption = `--dbname=${DATABASE_URL}`;
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseOption]);
  await cp(mediaDirectory, mediaCopy, { recursive: true });

  return async () => {
    await recreateDatabase();
    await rm(mediaDirectory, { recursive: true });
    await cp(mediaCopy, mediaDirectory, { recursive: true });
    await runCommand('pg_restore', ['--single-transaction', databaseOption, dumpPath]);
    await rm(directory, { recursive: true });
  };
};
