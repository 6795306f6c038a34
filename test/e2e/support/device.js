import { expect } from '@playwright/test';
import { Jimp } from 'jimp';
import jsQR from 'jsqr';

/** What a user does to one device that runs the preview. */
export const createDevice = (page) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
  const pressButton = (name) => getButton(name).last().click();
  const fillField = (label, text) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

  const device = {
    page,
    getButton,
    getText,
    pressButton,
    fillField,
    expectText: (text, options) => expect(getText(text)).toBeVisible(options),
    openTab: (name) => page.getByRole('tab', { name }).click(),

    /** Sets a selector of the preview's control panel, such as "Network" to "offline". */
    setControl: (label, value) =>
      page.locator(`#preview-panel select[name="${label}"]`).selectOption(value, { force: true }),

    signIn: async ({ email, password }) => {
      await page.goto('/');
      await fillField('Email', email);
      await fillField('Password', password);
      await pressButton('Sign in');
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    },

    enterPin: async (pin) => {
      for (const digit of pin) {
        await pressButton(digit);
      }
    },

    takeCapture: async (modeLabel = 'Photo') => {
      await pressButton(modeLabel);
      await device.expectText('Looking good!', { timeout: 90000 });
    },

    sendEmail: async (address, { hasConsent }) => {
      await fillField('Your email', address);
      if (hasConsent) {
        await page.getByRole('checkbox').click();
      }
      await pressButton('Send');
      await expect(getButton('Send to someone else')).toBeVisible();
    },

    decodeQrCode: async () => {
      const { bitmap } = await Jimp.read(
        await page.getByRole('img', { name: 'QR code' }).screenshot(),
      );
      return jsQR(new Uint8ClampedArray(bitmap.data), bitmap.width, bitmap.height).data;
    },
  };
  return device;
};
