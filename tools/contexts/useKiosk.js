import { useDeviceSetting } from './WorkspaceContext';

/**
 * A kiosk, `{screenName, event, ...options}`, replaces the whole navigator with one guest
 * screen. It is stored, so the app returns to it after a restart.
 */
export const useKiosk = () => {
  const [kiosk, setKiosk] = useDeviceSetting('kiosk');
  return { kiosk, openKiosk: setKiosk, closeKiosk: () => setKiosk(null) };
};
