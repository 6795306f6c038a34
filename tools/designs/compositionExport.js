import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import SparkMD5 from 'spark-md5';
import { getRecord, listRecords } from '../database/records';
import { loadSpinDesign, loadSpinTemplate } from '../video/clipOptions';
import { splitComposition } from './compositionLayers';
import { deleteAsset } from './deleteAsset';
import { getEventTitle } from './designText';
import { loadEventDesigns, loadLayerAssets, loadLogoAssetId } from './eventDesigns';

// Another device's assets arrive before the event update that refers to them.
const ORPHAN_MIN_AGE_MS = 60 * 60 * 1000;

const hasSpinMode = (event) => event.modes.includes('v360');

const listCompositions = (event) => [
  event.printComposition,
  event.singlePhotoComposition,
  ...(hasSpinMode(event) ? [event.videoComposition] : []),
];

const listAssetIds = (event) =>
  listCompositions(event).flatMap((composition) =>
    composition ? [composition.backgroundAssetId, composition.overlayAssetId] : [],
  );

// A built-in design has no record, so its id alone is its version.
const loadDesignVersion = async (database, designId) => [
  designId,
  (await getRecord(database, 'design', designId))?.serverUpdatedAt,
];

/** Only synced values are hashed, so devices with different app versions agree on the result. */
const computeInputHash = async (database, event) =>
  SparkMD5.hash(
    JSON.stringify([
      await loadDesignVersion(database, event.designId),
      await loadDesignVersion(database, event.singlePhotoDesignId),
      await loadDesignVersion(database, (await loadSpinTemplate(database, event)).overlayDesignId),
      await loadLogoAssetId(database, event),
      event.printSize,
      getEventTitle(event),
      event.date,
      event.language,
    ]),
  );

const areImagesCached = async (database, design, event) =>
  Object.values(await loadLayerAssets(database, design, event)).every(({ localPath }) => localPath);

const renderComposition = async (renderDesign, design, event) => {
  const { backgroundLayers, overlayLayers, ...geometry } = splitComposition(design);
  const renderLayers = async (layers, format) => ({
    uri: await renderDesign({ design: { ...design, layers }, event, format, isExport: true }),
    extension: format,
  });
  return {
    geometry,
    background: await renderLayers(backgroundLayers, 'jpg'),
    overlay: await renderLayers(overlayLayers, 'png'),
  };
};

const storeComposition = async (files, { geometry, background, overlay }, eventId) => ({
  ...geometry,
  backgroundAssetId: await files.createAsset({ ...background, kind: 'composition', eventId }),
  overlayAssetId: await files.createAsset({ ...overlay, kind: 'composition', eventId }),
});

/** Returns a Composition of any `design`. Its assets belong to no event, so none supersedes it. */
export const exportComposition = async ({ workspace, renderDesign, design, event }) => {
  const render = await renderComposition(renderDesign, design, event);
  return { ...(await storeComposition(workspace.files, render, null)), inputHash: '' };
};

/** Returns the design for each composition field of `event`. */
const loadDesignsByField = async (database, event) => {
  const { design, singlePhotoDesign } = await loadEventDesigns(database, event);
  return {
    printComposition: design,
    singlePhotoComposition: singlePhotoDesign,
    ...(hasSpinMode(event) && { videoComposition: await loadSpinDesign(database, event) }),
  };
};

/** Returns false if an image is not on the device yet, or the event changed during the render. */
const exportEvent = async (dependencies, event, inputHash) => {
  const { database, files, fileSystem, renderDesign, store } = dependencies;
  const designsByField = await loadDesignsByField(database, event);
  for (const design of Object.values(designsByField)) {
    if (!(await areImagesCached(database, design, event))) {
      return false;
    }
  }
  // Nothing is stored until every render has succeeded, so a failure leaves no asset behind.
  const renders = [];
  for (const [field, design] of Object.entries(designsByField)) {
    renders.push({ field, ...(await renderComposition(renderDesign, design, event)) });
  }
  if (!isEqual(await getRecord(database, 'event', event.id), event)) {
    const renderedFiles = renders.flatMap(({ background, overlay }) => [background, overlay]);
    await Promise.all(renderedFiles.map(({ uri }) => fileSystem.deleteFile(uri)));
    return false;
  }
  const fields = {};
  for (const render of renders) {
    fields[render.field] = { ...(await storeComposition(files, render, event.id)), inputHash };
  }
  await store.updateRecord('event', event.id, fields);
  return true;
};

/** `assets` are the event's composition assets. Returns whether the event is up to date. */
const refreshEvent = async (dependencies, event, assets = []) => {
  const inputHash = await computeInputHash(dependencies.database, event);
  const referencedIds = listAssetIds(event);
  const [referencedAssets, orphans] = partition(assets, ({ id }) => referencedIds.includes(id));
  const isCurrent =
    referencedAssets.length === referencedIds.length &&
    listCompositions(event).every((composition) => composition?.inputHash === inputHash);
  const isExported = !isCurrent && (await exportEvent(dependencies, event, inputHash));

  const now = new Date(dependencies.clock.getServerTime());
  const oldOrphans = orphans.filter(
    ({ createdAt }) => now - new Date(createdAt) > ORPHAN_MIN_AGE_MS,
  );
  for (const asset of [...(isExported ? referencedAssets : []), ...oldOrphans]) {
    await deleteAsset(dependencies, asset);
  }
  return isCurrent || isExported;
};

// An event that ran offline can end before its first export, and its videos still need one.
const listExportedEvents = async (database) => [
  ...(await listRecords(database, 'event', {
    where: { status: ['scheduled', 'live'] },
    orderBy: 'date',
  })),
  ...(await listRecords(database, 'event', { where: { status: 'ended', printComposition: null } })),
];

/** Exports every stale composition. Returns false if an event needs another attempt. */
export const exportCompositions = async (dependencies) => {
  const { database, signal } = dependencies;
  const events = await listExportedEvents(database);
  const assets = await listRecords(database, 'asset', {
    where: { kind: 'composition', eventId: events.map(({ id }) => id) },
    orderBy: 'kind',
  });
  const assetsByEventId = groupBy(assets, 'eventId');
  let isComplete = true;
  for (const event of events) {
    try {
      const isCurrent =
        !signal?.aborted && (await refreshEvent(dependencies, event, assetsByEventId[event.id]));
      isComplete &&= isCurrent;
    } catch (error) {
      console.warn(`Composition export of event id=${event.id} failed: ${error.message}`);
      isComplete = false;
    }
  }
  return isComplete;
};
