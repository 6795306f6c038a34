import { useState } from 'react';
import { FlatList } from 'react-native';
import { normalizeSearchText } from '../../tools/searchText';
import EmptyState from './EmptyState';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

/** A searchable choice among `options`, each `{value, label, detail}`. */
const SelectSheet = ({ title, options, value, onChange, onClose }) => {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail = '' }) =>
    normalizeSearchText(`${label} ${detail}`).includes(normalizeSearchText(search)),
  );

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <SearchField label="Search" value={search} onChange={setSearch} />
      <FlatList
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

export default SelectSheet;
