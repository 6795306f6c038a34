import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { map, range, uniq } from 'lodash';
import seedrandom from 'seedrandom';
import { API_URL } from '../e2e/support/environment';
import { ACTIONS } from './actions';
import {
  downloadFiles,
  readDeviceRecords,
  takeEmailedShareIds,
  waitUntilSettled,
} from './observations';
import { createSimulatedDevice } from './simulatedDevice';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 200);
const STEP_COUNT = 25;
const CRASH_PROBABILITY = 0.3;
const DAY_MS = 24 * 60 * 60 * 1000;

const createRandom = (seed) => {
  const getFraction = seedrandom(seed);
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(items.length)] };
};

const createDevices = async (seed) => {
  const credentials = {
    name: 'Owner',
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  await axios.post(`${API_URL}/auth/register`, credentials);
  const devices = await Promise.all(
    range(3).map((index) =>
      createSimulatedDevice({ credentials, random: createRandom(`${seed}/${index}`) }),
    ),
  );
  await devices[0].runAction(({ store }) => store.createRecord('event', { name: 'First event' }));
  for (const [index, device] of devices.entries()) {
    await device.syncNow();
    device.clockSkewMs = (index - 1) * DAY_MS;
  }
  return devices;
};

const runWithFaults = async (device, ledger) => {
  const { random, link } = device;
  link.isFaulty = true;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const action = random.pickItem(ACTIONS);
    const writeLimit = random.getFraction() < CRASH_PROBABILITY ? random.getInteger(20) : Infinity;
    await device.runAction((workspace) => action(workspace, { ledger, random }), writeLimit);
    device.clockSkewMs += random.getInteger(10000);
    if (random.getInteger(4) === 0) {
      await link.delayedRequests.pop()?.();
    }
  }
  link.isFaulty = false;
  await Promise.all(link.delayedRequests.map((sendRequest) => sendRequest()));
};

describe.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'three devices under faults, seed %i',
  (seed) => {
    const ledger = { eventIds: [], fileContents: [], shareIds: [], contactKeys: [] };
    let serverRecords;
    let deviceRecords;
    let failedCounts;

    beforeAll(async () => {
      const devices = await createDevices(seed);
      await Promise.all(devices.map((device) => runWithFaults(device, ledger)));
      serverRecords = await waitUntilSettled(devices);
      devices.forEach(({ workspace }) => workspace.sync.stop());
      deviceRecords = await Promise.all(devices.map(readDeviceRecords));
      failedCounts = devices.map(({ workspace }) => workspace.sync.getStatus().failedCount);
    });

    test('every device equals the server', () => {
      expect(deviceRecords).toEqual([serverRecords, serverRecords, serverRecords]);
    });

    test('no item has failed', () => {
      expect(failedCounts).toEqual([0, 0, 0]);
    });

    test('every acknowledged event and share is on the server', () => {
      expect(Object.keys({ ...serverRecords.event, ...serverRecords.share })).toEqual(
        expect.arrayContaining([...ledger.eventIds, ...ledger.shareIds]),
      );
    });

    test('every saved photo is served byte for byte', async () => {
      const contents = await downloadFiles({ ...serverRecords.capture, ...serverRecords.asset });

      expect(contents.sort()).toEqual(ledger.fileContents.sort());
    });

    test('each share made one email', async () => {
      expect((await takeEmailedShareIds()).sort()).toEqual(Object.keys(serverRecords.share).sort());
    });

    test('each guest is one contact', () => {
      const contactKeys = map(serverRecords.contact, ({ eventId, email }) => `${eventId} ${email}`);

      expect(contactKeys).toEqual(uniq([...contactKeys, ...ledger.contactKeys]));
    });
  },
);
