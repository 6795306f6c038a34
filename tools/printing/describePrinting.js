import { PRINTER_STATES } from '../../constants/printing';
import { formatCount } from '../formatting';

const ERROR_MESSAGES = {
  job_aborted: 'The printer stopped this print',
  job_expired: 'It waited too long for the printer',
  image_missing: 'There is no picture to print',
  image_not_downloaded: 'The picture couldn’t be downloaded. Check the connection',
  image_not_uploaded: 'The picture hasn’t arrived from the booth yet',
  printer_busy: 'The printer is busy',
};

/** `error` is a PrintJob's: a key of PRINTER_STATES, another known code, or a message. */
export const describePrintError = (error) =>
  PRINTER_STATES[error]?.label ?? ERROR_MESSAGES[error] ?? error;

export const describeSheetsLeft = (sheetsLeft) =>
  sheetsLeft === null ? null : `${formatCount(sheetsLeft, 'sheet')} left`;
