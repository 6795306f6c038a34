import { openNewBooth } from '../e2e/support/booth';
import { test } from './support';

const EVENT_FIELDS = {
  modes: ['photo', 'gif', 'multi', 'group', 'glam', 'greenscreen', 'ar', 'mask'],
  printSize: '2x6',
  designId: 'builtin:eucalyptus:strip-3',
};
const LIVE_VIEW_DELAY_MS = 3500;

const pickChoice = (device, name) => device.page.getByRole('radio', { name, exact: true }).click();

test('effect pickers', async ({ account, device, saveScreenshot }) => {
  await openNewBooth({ account, device }, EVENT_FIELDS);
  // Headless Chromium draws the live view with no GPU.
  test.slow();
  for (const [modeLabel, choiceName, source] of [
    ['Glam', 'Black and white', 'green screen'],
    ['Backdrops', 'Northern lights', 'green screen'],
    ['Filters', 'Sweetheart', 'sample photos'],
  ]) {
    await device.setControl('Camera source', source);
    await device.pressButton(modeLabel);
    await pickChoice(device, choiceName);
    await saveScreenshot(`stills-${modeLabel.toLowerCase()}`, { delay: LIVE_VIEW_DELAY_MS });
    await device.pressButton('Cancel');
  }
  await device.pressButton('Masks');
  await pickChoice(device, 'Masquerade');
  await saveScreenshot('stills-masks', { delay: LIVE_VIEW_DELAY_MS });
  await device.pressButton('Start');
  await device.expectText('Photo 3 of 3', { timeout: 60000 });
  await saveScreenshot('stills-masks-countdown');
  await device.expectText('Looking good!', { timeout: 60000 });
  await saveScreenshot('stills-masks-review');
});

test('Best of, Group and GIF', async ({ account, device, saveScreenshot }) => {
  await openNewBooth({ account, device }, EVENT_FIELDS);
  await saveScreenshot('stills-attract');
  await device.pressButton('Best of');
  await device.expectText('Pick your best 3', { timeout: 60000 });
  for (const number of [4, 1]) {
    await device.page.getByRole('checkbox', { name: `Photo ${number}` }).click();
  }
  await saveScreenshot('stills-selection');
  await device.page.getByRole('checkbox', { name: 'Photo 5' }).click();
  await device.takeCapture('Continue');
  for (const modeLabel of ['Group', 'GIF']) {
    await device.pressButton('Done');
    await device.takeCapture(modeLabel);
    await saveScreenshot(`stills-${modeLabel.toLowerCase()}-review`);
  }
});

test('mode options', async ({ account, device, saveScreenshot }) => {
  await account.createEvent({ ...EVENT_FIELDS, stillSettings: { hiddenEffectIds: ['pirate'] } });
  await device.signIn(account);
  await device.openTab('Events');
  await device.pressButton(/Ava & Noah/);
  await device.pressButton('Edit event');
  await device.pressButton(/Capture/);
  await saveScreenshot('options-modes');
  for (const title of ['GIF', 'Best of', 'Group', 'Glam', 'Green screen', 'Filter', 'Mask']) {
    await device.pressButton(`${title} options`);
    await saveScreenshot(`options-${title.toLowerCase().replace(' ', '-')}`, { delay: 1500 });
    await device.pressButton('Close');
  }
  await device.pressButton('Green screen options');
  await device.pressButton('Try my backdrop');
  await device.pressButton('Sample this backdrop');
  await device.expectText(/No green or blue backdrop found/);
  await saveScreenshot('options-backdrop-missing');
  await device.setControl('Camera source', 'green screen');
  await device.pressButton('Sample this backdrop');
  await device.expectText('Sampled from your backdrop');
  await saveScreenshot('options-backdrop-sampled', { delay: LIVE_VIEW_DELAY_MS });
});
