import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import IconTile from '../Common/IconTile';
import GuestScreen from './GuestScreen';

/** A full-screen message, with any buttons as `children`. */
const GuestMessage = ({ icon, title, message, children }) => (
  <GuestScreen>
    <ScrollView contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone="text" size={96} />
      <AppText role="heading" variant={useScreenSize().isTablet ? 'display' : 'title'} isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="guestBody" tone="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </ScrollView>
  </GuestScreen>
);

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
});

export default GuestMessage;
