import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { discardItem, isFileDiscarded, retryItem } from '../../tools/unsentWork/unsentItems';
import ActionCard from '../Common/ActionCard';
import AppText from '../Common/AppText';
import CaptureListRow from '../Common/CaptureListRow';
import { describeItem, describeSyncError } from './describeItem';
import { useFileExport } from './useFileExport';

const DISCARD_QUESTIONS = {
  operation: {
    title: 'Discard this change?',
    message: 'This device goes back to what your other devices have.',
    confirmLabel: 'Discard change',
  },
  upload: {
    title: 'Delete this file?',
    message: 'It isn’t backed up. Check that the copy you exported opens before you delete it.',
    confirmLabel: 'Delete file',
  },
  missingFile: {
    title: 'Discard this upload?',
    message: 'Its file is no longer on this device, so it can’t be backed up.',
    confirmLabel: 'Discard upload',
  },
  email: {
    title: 'Discard this email?',
    message: 'The guest won’t get it. Their photo stays in the event.',
    confirmLabel: 'Discard email',
  },
};

const getDiscardType = (item) => {
  if (!isFileDiscarded(item)) {
    return item.type;
  }
  return item.file.isMissing ? 'missingFile' : 'upload';
};

const FailureCard = ({ item }) => {
  const workspace = useWorkspace();
  const isOwner = useIsOwner();
  const { confirmAction } = useFeedback();
  const { exportFile, isExported } = useFileExport(item.file);
  const discardType = getDiscardType(item);
  const canDiscard = { upload: isExported, email: isOwner }[discardType] ?? true;

  const [retryFailure, isRetrying] = useAction(() => retryItem(workspace, item));
  const [discardFailure] = useAction(async () => {
    if (await confirmAction({ ...DISCARD_QUESTIONS[discardType], isDestructive: true })) {
      await discardItem(workspace, item);
    }
  });

  return (
    <ActionCard
      actions={[
        { icon: 'refresh', title: 'Retry', isLoading: isRetrying, onPress: retryFailure },
        item.file?.isMissing === false && {
          icon: 'share-outline',
          title: 'Export',
          onPress: exportFile,
        },
        canDiscard && { icon: 'trash-outline', title: 'Discard', onPress: discardFailure },
      ]}
    >
      <CaptureListRow {...describeItem(item)} />
      <AppText variant="caption" tone="danger" style={styles.reason}>
        {describeSyncError(item.error)}
      </AppText>
    </ActionCard>
  );
};

const styles = StyleSheet.create({
  reason: { marginBottom: spacing.md },
});

export default FailureCard;
