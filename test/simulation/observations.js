import { setTimeout as waitFor } from 'node:timers/promises';
import axios from 'axios';
import { keyBy, map, omit } from 'lodash';
import { listRecords } from '../../tools/database/records';
import { MAX_RETRY_DELAY_MS } from '../../tools/sync/retryPolicy';
import { INBOX_URL } from '../e2e/support/environment';

const ENTITIES = [
  'event',
  'design',
  'survey',
  'boothSession',
  'capture',
  'asset',
  'share',
  'contact',
  'surveyResponse',
];

export const readServerRecords = async (device) => {
  const { changes } = await device.api.sync.pullChanges();
  const listEntity = (entity) =>
    map(
      changes.filter((change) => change.entity === entity && change.op === 'upsert'),
      'payload',
    );
  return Object.fromEntries(ENTITIES.map((entity) => [entity, keyBy(listEntity(entity), 'id')]));
};

export const readDeviceRecords = async ({ database }) => {
  const readEntity = async (entity) => {
    const records = (await listRecords(database, entity)).map((record) =>
      omit(record, 'localPath', 'uploadState'),
    );
    return [entity, keyBy(records, 'id')];
  };
  return Object.fromEntries(await Promise.all(ENTITIES.map(readEntity)));
};

/** Lets time pass, with no manual retry, until a whole round of syncs changes nothing. */
export const waitUntilSettled = async (devices) => {
  for (let round = 0; round < 300; round += 1) {
    const { cursor } = await devices[0].api.sync.pullChanges();
    const serverRecords = await readServerRecords(devices[0]);
    for (const device of devices) {
      device.clockSkewMs += MAX_RETRY_DELAY_MS;
      await device.syncNow();
    }
    const hasQueuedWork =
      devices.some(({ workspace }) => workspace.sync.getStatus().pendingCount > 0) ||
      map(serverRecords.share, 'status').includes('queued');
    if (
      !hasQueuedWork &&
      cursor === (await devices[0].api.sync.pullChanges({ since: cursor })).cursor
    ) {
      return serverRecords;
    }
    await waitFor(200);
  }
  throw new Error('The devices did not settle in 300 rounds.');
};

export const downloadFiles = (records) =>
  Promise.all(
    map(records, async ({ remoteUrl }) =>
      (await axios.get(remoteUrl, { responseType: 'arraybuffer' })).data.toString('hex'),
    ),
  );

export const takeEmailedShareIds = async () => {
  const { data: emails } = await axios.get(`${INBOX_URL}/api/email`);
  await axios.delete(`${INBOX_URL}/api/email/all`);
  return emails.map(({ headers }) => headers['message-id'].match(/[\da-f-]{36}/)[0]);
};
