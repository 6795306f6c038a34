import { buildFinishedDesignFields } from './finishedDesign';
import { test } from './support';

const LONG_NAME = 'Zoë & José’s Extraordinarily Long Midsummer Celebration 🎉 結婚式 Свадьба';

test('design gallery', async ({ account, device, page, saveScreenshot }) => {
  await account.createEvent({ name: LONG_NAME });
  await account.createEvent({ printSize: '2x6', designId: 'builtin:wildflower:strip-3' });
  await device.signIn(account);
  await device.openTab('Designs');
  await saveScreenshot('designs');
  await device.openTab('Wedding');
  await page.getByRole('radio', { name: 'Square' }).click();
  await saveScreenshot('designs-filtered');
  await page.getByRole('radio', { name: 'All' }).click();
  await device.openTab('Mine');
  await saveScreenshot('designs-mine-empty');
  const design = await account.createRecord('design', buildFinishedDesignFields(LONG_NAME));
  await account.createEvent({ name: 'Harbor Hall Gala', designId: design.id });
  await device.expectText('4×6 · 1 photo');
  await saveScreenshot('designs-mine');
  await device.pressButton(/^Zoë/);
  await saveScreenshot('design-detail-own');
  await device.pressButton('Back');
  await device.setControl('Network', 'offline');
  await device.pressButton('Search');
  await device.fillField('Search designs', 'zebra');
  await saveScreenshot('designs-no-match');
  await device.fillField('Search designs', 'flowers');
  await saveScreenshot('designs-search-offline');
  await page
    .getByRole('button', { name: /^Blush Peony/ })
    .first()
    .click();
  await saveScreenshot('design-detail');
  await page.getByRole('radio', { name: 'Strip, 2×6 · 3 photos' }).click();
  await device.pressButton('Use for an event');
  await saveScreenshot('design-use-for-event');
});

test('design picker', async ({ account, device, saveScreenshot }) => {
  await account.createEvent({ name: LONG_NAME, designId: 'builtin:desert-arch:portrait-1' });
  await device.signIn(account);
  await device.pressButton(/^Zoë/);
  await device.pressButton('Edit event');
  await device.pressButton(/^Design /);
  await saveScreenshot('design-section');
  await device.pressButton('Change design');
  await saveScreenshot('design-picker');
  await device.pressButton(/^Neon Grid/);
  await device.pressButton(/^Change the one-photo design/);
  await saveScreenshot('design-picker-one-photo');
  await device.pressButton(/^Deco Gold/);
  await device.getButton('Match the main design').scrollIntoViewIfNeeded();
  await saveScreenshot('design-section-one-photo');
});
