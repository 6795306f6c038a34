import { Gyroscope } from 'expo-sensors';

// Android 12 and later sample every 200 ms, and expo-sensors drops a sample that is not later than
// this interval, so a value of 200 would drop every other one.
const UPDATE_INTERVAL_MS = 180;

export const motionSensor = {
  isAvailable: () => Gyroscope.isAvailableAsync(),

  /** Calls `listener({x, y, z})` in radians per second. Returns a function that unsubscribes. */
  subscribeToRotation: (listener) => {
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Gyroscope.addListener(listener);
    return () => subscription.remove();
  },
};
