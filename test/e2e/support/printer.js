import { Jimp } from 'jimp';

export const openPrinterScreen = async (device) => {
  await device.openTab('More');
  await device.pressButton('Printer');
};

/** Chooses the preview's printer, and returns to Home. */
export const connectPrinter = async (device) => {
  await openPrinterScreen(device);
  await device.getText('Photo printer').click();
  await device.expectText('Ready');
  await device.pressButton('Back');
  await device.openTab('Home');
};

export const readPrintedSheet = async (device) => {
  const dataUri = await device.page.getByAltText('Printed sheet').first().getAttribute('src');
  return Jimp.read(Buffer.from(dataUri.split(',')[1], 'base64'));
};
