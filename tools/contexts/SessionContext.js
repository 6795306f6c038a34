import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Device from 'expo-device';
import { createContext, useContext, useEffect, useMemo, useReducer } from 'react';
import { createApiClient } from '../api/client';
import { createTokenStore } from '../api/tokenStore';
import { createAuthenticator } from '../session/authenticator';
import { INITIAL_SESSION, sessionReducer } from '../session/sessionReducer';
import { eraseDeletedWorkspaces, eraseWorkspace } from '../session/workspaceErasure';
import { coalesceCalls } from '../sync/coalesceCalls';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

const describeDevice = () => {
  const isTablet = Device.deviceType === Device.DeviceType.TABLET;
  return {
    kind: isTablet ? 'tablet' : 'phone',
    label: Device.modelName || (isTablet ? 'Tablet' : 'Phone'),
  };
};

export const SessionProvider = ({ children }) => {
  const services = useServices();
  const { apiUrl, httpAdapter, secureStore } = services;
  const [session, dispatch] = useReducer(sessionReducer, INITIAL_SESSION);

  const { api, authenticator } = useMemo(() => {
    const tokenStore = createTokenStore(secureStore);
    const onSessionExpired = () => dispatch({ type: 'expired' });
    const client = createApiClient({ apiUrl, httpAdapter, tokenStore, onSessionExpired });
    return {
      api: client,
      authenticator: createAuthenticator({
        api: client,
        tokenStore,
        keyValueStore: AsyncStorage,
        deviceDescription: describeDevice(),
      }),
    };
  }, [apiUrl, httpAdapter, secureStore]);

  useEffect(() => {
    authenticator.restoreProfile().then((storedProfile) => {
      dispatch({ type: 'restored', profile: storedProfile });
      if (storedProfile) {
        // Offline, the stored profile remains in use.
        authenticator.refreshProfile().then(
          (profile) => dispatch({ type: 'profileRefreshed', profile }),
          () => {},
        );
      }
    });
  }, [authenticator]);

  const signedInUserId = session.profile?.user.id;
  useEffect(() => {
    if (session.isRestoring) {
      return undefined;
    }
    const eraseWorkspaces = coalesceCalls(() =>
      // After a failure, the next network change or launch asks again.
      eraseDeletedWorkspaces({ api, services, keyValueStore: AsyncStorage, signedInUserId }).catch(
        () => {},
      ),
    );
    eraseWorkspaces();
    return services.network.subscribe(eraseWorkspaces);
  }, [api, services, session.isRestoring, signedInUserId]);

  const value = useMemo(() => {
    const startSession = async (authenticate, credentials) => {
      dispatch({ type: 'signedIn', profile: await authenticate(credentials) });
    };
    return {
      ...session,
      api,
      signIn: (credentials) => startSession(authenticator.signIn, credentials),
      createAccount: (credentials) => startSession(authenticator.createAccount, credentials),
      signOut: async () => {
        await authenticator.signOut();
        dispatch({ type: 'signedOut' });
      },
      deleteAccount: async (workspace, password) => {
        const userId = session.profile.user.id;
        await api.account.deleteAccount({ password });
        try {
          await eraseWorkspace(workspace, { keyValueStore: AsyncStorage, userId });
        } finally {
          await authenticator.signOut();
          dispatch({ type: 'accountDeleted' });
        }
      },
    };
  }, [session, api, authenticator]);

  return <SessionContext value={value}>{children}</SessionContext>;
};

export const useSession = () => useContext(SessionContext);
