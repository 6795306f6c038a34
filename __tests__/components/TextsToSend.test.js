import { screen } from '@testing-library/react-native';
import { buildCapture, buildEvent } from '../../test/factories';
import { pressButton, renderApp } from '../../test/renderApp';

const event = buildEvent();
const capture = buildCapture(event, { guestToken: 'guest-token' });

const buildText = (index, status = 'queued') => ({
  id: `share-${index}`,
  eventId: event.id,
  captureId: capture.id,
  channel: 'sms',
  recipient: `+1415555010${index}`,
  status,
  createdAt: `2027-06-12T18:0${index}:00Z`,
});

const records = {
  event: [event],
  capture: [capture],
  share: [buildText(1), buildText(2), buildText(3, 'sent')],
};

const renderTexts = async (configure) => {
  const app = await renderApp({ records, configure });
  await pressButton('Send texts');
  return app;
};

const listStatuses = (server) => server.listRecords('share').map(({ status }) => status);

test('the Dashboard counts only queued texts', async () => {
  await renderApp({ records });

  expect(await screen.findByText('2 texts to send')).toBeVisible();
});

test('Send all composes each text with its link, oldest first', async () => {
  const { services } = await renderTexts();

  await pressButton('Send all');

  const expectedMessage = 'Your photos from Ava & Noah: https://booth.example/c/guest-token';
  expect(services.smsComposer.composeMessage.mock.calls).toEqual([
    ['+14155550101', expectedMessage],
    ['+14155550102', expectedMessage],
  ]);
});

test('Send marks only its own text as sent', async () => {
  const { server } = await renderTexts();

  await pressButton('Send to +1 415 555 0102');

  expect(listStatuses(server)).toEqual(['queued', 'sent', 'sent']);
});

test('Discard deletes only its own text', async () => {
  const { server } = await renderTexts();

  await pressButton('Discard the text to +1 415 555 0101');
  await pressButton('Discard text');

  expect(server.listRecords('share').map(({ id }) => id)).toEqual(['share-2', 'share-3']);
});

test('cancelling the composer keeps the remaining texts queued', async () => {
  const { server, services } = await renderTexts();
  services.smsComposer.composeMessage.mockResolvedValueOnce('cancelled');

  await pressButton('Send all');

  expect(listStatuses(server)).toEqual(['queued', 'queued', 'sent']);
});

test.each([
  ['Yes, I sent it', 'sent'],
  ['No, keep it in the list', 'queued'],
])('with an unknown composer result, "%s" leaves the text %s', async (answer, expected) => {
  const { server, services } = await renderTexts();
  services.smsComposer.composeMessage.mockResolvedValue('unknown');

  await pressButton('Send all');
  await pressButton(answer);

  expect(listStatuses(server)[0]).toBe(expected);
});

test('a device that cannot text says so', async () => {
  await renderTexts(({ services }) => services.smsComposer.isAvailable.mockResolvedValue(false));

  expect(await screen.findByText(/This device can’t send texts/)).toBeVisible();
});
