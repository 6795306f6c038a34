import {
  BACKGROUND_LAYER,
  buildDesign,
  buildDesignFields,
  PHOTO_LAYER,
} from '../../../test/designFactories';
import { createTestDevice } from '../../../test/testDevice';
import { getRecord } from '../../../tools/database/records';
import { getBaseVersion, saveDesign } from '../../../tools/designEditor/designStorage';

const openWithDesign = async () => {
  const { server, launchApp } = createTestDevice();
  const { id: designId } = server.saveRecord('design', buildDesign());
  const workspace = await launchApp();
  await workspace.sync.syncNow();
  const draft = {
    designId,
    design: buildDesignFields({ name: 'Edited' }),
    baseUpdatedAt: '1',
    addedAssetIds: [],
  };
  return { server, workspace, draft };
};

const createImageAsset = async ({ files, fileSystem }) =>
  files.createAsset({
    uri: await fileSystem.writeTemporaryFile('image.png', 'pixels'),
    extension: 'png',
    kind: 'designImage',
  });

beforeEach(() => jest.useFakeTimers());

test('a design that was deleted during the edit is saved as a new one', async () => {
  const { server, workspace, draft } = await openWithDesign();
  server.deleteRecord('design', draft.designId);
  await workspace.sync.syncNow();

  await saveDesign(workspace, draft);
  await workspace.sync.syncNow();

  expect(server.listRecords('design')).toMatchObject([{ name: 'Edited' }]);
});

test('a version that was pulled under a queued save is not the base of the next edit', async () => {
  const { server, workspace, draft } = await openWithDesign();
  await saveDesign(workspace, draft);
  const payload = server.saveRecord('design', { id: draft.designId, name: 'From the tablet' });
  const change = { entity: 'design', entityId: draft.designId, op: 'upsert', payload };

  await workspace.store.applyPull({ changes: [change], cursor: '2' });

  const design = await getRecord(workspace.database, 'design', draft.designId);
  expect(getBaseVersion(workspace.queue, design)).toBe('1');
});

test('an image that was added and then removed is not kept', async () => {
  const { server, workspace, draft } = await openWithDesign();
  const addedAssetIds = [await createImageAsset(workspace), await createImageAsset(workspace)];
  const design = buildDesignFields({
    layers: [{ ...BACKGROUND_LAYER, assetId: addedAssetIds[1] }, PHOTO_LAYER],
  });

  await saveDesign(workspace, { ...draft, design, addedAssetIds });
  await workspace.sync.syncNow();

  expect(server.listRecords('asset')).toMatchObject([{ id: addedAssetIds[1] }]);
  expect(workspace.sync.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
});
