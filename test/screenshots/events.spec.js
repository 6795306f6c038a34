import { test } from './support';

const LONG_NAME =
  'Zoë & José’s Extraordinarily Long Midsummer Celebration 🎉 結婚式 Свадьба in Sintra';
const EDITOR_SECTIONS = ['Design', 'Capture', 'Printing', 'Sharing', 'Drop-off', 'Notes'];

test('dashboard and events', async ({ account, device, saveScreenshot }) => {
  await account.createEvent({
    venue: 'The Glasshouse',
    printSize: '2x6',
    designId: 'builtin:eucalyptus:strip-3',
    notes: 'Load in by the garden gate at 4 pm.',
  });
  await account.createEvent({
    name: LONG_NAME,
    date: '2099-07-01',
    designId: 'builtin:deco-gold:portrait-1',
  });
  await account.createEvent({
    name: 'Mia is 30',
    date: null,
    designId: 'builtin:confetti-pop:landscape-3',
  });
  await device.signIn(account);
  await device.expectText('Coming up');
  await saveScreenshot('dashboard');
  await device.openTab('Events');
  await saveScreenshot('events');
  await device.pressButton(/^Zoë/);
  await saveScreenshot('event-detail-long-name');
  await device.pressButton('Delete');
  await saveScreenshot('event-delete');
  await device.pressButton('Cancel');
  await device.pressButton('Back');
  await device.pressButton(/^Ava & Noah/);
  await saveScreenshot('event-detail');
  await device.pressButton('Edit event');
  await saveScreenshot('event-editor');
  for (const section of EDITOR_SECTIONS) {
    await device.pressButton(new RegExp(`^${section} `));
    await saveScreenshot(`event-editor-${section.toLowerCase()}`);
    if (await device.getButton('Done').isVisible()) {
      await device.pressButton('Done');
    }
  }
  await device.setControl('Network', 'offline');
  await device.setControl('Free space', '800 MB');
  await device.fillField('Venue', 'Cedar Barn');
  await device.pressButton('Save event');
  await device.expectText('Booth set-up');
  await device.pressButton('Back');
  await device.openTab('Home');
  await device.expectText(/Storage is low/);
  await saveScreenshot('dashboard-offline');
});
