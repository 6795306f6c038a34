import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among `options`, each `{value, label}`. */
const ChipGroup = ({ options, value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.row}
  >
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          hitSlop={spacing.xs}
          onPress={() => onChange(option.value)}
          style={[styles.chip, isSelected && styles.selected]}
        >
          <AppText
            variant="captionStrong"
            tone={isSelected ? 'background' : 'textSecondary'}
            style={option.textStyle}
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.white, backgroundColor: colors.white },
});

export default ChipGroup;
