import { screen } from '@testing-library/react-native';
import PagedList from '../../components/Common/PagedList';
import { enterPin } from '../../test/boothActions';
import { EXIT_PIN } from '../../test/factories';
import { addUploadedCapture, renderEventDetail } from '../../test/galleryActions';
import { advanceTime, fillField, pressButton, pressByRole } from '../../test/renderApp';

const renderStation = async (options) => {
  const app = await renderEventDetail({ captures: [{ id: 'first' }], ...options });
  await pressButton(/^Sharing station/);
  await screen.findByText('Find your photos');
  await advanceTime(250);
  return app;
};

const listTileLabels = () =>
  screen
    .queryAllByRole('button', { name: /^(Photo|GIF)$/ })
    .map(({ props }) => props.accessibilityLabel);

const openSharing = async () => {
  await pressButton('Photo');
  await pressButton('Share');
};

test('a new capture appears first', async () => {
  const { server, event } = await renderStation();

  addUploadedCapture(server, event, { id: 'second', minute: 1, mode: 'gif' });
  await advanceTime(10000);

  expect(listTileLabels().sort()).toEqual(['GIF', 'Photo']);
  expect(screen.UNSAFE_getByType(PagedList).props.query.data[0].id).toBe('second');
});

test('an event with no approved capture shows "Photos coming soon"', async () => {
  await renderStation({ captures: [{ id: 'hidden', approved: false }] });

  expect(screen.getByText('Photos coming soon')).toBeVisible();
});

test.each([
  ['rendering', 'On its way'],
  ['failed', 'Not available'],
])('a clip whose render status is "%s" says "%s"', async (renderStatus, name) => {
  await renderStation({ captures: [{ id: 'spin', mode: 'v360', mediaType: null, renderStatus }] });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a contact records the source "station"', async () => {
  const { server } = await renderStation();
  await openSharing();

  await fillField('Your email', 'ana@example.com');
  await pressByRole('checkbox');
  await pressButton('Send');

  expect(server.listRecords('contact')).toMatchObject([
    { email: 'ana@example.com', source: 'station' },
  ]);
});

test('a capture that arrived earlier can be sent nearby while offline', async () => {
  const { server, services } = await renderStation();
  server.setFault('offline');
  await openSharing();

  await pressByRole('tab', 'Nearby');
  await pressButton('Send to my phone');

  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

test('a minute with no interaction returns to the grid and clears the address', async () => {
  await renderStation();
  await openSharing();
  await fillField('Your email', 'ana@example.com');

  await advanceTime(60250);
  await openSharing();

  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('');
});

test('typing postpones the idle reset', async () => {
  await renderStation();
  await openSharing();

  await advanceTime(40000);
  await fillField('Your email', 'ana');
  await advanceTime(40000);

  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('ana');
});

test('a capture that is hidden while a guest has it open leaves the screen', async () => {
  const { server } = await renderStation();
  await openSharing();

  server.saveRecord('capture', { id: 'first', approved: false });
  await advanceTime(10000);

  expect(screen.queryByText('Get your photos')).toBeNull();
  expect(listTileLabels()).toEqual([]);
});

test('the PIN closes the station without ending the event', async () => {
  const { server } = await renderStation({ eventFields: { status: 'live' } });

  await pressButton('Staff only');
  await enterPin(EXIT_PIN);

  expect(screen.queryByText('Find your photos')).toBeNull();
  expect(server.listRecords('event')[0].status).toBe('live');
});
