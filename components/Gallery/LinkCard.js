import { openBrowserAsync } from 'expo-web-browser';
import { useAction } from '../../tools/contexts/FeedbackContext';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import EmptyState from '../Common/EmptyState';
import LinkButtons from '../Common/LinkButtons';
import QrCode from '../Common/QrCode';

/** A public link of an event. `url` is undefined until the event has synced. */
const LinkCard = ({ url, description }) => {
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
    <Card>
      <AppText tone="textSecondary" isCentered>
        {description}
      </AppText>
      <QrCode url={url} size={196} />
      <AppText selectable variant="caption" tone="textMuted" isCentered>
        {url}
      </AppText>
      <LinkButtons url={url} />
      <Button icon="open-outline" title="Open" onPress={openLink} />
    </Card>
  );
};

export default LinkCard;
