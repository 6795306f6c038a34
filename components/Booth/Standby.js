import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatTimeOfDay } from '../../tools/booth/openingHours';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import EventTitle from '../Guest/EventTitle';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';

const ICONS = {
  paused: 'pause-circle-outline',
  storage_full: 'hourglass-outline',
  camera_unavailable: 'camera-outline',
  outside_hours: 'moon-outline',
  finished: 'heart-outline',
};

/** Tells guests why the booth takes no captures. `reason` is a key of ICONS. */
const Standby = ({ reason }) => {
  const { event, theme, translate } = useGuest();
  const { width, height, isTablet } = useScreenSize();
  const time = event.openingHours && formatTimeOfDay(event.openingHours.opensAt, event.language);

  return (
    <GuestScreen style={styles.screen}>
      <EventTitle
        width={Math.min(width * 0.8, 720)}
        height={Math.min(height * 0.24, width * 0.4)}
      />
      <View style={styles.message}>
        <Icon name={ICONS[reason]} size={isTablet ? 72 : 48} color={theme.textColor} />
        <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered>
          {translate(`standby.${reason}.title`)}
        </AppText>
        <AppText variant="guestLabel" tone="textSecondary" isCentered>
          {translate(`standby.${reason}.message`, { time })}
        </AppText>
      </View>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'space-evenly' },
  message: { maxWidth: 720, alignItems: 'center', gap: spacing.md },
});

export default Standby;
