import { buildErrorReply } from '../../../test/memorySyncServer';
import { createTestDevice } from '../../../test/testDevice';

const UNAUTHORIZED = buildErrorReply(401, 'unauthorized');

const createDeviceWithExpiredToken = async (refreshReply) => {
  const device = createTestDevice();
  const refreshRoute = jest.fn(() => refreshReply);
  await device.tokenStore.setTokens({ accessToken: 'expired', refreshToken: 'refresh' });
  device.server.setRoute('POST /auth/refresh', refreshRoute);
  device.server.setRoute('GET /auth/profile', ({ headers }) =>
    headers.Authorization === 'Bearer valid' ? { data: { isOwner: true } } : UNAUTHORIZED,
  );
  return { ...device, refreshRoute };
};

test('concurrent calls share one refresh and are repeated with its token', async () => {
  const { api, refreshRoute } = await createDeviceWithExpiredToken({
    data: { accessToken: 'valid' },
  });

  const profiles = await Promise.all([api.auth.getProfile(), api.auth.getProfile()]);

  expect(profiles).toEqual([{ isOwner: true }, { isOwner: true }]);
  expect(refreshRoute).toHaveBeenCalledTimes(1);
});

test.each([
  ['the refresh is refused', UNAUTHORIZED],
  ['the refreshed token is refused too', { data: { accessToken: 'revoked' } }],
])('the session expires when %s', async (_, refreshReply) => {
  const { api, onSessionExpired } = await createDeviceWithExpiredToken(refreshReply);

  await expect(api.auth.getProfile()).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a server error during the refresh does not end the session', async () => {
  const { api, onSessionExpired } = await createDeviceWithExpiredToken(
    buildErrorReply(500, 'server_error'),
  );

  await expect(api.auth.getProfile()).rejects.toMatchObject({ status: 500 });

  expect(onSessionExpired).not.toHaveBeenCalled();
});
