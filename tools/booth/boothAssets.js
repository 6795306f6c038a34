import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { getRecord } from '../database/records';

/** Resolves to the number of the event's pictures and music files that are not on this device. */
export const countMissingAssets = async (database, { account, event, designs }) => {
  const layerAssetIds = designs
    .flatMap(({ layers }) => layers)
    .map(({ type, assetId }) =>
      type === 'logo' ? (event.logoAssetId ?? account.logoAssetId) : assetId,
    );
  const assets = await Promise.all(
    uniq(compact(layerAssetIds)).map((assetId) => getRecord(database, 'asset', assetId)),
  );
  return assets.filter((asset) => !asset?.localPath).length;
};
