import { usePagedRecords } from '../../tools/contexts/useLiveQuery';
import { searchCatalog } from '../../tools/designs/designCatalog';

/** Returns a query for `PagedList`. A search covers every collection, the owner's own first. */
export const useDesignSearch = ({ collection, search, where, layoutId }) => {
  const ownQuery = usePagedRecords('design', { where, search });
  if (search) {
    return {
      ...ownQuery,
      data: [...(ownQuery.data ?? []), ...searchCatalog({ where, search, layoutId })],
    };
  }
  if (collection === 'mine') {
    return ownQuery;
  }
  return {
    data:
      collection === 'featured'
        ? searchCatalog({ where, layoutId, isOnePerFamily: true })
        : searchCatalog({ where: { ...where, category: collection }, layoutId }),
  };
};
