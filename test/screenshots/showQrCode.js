/** On a small phone, the share screen's QR code is behind a tab. */
export const showQrCode = async (device) => {
  await device.getText('Get your photos').waitFor();
  if (await device.getText('QR').isVisible()) {
    await device.openTab('QR');
  }
};
