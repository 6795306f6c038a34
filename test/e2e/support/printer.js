import { Jimp } from 'jimp';

/** Chooses the preview's printer, and returns to Home. */
export const connectPrinter = async (device) => {
  await device.openTab('More');
  await device.pressButton('Printer');
  await device.pressButton('Choose printer');
  await device.pressButton('Back');
  await device.openTab('Home');
};

export const readPrintedSheet = async (device) => {
  const dataUri = await device.page.getByAltText('Printed sheet').first().getAttribute('src');
  return Jimp.read(Buffer.from(dataUri.split(',')[1], 'base64'));
};
