export const createMotionSensor = () => ({});
