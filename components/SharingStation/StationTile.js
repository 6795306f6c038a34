import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { hasMedia } from '../../tools/galleries/captureMedia';
import AppText from '../Common/AppText';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import Touchable from '../Common/Touchable';
import { useGuest } from '../Guest/GuestContext';

const StationTile = ({ capture, aspectRatio, onPress }) => {
  const { translate } = useGuest();
  const isReady = hasMedia(capture);
  const statusKey = capture.renderStatus === 'failed' ? 'station.unavailable' : 'station.arriving';
  const label = translate(isReady ? `booth.modes.${capture.mode}` : statusKey);

  return (
    <Touchable label={label} disabled={!isReady} onPress={onPress}>
      <CaptureThumbnail capture={capture} style={{ aspectRatio }} />
      {!isReady && (
        <AppText variant="guestBody" isCentered style={styles.status}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  status: { position: 'absolute', top: '50%', width: '100%', marginTop: spacing.xl },
});

export default StationTile;
