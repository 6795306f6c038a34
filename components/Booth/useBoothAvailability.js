import { useState } from 'react';
import { MIN_CAPTURE_SPACE_BYTES } from '../../tools/booth/deviceChecks';
import { getScheduleState } from '../../tools/booth/openingHours';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useInterval } from '../../tools/contexts/useInterval';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';

const POLL_INTERVAL_MS = 5000;

/** Returns "open", or why no visit can begin: paused, storage_full, outside_hours or finished. */
export const useBoothAvailability = ({ event, isPaused, isTestMode }) => {
  const { timeZone } = useAccount();
  const { clock, fileSystem } = useWorkspace();

  const readAvailability = () => {
    if (fileSystem.getFreeBytes() < MIN_CAPTURE_SPACE_BYTES) {
      return 'storage_full';
    }
    return isTestMode ? 'open' : getScheduleState(event, timeZone, clock.getServerTime());
  };
  const [availability, setAvailability] = useState(readAvailability);
  useInterval(() => setAvailability(readAvailability()), POLL_INTERVAL_MS, event);

  return isPaused ? 'paused' : availability;
};
