import { expect } from '@playwright/test';
import { test as baseTest } from '../e2e/support/fixtures';

const ANIMATION_DURATION_MS = 700;

export const test = baseTest.extend({
  /** Writes build/screenshots/<project>/<name>.png, by default of the test's own page. */
  saveScreenshot: ({ page: defaultPage }, provide, { project }) =>
    provide(
      async (name, { page = defaultPage, delay = ANIMATION_DURATION_MS, ...options } = {}) => {
        await page.waitForTimeout(delay);
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.screenshot({
          path: `build/screenshots/${project.name}/${name}.png`,
          ...options,
        });
      },
    ),

  page: async ({ page }, provide) => {
    await page.addInitScript(() => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync('#preview-panel { opacity: 0 }');
      document.adoptedStyleSheets = [sheet];
    });
    await provide(page);
  },
});
