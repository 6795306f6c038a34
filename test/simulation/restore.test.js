import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { Jimp } from 'jimp';
import { map, mapValues, omit, random } from 'lodash';
import { queueShare } from '../../tools/booth/sharing';
import { API_URL, INBOX_URL } from '../e2e/support/environment';
import { createBackup } from './backup';
import {
  downloadFiles,
  readDeviceRecords,
  takeEmailedShareIds,
  waitUntilSettled,
} from './observations';
import { createSimulatedDevice } from './simulatedDevice';

// The server issues these anew.
const REISSUED_FIELDS = [
  'serverUpdatedAt',
  'updatedAt',
  'galleryToken',
  'virtualSlug',
  'remoteUrl',
];
const PASSWORD = randomUUID();

const signIn = async (email) => {
  const device = await createSimulatedDevice({ credentials: { email, password: PASSWORD } });
  await device.syncNow();
  return device;
};

const addOperator = async ({ api }) => {
  const email = `${randomUUID()}@example.com`;
  await api.operators.inviteOperator({ name: 'Sam', email });
  let invitation;
  while (!invitation) {
    const { data: emails } = await axios.get(`${INBOX_URL}/api/email`);
    invitation = emails.find(({ to }) => to[0].address === email);
  }
  const form = { password: PASSWORD, confirmation: PASSWORD };
  await axios.postForm(invitation.text.match(/http\S+/)[0], form);
  return signIn(email);
};

const writePhoto = async ({ fileSystem }) => {
  const image = new Jimp({ width: 8, height: 8, color: random(2 ** 32 - 1) });
  return fileSystem.writeTemporaryFile('photo.png', await image.getBuffer('image/png'));
};

/** Creates an event with its own logo, design and survey, and returns its id and the survey's. */
const setUpEvent = async ({ workspace }, fields) => {
  const { files, store } = workspace;
  const eventId = await store.createRecord('event', { name: 'Gala' });
  const uri = await writePhoto(workspace);
  const logoAssetId = await files.createAsset({ uri, extension: 'png', kind: 'logo', eventId });
  const designId = await store.createRecord('design', {
    name: 'Gold',
    size: '4x6',
    orientation: 'portrait',
    accentColor: '#AA8800',
    photoSlots: 1,
    layers: [{ type: 'photo', x: 0, y: 0, w: 1200, h: 1800 }],
  });
  const surveyId = await store.createRecord('survey', { questions: [] });
  await store.updateRecord('event', eventId, { logoAssetId, designId, surveyId, ...fields });
  return { eventId, surveyId };
};

const serveGuest = async ({ workspace }, { eventId, surveyId }) => {
  const { drafts, store } = workspace;
  const sessionId = await store.createRecord('boothSession', { eventId });
  const draft = drafts.buildDraft({ eventId, sessionId, mode: 'photo' });
  for (const role of ['original', 'output']) {
    await drafts.addFile(draft, { role, uri: await writePhoto(workspace), extension: 'png' });
  }
  await drafts.commitDraft(draft);
  await queueShare(workspace, {
    capture: { id: draft.id, eventId },
    channel: 'email',
    recipient: `${randomUUID()}@example.com`,
    consentText: 'Yes',
    source: 'booth',
  });
  const answers = [{ questionId: randomUUID(), questionText: 'Fun?', type: 'rating', value: 5 }];
  await store.createRecord('surveyResponse', { eventId, surveyId, answers });
  return draft.id;
};

const omitReissuedFields = (recordsByEntity) =>
  mapValues(recordsByEntity, (records) =>
    mapValues(records, (record) => omit(record, REISSUED_FIELDS)),
  );

const downloadEveryFile = async ({ capture, asset }) =>
  (await downloadFiles({ ...capture, ...asset })).sort();

describe('after the real server is restored from an earlier dump', () => {
  let devices = [];
  let ids;
  let recordsBefore;
  let recordsAfter;
  let filesBefore;

  beforeAll(async () => {
    const email = `${randomUUID()}@example.com`;
    await axios.post(`${API_URL}/auth/register`, { name: 'Owner', email, password: PASSWORD });
    const [phone, tablet] = [await signIn(email), await signIn(email)];
    const operatorTablet = await addOperator(phone);
    devices = [phone, tablet, operatorTablet];

    const oldEvent = await setUpEvent(tablet);
    const hiddenId = await serveGuest(tablet, oldEvent);
    const deletedOldId = await serveGuest(tablet, oldEvent);
    await waitUntilSettled(devices);
    const restoreBackup = await createBackup(phone.profile.account.id);

    const newEvent = await setUpEvent(phone, { operatorIds: [operatorTablet.profile.user.id] });
    await waitUntilSettled(devices);
    await serveGuest(operatorTablet, newEvent);
    await serveGuest(tablet, newEvent);
    const deletedNewId = await serveGuest(tablet, oldEvent);
    await waitUntilSettled(devices);
    // From here on the tablet is offline, so its copies are stale.
    await phone.workspace.store.updateRecord('capture', hiddenId, { approved: false });
    await phone.workspace.store.deleteRecord('capture', deletedOldId);
    await phone.workspace.store.deleteRecord('capture', deletedNewId);
    await phone.workspace.store.updateRecord('event', oldEvent.eventId, { venue: 'Barn' });
    recordsBefore = await waitUntilSettled([phone]);
    filesBefore = await downloadEveryFile(recordsBefore);
    await takeEmailedShareIds();

    await restoreBackup();
    const newPhone = await signIn(email);
    await newPhone.workspace.store.updateRecord('event', oldEvent.eventId, { name: 'Renamed' });
    // The operator's event is still missing, and the stale tablet precedes the phone.
    devices = [newPhone, operatorTablet, tablet, phone];
    recordsAfter = await waitUntilSettled(devices);
    ids = { renamedEvent: oldEvent.eventId, deletedCaptures: [deletedOldId, deletedNewId] };
  });

  afterAll(() => devices.forEach(({ workspace }) => workspace.sync.stop()));

  test('the server has every record again, and the edit made since', () => {
    const expected = omitReissuedFields(recordsBefore);
    expected.event[ids.renamedEvent].name = 'Renamed';

    expect(omitReissuedFields(recordsAfter)).toEqual(expected);
  });

  test('every file is served byte for byte', async () => {
    expect(await downloadEveryFile(recordsAfter)).toEqual(filesBefore);
  });

  test('deleted captures stay deleted', () => {
    expect(ids.deletedCaptures.filter((id) => id in recordsAfter.capture)).toEqual([]);
  });

  test('no guest is emailed again', async () => {
    expect(await takeEmailedShareIds()).toEqual([]);
  });

  test('the owner’s devices equal the server', async () => {
    const ownerDevices = devices.filter(({ profile }) => profile.user.role === 'owner');

    expect(await Promise.all(ownerDevices.map(readDeviceRecords))).toEqual(
      ownerDevices.map(() => recordsAfter),
    );
  });

  test('no item has failed', () => {
    const statuses = devices.map(({ workspace }) => workspace.sync.getStatus());

    expect(map(statuses, 'failedCount')).toEqual([0, 0, 0, 0]);
  });
});
