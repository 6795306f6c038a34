import { useWatch } from 'react-hook-form';
import AppText from '../../Common/AppText';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import Sheet from '../../Common/Sheet';

const SendSheet = ({ onSend, onClose }) => {
  const clientEmail = useWatch({ name: 'clientEmail' })?.trim();
  const chooseChannel = (channel) => {
    onClose();
    onSend(channel);
  };

  return (
    <Sheet title="Send proposal" onClose={onClose}>
      <AppText tone="textSecondary">
        Once sent, it can’t be edited, and your client has 30 days to accept.
      </AppText>
      <ListCard>
        <ListRow
          icon="mail-outline"
          title="Send by email"
          subtitle={clientEmail || 'Add your client’s email first.'}
          disabled={!clientEmail}
          onPress={() => chooseChannel('email')}
        />
        <ListRow
          icon="link-outline"
          title="Copy a link"
          subtitle="Paste it into a text or a chat."
          onPress={() => chooseChannel('link')}
        />
      </ListCard>
    </Sheet>
  );
};

export default SendSheet;
