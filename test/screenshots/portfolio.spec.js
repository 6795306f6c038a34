import { publishPortfolio, sendInquiry } from '../e2e/support/bookings';
import { test } from './support';

test('portfolio editor', async ({ account, device, saveScreenshot }) => {
  await device.signIn(account);
  await device.pressButton('Portfolio');
  await saveScreenshot('portfolio-empty');
  await device.pressButton('Create my website');
  await device.expectText('Not published');
  await saveScreenshot('portfolio-new');
  await publishPortfolio(account, { photoCount: 6 });
  await device.expectText('Brand activations');
  await saveScreenshot('portfolio-live');
  await device.pressButton('Change address');
  await device.fillField('Address', 'golden-hour-booths');
  await device.pressButton('Save address');
  await saveScreenshot('portfolio-address-taken');
  await device.pressButton('Close');
  await device.pressButton('Choose photos');
  await device.page.getByRole('checkbox', { name: 'Photo 2' }).click();
  await saveScreenshot('portfolio-photo-picker');
  await device.pressButton('Done');
  await saveScreenshot('portfolio-content');
  await device.pressButton(/^360 video booth/);
  await saveScreenshot('portfolio-service');
});

test('inquiries', async ({ account, device, openDevice, saveScreenshot }) => {
  const visitor = await openDevice(device.page.viewportSize());
  await device.signIn(account);
  await device.openTab('Proposals');
  await device.pressButton('Inquiries');
  await saveScreenshot('inquiries-empty');
  await sendInquiry(visitor, (await publishPortfolio(account)).pageUrl);
  await saveScreenshot('page-portfolio-inquiry-sent', { page: visitor.page });
  await device.expectText('Priya Shah');
  await saveScreenshot('inquiries');
});

test('portfolio site', async ({ account, page, saveScreenshot }) => {
  const { id, pageUrl } = await publishPortfolio(account, { photoCount: 6 });
  for (const theme of ['editorial', 'midnight', 'confetti']) {
    await account.updateRecord('portfolio', id, { theme });
    await page.goto(pageUrl);
    // The photos load lazily.
    await page.getByAltText('Enlarge photo 6').scrollIntoViewIfNeeded();
    await saveScreenshot(`page-portfolio-${theme}`, { fullPage: true });
  }
  await page.getByAltText('Enlarge photo 1').click();
  await saveScreenshot('page-portfolio-lightbox');
  await account.updateRecord('portfolio', id, { about: '', services: [], featuredCaptureIds: [] });
  await page.goto(pageUrl);
  await saveScreenshot('page-portfolio-minimal', { fullPage: true });
});
