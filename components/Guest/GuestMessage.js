import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import { useGuest } from './GuestContext';
import GuestScreen from './GuestScreen';

/** A full-screen message, with any buttons as `children`. */
const GuestMessage = ({ icon, title, message, children }) => {
  const { isTablet } = useScreenSize();
  const { theme } = useGuest();
  return (
    <GuestScreen>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name={icon} size={isTablet ? 88 : 64} color={theme.textColor} />
        <AppText role="heading" variant={isTablet ? 'display' : 'title'} isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant={isTablet ? 'guestLabel' : 'guestBody'} tone="textSecondary" isCentered>
            {message}
          </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </ScrollView>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  actions: { width: '100%', maxWidth: 440, gap: spacing.md, marginTop: spacing.sm },
});

export default GuestMessage;
