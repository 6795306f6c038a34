import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Shows a live query's loading or error state, `empty` for null or [], or `children(data)`. */
const QueryResult = ({ query, empty, children }) => {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.retry} />;
  }
  if (query.isLoading) {
    return <Skeleton />;
  }
  const isEmpty = query.data === null || query.data.length === 0;
  return isEmpty && empty ? empty : children(query.data);
};

export default QueryResult;
