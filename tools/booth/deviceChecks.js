import { LOW_PAPER_SHEET_COUNT, PRINTER_STATES } from '../../constants/printing';
import { formatByteSize, formatCount, joinDetails } from '../formatting';
import { describeSheetsLeft } from '../printing/describePrinting';

export const LOW_SPACE_BYTES = 1e9;
// Room for one long video and the records that go with it.
export const MIN_CAPTURE_SPACE_BYTES = 200e6;

// Each check returns `{detail, isPassed}`, for the Ready check, the attendant and the Dashboard.

export const checkPrinter = ({ printerState, sheetsLeft }) => ({
  detail: joinDetails(
    PRINTER_STATES[printerState].label,
    printerState !== 'paper_out' && describeSheetsLeft(sheetsLeft),
  ),
  isPassed: printerState === 'ready' && (sheetsLeft ?? Infinity) > LOW_PAPER_SHEET_COUNT,
});

export const checkStorage = ({ freeBytes }) => ({
  detail: `${formatByteSize(freeBytes)} free`,
  isPassed: freeBytes >= LOW_SPACE_BYTES,
});

export const checkBattery = ({ batteryPercent, isCharging }) =>
  batteryPercent === null
    ? { detail: 'No reading', isPassed: true }
    : {
        detail: `${batteryPercent}%, ${isCharging ? 'plugged in' : 'not charging'}`,
        isPassed: isCharging,
      };

export const checkUnsentItems = ({ unsentCount }) => ({
  detail: unsentCount > 0 ? `${formatCount(unsentCount, 'item')} to send` : 'Everything is sent',
  isPassed: unsentCount === 0,
});
