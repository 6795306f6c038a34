import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { listGuestChannels } from '../../tools/booth/guestChannels';
import { getEventTitle } from '../../tools/designs/designText';
import { getResultPrintUri } from '../../tools/printing/printImage';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';
import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import PrintButton from '../Guest/PrintButton';
import ReviewResult from './ReviewResult';
import TestPrintButton from './TestPrintButton';
import { useAutoPrint } from './useAutoPrint';

const Review = ({
  capture,
  result,
  Result,
  secondsLeft,
  saveCapture,
  onShare,
  onRetake,
  onDone,
}) => {
  const { event, isTestMode, theme, translate } = useGuest();
  const { isTablet, isLandscape } = useScreenSize();
  const printUri = event.printSize === 'none' ? null : getResultPrintUri(result);
  useAutoPrint(capture.id, saveCapture);

  return (
    <GuestScreen style={[styles.screen, isLandscape && styles.row]}>
      <ReviewResult result={result} Result={Result} />
      <ScrollView
        style={isLandscape ? styles.sideColumn : styles.bottomColumn}
        contentContainerStyle={[styles.actions, isTablet && styles.tabletActions]}
      >
        {isTablet && (
          <AppText
            variant="overline"
            numberOfLines={2}
            isCentered={!isLandscape}
            style={[styles.eventTitle, { color: theme.textColor }]}
          >
            {getEventTitle(event)}
          </AppText>
        )}
        <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered={!isLandscape}>
          {translate('booth.reviewTitle')}
        </AppText>
        {listGuestChannels({ event, isTestMode }).length > 0 && (
          <GuestButton icon="share-outline" title={translate('booth.share')} onPress={onShare} />
        )}
        <View style={isTablet ? styles.tabletActions : styles.buttonRow}>
          {printUri && isTestMode && <TestPrintButton imageUri={printUri} style={styles.button} />}
          {printUri && !isTestMode && (
            <PrintButton capture={capture} saveCapture={saveCapture} style={styles.button} />
          )}
          <GuestButton
            variant="secondary"
            icon="refresh"
            title={translate('booth.retake')}
            onPress={onRetake}
            style={styles.button}
          />
        </View>
        <Touchable label={translate('booth.done')} onPress={onDone} style={styles.doneButton}>
          <AppText variant="guestBody" tone="textMuted" isCentered>
            <AppText variant="guestLabel">{translate('booth.done')}</AppText> ·{' '}
            {translate('booth.startsOver', { seconds: secondsLeft })}
          </AppText>
        </Touchable>
      </ScrollView>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  sideColumn: { flexGrow: 0, width: '44%' },
  bottomColumn: { flexGrow: 0, width: '100%', maxWidth: 440, alignSelf: 'center' },
  actions: { flexGrow: 1, maxWidth: 440, justifyContent: 'center', gap: spacing.sm },
  tabletActions: { gap: spacing.lg },
  eventTitle: { fontSize: 18, lineHeight: 24 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  doneButton: { minHeight: sizes.guestTarget, justifyContent: 'center' },
});

export default Review;
