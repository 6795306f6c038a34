import { StyleSheet } from 'react-native';
import { GUEST_SOURCES } from '../../constants/guestSources';
import { spacing } from '../../constants/theme';
import { formatPhone } from '../../tools/addresses';
import { deletePerson, getContactAddress } from '../../tools/contacts';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatDateTime } from '../../tools/dates';
import { joinDetails } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';

const ContactCard = ({ contact }) => {
  const { email, phone, source, consentAt, consentText } = contact;
  const event = useRecord('event', contact.eventId).data;
  const workspace = useWorkspace();
  const { timeZone } = useAccount();
  const { confirmAction } = useFeedback();
  const address = getContactAddress(contact);

  const [deleteContact] = useAction(async () => {
    const question = {
      title: 'Delete this contact?',
      message: `${address} will be erased from every event and from the record of what was sent. Their photos stay.`,
      confirmLabel: 'Delete contact',
      isDestructive: true,
    };
    if (await confirmAction(question)) {
      await deletePerson(workspace, contact);
    }
  });

  return (
    <Card style={styles.card}>
      <ListRow
        icon={email ? 'mail-outline' : 'call-outline'}
        title={joinDetails(email, phone && formatPhone(phone))}
        subtitle={joinDetails(event?.name, GUEST_SOURCES[source])}
        trailing={
          <IconButton
            icon="trash-outline"
            tone="textMuted"
            label={`Delete ${address}`}
            onPress={deleteContact}
          />
        }
      />
      <AppText variant="captionStrong" tone="success">
        Agreed {formatDateTime(consentAt, timeZone)}
      </AppText>
      <AppText variant="caption" tone="textMuted">
        “{consentText}”
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: spacing.xs, paddingRight: spacing.sm },
});

export default ContactCard;
