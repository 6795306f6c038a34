import { useNavigation } from '@react-navigation/native';
import { Linking, StyleSheet, View } from 'react-native';
import { INQUIRY_STATUSES } from '../../constants/portfolio';
import { spacing } from '../../constants/theme';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatAge } from '../../tools/dates';
import { joinDetails } from '../../tools/formatting';
import { getInquiryFields } from '../../tools/proposals/proposalRules';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import CardHeading from '../Common/CardHeading';
import IconButton from '../Common/IconButton';
import { describeRequestedEvent } from '../Proposals/describeProposal';

const InquiryCard = ({ inquiry, messageLineCount }) => {
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();

  const openBuilder = () =>
    navigation.navigate('ProposalBuilder', {
      inquiryId: inquiry.id,
      initialFields: getInquiryFields(inquiry),
    });

  const [openReply] = useAction(
    () => Linking.openURL(`mailto:${inquiry.email.split('@').map(encodeURIComponent).join('@')}`),
    () => showToast('No mail app is set up on this device.', 'warning'),
  );

  const [dismissInquiry] = useAction(() =>
    store.updateRecord('inquiry', inquiry.id, { status: 'dismissed' }),
  );

  const [deleteInquiry] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this inquiry?',
      message: `The message from ${inquiry.name} will be deleted on every device.`,
      confirmLabel: 'Delete inquiry',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('inquiry', inquiry.id);
    }
  });

  return (
    <Card>
      <CardHeading
        title={inquiry.name}
        subtitle={describeRequestedEvent(inquiry)}
        badge={INQUIRY_STATUSES[inquiry.status]}
      />
      {Boolean(inquiry.message) && (
        <AppText tone="textSecondary" numberOfLines={messageLineCount}>
          {inquiry.message}
        </AppText>
      )}
      <AppText selectable variant="caption" tone="textMuted">
        {joinDetails(inquiry.email, formatAge(inquiry.createdAt))}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          title="Create proposal"
          onPress={openBuilder}
          style={styles.mainAction}
        />
        <IconButton icon="mail-outline" tone="link" label="Reply by email" onPress={openReply} />
        {inquiry.status === 'new' ? (
          <IconButton icon="close" tone="textMuted" label="Dismiss" onPress={dismissInquiry} />
        ) : (
          <IconButton
            icon="trash-outline"
            tone="textMuted"
            label="Delete"
            onPress={deleteInquiry}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.sm },
  mainAction: { flex: 1 },
});

export default InquiryCard;
