import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` after `delayMs`, unless that is null. A new `restartKey` starts it again. */
export const useTimeout = (callback, delayMs, restartKey) => {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    const timer = delayMs !== null && setTimeout(() => runCallback(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, restartKey]);
};
