import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import QueryResult from './QueryResult';

const HALF_GAP = spacing.md / 2;

/** A virtualized list or grid of a `usePagedRecords` query, inside a Screen that does not scroll. */
const PagedList = ({ query, empty, columnCount = 1, renderItem, ...props }) => (
  <QueryResult query={query} empty={empty}>
    {(items) => (
      <View style={styles.list}>
        <FlashList
          key={columnCount}
          data={items}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <View style={styles.cell}>{renderItem(item, index)}</View>
          )}
          onEndReached={query.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          {...props}
        />
      </View>
    )}
  </QueryResult>
);

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -HALF_GAP },
  cell: { flex: 1, paddingHorizontal: HALF_GAP, paddingBottom: spacing.md },
  content: { paddingBottom: spacing.lg },
});

export default PagedList;
