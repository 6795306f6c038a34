import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

const EmptyState = ({ icon, tone = 'link', title, message, actionTitle, onAction }) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size={72} />
    <AppText role="heading" variant="subtitle" isCentered>
      {title}
    </AppText>
    <AppText tone="textMuted" isCentered>
      {message}
    </AppText>
    {onAction && <Button title={actionTitle} onPress={onAction} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xl,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});

export default EmptyState;
