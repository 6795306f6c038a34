import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useSyncStatus, useWorkspace } from '../../tools/contexts/WorkspaceContext';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const describeStatus = ({ isOnline, pendingCount, failedCount }) => {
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
  return isOnline
    ? { icon: 'cloud-done-outline', tone: 'success', label: 'Everything is synced' }
    : { icon: 'cloud-offline-outline', tone: 'warning', label: 'Offline' };
};

const SyncIndicator = () => {
  const { icon, tone, count, label } = describeStatus(useSyncStatus());
  const [retryFailed] = useAction(useWorkspace().sync.retryFailed);

  return (
    <Touchable label={label} onPress={retryFailed} style={styles.indicator}>
      {count > 0 && (
        <AppText variant="bodyStrong" tone={tone}>
          {count}
        </AppText>
      )}
      <Icon name={icon} tone={tone} size={26} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  indicator: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});

export default SyncIndicator;
