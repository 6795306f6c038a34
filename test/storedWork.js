import AsyncStorage from '@react-native-async-storage/async-storage';
import { openWorkspace } from '../tools/session/workspace';

/** In `configure` of `renderApp`: opens the device's storage, to leave unsent work in it. */
export const openStoredWorkspace = ({ services, profile }) =>
  openWorkspace({ services, profile, keyValueStore: AsyncStorage });
