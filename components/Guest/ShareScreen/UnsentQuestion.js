import GuestButton from '../GuestButton';
import { useGuest } from '../GuestContext';
import GuestMessage from '../GuestMessage';

/** Asks a guest who is leaving whether to send to the `recipient` that they typed. */
const UnsentQuestion = ({ recipient, onSend, onEdit, onDiscard }) => {
  const { translate } = useGuest();
  return (
    <GuestMessage
      icon="paper-plane-outline"
      title={translate('share.unsent.title')}
      message={translate('share.unsent.question', { recipient })}
    >
      <GuestButton icon="paper-plane" title={translate('share.send')} onPress={onSend} />
      <GuestButton variant="secondary" title={translate('share.unsent.edit')} onPress={onEdit} />
      <GuestButton
        variant="secondary"
        title={translate('share.unsent.discard')}
        onPress={onDiscard}
      />
    </GuestMessage>
  );
};

export default UnsentQuestion;
