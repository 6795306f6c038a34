import { ACTIVE_PRINT_STATUSES } from '../../constants/printing';
import { useRecordCount } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatCount } from '../../tools/formatting';
import ListRow from '../Common/ListRow';

const PrintQueueRow = ({ navigation }) => {
  const { installationId } = useWorkspace();
  const { data: waitingCount } = useRecordCount('printJob', {
    where: { status: ACTIVE_PRINT_STATUSES, installationId },
  });
  return (
    <ListRow
      icon="list-outline"
      title="Print queue"
      subtitle={waitingCount ? `${formatCount(waitingCount, 'print')} waiting` : 'Nothing waiting'}
      onPress={() => navigation.navigate('PrintQueue')}
    />
  );
};

export default PrintQueueRow;
