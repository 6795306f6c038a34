import { randomUUID } from 'expo-crypto';

const PROFILE_KEY = 'boothlight/profile';
const INSTALLATION_KEY = 'boothlight/installationId';

export const getInstallationId = async (keyValueStore) => {
  if (!(await keyValueStore.getItem(INSTALLATION_KEY))) {
    await keyValueStore.setItem(INSTALLATION_KEY, randomUUID());
  }
  return keyValueStore.getItem(INSTALLATION_KEY);
};

/** Keeps the tokens and the signed-in user's profile, which lets the app start offline. */
export const createAuthenticator = ({ api, tokenStore, keyValueStore, deviceDescription }) => {
  const storeProfile = async (profile) => {
    await keyValueStore.setItem(PROFILE_KEY, JSON.stringify(profile));
    return profile;
  };

  const restoreProfile = async () => JSON.parse(await keyValueStore.getItem(PROFILE_KEY));

  const startSession = async (requestTokens, credentials) => {
    const device = { ...deviceDescription, installationId: await getInstallationId(keyValueStore) };
    const tokens = await requestTokens({ ...credentials, device });
    // One user's stored profile must never be paired with another user's tokens.
    await keyValueStore.removeItem(PROFILE_KEY);
    await tokenStore.setTokens(tokens);
    return storeProfile(await api.auth.getProfile());
  };

  return {
    restoreProfile,
    refreshProfile: async () => {
      const profile = await api.auth.getProfile();
      const isStillSignedIn = (await restoreProfile())?.user.id === profile.user.id;
      return isStillSignedIn ? storeProfile(profile) : profile;
    },
    signIn: (credentials) => startSession(api.auth.signIn, credentials),
    createAccount: (credentials) => startSession(api.auth.registerOwner, credentials),

    /** Leaves the user's records, queue and files on the device. */
    signOut: async () => {
      const refreshToken = (await tokenStore.getTokens())?.refreshToken;
      await keyValueStore.removeItem(PROFILE_KEY);
      await tokenStore.clearTokens();
      // Offline, the server's session remains until it expires or is signed out from Devices.
      api.auth.signOut({ refreshToken }).catch(() => {});
    },
  };
};
