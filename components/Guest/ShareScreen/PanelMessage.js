import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';

const PanelMessage = ({ icon, tone, message }) => (
  <View aria-live="polite" style={styles.container}>
    <Icon name={icon} tone={tone} size={64} />
    <AppText variant="guestLabel" isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});

export default PanelMessage;
