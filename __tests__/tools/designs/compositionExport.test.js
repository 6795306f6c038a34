import { BACKGROUND_LAYER, buildDesign, PHOTO_LAYER } from '../../../test/designFactories';
import { buildEvent, buildProfile } from '../../../test/factories';
import { createMemorySyncServer } from '../../../test/memorySyncServer';
import { createTestDevice } from '../../../test/testDevice';
import { exportCompositions } from '../../../tools/designs/compositionExport';
import { splitComposition } from '../../../tools/designs/compositionLayers';

const profile = buildProfile();

const openDevice = async (server) => {
  const workspace = await createTestDevice({ server, profile }).launchApp();
  const renderDesign = jest.fn(({ format }) =>
    workspace.fileSystem.writeTemporaryFile(`render.${format}`, 'pixels'),
  );
  const syncAndExport = async () => {
    await workspace.sync.syncNow();
    await exportCompositions({ ...workspace, renderDesign });
    await workspace.sync.syncNow();
  };
  return { ...workspace, renderDesign, syncAndExport };
};

const arrangeEvent = async ({ design = buildDesign(), ...eventFields } = {}) => {
  const server = createMemorySyncServer();
  const event = buildEvent({ designId: design.id, printSize: '4x6', ...eventFields });
  server.saveRecord('design', design);
  server.saveRecord('event', event);
  const device = await openDevice(server);
  await device.syncAndExport();
  const getComposition = () => server.listRecords('event')[0].printComposition;
  return { server, device, event, design, getComposition };
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-12T19:00:00Z') }));

test('a scheduled event gets the slot geometry of its design', async () => {
  const { getComposition } = await arrangeEvent();

  expect(getComposition()).toMatchObject({
    width: 1200,
    height: 1800,
    slots: [{ x: 100, y: 100, w: 600, h: 400, rotation: 0, shape: 'rectangle' }],
  });
});

test('a background and an overlay are uploaded for each of the two designs', async () => {
  const { server } = await arrangeEvent();

  expect(server.uploads.size).toBe(4);
});

test('an event with 360 video also gets a story-sized composition', async () => {
  const { server } = await arrangeEvent({ modes: ['photo', 'v360'] });

  expect(server.listRecords('event')[0].videoComposition).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test('a draft event is not exported', async () => {
  const { device } = await arrangeEvent({ status: 'draft', date: null });

  expect(device.renderDesign).not.toHaveBeenCalled();
});

test('an event that ended before its first export is exported', async () => {
  const { getComposition } = await arrangeEvent({ status: 'ended' });

  expect(getComposition().width).toBe(1200);
});

test.each([
  { name: 'Winter Gala' },
  { printedTitle: 'A & N' },
  { date: '2027-07-01' },
  { language: 'fr' },
  { logoAssetId: 'logo' },
  { designId: 'builtin:eucalyptus:portrait-1' },
])('the change %j exports again', async (fields) => {
  const { server, device, event, getComposition } = await arrangeEvent();
  const { overlayAssetId } = getComposition();

  server.saveRecord('event', { id: event.id, ...fields });
  await device.syncAndExport();

  expect(getComposition().overlayAssetId).not.toBe(overlayAssetId);
});

test('an edit of the design exports again', async () => {
  const { server, device, design, getComposition } = await arrangeEvent();

  server.saveRecord('design', { ...design, layers: [BACKGROUND_LAYER, { ...PHOTO_LAYER, x: 7 }] });
  await device.syncAndExport();

  expect(getComposition().slots[0].x).toBe(7);
});

test('superseded assets are deleted', async () => {
  const { server, device, event } = await arrangeEvent();

  server.saveRecord('event', { id: event.id, name: 'Winter Gala' });
  await device.syncAndExport();

  expect(server.listRecords('asset')).toHaveLength(4);
});

test('a second device does not export what the first one exported', async () => {
  const { server } = await arrangeEvent();
  const secondDevice = await openDevice(server);

  await secondDevice.syncAndExport();

  expect(secondDevice.renderDesign).not.toHaveBeenCalled();
});

test('a composition whose asset was deleted is exported again', async () => {
  const { server, device, getComposition } = await arrangeEvent();
  const { overlayAssetId } = getComposition();

  server.deleteRecord('asset', overlayAssetId);
  await device.syncAndExport();

  expect(getComposition().overlayAssetId).not.toBe(overlayAssetId);
});

test.each([
  ['2027-06-12T18:59:00Z', 5],
  ['2027-06-12T17:00:00Z', 4],
])('an unreferenced asset from %s leaves %i assets', async (createdAt, expectedCount) => {
  const { server, device, event } = await arrangeEvent();

  server.saveRecord('asset', { id: 'orphan', kind: 'composition', eventId: event.id, createdAt });
  await device.syncAndExport();

  expect(server.listRecords('asset')).toHaveLength(expectedCount);
});

test('an export waits until the design’s image is on the device', async () => {
  const { server, device, design } = await arrangeEvent();
  const layers = [{ ...BACKGROUND_LAYER, assetId: 'image' }, PHOTO_LAYER];
  server.saveRecord('asset', { id: 'image', kind: 'designImage', contentType: 'image/png' });
  server.saveRecord('design', { ...design, layers });
  device.renderDesign.mockClear();

  await device.syncAndExport();
  expect(device.renderDesign).toHaveBeenCalledTimes(0);

  server.uploads.set('image', 'pixels');
  server.saveRecord('asset', { id: 'image', remoteUrl: 'http://api.test/image' });
  await device.syncAndExport();
  expect(device.renderDesign).toHaveBeenCalledTimes(4);
});

test('a layer between two photos goes below them only if it would cover the upper one', () => {
  const layers = [
    BACKGROUND_LAYER,
    PHOTO_LAYER,
    { id: 'sticker', type: 'image', x: 90, y: 90, w: 50, h: 50 },
    { id: 'frame', type: 'image', x: 90, y: 590, w: 620, h: 420 },
    { ...PHOTO_LAYER, id: 'second-photo', slotIndex: 1, y: 600 },
  ];

  const { backgroundLayers } = splitComposition(buildDesign({ layers }));

  expect(backgroundLayers.map(({ id }) => id)).toEqual(['background', 'frame']);
});

describe('with one photo over another', () => {
  const border = { borderWidth: 12, borderColor: '#FFFFFF' };
  const layers = [
    BACKGROUND_LAYER,
    { ...PHOTO_LAYER, ...border, id: 'lower', slotIndex: 1 },
    { ...PHOTO_LAYER, ...border, id: 'upper', slotIndex: 0, y: 300 },
  ];
  const { overlayLayers, slots } = splitComposition(buildDesign({ layers }));

  test('only the upper border is in the overlay', () => {
    expect(overlayLayers.map(({ id }) => id)).toEqual(['upper']);
  });

  test('only the lower slot has its own border', () => {
    expect(slots.map(({ borderWidth }) => borderWidth)).toEqual([undefined, 12]);
  });

  test('the slots keep their stacking order', () => {
    expect(slots.map(({ layerIndex }) => layerIndex)).toEqual([2, 1]);
  });
});
