export const createBattery = () => {
  const battery = {
    status: { batteryPercent: 86, isCharging: true },
    getStatus: async () => battery.status,
  };
  return battery;
};
