import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { countRecords, getRecord, listRecords } from '../database/records';
import { coalesceCalls } from '../sync/coalesceCalls';
import { useWorkspace } from './WorkspaceContext';

const PAGE_SIZE = 40;

/**
 * Runs `runQuery(database)` again when a record of `entities` or the JSON value `key` changes.
 * Returns `{data, error, isLoading, retry}`; `data` keeps its last value during a new run.
 */
export const useLiveQuery = (entities, key, runQuery) => {
  const { database, store } = useWorkspace();
  const [state, setState] = useState({ data: undefined, error: null, isLoading: true });
  const [retryCount, setRetryCount] = useState(0);
  const readData = useEffectEvent(() => runQuery(database));
  const isAffectedBy = useEffectEvent((change) =>
    entities.some((entity) => change.entities.has(entity)),
  );
  const serializedKey = JSON.stringify([entities, key]);

  useEffect(() => {
    let isCurrent = true;
    const refreshData = coalesceCalls(async () => {
      const result = await readData().then(
        (data) => ({ data, error: null }),
        (error) => ({ error }),
      );
      if (isCurrent) {
        setState((previous) => {
          const next = { ...previous, ...result, isLoading: false };
          return isEqual(previous, next) ? previous : next;
        });
      }
    });
    refreshData();
    const unsubscribe = store.subscribe((change) => isAffectedBy(change) && refreshData());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [store, serializedKey, retryCount]);

  return { ...state, retry: () => setRetryCount(retryCount + 1) };
};

export const useRecord = (entity, id) =>
  useLiveQuery([entity], id, (database) => getRecord(database, entity, id));

/** See `listRecords` for `query`. */
export const useRecords = (entity, query) =>
  useLiveQuery([entity], query, (database) => listRecords(database, entity, query));

export const useRecordCount = (entity, query) =>
  useLiveQuery([entity], query, (database) => countRecords(database, entity, query));

/** Like `useRecords`, with `loadMore` for a list's `onEndReached`. */
export const usePagedRecords = (entity, query) => {
  const [loaded, setLoaded] = useState(null);
  // A new search or filter starts again from one page.
  const limit = loaded && isEqual(loaded.query, query) ? loaded.limit : PAGE_SIZE;
  const result = useRecords(entity, { ...query, limit });
  return {
    ...result,
    loadMore: () => result.data?.length === limit && setLoaded({ query, limit: limit + PAGE_SIZE }),
  };
};

export const useAssetUri = (assetId) =>
  useWorkspace().files.getUri(useRecord('asset', assetId).data);
