import { defineControl } from '../controls';

const STATUSES = {
  '86%, charging': { batteryPercent: 86, isCharging: true },
  '48%': { batteryPercent: 48, isCharging: false },
  '9%': { batteryPercent: 9, isCharging: false },
};
const batteryControl = defineControl('Battery', Object.keys(STATUSES));

export const battery = { getStatus: async () => STATUSES[batteryControl.getValue()] };
