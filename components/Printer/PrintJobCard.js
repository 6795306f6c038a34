import { StyleSheet } from 'react-native';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { ACTIVE_PRINT_STATUSES, PRINT_STATUSES } from '../../constants/printing';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../../tools/contexts/PrintQueueContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatAge } from '../../tools/dates';
import { formatCount, joinDetails, joinLines } from '../../tools/formatting';
import { describePrintError } from '../../tools/printing/describePrinting';
import Button from '../Common/Button';
import CaptureListRow from '../Common/CaptureListRow';
import ListCard from '../Common/ListCard';

/** Returns `{title, runCommand}`, or null. Only the device that runs a job cancels or retries it. */
const getJobAction = (printQueue, job, isLocal) => {
  if (ACTIVE_PRINT_STATUSES.includes(job.status)) {
    return isLocal ? { title: 'Cancel', runCommand: printQueue.cancelJob } : null;
  }
  return isLocal && job.status === 'failed'
    ? { title: 'Retry', runCommand: printQueue.retryJob }
    : { title: 'Reprint', runCommand: printQueue.reprintJob };
};

const describeOutcome = ({ status, error }) =>
  status === 'unconfirmed' ? 'Check whether it came out' : describePrintError(error);

const PrintJobCard = ({ job }) => {
  const isLocal = job.installationId === useWorkspace().installationId;
  const capture = useRecord('capture', job.captureId).data;
  const action = getJobAction(usePrintQueue(), job, isLocal);
  const [runAction] = useAction(() => action.runCommand(job));
  const { label, tone } = PRINT_STATUSES[job.status];
  const details = joinDetails(
    DESIGN_SIZES[job.size].label,
    job.copies > 1 && formatCount(job.copies, 'copy', 'copies'),
    formatAge(job.createdAt),
    !isLocal && 'another device',
  );

  return (
    <ListCard style={styles.card}>
      <CaptureListRow
        capture={capture}
        icon="print-outline"
        title={label}
        tone={tone}
        subtitle={joinLines(describeOutcome(job), details)}
        trailing={action && <Button variant="secondary" title={action.title} onPress={runAction} />}
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});

export default PrintJobCard;
