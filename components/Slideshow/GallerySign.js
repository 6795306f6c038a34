import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSession } from '../../tools/contexts/SessionContext';
import { getGalleryUrl } from '../../tools/galleries/links';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import QrCode from '../Common/QrCode';
import DesignSign from '../Guest/DesignSign';
import EventTitle from '../Guest/EventTitle';
import { useGuest } from '../Guest/GuestContext';

/** The gallery's QR code in the event's frame, or only the title when there is no gallery. */
const GallerySign = () => {
  const { event, translate } = useGuest();
  const { width, height, isTablet, isLandscape } = useScreenSize();
  const url = getGalleryUrl(useSession().profile.publicBaseUrl, event);
  const edge = isLandscape
    ? Math.min(width * 0.24, height * 0.56)
    : width * (isTablet ? 0.32 : 0.42);

  if (!event.galleryEnabled || !url) {
    return (
      <View style={styles.sign}>
        <EventTitle width={isLandscape ? edge : 2 * edge} height={edge * 0.6} />
      </View>
    );
  }
  return (
    <View style={[styles.sign, isLandscape ? { width: edge } : styles.row]}>
      <DesignSign bounds={{ width: edge, height: edge }}>
        {(slotEdge) => <QrCode url={url} size={slotEdge * 0.9} label={translate('share.qrCode')} />}
      </DesignSign>
      <AppText
        variant={isTablet ? 'title' : 'subtitle'}
        isCentered={isLandscape}
        style={styles.caption}
      >
        {translate('station.scanForGallery')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  caption: { flexShrink: 1 },
});

export default GallerySign;
