import { REQUEST_TIMEOUT_MS } from '../../config';
import { toRequestError } from './errors';
import { Api } from './generated/Api';

const buildHeaders = (tokens) => ({ Authorization: `Bearer ${tokens?.accessToken}` });

const rejectForeignResponse = (response) => {
  const isJson = response.headers['content-type']?.startsWith('application/json');
  if (response.status !== 204 && !isJson) {
    throw toRequestError(response.status, null);
  }
  return response;
};

/**
 * Returns the generated client. Each call resolves to the response body, or rejects with a
 * ServerError or an UnreachableError. A 401 refreshes the access token and repeats the call once.
 */
export const createApiClient = ({ apiUrl, tokenStore, onSessionExpired, httpAdapter }) => {
  const api = new Api({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });
  api.instance.interceptors.response.use(rejectForeignResponse, ({ response }) => {
    throw toRequestError(response?.status, response?.data);
  });

  const refreshTokens = async () => {
    const refreshToken = (await tokenStore.getTokens())?.refreshToken ?? '';
    const tokens = await api.auth.refreshSession({ refreshToken });
    // The user may have signed out, or another signed in, during the request.
    if ((await tokenStore.getTokens())?.refreshToken === refreshToken) {
      await tokenStore.setTokens(tokens);
    }
    return tokens;
  };

  let pendingRefresh = null;

  const resendAfterRefresh = async (sendRequest) => {
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    try {
      return await sendRequest(buildHeaders(await pendingRefresh));
    } catch (error) {
      if (error.status === 401) {
        onSessionExpired();
      }
      throw error;
    }
  };

  /** Calls `sendRequest(headers)`. File transfers use it because they do not go through axios. */
  api.sendAuthorized = async (sendRequest) => {
    try {
      return await sendRequest(buildHeaders(await tokenStore.getTokens()));
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return resendAfterRefresh(sendRequest);
    }
  };

  const sendGeneratedRequest = api.request;
  api.request = (options) =>
    options.secure
      ? api.sendAuthorized((headers) =>
          sendGeneratedRequest({ ...options, headers: { ...options.headers, ...headers } }),
        )
      : sendGeneratedRequest(options);

  return api;
};
