import { Gyroscope } from 'expo-sensors';

// Android 12 and later need an extra permission for intervals below 200 ms.
const UPDATE_INTERVAL_MS = 200;

export const motionSensor = {
  isAvailable: () => Gyroscope.isAvailableAsync(),

  /** Calls `listener({x, y, z})` in radians per second. Returns a function that unsubscribes. */
  subscribeToRotation: (listener) => {
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Gyroscope.addListener(listener);
    return () => subscription.remove();
  },
};
