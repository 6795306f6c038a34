import { useRecordCount } from '../../tools/contexts/useLiveQuery';
import { useSyncStatus } from '../../tools/contexts/WorkspaceContext';
import { FAILED_EMAILS } from '../../tools/unsentWork/unsentItems';

const describeStatus = ({ isOnline, pendingCount, failedCount, error }) => {
  if (failedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      count: failedCount,
      label: `${failedCount} failed to sync`,
    };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: isOnline ? 'link' : 'warning',
      count: pendingCount,
      label: `${pendingCount} waiting to sync`,
    };
  }
  if (!isOnline) {
    return { icon: 'cloud-offline-outline', tone: 'warning', label: 'Offline' };
  }
  return error
    ? { icon: 'alert-circle-outline', tone: 'warning', label: 'The last sync didn’t finish' }
    : { icon: 'cloud-done-outline', tone: 'success', label: 'Everything is synced' };
};

/** Returns the sync status with `{icon, tone, count, label}`. Failed emails count as failures. */
export const useSyncSummary = () => {
  const deviceStatus = useSyncStatus();
  const failedEmailCount = useRecordCount('share', FAILED_EMAILS).data ?? 0;
  const status = { ...deviceStatus, failedCount: deviceStatus.failedCount + failedEmailCount };
  return { ...status, ...describeStatus(status) };
};
