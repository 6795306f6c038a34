import { StyleSheet, View } from 'react-native';
import { GUEST_SOURCES } from '../../constants/guestSources';
import { spacing } from '../../constants/theme';
import { formatPhone } from '../../tools/addresses';
import { deletePerson, getContactAddress } from '../../tools/contacts';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatDateTime } from '../../tools/dates';
import { joinDetails, joinLines } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';

const ConsentDetails = ({ contact }) => {
  const workspace = useWorkspace();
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
    <View style={styles.details}>
      <View>
        <AppText variant="captionStrong" tone="success">
          {joinDetails('Consent', GUEST_SOURCES[contact.source])}
        </AppText>
        <AppText selectable tone="textSecondary">
          “{contact.consentText}”
        </AppText>
      </View>
      <Button
        variant="danger"
        icon="trash-outline"
        title="Delete"
        label={`Delete ${address}`}
        onPress={deleteContact}
      />
    </View>
  );
};

const ContactCard = ({ contact, isExpanded, onToggle }) => {
  const { email, phone, consentAt } = contact;
  const event = useRecord('event', contact.eventId).data;
  const { timeZone } = useAccount();
  return (
    <ListCard>
      <ListRow
        icon={email ? 'mail-outline' : 'call-outline'}
        title={joinDetails(email, phone && formatPhone(phone))}
        subtitle={joinLines(`Agreed ${formatDateTime(consentAt, timeZone)}`, event?.name)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="textMuted" />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && <ConsentDetails contact={contact} />}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingVertical: spacing.lg },
});

export default ContactCard;
