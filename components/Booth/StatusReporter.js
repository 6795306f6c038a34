import { useReducer } from 'react';
import { usePrinter } from '../../tools/contexts/PrintQueueContext';
import { useBattery } from '../../tools/contexts/useBattery';
import { useInterval } from '../../tools/contexts/useInterval';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { useSyncStatus, useWorkspace } from '../../tools/contexts/WorkspaceContext';

const REPORT_INTERVAL_MS = 60000;
// Readings that change together, as they do at start-up, are sent in one report.
const DEBOUNCE_MS = 1000;

/** Reports the booth's status every minute, and when something that needs attention changes. */
const StatusReporter = ({ boothId, event, activity }) => {
  const { api, fileSystem } = useWorkspace();
  const { isOnline, pendingCount, failedCount } = useSyncStatus();
  const { printer, printerState } = usePrinter();
  const battery = useBattery();
  const [intervalCount, countInterval] = useReducer((count) => count + 1, 0);
  const hasPrints = event.printSize !== 'none';

  const sendReport = () =>
    api.booths
      .reportBoothStatus(boothId, {
        eventId: event.id,
        activity,
        ...battery,
        freeBytes: fileSystem.getFreeBytes(),
        printerState: hasPrints ? printerState : null,
        sheetsLeft: hasPrints && printer ? printer.sheetsLeft : null,
        unsentCount: pendingCount + failedCount,
      })
      // The next report replaces a lost one, and the server notices a long silence.
      .catch(() => {});

  useInterval(countInterval, REPORT_INTERVAL_MS);
  const reportKey = [intervalCount, activity, printerState, battery.isCharging, isOnline].join();
  useTimeout(sendReport, DEBOUNCE_MS, reportKey);

  return null;
};

export default StatusReporter;
