import { useState } from 'react';
import { useServices } from './ServicesContext';
import { useInterval } from './useInterval';

const POLL_INTERVAL_MS = 5000;

/** Returns `{batteryPercent, isCharging}`; `batteryPercent` is null while it is unknown. */
export const useBattery = () => {
  const { battery } = useServices();
  const [status, setStatus] = useState({ batteryPercent: null, isCharging: false });
  useInterval(() => battery.getStatus().then(setStatus), POLL_INTERVAL_MS);
  return status;
};
