import { drawWindows } from '../artwork';
import {
  chooseFile,
  createPointMapper,
  openOwnDesign,
  startDrag,
  startNewDesign,
} from '../e2e/support/designEditor';
import { buildFinishedDesignFields } from './finishedDesign';
import { test } from './support';

// A landscape screen shows every section and the layer list at once.
const clickIfVisible = async (locator) => (await locator.isVisible()) && locator.click();

test('design editor', async ({ account, device, page, saveScreenshot }) => {
  const openSection = (name) => clickIfVisible(page.getByRole('tab', { name }));
  await device.signIn(account);
  await device.openTab('Designs');
  await device.openTab('Wedding');
  await page.getByRole('radio', { name: 'Story' }).click();
  await device.pressButton(/^Eucalyptus/);
  await device.pressButton('Customize');
  await saveScreenshot('editor-background');
  const toPoint = await createPointMapper(device, 1080);
  await startDrag(device, toPoint(540, 1600), toPoint(545, 1570));
  await saveScreenshot('editor-text-dragging');
  await page.mouse.up();
  await openSection('Format');
  await saveScreenshot('editor-text-format');
  await device.pressButton('Edit text');
  await saveScreenshot('editor-text-sheet');
  await device.pressButton('Done');
  await device.pressButton('Add photo slot');
  await page.getByRole('radio', { name: 'Arch' }).click();
  await saveScreenshot('editor-photo');
  await openSection('Border');
  await device.pressButton('Custom colour');
  await device.fillField('Hex code', '#D9B861');
  await saveScreenshot('editor-colour');
  await device.pressButton('Use colour');
  await openSection('Adjust');
  await saveScreenshot('editor-adjust');
  await device.pressButton('Add logo');
  await openSection('Logo');
  await saveScreenshot('editor-logo');
  await clickIfVisible(device.getButton('Layers'));
  await saveScreenshot('editor-layers');
  await clickIfVisible(device.getButton('Close'));
  await device.pressButton('Save');
  await saveScreenshot('editor-save');
});

test('new design and artwork import', async ({ account, device, saveScreenshot }) => {
  const windows = [20, 220].flatMap((x) => [20, 160, 300].map((y) => ({ x, y, w: 160, h: 120 })));
  await device.signIn(account);
  await startNewDesign(device, /^Start from blank/);
  await saveScreenshot('editor-new');
  await device.openTab('Import artwork');
  await saveScreenshot('editor-import');
  await chooseFile(device, 'Choose from Files', await drawWindows({ width: 500, height: 400 }, []));
  await device.expectText(/500 × 400/);
  await saveScreenshot('editor-import-error');
  await chooseFile(
    device,
    'Choose from Photos',
    await drawWindows({ width: 400, height: 600 }, windows),
  );
  await device.expectText(/two matching strips/);
  await saveScreenshot('editor-imported');
  await chooseFile(
    device,
    'Add overlay',
    await drawWindows({ width: 300, height: 200 }, [windows[0]]),
  );
  await device.expectText('Fill design');
  await saveScreenshot('editor-overlay');
});

test('deleting a design', async ({ account, device, saveScreenshot }) => {
  const design = await account.createRecord('design', buildFinishedDesignFields('Garden party'));
  await account.createEvent({ designId: design.id });
  await device.signIn(account);
  await openOwnDesign(device, 'Garden party');
  const toPoint = await createPointMapper(device, 1200);
  await startDrag(device, toPoint(600, 1500), toPoint(600, 1760));
  await device.page.mouse.up();
  await saveScreenshot('editor-safe-area');
  await device.pressButton('Delete design');
  await saveScreenshot('editor-delete');
});
