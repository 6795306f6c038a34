import { expect } from '@playwright/test';

export const CONTACT_SHEET_VIEWPORT = { width: 2320, height: 1520 };

/** Shows each family on the preview's contact sheet, and calls `visitFamily(name)` for it. */
export const visitEachFamily = async (page, visitFamily) => {
  await page.goto('/?contact-sheet');
  const chips = page.getByRole('radio');
  await expect(page.getByTestId('long-name-design').last()).toBeInViewport({ ratio: 1 });
  await page.waitForLoadState('networkidle');
  for (const chip of await chips.all()) {
    await chip.dispatchEvent('click');
    await expect(chip).toBeChecked();
    await visitFamily(await chip.textContent());
  }
};
