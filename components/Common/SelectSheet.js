import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { normalizeSearchText } from '../../tools/searchText';
import EmptyState from './EmptyState';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

// The rows that stay visible above the selected one when the sheet opens.
const LEADING_ROW_COUNT = 2;

const Divider = () => <View style={styles.divider} />;

/** A searchable choice among `options`, each `{value, label, detail}`. */
const SelectSheet = ({ title, options, value, onChange, onClose }) => {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail = '' }) =>
    normalizeSearchText(`${label} ${detail}`).includes(normalizeSearchText(search)),
  );
  const selectedIndex = search ? 0 : options.findIndex((option) => option.value === value);

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <SearchField label="Search" value={search} onChange={setSearch} />
      <FlashList
        key={search}
        initialScrollIndex={Math.max(0, selectedIndex - LEADING_ROW_COUNT)}
        ItemSeparatorComponent={Divider}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No matches" message="Try another spelling." />
        }
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.detail}
            subtitleLineCount={1}
            trailing={item.value === value && <Icon name="checkmark-circle" tone="accent" />}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});

export default SelectSheet;
