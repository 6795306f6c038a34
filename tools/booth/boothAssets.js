import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { getRecord } from '../database/records';
import { getRenderSettings, loadSpinDesign, loadSpinTemplate } from '../video/clipOptions';

// A built-in soundtrack ships with the app, and has no record.
const findMusicAssetId = async (database, event, modeId) => {
  const { soundtrackId } =
    modeId === 'v360' ? await loadSpinTemplate(database, event) : getRenderSettings(event, modeId);
  return (await getRecord(database, 'soundtrack', soundtrackId))?.assetId;
};

const listAssetIds = async (database, { account, event, designs }) => {
  const { modes, logoAssetId, stillSettings } = event;
  const spinDesign = modes.includes('v360') && (await loadSpinDesign(database, event));
  const layerAssetIds = compact([...designs, spinDesign])
    .flatMap(({ layers }) => layers)
    .map(({ type, assetId }) => (type === 'logo' ? (logoAssetId ?? account.logoAssetId) : assetId));
  const musicAssetIds = await Promise.all(
    modes.map((modeId) => findMusicAssetId(database, event, modeId)),
  );
  const backgroundAssetIds = modes.includes('greenscreen') && stillSettings.backgroundAssetIds;
  return uniq(compact([layerAssetIds, musicAssetIds, backgroundAssetIds].flat()));
};

/**
 * Resolves to the number of the event's pictures and music files that are not on this device.
 * `sources` is `{account, event, designs}`.
 */
export const countMissingAssets = async (database, sources) => {
  const assetIds = await listAssetIds(database, sources);
  const assets = await Promise.all(assetIds.map((id) => getRecord(database, 'asset', id)));
  return assets.filter((asset) => !asset?.localPath).length;
};
