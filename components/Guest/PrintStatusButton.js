import { ACTIVE_PRINT_STATUSES, PRINTER_STATES } from '../../constants/printing';
import { usePrinter } from '../../tools/contexts/PrintQueueContext';
import { joinDetails } from '../../tools/formatting';
import GuestButton from './GuestButton';
import { useGuest } from './GuestContext';

/** Returns the translation keys of the button's title: a state, then what a tap does. */
const listTitleKeys = ({ job, printerState, isAtLimit }) => {
  switch (job?.status) {
    case 'queued':
    case 'printing':
      return (printerState ?? 'ready') === 'ready'
        ? ['printing']
        : [`printerProblems.${printerState}`, 'printWaiting'];
    case 'done':
      return ['printed', !isAtLimit && 'printAgain'];
    case 'unconfirmed':
      return ['printUnconfirmed', !isAtLimit && 'printAgain'];
    case 'failed':
      return [
        job.error in PRINTER_STATES ? `printerProblems.${job.error}` : 'printFailed',
        !isAtLimit && 'retry',
      ];
    default:
      return [isAtLimit ? 'printLimitReached' : 'print'];
  }
};

/** The Print button for the latest `job`, `{status, error}`, if there is one. */
const PrintStatusButton = ({ job, isAtLimit, ...props }) => {
  const { translate } = useGuest();
  const { printerState } = usePrinter();
  const titleKeys = listTitleKeys({ job, printerState, isAtLimit });

  return (
    <GuestButton
      variant="secondary"
      icon={job?.status === 'failed' ? 'alert-circle-outline' : 'print-outline'}
      title={joinDetails(...titleKeys.map((key) => key && translate(`booth.${key}`)))}
      disabled={isAtLimit || ACTIVE_PRINT_STATUSES.includes(job?.status)}
      {...props}
    />
  );
};

export default PrintStatusButton;
