import { createEmitter } from '../../tools/emitter';

export const createMotionSensor = () => {
  const emitter = createEmitter();
  return {
    isAvailable: jest.fn(async () => true),
    subscribeToRotation: emitter.subscribe,
    /** Reports one sample for each of `speeds`, in radians per second. */
    emitRotations: (speeds) => speeds.forEach((y) => emitter.emit({ x: 0, y, z: 0 })),
  };
};
