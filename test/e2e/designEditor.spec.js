import { diff, intToRGBA, Jimp } from 'jimp';
import { drawWindows } from '../artwork';
import { buildDesignFields } from '../designFactories';
import { startBooth } from './support/booth';
import {
  chooseFile,
  createPointMapper,
  dragPointer,
  openOwnDesign,
  saveDesign,
  startNewDesign,
} from './support/designEditor';
import { expect, test } from './support/fixtures';

const waitForRecord = async (account, entity, isReady = Boolean) => {
  const findRecord = async () => (await account.listRecords(entity)).find(isReady);
  await expect.poll(findRecord, { timeout: 60000 }).toBeDefined();
  return findRecord();
};

/** The preview's camera returns the sample photos in order. */
const expectShotAt = async (output, shotIndex, box) => {
  const shot = await Jimp.read(`assets/sample-photos/guests-${shotIndex + 1}.jpg`);
  const difference = diff(output.clone().crop(box), shot.cover({ w: box.w, h: box.h }));
  expect(difference.percent).toBeLessThan(0.03);
};

const expectColorAt = (image, [x, y], expected) => {
  const { r, g, b } = intToRGBA(image.getPixelColor(x, y));
  expect(Math.hypot(r - expected[0], g - expected[1], b - expected[2])).toBeLessThan(8);
};

const readOverlay = async (account, { overlayAssetId }) => {
  const isUploaded = ({ id, remoteUrl }) => id === overlayAssetId && remoteUrl;
  return Jimp.read((await waitForRecord(account, 'asset', isUploaded)).remoteUrl);
};

test('a customized design puts the guest’s photo where the slot was dragged', async ({
  account,
  device,
}) => {
  await device.signIn(account);
  await device.openTab('Designs');
  await device.openTab('Wedding');
  await device.page.getByRole('radio', { name: 'Square' }).click();
  await device.pressButton(/^Eucalyptus/);
  await device.pressButton('Customize');
  const toPoint = await createPointMapper(device, 1200);

  // The slot starts at (72, 72) and measures 1056 by 792. Its corner snaps to the canvas centre.
  await device.page.mouse.click(toPoint(600, 400).x, toPoint(600, 400).y);
  await device.page.getByRole('radio', { name: 'Rectangle' }).click();
  await dragPointer(device, toPoint(1128, 864), toPoint(596, 603));
  await dragPointer(device, toPoint(336, 336), toPoint(604, 598));
  await saveDesign(device);
  const design = await waitForRecord(account, 'design');
  await account.createEvent({ designId: design.id, printSize: 'none' });
  await device.openTab('Home');
  await startBooth(device);
  await device.takeCapture();
  await device.pressButton('Share');

  await expectShotAt(await account.readCaptureImage(), 0, { x: 336, y: 336, w: 528, h: 528 });
});

test('artwork imported on the phone frames the photos on an offline tablet', async ({
  account,
  device,
  openDevice,
}) => {
  const windows = [
    { x: 100, y: 200, w: 700, h: 600 },
    { x: 1000, y: 150, w: 600, h: 800 },
  ];
  await device.signIn(account);
  await startNewDesign(device, /^Import artwork/);
  await chooseFile(
    device,
    'Choose from Files',
    await drawWindows({ width: 1800, height: 1200 }, windows),
  );
  await device.expectText('Found 2 photo slots.');
  await saveDesign(device);
  await account.createEvent({ designId: (await waitForRecord(account, 'design')).id });
  const asset = await waitForRecord(
    account,
    'asset',
    ({ kind, remoteUrl }) => kind === 'designImage' && remoteUrl,
  );
  const tablet = await openDevice();
  const download = tablet.page.waitForResponse(asset.remoteUrl, { timeout: 90000 });
  await tablet.signIn(account);
  await download;
  await tablet.page.route(asset.remoteUrl, (route) => route.abort());
  await tablet.setControl('Network', 'offline');

  await startBooth(tablet);
  await tablet.takeCapture();
  await tablet.pressButton('Share');
  await tablet.setControl('Network', 'online');

  const output = await account.readCaptureImage();
  await expectShotAt(output, 0, windows[0]);
  await expectShotAt(output, 1, windows[1]);
  expectColorAt(output, [900, 500], [20, 48, 79]);
});

test('two fingers scale and rotate a layer in one undo step', async ({ account, device }) => {
  await account.createRecord('design', buildDesignFields());
  await device.signIn(account);
  await openOwnDesign(device, 'Garden party');
  const center = (await createPointMapper(device, 1200))(400, 300);
  const session = await device.page.context().newCDPSession(device.page);
  const sendTouches = (type, radius, radians) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: center.x + side * radius * Math.cos(radians),
        y: center.y + side * radius * Math.sin(radians),
      })),
    });

  await sendTouches('touchStart', 30, 0);
  for (let step = 1; step <= 20; step += 1) {
    await sendTouches('touchMove', 30 + step * 3, step * 0.025);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await device.pressButton('Undo');
  await expect(device.getButton('Undo')).toBeDisabled();
  await device.pressButton('Redo');
  await saveDesign(device);
  const { layers } = await waitForRecord(account, 'design', (design) => design.layers[1].rotation);
  expect(layers[1].rotation).toBeGreaterThan(15);
  expect(layers[1].w).toBeGreaterThan(800);
});

test('an unsaved draft survives a restart', async ({ account, device }) => {
  await account.createRecord('design', buildDesignFields());
  await device.signIn(account);
  await openOwnDesign(device, 'Garden party');
  await device.pressButton('Add text');
  await device.fillField('Your text', 'Thanks for coming');
  await device.pressButton('Done');
  await device.page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Thanks for coming'),
  );

  await device.page.reload();
  await device.openTab('Designs');
  await device.pressButton('Continue');

  await expect(device.page.getByTestId('editor-canvas')).toContainText('Thanks for');
});

test('edits on two devices give a "(copy)"', async ({ account, device }) => {
  const { id } = await account.createRecord('design', buildDesignFields());
  await device.signIn(account);
  await openOwnDesign(device, 'Garden party');
  await device.pressButton('Add photo slot');

  await account.updateRecord('design', id, buildDesignFields({ accentColor: '#000000' }));
  await saveDesign(device);

  await device.pressButton('Back');
  await expect(device.getButton(/^Garden party \(copy\).*2 photos/)).toBeVisible();
  await expect(device.getButton(/^Garden party,.*1 photo/)).toBeVisible();
});

test('renaming an event exports a new overlay that is transparent over the slot', async ({
  account,
  device,
}) => {
  const design = await account.createRecord('design', buildDesignFields());
  const event = await account.createEvent({ designId: design.id });
  await device.signIn(account);
  const first = (await waitForRecord(account, 'event', (item) => item.printComposition))
    .printComposition;
  const firstOverlay = await readOverlay(account, first);

  await account.updateRecord('event', event.id, { name: 'Winter Gala' });

  const isExportedAgain = ({ printComposition }) => printComposition.inputHash !== first.inputHash;
  const { printComposition } = await waitForRecord(account, 'event', isExportedAgain);
  const overlay = await readOverlay(account, printComposition);
  expect(diff(overlay, firstOverlay).percent).toBeGreaterThan(0.001);
  expect(intToRGBA(overlay.getPixelColor(400, 300)).a).toBe(0);
});
