import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios from 'axios';
import bcrypt from 'bcryptjs';
import { Jimp } from 'jimp';
import { API_URL } from './environment';

export const PASSWORD = 'correct horse battery';
export const EXIT_PIN = '2468';

export const generateEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Registers a business on the real server, and returns a client that arranges and reads data. */
export const registerAccount = async (accountFields) => {
  const email = generateEmail();
  const { data: tokens } = await axios.post(`${API_URL}/auth/register`, {
    name: 'Maya Torres',
    email,
    password: PASSWORD,
  });
  const http = axios.create({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  const { data: profile } = await http.get('/auth/profile');

  const updateRecord = async (entity, entityId, payload, createdAt = new Date()) => {
    const operation = {
      id: randomUUID(),
      entity,
      entityId,
      op: 'upsert',
      payload,
      createdAt,
    };
    const [result] = (
      await http.post('/sync/push', { deviceId: profile.deviceId, ops: [operation] })
    ).data.results;
    if (result.status !== 'applied') {
      throw new Error(`Upsert of entity=${entity} failed: ${result.error.message}`);
    }
    return result.change.payload;
  };
  const createRecord = (entity, payload, createdAt) =>
    updateRecord(entity, randomUUID(), payload, createdAt);

  await updateRecord('account', profile.account.id, {
    businessName: 'Golden Hour Booths',
    timeZone: 'America/Los_Angeles',
    exitPin: bcrypt.hashSync(EXIT_PIN, 4),
    ...accountFields,
  });

  const listRecords = async (entity) => {
    const { changes } = (await http.get('/sync/pull')).data;
    return changes
      .filter((change) => change.entity === entity && change.op === 'upsert')
      .map(({ payload }) => payload);
  };

  /** Waits until a capture's file is ready for guests, and returns the capture. */
  const waitForCapture = async () => {
    const findCapture = async () =>
      (await listRecords('capture')).find(({ mediaType }) => mediaType);
    await expect.poll(findCapture, { timeout: 120000 }).toBeDefined();
    return findCapture();
  };

  return {
    id: profile.account.id,
    email,
    password: PASSWORD,
    http,
    createRecord,
    updateRecord,
    // A one-photo design keeps a booth session short.
    createEvent: (fields) =>
      createRecord('event', {
        name: 'Ava & Noah',
        date: '2099-06-12',
        printSize: '4x6',
        designId: 'builtin:eucalyptus:landscape-1',
        accentColor: '#55704F',
        ...fields,
      }),
    listRecords,
    waitForCapture,
    readCaptureImage: async () => Jimp.read((await waitForCapture()).remoteUrl),
  };
};
