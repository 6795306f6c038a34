import { setStringAsync } from 'expo-clipboard';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import Button from './Button';
import Grid from './Grid';

const LinkButtons = ({ url }) => {
  const { shareSheet } = useServices();
  const { showToast } = useFeedback();
  const [shareLink] = useAction(() => shareSheet.shareLink(url));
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
