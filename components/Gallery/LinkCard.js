import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import EmptyState from '../Common/EmptyState';
import LinkButtons from '../Common/LinkButtons';
import QrCode from '../Common/QrCode';

const QR_CODE_SIZES = { regular: 196, large: 320 };

/** A public link of an event. `url` is undefined until the event has synced. */
const LinkCard = ({ url, description }) => {
  const { isTablet, isLandscape } = useScreenSize();
  const [openLink] = useAction(() => openBrowserAsync(url));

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
    <Card style={styles.card}>
      <AppText tone="textSecondary" isCentered>
        {description}
      </AppText>
      <QrCode
        url={url}
        size={isTablet && isLandscape ? QR_CODE_SIZES.large : QR_CODE_SIZES.regular}
      />
      <AppText selectable variant="caption" tone="textMuted" isCentered>
        {url}
      </AppText>
      <LinkButtons url={url} />
      <Button icon="open-outline" title="Open" onPress={openLink} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
});

export default LinkCard;
