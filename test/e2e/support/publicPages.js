import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const NARROW_VIEWPORT = { width: 320, height: 568 };

/** Expects no axe violation and no horizontal scrolling. */
export const expectAccessibleLayout = async (page) => {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(contentWidth).toBe(page.viewportSize().width);
};
