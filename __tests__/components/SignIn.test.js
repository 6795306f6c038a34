import { screen } from '@testing-library/react-native';
import { buildErrorReply } from '../../test/memorySyncServer';
import { advanceTime, fillField, pressButton, renderApp } from '../../test/renderApp';

const submitCredentials = async () => {
  await fillField('Email', 'maya@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
};

test('signing in opens the Dashboard', async () => {
  await renderApp({ isSignedIn: false });

  await submitCredentials();

  expect(await screen.findByText('Create your first event')).toBeVisible();
});

test('a wrong password is explained', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setRoute('POST /auth/login', () => buildErrorReply(401, 'invalid_credentials'));

  await submitCredentials();

  expect(screen.getByText('That email and password don’t match.')).toBeVisible();
});

test('a slow server shows a spinner for 10 s, then Retry', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setDelay(60000);

  await submitCredentials();

  await advanceTime(9900);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  await advanceTime(100);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a signed-in user continues offline', async () => {
  await renderApp({ configure: ({ server }) => server.setFault('offline') });

  expect(await screen.findByText(/You’re offline/)).toBeVisible();
});

test('a refused refresh returns to Sign in', async () => {
  const { server } = await renderApp();
  server.setRoute('GET /sync/pull', () => buildErrorReply(401, 'unauthorized'));
  server.setRoute('POST /auth/refresh', () => buildErrorReply(401, 'unauthorized'));

  await advanceTime(15000);

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

test('Business Setup defaults to the device’s region', async () => {
  const { server } = await renderApp({ account: { businessName: null } });

  await fillField('Business name', 'Maple Booths');
  await pressButton('Continue');

  expect(server.listRecords('account')).toMatchObject([
    { businessName: 'Maple Booths', country: 'CA', currency: 'CAD', timeZone: 'America/Toronto' },
  ]);
});

test('Forgot password requests a link for the email that was typed', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setRoute('POST /auth/password-reset', () => ({ status: 204 }));
  await fillField('Email', 'maya@example.com');

  await pressButton('Forgot password?');
  await pressButton('Email me a link');

  expect(screen.getByText(/If maya@example.com has an account/)).toBeVisible();
});
