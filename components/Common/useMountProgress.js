import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const EASE_OUT = Easing.out(Easing.cubic);

/** Returns a shared value that goes from 0 to 1 after mounting; at once with reduced motion. */
export const useMountProgress = (duration, easing = EASE_OUT) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration, easing });
  }, [progress, duration, easing]);
  return progress;
};
