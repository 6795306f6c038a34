import sumBy from 'lodash/sumBy';
import { ACTIVE_PRINT_STATUSES, SENT_PRINT_STATUSES } from '../../constants/printing';
import { countRecords, listRecords } from '../database/records';

const COUNTED_STATUSES = [...ACTIVE_PRINT_STATUSES, ...SENT_PRINT_STATUSES];

export const getPrintSettings = ({ printSettings }) => ({
  autoPrint: false,
  maxPrintsPerCapture: 2,
  maxSheetsPerEvent: null,
  ...printSettings,
});

/** Resolves to the copies that a guest's next print of the capture gets; 0 is past a limit. */
export const getAllowedCopies = async (database, event, captureId) => {
  const { maxPrintsPerCapture, maxSheetsPerEvent } = getPrintSettings(event);
  const printCount = await countRecords(database, 'printJob', {
    where: { captureId, status: COUNTED_STATUSES },
  });
  if (printCount >= maxPrintsPerCapture) {
    return 0;
  }
  if (maxSheetsPerEvent === null) {
    return event.printCopies;
  }
  const eventJobs = await listRecords(database, 'printJob', {
    where: { eventId: event.id, status: COUNTED_STATUSES },
  });
  return Math.max(0, Math.min(event.printCopies, maxSheetsPerEvent - sumBy(eventJobs, 'copies')));
};
