import { setStringAsync } from 'expo-clipboard';
import { Linking, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import EmptyState from '../Common/EmptyState';
import QrCode from '../Common/QrCode';

/** A public link of an event. `url` is undefined until the event has synced. */
const LinkCard = ({ url, description }) => {
  const { shareSheet } = useServices();
  const { showToast } = useFeedback();
  const [shareLink] = useAction(() => shareSheet.shareLink(url));
  const [openLink] = useAction(() => Linking.openURL(url));
  const [copyLink] = useAction(async () => {
    await setStringAsync(url);
    showToast('Link copied');
  });

  if (!url) {
    return (
      <Card>
        <EmptyState
          icon="cloud-upload-outline"
          title="No link yet"
          message="It appears as soon as this event has synced."
        />
      </Card>
    );
  }
  return (
    <Card>
      <AppText tone="textSecondary" isCentered>
        {description}
      </AppText>
      <QrCode url={url} size={196} />
      <AppText selectable variant="caption" tone="textMuted" isCentered>
        {url}
      </AppText>
      <Button icon="share-outline" title="Share link" onPress={shareLink} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="copy-outline"
          title="Copy"
          onPress={copyLink}
          style={styles.fill}
        />
        <Button
          variant="secondary"
          icon="open-outline"
          title="Open"
          onPress={openLink}
          style={styles.fill}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});

export default LinkCard;
