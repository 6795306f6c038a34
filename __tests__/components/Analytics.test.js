import { act, screen } from '@testing-library/react-native';
import { buildEvent } from '../../test/factories';
import { pressButton, pressByRole, renderApp } from '../../test/renderApp';

const FIGURES = {
  sessionCount: 9,
  captureCount: 8,
  printCount: 5,
  shareCount: 7,
  contactCount: 3,
  sharedCaptureCount: 6,
  capturesByMode: { photo: 8 },
  capturesByHour: { 21: 8 },
  sharesByChannel: { qr: 7 },
  surveyResults: [
    {
      questionText: 'Fun?',
      type: 'rating',
      answerCount: 4,
      countsByValue: { 5: 3, 3: 1 },
      latestTexts: [],
    },
  ],
};

const renderEventAnalytics = async () => {
  const event = buildEvent();
  const app = await renderApp({ records: { event: [event] } });
  app.server.setRoute(`GET /analytics/events/${event.id}`, () => ({ data: FIGURES }));
  await pressButton(/Ava & Noah/);
  await pressButton('Event analytics');
  return app;
};

test('the share rate is the part of captures that were shared', async () => {
  await renderEventAnalytics();

  expect(screen.getByLabelText('Share rate: 75%')).toBeVisible();
});

test('a rating question shows its average', async () => {
  await renderEventAnalytics();

  expect(screen.getByText('4.5 out of 5 · 4 answers')).toBeVisible();
});

test('offline, the last figures are shown with their age', async () => {
  const { server } = await renderEventAnalytics();
  await pressButton('Back');
  jest.setSystemTime(new Date('2027-06-12T22:00:00Z'));
  await act(async () => server.setFault('offline'));

  await pressButton('Event analytics');

  expect(screen.getByText(/from 3 hours ago/)).toBeVisible();
  expect(screen.getByLabelText('Sessions: 9')).toBeVisible();
});

test('offline with no earlier result, the screen offers Retry', async () => {
  await renderApp({ configure: ({ server }) => server.setFault('offline') });

  await pressButton('Analytics');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('tapping a total charts it by month', async () => {
  const june = { ...FIGURES, month: '2027-06', eventCount: 1, bookedCentsByCurrency: {} };
  const { server } = await renderApp();
  server.setRoute('GET /analytics/account', () => ({ data: { months: [june] } }));
  await pressButton('Analytics');

  await pressByRole('radio', 'Prints: 5');

  expect(screen.getByRole('button', { name: '5 in June' })).toBeVisible();
});
