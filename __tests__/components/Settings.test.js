import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { listRequestBodies, renderArea } from '../../test/accountActions';
import { enterPin } from '../../test/boothActions';
import { buildErrorReply } from '../../test/memorySyncServer';
import { fillField, pressButton } from '../../test/renderApp';
import { openStoredWorkspace } from '../../test/storedWork';
import { createCapture } from '../../test/testDevice';
import { isPinCorrect } from '../../tools/booth/exitPin';
import { countRecords } from '../../tools/database/records';

const NO_CONTENT = { status: 204 };
const WRONG_PASSWORD = buildErrorReply(422, 'wrong_password');

test('the business profile pushes only the changed field', async () => {
  const { server } = await renderArea('Settings');

  await pressButton(/^Business profile/);
  await fillField('Business name', 'Blue Hour Booths');
  await pressButton('Save');

  const [{ ops }] = listRequestBodies(server, 'POST /sync/push');
  expect(ops.map(({ payload }) => payload)).toEqual([{ businessName: 'Blue Hour Booths' }]);
});

test('a new exit PIN is stored as a hash', async () => {
  const { server } = await renderArea('Settings');

  await pressButton(/^Exit PIN/);
  await enterPin('97539753');

  expect(isPinCorrect('9753', server.listRecords('account')[0].exitPin)).toBe(true);
});

test('an operator has no business settings and cannot delete the account', async () => {
  await renderArea('Settings', { role: 'operator' });

  await screen.findByText('Change password');
  expect(screen.queryAllByText(/Business profile|Exit PIN|Delete account/)).toEqual([]);
});

describe('Change password', () => {
  const submitPasswords = async (reply, newPassword = 'a new password') => {
    const { server } = await renderArea('Settings');
    server.setRoute('POST /auth/password', () => reply);
    await pressButton('Change password');
    await fillField('Current password', 'correct horse');
    await fillField('New password', newPassword);
    await pressButton('Save password');
    return listRequestBodies(server, 'POST /auth/password');
  };

  test('signs out other devices by default', async () => {
    expect(await submitPasswords(NO_CONTENT)).toEqual([
      {
        currentPassword: 'correct horse',
        newPassword: 'a new password',
        shouldSignOutOtherDevices: true,
      },
    ]);
  });

  test('explains a wrong current password', async () => {
    await submitPasswords(WRONG_PASSWORD);

    expect(screen.getByText('That isn’t your current password.')).toBeVisible();
  });

  test('does not send a password of 7 characters', async () => {
    expect(await submitPasswords(NO_CONTENT, '1234567')).toEqual([]);
  });
});

describe('Delete account', () => {
  const submitDeletion = async (reply) => {
    const app = await renderArea('Settings', {
      configure: async (options) => {
        await createCapture(await openStoredWorkspace(options));
        options.server.setRoute('POST /sync/push', () => buildErrorReply(500, 'server_error'));
      },
    });
    app.server.setRoute('POST /account/delete', () => reply);
    await pressButton('Delete account');
    await fillField('Password', 'correct horse');
    await pressButton('Delete my account');
    await pressButton('Delete forever');
    return app;
  };

  const countStoredItems = async (app) => ({
    files: app.services.fileSystem.contents.size,
    operations: (await AsyncStorage.getAllKeys()).filter((key) => /operations/.test(key)).length,
    captures: await countRecords((await openStoredWorkspace(app)).database, 'capture'),
  });

  test('returns to Sign in', async () => {
    await submitDeletion(NO_CONTENT);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('erases the device’s copy', async () => {
    const app = await submitDeletion(NO_CONTENT);

    expect(await countStoredItems(app)).toEqual({ files: 0, operations: 0, captures: 0 });
  });

  test('erases nothing after a wrong password', async () => {
    const app = await submitDeletion(WRONG_PASSWORD);

    expect(await countStoredItems(app)).toEqual({ files: 1, operations: 1, captures: 1 });
  });
});
