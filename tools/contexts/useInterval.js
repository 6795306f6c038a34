import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` on mount, every `intervalMs`, and at once when `restartKey` changes. */
export const useInterval = (callback, intervalMs, restartKey) => {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    runCallback();
    const timer = setInterval(() => runCallback(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, restartKey]);
};
