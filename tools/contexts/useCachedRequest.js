import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from './SessionContext';
import { useSyncStatus, useWorkspace } from './WorkspaceContext';

/**
 * Shows the stored result of `sendRequest(api)` at once, and replaces it when the server answers.
 * Returns the fields of a live query, with `fetchedAt`, and `isStale` if the request failed.
 */
export const useCachedRequest = (name, sendRequest) => {
  const { api } = useWorkspace();
  const { isOnline } = useSyncStatus();
  const key = `boothlight/${useSession().profile.user.id}/cache/${name}`;
  const [state, setState] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const fetchData = useEffectEvent(() => sendRequest(api));

  useEffect(() => {
    let isCurrent = true;
    const showResult = (result) => isCurrent && setState({ key, ...result });
    const loadResult = async () => {
      const storedResult = JSON.parse(await AsyncStorage.getItem(key));
      showResult(storedResult);
      try {
        const result = { data: await fetchData(), fetchedAt: Date.now() };
        await AsyncStorage.setItem(key, JSON.stringify(result));
        showResult(result);
      } catch (requestError) {
        showResult({ ...storedResult, error: requestError });
      }
    };
    loadResult();
    return () => {
      isCurrent = false;
    };
  }, [key, isOnline, retryCount]);

  const { data, error, fetchedAt } = state.key === key ? state : {};
  return {
    data,
    fetchedAt,
    error: data ? null : error,
    isLoading: !data,
    isStale: Boolean(data && error),
    retry: () => setRetryCount(retryCount + 1),
  };
};
