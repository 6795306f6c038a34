import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const renderDashboard = (lastSeenAt) => {
  const event = buildEvent({ status: 'live' });
  const status = {
    id: 'booth',
    eventId: event.id,
    deviceLabel: 'iPad Air',
    lastSeenAt,
    activity: 'open',
    batteryPercent: 12,
    isCharging: false,
    freeBytes: 8e9,
    printerState: 'paper_jam',
    sheetsLeft: 140,
    unsentCount: 3,
  };
  return renderApp({ records: { event: [event], boothStatus: [status] } });
};

test('a live booth shows its latest readings', async () => {
  await renderDashboard('2027-06-12T18:59:50Z');

  for (const text of [
    'Open',
    '12%, not charging',
    '8 GB free',
    'Paper jam · 140 sheets left',
    '3 items to send',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test('a booth that has stopped reporting is not shown as open', async () => {
  await renderDashboard('2027-06-12T18:40:00Z');

  expect(await screen.findByText('No signal')).toBeVisible();
  expect(screen.getByText('iPad Air · seen 20 minutes ago')).toBeVisible();
});
