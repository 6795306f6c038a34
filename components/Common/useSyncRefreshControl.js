import { RefreshControl } from 'react-native';
import { colors } from '../../constants/theme';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';

/** Returns the `refreshControl` of a list: pulling it down syncs the records. */
export const useSyncRefreshControl = () => {
  const [syncRecords, isSyncing] = useAction(useWorkspace().sync.syncRecords);
  return <RefreshControl refreshing={isSyncing} onRefresh={syncRecords} tintColor={colors.link} />;
};
