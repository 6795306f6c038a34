import difference from 'lodash/difference';
import pick from 'lodash/pick';
import { getRecord, listRecords } from '../database/records';
import { deleteAsset } from '../designs/deleteAsset';
import { listAssetIds } from './layerEdits';

const DESIGN_FIELDS = ['name', 'size', 'orientation', 'accentColor', 'layers', 'photoSlots'];

export const pickDesignFields = (design) => pick(design, DESIGN_FIELDS);

/**
 * Returns the server version that the device's `design` descends from. While a save is queued, a
 * newer pulled version is hidden under it, so the base is that save's.
 */
export const getBaseVersion = (queue, design) => {
  const queuedSave = queue.listRecordOperations('design', design.id).at(-1);
  return queuedSave ? queuedSave.baseUpdatedAt : design.serverUpdatedAt;
};

/** Deletes those of `assetIds` that no saved design shows. */
export const deleteUnusedAssets = async (workspace, assetIds) => {
  const designs = await listRecords(workspace.database, 'design');
  for (const assetId of difference(assetIds, designs.flatMap(listAssetIds))) {
    const asset = await getRecord(workspace.database, 'asset', assetId);
    if (asset) {
      await deleteAsset(workspace, asset);
    }
  }
};

/** Updates the owner's design with `designId`. A new, built-in or deleted one is created. */
export const saveDesign = async (workspace, { designId, design, baseUpdatedAt, addedAssetIds }) => {
  const { database, store } = workspace;
  if (await getRecord(database, 'design', designId)) {
    await store.updateRecord('design', designId, design, { baseUpdatedAt });
  } else {
    await store.createRecord('design', design);
  }
  await deleteUnusedAssets(workspace, addedAssetIds);
};
