export const createBattery = () => ({});
