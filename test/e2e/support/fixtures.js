import { test as baseTest, expect } from '@playwright/test';
import { registerAccount } from './apiAccount';
import { createDevice } from './device';

const TABLET_VIEWPORT = { width: 1180, height: 820 };

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  account: ({}, provide) => registerAccount().then(provide),

  device: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(createDevice(page));
    expect(uncaughtErrors).toEqual([]);
  },

  /** Opens another device with its own storage, by default a tablet. */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (viewport = TABLET_VIEWPORT) => {
      contexts.push(await browser.newContext({ viewport }));
      return createDevice(await contexts.at(-1).newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
