import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import Button from './Button';
import Grid from './Grid';

const LinkButtons = ({ url }) => {
  const { showToast } = useFeedback();
  const [shareLink] = useAction(() => Share.share({ message: url }));
  const [copyLink] = useAction(async () => {
    await setStringAsync(url);
    showToast('Link copied');
  });

  return (
    <Grid columnCount={2}>
      <Button variant="secondary" icon="link-outline" title="Copy link" onPress={copyLink} />
      <Button variant="secondary" icon="share-outline" title="Share" onPress={shareLink} />
    </Grid>
  );
};

export default LinkButtons;
