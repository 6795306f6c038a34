import { intToRGBA } from 'jimp';
import { startBooth } from './support/booth';
import { expect, test } from './support/fixtures';

test('a design found offline in the gallery frames the booth’s photo', async ({
  account,
  device,
  page,
}) => {
  await account.createEvent();
  await device.signIn(account);
  await device.expectText('Scheduled');
  await device.setControl('Network', 'offline');

  await device.openTab('Designs');
  await device.pressButton('Search');
  await device.fillField('Search designs', 'snowflakes');
  await page
    .getByRole('button', { name: /^Snowfall/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Portrait, 4×6 · 1 photo' }).click();
  await device.pressButton('Use for an event');
  await device.pressButton(/^Ava & Noah/);
  await device.pressButton('Back');
  await device.openTab('Home');
  await startBooth(device);
  await device.takeCapture();
  await device.pressButton('Share');
  await device.setControl('Network', 'online');

  const image = await account.readCaptureImage();
  expect([image.width, image.height]).toEqual([1200, 1800]);
  // Snowfall's artwork has a bank of snow, #F4FAF5, along the bottom of its dark green background.
  expect(intToRGBA(image.getPixelColor(600, 1790))).toMatchObject({
    r: expect.closeTo(244, -1),
    g: expect.closeTo(250, -1),
    b: expect.closeTo(245, -1),
  });
});

test('the gallery mounts only the tiles near the screen', async ({ account, device, page }) => {
  const tiles = page.getByRole('button', { name: /photos?, / });
  await device.signIn(account);
  await device.openTab('Designs');
  await tiles.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(device.getButton(/^Viewfinder/)).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect(await tiles.count()).toBeLessThan(24);
});

test('the designs chosen in the event editor reach the server', async ({ account, device }) => {
  await account.createEvent();
  await device.signIn(account);
  await device.pressButton(/^Ava & Noah/);
  await device.pressButton('Edit event');
  await device.pressButton(/^Design /);

  await device.pressButton('Change design');
  await device.pressButton(/^Neon Grid/);
  await device.pressButton(/^Change the one-photo design/);
  await device.pressButton(/^Desert Arch/);
  await device.pressButton('Done');
  await device.pressButton('Save event');

  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([
      {
        designId: 'builtin:neon-grid:landscape-1',
        singlePhotoDesignId: 'builtin:desert-arch:square-1',
      },
    ]);
});
