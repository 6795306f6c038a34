import { useState } from 'react';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../../tools/contexts/PrintQueueContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { PRINTER_UNAVAILABLE } from '../../tools/printing/printQueue';
import GuestButton from './GuestButton';
import { useGuest } from './GuestContext';

const TITLE_KEYS = {
  queued: 'booth.printing',
  printing: 'booth.printing',
  done: 'booth.printed',
  unconfirmed: 'booth.printed',
};

/** `saveCapture`, if given, creates the record of a `capture` that is still a draft. */
const PrintButton = ({ capture, saveCapture, style }) => {
  const { event, translate } = useGuest();
  const printQueue = usePrintQueue();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const job = useRecords('printJob', { where: { captureId: capture.id }, limit: 1 }).data?.[0];

  const [printCapture] = useAction(
    async () => {
      setHasWriteFailed(false);
      await saveCapture?.();
      await (job ? printQueue.retryJob(job) : printQueue.addJob({ event, captureId: capture.id }));
    },
    () => setHasWriteFailed(true),
  );

  const hasFailed = hasWriteFailed || job?.status === 'failed';
  const failureKey =
    job?.error === PRINTER_UNAVAILABLE ? 'booth.printerUnavailable' : 'booth.printFailed';
  const title = hasFailed
    ? `${translate(failureKey)} · ${translate('booth.retry')}`
    : translate(TITLE_KEYS[job?.status] ?? 'booth.print');

  return (
    <GuestButton
      variant="secondary"
      icon={hasFailed ? 'alert-circle-outline' : 'print-outline'}
      title={title}
      disabled={Boolean(job) && !hasFailed}
      onPress={printCapture}
      style={style}
    />
  );
};

export default PrintButton;
