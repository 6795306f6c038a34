import { BatteryState, getPowerStateAsync } from 'expo-battery';

// NOT_CHARGING is a device on mains power whose charge is being held.
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const battery = {
  getStatus: async () => {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      batteryPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging: PLUGGED_IN_STATES.includes(batteryState),
    };
  },
};
