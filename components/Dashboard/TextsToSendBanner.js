import { useNavigation } from '@react-navigation/native';
import { useRecordCount } from '../../tools/contexts/useLiveQuery';
import { formatCount } from '../../tools/formatting';
import { QUEUED_TEXTS } from '../../tools/unsentWork/queuedTexts';
import Banner from '../Common/Banner';

const TextsToSendBanner = () => {
  const navigation = useNavigation();
  const textCount = useRecordCount('share', QUEUED_TEXTS).data;
  return (
    textCount > 0 && (
      <Banner
        icon="chatbubbles-outline"
        tone="link"
        message={`${formatCount(textCount, 'text')} to send`}
        actionTitle="Send texts"
        onAction={() => navigation.navigate('TextsToSend')}
      />
    )
  );
};

export default TextsToSendBanner;
