import { screen } from '@testing-library/react-native';
import { renderArea, revokeSession } from '../../../test/accountActions';
import { renderBooth, takePhoto } from '../../../test/boothActions';
import { buildErrorReply } from '../../../test/memorySyncServer';
import {
  advanceTime,
  fillField,
  flushPromises,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { openStoredWorkspace } from '../../../test/storedWork';
import { createCapture } from '../../../test/testDevice';
import { countRecords } from '../../../tools/database/records';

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

describe('a device that stores a photo and a contact', () => {
  const KEPT = { fileCount: 1, contactCount: 1 };
  const ERASED = { fileCount: 0, contactCount: 0 };

  const countStoredData = async (accountReply, options) => {
    const app = await renderApp({
      ...options,
      configure: async ({ server, services, profile }) => {
        const workspace = await openStoredWorkspace({ services, profile });
        await createCapture(workspace);
        await workspace.store.createRecord('contact', { email: 'ana@example.com' });
        server.setRoute(`GET /sync/accounts/${profile.account.id}`, () => accountReply);
        revokeSession(server);
      },
    });
    await screen.findByRole('button', { name: 'Sign in' });
    await flushPromises();
    const { database } = await openStoredWorkspace(app);
    return {
      fileCount: app.services.fileSystem.contents.size,
      contactCount: await countRecords(database, 'contact'),
    };
  };

  test('erases them when its account is deleted', async () => {
    expect(await countStoredData({ data: { isDeleted: true } })).toEqual(ERASED);
  });

  test('erases them although it had already signed out', async () => {
    const reply = { data: { isDeleted: true } };

    expect(await countStoredData(reply, { isSignedIn: false })).toEqual(ERASED);
  });

  test.each([
    ['the account was not deleted', { data: { isDeleted: false } }],
    ['the server gives no answer', buildErrorReply(404, 'not_found')],
  ])('keeps them after a 401 if %s', async (_, reply) => {
    expect(await countStoredData(reply)).toEqual(KEPT);
  });
});
