import { randomUUID } from 'node:crypto';
import { Jimp } from 'jimp';
import { queueShare } from '../../tools/booth/sharing';
import { listRecords } from '../../tools/database/records';

const GUEST_COUNT = 4;

// `ledger` records only what the app acknowledged to a guest or an owner before any crash.

const createEvent = async ({ store }, { ledger }) => {
  ledger.eventIds.push(await store.createRecord('event', { name: 'Gala' }));
};

const editEvent = async ({ store, database }, { random }) => {
  const event = random.pickItem(await listRecords(database, 'event'));
  await store.updateRecord('event', event.id, {
    [random.pickItem(['name', 'venue', 'notes'])]: randomUUID(),
  });
};

const runGuestSession = async (workspace, { ledger, random }) => {
  const { database, drafts, fileSystem } = workspace;
  const event = random.pickItem(await listRecords(database, 'event'));
  const draft = drafts.buildDraft({ eventId: event.id, mode: 'photo' });
  for (const role of ['original', 'output']) {
    const content = await new Jimp({
      width: 8,
      height: 8,
      color: random.getInteger(2 ** 32),
    }).getBuffer('image/png');
    await drafts.addFile(draft, {
      role,
      uri: await fileSystem.writeTemporaryFile('photo.png', content),
      extension: 'png',
    });
    ledger.fileContents.push(content.toString('hex'));
  }
  await drafts.commitDraft(draft);

  const recipient = `guest${random.getInteger(GUEST_COUNT)}@example.com`;
  const capture = { id: draft.id, ...draft.fields };
  ledger.shareIds.push(
    await queueShare(workspace, {
      capture,
      channel: 'email',
      recipient,
      consentText: 'Yes',
      source: 'booth',
    }),
  );
  ledger.contactKeys.push(`${event.id} ${recipient}`);
};

const syncDevice = ({ sync }) => sync.syncNow();

export const ACTIONS = [
  createEvent,
  editEvent,
  editEvent,
  runGuestSession,
  runGuestSession,
  syncDevice,
  syncDevice,
  syncDevice,
  syncDevice,
];
