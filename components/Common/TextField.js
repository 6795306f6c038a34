import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const TextField = ({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  trailing,
  isLarge,
  focusColor = colors.accent,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" tone="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && { borderColor: focusColor }, error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} tone="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={focusColor}
          keyboardAppearance="dark"
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, isLarge && styles.large, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(message) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant={isLarge ? 'guestBody' : 'caption'}
          tone={error ? 'danger' : 'textMuted'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { minHeight: sizes.guestTarget, paddingHorizontal: spacing.lg, fontSize: 20 },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

export default TextField;
