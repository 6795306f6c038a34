import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { fitSize } from '../../tools/fitSize';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import MeasuredView from '../Common/MeasuredView';
import GuestButton from './GuestButton';
import { useGuest } from './GuestContext';
import GuestScreen from './GuestScreen';
import ResultImage from './ResultImage';
import QrPanel from './ShareScreen/QrPanel';
import SendPanel from './ShareScreen/SendPanel';
import UnsentQuestion from './ShareScreen/UnsentQuestion';
import { useSendChannels } from './ShareScreen/useSendChannels';

/**
 * `capture` has `id`, `eventId` and `guestToken`. `result` has a local or remote `uri`, `width`
 * and `height`. `onInteraction` reports typing, which produces no touch event.
 */
const ShareScreen = ({ capture, result, Result = ResultImage, onInteraction, onBack, onDone }) => {
  const { translate } = useGuest();
  const { isTablet, isWide, isLandscape } = useScreenSize();
  const hasResultColumn = isTablet && isLandscape;
  const aspectRatio = result.width / result.height;
  const sendChannels = useSendChannels(capture);
  const { unsentChannel, selectChannel, formsByChannel, hasQrPanel } = sendChannels;
  // "back" or "done" while the guest is asked about a recipient that they typed and did not send.
  const [pendingExit, setPendingExit] = useState(null);
  const exitHandlers = { back: onBack, done: onDone };

  const requestExit = (exit) => {
    if (unsentChannel) {
      selectChannel(unsentChannel);
      setPendingExit(exit);
    } else {
      exitHandlers[exit]();
    }
  };

  if (pendingExit) {
    const { form, submitForm } = formsByChannel[unsentChannel];
    return (
      <UnsentQuestion
        recipient={form.text.trim()}
        onSend={() => {
          setPendingExit(null);
          submitForm();
        }}
        onEdit={() => setPendingExit(null)}
        onDiscard={exitHandlers[pendingExit]}
      />
    );
  }

  return (
    <GuestScreen style={styles.screen}>
      <View style={styles.header}>
        <IconButton
          isLarge
          icon="chevron-back"
          label={translate('share.back')}
          onPress={() => requestExit('back')}
          style={styles.backButton}
        />
        <AppText role="heading" variant={isTablet ? 'display' : 'subtitle'} style={styles.fill}>
          {translate('share.title')}
        </AppText>
        <GuestButton
          variant="secondary"
          title={translate('booth.done')}
          onPress={() => requestExit('done')}
          style={isTablet && styles.wideButton}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, hasResultColumn && styles.resultFirst]}
      >
        <View style={[styles.panels, isWide && styles.row, hasResultColumn && styles.fill]}>
          {hasQrPanel && (
            <Card style={isWide && styles.fill}>
              <QrPanel capture={capture} isRow={!isWide} />
            </Card>
          )}
          <SendPanel
            capture={capture}
            sendChannels={sendChannels}
            onInteraction={onInteraction}
            style={isWide && styles.sendColumn}
          />
        </View>
        {isTablet && (
          <MeasuredView
            style={hasResultColumn ? { width: `${Math.min(aspectRatio, 0.5) * 60}%` } : styles.fill}
          >
            {(bounds) => <Result result={result} size={fitSize(aspectRatio, bounds)} />}
          </MeasuredView>
        )}
      </ScrollView>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  backButton: { marginLeft: -spacing.lg },
  wideButton: { paddingHorizontal: spacing.xxl },
  content: { flexGrow: 1, gap: spacing.xl },
  resultFirst: { flexDirection: 'row-reverse' },
  panels: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xl },
  fill: { flex: 1 },
  sendColumn: { flex: 1.45 },
});

export default ShareScreen;
