import { screen } from '@testing-library/react-native';
import { renderArea } from '../../test/accountActions';
import { fillField, pressButton } from '../../test/renderApp';

const tablet = { id: 'ipad', label: 'iPad', kind: 'tablet', lastSyncAt: '2027-06-12T16:00:00Z' };

const renderDevices = () =>
  renderArea('Devices', {
    configure: ({ server, profile: { user, deviceId } }) => {
      server.saveRecord('user', user);
      server.saveRecord('device', { ...tablet, userId: user.id });
      server.saveRecord('device', { id: deviceId, userId: user.id, label: 'Pixel', kind: 'phone' });
    },
  });

test('a device shows its user and last sync', async () => {
  await renderDevices();

  expect(await screen.findByText('Maya Torres Synced 3 hours ago')).toBeVisible();
});

test('the current device has no remote sign-out', async () => {
  await renderDevices();

  await screen.findByText('This device');
  expect(screen.queryByRole('button', { name: 'Sign out Pixel' })).toBeNull();
});

test('a device can be renamed', async () => {
  const { server } = await renderDevices();

  await pressButton('Rename');
  await fillField('Device name', ' Booth 2 ');
  await pressButton('Save');

  expect(server.listRecords('device').map(({ label }) => label)).toEqual(['Booth 2', 'Pixel']);
});

test('a device that is signed out leaves the list', async () => {
  const { server } = await renderDevices();
  server.setRoute('DELETE /auth/devices/ipad', () => {
    server.deleteRecord('device', 'ipad');
    return { status: 204 };
  });

  await pressButton('Sign out iPad');
  await pressButton('Sign out device');

  expect(screen.queryByText('iPad')).toBeNull();
});

test('a remote sign-out that cannot reach the server is reported', async () => {
  const { server } = await renderDevices();
  server.setFault('offline');

  await pressButton('Sign out iPad');
  await pressButton('Sign out device');

  expect(screen.getByText(/We can’t reach Boothlight/)).toBeVisible();
});
