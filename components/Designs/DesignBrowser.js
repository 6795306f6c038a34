import some from 'lodash/some';
import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DESIGN_CATEGORIES } from '../../constants/designCategories';
import { BUILT_IN_CATALOG } from '../../tools/designs/builtInDesigns';
import { useScreenSize } from '../../tools/screenSize';
import ChipGroup from '../Common/ChipGroup';
import IconButton from '../Common/IconButton';
import PagedList from '../Common/PagedList';
import Screen from '../Common/Screen';
import SearchField from '../Common/SearchField';
import TopTabs from '../Common/TopTabs';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import { SIZE_OPTIONS } from './describeDesign';
import DesignTile from './DesignTile';
import NoDesigns from './NoDesigns';
import { useDesignSearch } from './useDesignSearch';

const listSizeOptions = (requiredFields) => [
  { value: null, label: 'All' },
  ...SIZE_OPTIONS.filter(({ value }) => some(BUILT_IN_CATALOG, { ...requiredFields, size: value })),
];

const COLLECTION_OPTIONS = [
  { value: 'featured', label: 'Featured' },
  { value: 'mine', label: 'Mine' },
  ...Object.entries(DESIGN_CATEGORIES).map(([value, { label }]) => ({ value, label })),
];
// `searchText` is null while the search field is closed.
const DEFAULT_FILTERS = { collection: 'featured', size: null, searchText: null };

/**
 * A screen of the designs that have `requiredFields`, drawn with `event`'s title if given.
 * Each new `requestedFilters` object replaces the filters that the user has set.
 */
const DesignBrowser = ({
  requestedFilters,
  requiredFields = {},
  event,
  selectedDesign,
  onSelect,
  onCreate,
  actions,
  banner,
  ...screenProps
}) => {
  const { isTablet, isWide } = useScreenSize();
  const [filters, setFilters] = useState(requestedFilters);
  useEffect(() => setFilters(requestedFilters), [requestedFilters]);
  const createSetter = (name) => (value) => setFilters({ ...filters, [name]: value });
  const setSearchText = createSetter('searchText');

  const { collection, size, searchText } = { ...DEFAULT_FILTERS, ...filters };
  const isSearchOpen = searchText !== null;
  const search = useDeferredValue(searchText?.trim() ?? '');
  const where = { ...(size && { size }), ...requiredFields };
  const query = useDesignSearch({ collection, search, where, layoutId: selectedDesign?.layoutId });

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
      {banner}
      {isSearchOpen && (
        <SearchField autoFocus label="Search designs" value={searchText} onChange={setSearchText} />
      )}
      <View>
        {!requiredFields.size && (
          <ChipGroup
            options={listSizeOptions(requiredFields)}
            value={size}
            onChange={createSetter('size')}
          />
        )}
        {!search && (
          <TopTabs
            options={COLLECTION_OPTIONS}
            value={collection}
            onChange={createSetter('collection')}
          />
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
            isSelected={entry.id === selectedDesign?.id}
            onSelect={onSelect}
          />
        )}
        empty={<NoDesigns search={search} where={where} onCreate={onCreate} />}
      />
    </Screen>
  );
};

export default DesignBrowser;
