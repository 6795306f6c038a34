import { ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TopTabs = ({ options, value, onChange }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.row}
  >
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.tab, isSelected && styles.selected]}
        >
          <AppText variant="bodyStrong" tone={isSelected ? 'text' : 'textMuted'}>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  row: { gap: spacing.xl },
  tab: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});

export default TopTabs;
