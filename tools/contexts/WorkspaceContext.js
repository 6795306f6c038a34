import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { getInstallationId } from '../session/authenticator';
import { openWorkspace } from '../session/workspace';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

export const WorkspaceContext = createContext(null);

/** Opens the signed-in user's workspace, and syncs it while the calling component is mounted. */
export const useWorkspaceLoader = () => {
  const services = useServices();
  const { api, profile: currentProfile } = useSession();
  const [profile] = useState(currentProfile);
  const [state, setState] = useState({ workspace: null, error: null });

  const loadWorkspace = useCallback(async () => {
    try {
      const installationId = await getInstallationId(AsyncStorage);
      const workspace = await openWorkspace({
        services,
        keyValueStore: AsyncStorage,
        api,
        profile,
        installationId,
      });
      setState({ workspace, error: null });
    } catch (error) {
      setState({ workspace: null, error });
    }
  }, [services, api, profile]);

  useEffect(() => {
    loadWorkspace();
  }, [loadWorkspace]);

  useEffect(() => {
    state.workspace?.sync.start();
    return state.workspace?.sync.stop;
  }, [state.workspace]);

  return { ...state, retry: loadWorkspace };
};

/** Returns the result of `openWorkspace`: `store`, `files`, `sync`, `api`, `database` and more. */
export const useWorkspace = () => useContext(WorkspaceContext);

export const useSyncStatus = () => {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
};

/** Like useState, for a value that survives a restart. An unset value is null. */
export const useDeviceSetting = (name) => {
  const { settings } = useWorkspace();
  const value = useSyncExternalStore(settings.subscribe, () => settings.getValue(name));
  return [value, useCallback((nextValue) => settings.setValue(name, nextValue), [settings, name])];
};
