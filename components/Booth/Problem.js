import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestMessage from '../Guest/GuestMessage';

const Problem = ({ onRetry, onDone }) => {
  const { translate } = useGuest();
  return (
    <GuestMessage
      icon="camera-outline"
      title={translate('booth.problemTitle')}
      message={translate('booth.problemMessage')}
    >
      <GuestButton icon="refresh" title={translate('booth.tryAgain')} onPress={onRetry} />
      <GuestButton variant="secondary" title={translate('booth.cancel')} onPress={onDone} />
    </GuestMessage>
  );
};

export default Problem;
