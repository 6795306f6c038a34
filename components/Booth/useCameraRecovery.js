import { useCallback, useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';
import { useTimeout } from '../../tools/contexts/useTimeout';

const RETRY_INTERVAL_MS = 5000;

/**
 * A call or another app can take the camera. `restartCount` is the preview's key: it changes on
 * return from the background, and repeatedly after `onError` until `onReady`.
 */
export const useCameraRecovery = () => {
  const [restartCount, restartCamera] = useReducer((count) => count + 1, 0);
  const [hasFailed, setHasFailed] = useState(false);
  useTimeout(restartCamera, hasFailed ? RETRY_INTERVAL_MS : null, restartCount);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        wasInBackground = true;
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        restartCamera();
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    restartCount,
    restartCamera,
    hasFailed,
    onReady: useCallback(() => setHasFailed(false), []),
    onError: useCallback(() => setHasFailed(true), []),
  };
};
