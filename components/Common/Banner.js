import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const Banner = ({
  icon = 'alert-circle-outline',
  tone = 'warning',
  message,
  actionTitle,
  onAction,
}) => (
  <View role="alert" style={[styles.banner, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}>
    <Icon name={icon} tone={tone} />
    <AppText variant="caption" tone={tone} style={styles.message}>
      {message}
    </AppText>
    {onAction && <Button variant="plain" title={actionTitle} onPress={onAction} />}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});

export default Banner;
