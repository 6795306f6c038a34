import { expect } from '@playwright/test';

const DRAG_ACTIVATION_DISTANCE = 5;

/** Returns a function from output pixels of a design of `designWidth` to page coordinates. */
export const createPointMapper = async (device, designWidth) => {
  const box = await device.page.getByTestId('editor-canvas').boundingBox();
  const scale = box.width / designWidth;
  return (x, y) => ({ x: box.x + x * scale, y: box.y + y * scale });
};

/** Drags by the distance from `from` to `to`, and leaves the button down. */
export const startDrag = async ({ page }, from, to) => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + DRAG_ACTIVATION_DISTANCE, from.y);
  await page.mouse.move(to.x + DRAG_ACTIVATION_DISTANCE, to.y, { steps: 4 });
};

export const dragPointer = async (device, from, to) => {
  await startDrag(device, from, to);
  await device.page.mouse.up();
};

export const chooseFile = async (device, buttonName, buffer) => {
  const chooserPromise = device.page.waitForEvent('filechooser');
  await device.pressButton(buttonName);
  await (await chooserPromise).setFiles({ name: 'Gala.png', mimeType: 'image/png', buffer });
};

export const startNewDesign = async (device, optionName) => {
  await device.openTab('Designs');
  await device.pressButton('New design');
  await device.pressButton(optionName);
};

export const openOwnDesign = async (device, name) => {
  await device.openTab('Designs');
  await device.openTab('Mine');
  await device.pressButton(new RegExp(`^${name}`));
  await device.pressButton('Edit design');
};

export const saveDesign = async (device) => {
  await device.pressButton('Save');
  await device.pressButton('Save design');
  await expect(device.getButton('Undo')).toBeHidden();
};
