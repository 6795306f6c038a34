import { useState } from 'react';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../../tools/contexts/PrintQueueContext';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { listRecords } from '../../tools/database/records';
import { getAllowedCopies } from '../../tools/printing/printLimits';
import { useGuest } from './GuestContext';
import PrintStatusButton from './PrintStatusButton';

/** `saveCapture`, if given, creates the record of a `capture` that is still a draft. */
const PrintButton = ({ capture: { id: captureId }, saveCapture, style }) => {
  const { event } = useGuest();
  const { installationId } = useWorkspace();
  const printQueue = usePrintQueue();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const { data } = useLiveQuery(
    ['printJob'],
    [captureId, event.printSettings],
    async (database) => {
      const [job] = await listRecords(database, 'printJob', {
        where: { captureId, installationId },
      });
      return { job, isAtLimit: (await getAllowedCopies(database, event, captureId)) === 0 };
    },
  );

  const [printCapture, isQueueing] = useAction(
    async () => {
      setHasWriteFailed(false);
      await saveCapture?.();
      await printQueue.addJob({ event, captureId });
    },
    () => setHasWriteFailed(true),
  );

  return (
    <PrintStatusButton
      job={hasWriteFailed ? { status: 'failed' } : data?.job}
      isAtLimit={data?.isAtLimit}
      isLoading={isQueueing}
      onPress={printCapture}
      style={style}
    />
  );
};

export default PrintButton;
