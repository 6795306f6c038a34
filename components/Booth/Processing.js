import { ActivityIndicator } from 'react-native';
import ProgressBar from '../Common/ProgressBar';
import { useGuest } from '../Guest/GuestContext';
import GuestMessage from '../Guest/GuestMessage';

const Processing = ({ progress }) => {
  const { theme, translate } = useGuest();
  const title = translate('booth.processing');
  return (
    <GuestMessage icon="sparkles-outline" title={title}>
      {progress === null ? (
        <ActivityIndicator size="large" color={theme.textColor} />
      ) : (
        <ProgressBar fraction={progress} label={title} color={theme.textColor} />
      )}
    </GuestMessage>
  );
};

export default Processing;
