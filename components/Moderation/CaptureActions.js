import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import ShareCapturesSheet from './ShareCapturesSheet';
import { useCaptureActions } from './useCaptureActions';

const ACTIONS = [
  { name: 'approve', label: 'Approve', icon: 'eye-outline', tone: 'success' },
  { name: 'hide', label: 'Hide', icon: 'eye-off-outline', tone: 'link' },
  { name: 'share', label: 'Share', icon: 'share-outline', tone: 'link' },
  { name: 'reprint', label: 'Reprint', icon: 'print-outline', tone: 'link' },
  { name: 'delete', label: 'Delete', icon: 'trash-outline', tone: 'danger' },
];

/** The toolbar for one capture or a selection. `omittedActions` has the names to leave out. */
const CaptureActions = ({ event, captureIds, omittedActions = [], onDone }) => {
  const { runAction, isRunning, sharedCaptures, closeSharing, finishAction } = useCaptureActions({
    event,
    captureIds,
    onDone,
  });
  const actions = ACTIONS.filter(
    ({ name }) =>
      !omittedActions.includes(name) && (name !== 'reprint' || event.printSize !== 'none'),
  );

  return (
    <View role="toolbar" style={styles.toolbar}>
      {actions.map(({ name, label, icon, tone }) => (
        <Touchable
          key={name}
          label={label}
          disabled={isRunning || captureIds.length === 0}
          onPress={() => runAction(name)}
          style={styles.action}
        >
          <Icon name={icon} size={24} tone={tone} />
          <AppText variant="captionStrong" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Touchable>
      ))}
      {sharedCaptures && (
        <ShareCapturesSheet
          captures={sharedCaptures}
          onShared={finishAction}
          onClose={closeSharing}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', margin: -spacing.sm },
  action: {
    flex: 1,
    minHeight: sizes.target + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export default CaptureActions;
