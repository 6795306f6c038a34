import { usePagedRecords } from '../tools/contexts/useLiveQuery';
import { useScreenSize } from '../tools/screenSize';
import { QUEUED_TEXTS } from '../tools/unsentWork/queuedTexts';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import OfflineBanner from './Common/OfflineBanner';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import TextCard from './TextsToSend/TextCard';
import { useTextSender } from './TextsToSend/useTextSender';

const TextsToSend = ({ navigation }) => {
  const sharesQuery = usePagedRecords('share', QUEUED_TEXTS);
  const { canText, isSending, sendText, sendAllTexts } = useTextSender();
  const { isWide } = useScreenSize();
  const hasTexts = sharesQuery.data?.length > 0;

  return (
    <Screen
      title="Texts to send"
      isScrollable={false}
      onBack={navigation.goBack}
      footer={
        hasTexts &&
        canText && (
          <Button icon="send" title="Send all" isLoading={isSending} onPress={sendAllTexts} />
        )
      }
    >
      <OfflineBanner message="Texts from other devices appear when you reconnect." />
      {hasTexts && canText && (
        <AppText tone="textSecondary">
          Each text opens in your messages app, ready to send from your number.
        </AppText>
      )}
      {hasTexts && canText === false && (
        <Banner message="This device can’t send texts. Open this list on your phone." />
      )}
      <PagedList
        query={sharesQuery}
        columnCount={isWide ? 2 : 1}
        refreshControl={useSyncRefreshControl()}
        renderItem={(share) => <TextCard share={share} canSend={canText} onSend={sendText} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            tone="success"
            title="No texts are waiting"
            message="When a booth can’t text a guest their photos, the text waits here for you."
            actionTitle="Done"
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
};

export default TextsToSend;
