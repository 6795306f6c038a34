import { createDraft, createTestDevice } from '../../../test/testDevice';
import { listRecords } from '../../../tools/database/records';

let device;
let workspace;

beforeEach(async () => {
  device = createTestDevice();
  workspace = await device.launchApp();
});

const listCapturesAfterRestart = async () =>
  listRecords((await device.launchApp()).database, 'capture');

test('a shot taken just before a crash becomes a capture', async () => {
  await createDraft(workspace, { roles: ['original'], content: 'first shot' });

  const [capture] = await listCapturesAfterRestart();

  expect(await workspace.fileSystem.readText(capture.localPath)).toBe('first shot');
});

test('a draft with a truncated marker is recovered from its file names', async () => {
  const { id, eventId } = await createDraft(workspace);
  await workspace.fileSystem.writeText(
    `${workspace.files.rootDirectory}/drafts/${eventId}_${id}.json`,
    '{"id":',
  );

  expect(await listCapturesAfterRestart()).toMatchObject([{ id, eventId, mode: 'photo' }]);
});

test('a discarded draft leaves no file', async () => {
  const draft = await createDraft(workspace, { roles: ['original', 'output'] });

  await workspace.drafts.discardDraft(draft);

  expect(workspace.fileSystem.contents.size).toBe(0);
});

test('a capture that was already printed or shared is not discarded', async () => {
  const draft = await createDraft(workspace, { content: 'shared photo' });
  await workspace.drafts.commitDraft(draft);

  await workspace.drafts.discardDraft(draft);

  const [capture] = await listCapturesAfterRestart();
  expect(await workspace.fileSystem.readText(capture.localPath)).toBe('shared photo');
});

test.each([
  ['original', false],
  ['output', true],
])('a draft whose last file is its %s is recovered with approved=%s', async (role, approved) => {
  await createDraft(workspace, { roles: [role] });

  expect(await listCapturesAfterRestart()).toMatchObject([{ approved }]);
});
