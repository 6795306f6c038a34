import kebabCase from 'lodash/kebabCase';
import { CONTACT_SHEET_VIEWPORT, visitEachFamily } from '../e2e/support/contactSheet';
import { test } from './support';

test.use({ viewport: CONTACT_SHEET_VIEWPORT });

test('contact sheet of every built-in design', async ({ page }, { project }) => {
  test.skip(project.name !== 'screen-tablet', 'The sheet is the same on every screen size.');
  test.slow();

  await visitEachFamily(page, (name) =>
    page.screenshot({ path: `build/contact-sheet/${kebabCase(name)}.jpg`, quality: 92 }),
  );
});
