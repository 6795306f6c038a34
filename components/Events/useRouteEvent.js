import { useRoute } from '@react-navigation/native';
import { useRecord } from '../../tools/contexts/useLiveQuery';

/** Returns the current version of the route's `event` parameter. */
export const useRouteEvent = () => {
  const { event } = useRoute().params;
  return useRecord('event', event.id).data ?? event;
};
