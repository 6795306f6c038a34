import { screen } from '@testing-library/react-native';
import { renderArea, revokeSession } from '../../../test/accountActions';
import { renderBooth, takePhoto } from '../../../test/boothActions';
import { advanceTime, fillField, pressButton } from '../../../test/renderApp';
import { openStoredWorkspace } from '../../../test/storedWork';
import { createCapture } from '../../../test/testDevice';

const renderWithUnsentCapture = () =>
  renderArea('Settings', {
    configure: async (app) => {
      await createCapture(await openStoredWorkspace(app));
      app.server.setFault('offline');
    },
  });

test('signing out with nothing unsent asks no question', async () => {
  await renderArea('Settings');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out with unsent work says so first', async () => {
  await renderWithUnsentCapture();

  await pressButton('Sign out');

  expect(screen.getByText('2 items haven’t synced')).toBeVisible();
});

test('work that was unsent at sign-out is sent after the next sign-in', async () => {
  const { server } = await renderWithUnsentCapture();
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
  server.setFault(null);

  await fillField('Email', 'maya@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
  await screen.findByRole('button', { name: 'Everything is synced' });

  expect([...server.uploads.values()].map(String)).toEqual(['photo']);
});

test('a guest can take a photo after the session has expired', async () => {
  const { server } = await renderBooth();
  revokeSession(server);
  await advanceTime(15000);

  await takePhoto();

  expect(server.requests.map(({ route }) => route)).toContain('POST /auth/refresh');
  expect(await screen.findByText('Looking good!')).toBeVisible();
});
