import { defineControl } from '../controls';

const UPDATE_INTERVAL_MS = 200;
const RADIANS_PER_SECOND = { still: 0, turning: 1.6 };
const armControl = defineControl('360 arm', Object.keys(RADIANS_PER_SECOND));

export const motionSensor = {
  isAvailable: async () => true,
  subscribeToRotation: (listener) => {
    const timer = setInterval(
      () => listener({ x: 0, y: RADIANS_PER_SECOND[armControl.getValue()], z: 0 }),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
};
