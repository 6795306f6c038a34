import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

// The part of the previous tab that stays visible after scrolling to the selected one.
const PREVIOUS_TAB_WIDTH = 96;

const TopTabs = ({ options, value, onChange }) => {
  const scrollRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_TAB_WIDTH) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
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
};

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
