import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { listGuestChannels } from '../../tools/booth/guestChannels';
import { usePrintImage } from '../../tools/contexts/usePrintImage';
import { useScreenSize } from '../../tools/screenSize';
import ReviewResult from '../Booth/ReviewResult';
import AppText from '../Common/AppText';
import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import PrintButton from '../Guest/PrintButton';

const StationPreview = ({ capture, result, Result, onShare, onBack }) => {
  const { event, translate } = useGuest();
  const { isTablet, isLandscape } = useScreenSize();
  const printImage = usePrintImage(capture.id);

  return (
    <GuestScreen style={[styles.screen, isLandscape && styles.row]}>
      <ReviewResult result={result} Result={Result} />
      <View style={[styles.actions, isTablet && styles.screen, isLandscape && styles.sideColumn]}>
        <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered={!isLandscape}>
          {translate('station.pickedTitle')}
        </AppText>
        {listGuestChannels({ event }).length > 0 && (
          <GuestButton icon="share-outline" title={translate('booth.share')} onPress={onShare} />
        )}
        {event.printSize !== 'none' && printImage && <PrintButton capture={capture} />}
        <GuestButton
          variant="secondary"
          icon="grid-outline"
          title={translate('station.allPhotos')}
          onPress={onBack}
        />
      </View>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  actions: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.sm },
  sideColumn: { width: '38%' },
});

export default StationPreview;
