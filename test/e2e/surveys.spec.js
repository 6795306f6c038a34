import { exitBooth, startBooth } from './support/booth';
import { test } from './support/fixtures';

test('a question from the builder is answered offline and charted in Analytics', async ({
  account,
  device,
}) => {
  await account.createEvent();
  await device.signIn(account);
  await device.pressButton(/^Ava & Noah/);
  await device.pressButton('Edit event');
  await device.pressButton(/^Survey/);
  await device.pressButton('Add question');
  await device.fillField('Question', 'How much fun was it?');
  await device.pressButton('Save question');
  await device.pressButton('Done');
  await device.pressButton('Save event');
  await device.setControl('Network', 'offline');
  await startBooth(device);
  await device.takeCapture();
  await device.pressButton('Done');
  await device.pressButton('4 out of 5');
  await device.expectText('Tap to start');
  await exitBooth(device);

  await device.setControl('Network', 'online');
  await device.getButton('Everything is synced').waitFor();

  await device.pressButton('Analytics');
  await device.pressButton(/^Ava & Noah/);
  await device.expectText('4.0 out of 5 · 1 answer');
});
