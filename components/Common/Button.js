import { ActivityIndicator, StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const PALETTES = {
  primary: { backgroundColor: colors.buttonFill, color: colors.text },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    color: colors.link,
  },
  danger: { backgroundColor: applyOpacity(colors.danger, 0.12), color: colors.danger },
  plain: { color: colors.link },
};

const Button = ({
  title,
  titleLineCount,
  icon,
  variant = 'primary',
  palette = PALETTES[variant],
  isLarge,
  isLoading,
  disabled,
  style,
  ...props
}) => {
  const { color, backgroundColor, borderColor = colors.transparent } = palette;
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === 'plain' && styles.plain,
        { backgroundColor, borderColor },
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={isLarge ? 26 : 20} color={color} />
      )}
      <AppText
        variant={isLarge ? 'guestLabel' : 'bodyStrong'}
        isCentered
        numberOfLines={titleLineCount}
        style={[styles.title, { color }]}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.guestTarget, gap: spacing.md, borderRadius: radii.card },
  plain: { paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
});

export default Button;
