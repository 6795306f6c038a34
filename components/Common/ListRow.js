import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  subtitleTone = 'textMuted',
  subtitleLineCount = 3,
  tone,
  isSelected,
  trailing,
  onPress,
  ...props
}) => {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone={subtitleTone} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="textMuted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selected]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  // The highlight extends over the padding of the enclosing ListCard.
  selected: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: applyOpacity(colors.accent, 0.16),
  },
  text: { flex: 1 },
});

export default ListRow;
