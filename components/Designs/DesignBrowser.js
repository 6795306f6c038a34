import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { DESIGN_CATEGORIES } from '../../constants/designCategories';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { useScreenSize } from '../../tools/screenSize';
import ChipGroup from '../Common/ChipGroup';
import IconButton from '../Common/IconButton';
import PagedList from '../Common/PagedList';
import Screen from '../Common/Screen';
import SearchField from '../Common/SearchField';
import TopTabs from '../Common/TopTabs';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import DesignTile from './DesignTile';
import NoDesigns from './NoDesigns';
import { useDesignSearch } from './useDesignSearch';

const listOptions = (table) =>
  Object.entries(table).map(([value, { label }]) => ({ value, label }));

const SIZE_OPTIONS = [{ value: null, label: 'All' }, ...listOptions(DESIGN_SIZES)];
const COLLECTION_OPTIONS = [
  { value: 'featured', label: 'Featured' },
  { value: 'mine', label: 'Mine' },
  ...listOptions(DESIGN_CATEGORIES),
];

/** A screen of the designs that have `requiredFields`, drawn with `event`'s title if given. */
const DesignBrowser = ({
  collection = 'featured',
  onCollectionChange,
  requiredFields = {},
  event,
  selectedId,
  onSelect,
  onCreate,
  actions,
  ...screenProps
}) => {
  const { isTablet, isWide } = useScreenSize();
  const [size, setSize] = useState(null);
  const [searchText, setSearchText] = useState(null);
  const isSearchOpen = searchText !== null;
  const search = useDeferredValue(searchText?.trim() ?? '');
  const where = { ...(size && { size }), ...requiredFields };
  const query = useDesignSearch({ collection, search, where });

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={isSearchOpen ? 'Close search' : 'Search'}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
          {actions}
        </>
      }
    >
      {isSearchOpen && (
        <SearchField autoFocus label="Search designs" value={searchText} onChange={setSearchText} />
      )}
      <View>
        {!requiredFields.size && (
          <ChipGroup options={SIZE_OPTIONS} value={size} onChange={setSize} />
        )}
        {!search && (
          <TopTabs options={COLLECTION_OPTIONS} value={collection} onChange={onCollectionChange} />
        )}
      </View>
      <PagedList
        // A new filter starts at the top of its results.
        key={[collection, size, search].join()}
        query={query}
        columnCount={isWide ? 4 : 2}
        refreshControl={useSyncRefreshControl()}
        renderItem={(entry) => (
          <DesignTile
            entry={entry}
            event={event}
            isLarge={isTablet}
            isSelected={entry.id === selectedId}
            onSelect={onSelect}
          />
        )}
        empty={<NoDesigns search={search} where={where} onCreate={onCreate} />}
      />
    </Screen>
  );
};

export default DesignBrowser;
