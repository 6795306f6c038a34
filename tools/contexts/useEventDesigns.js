import { loadEventDesigns } from '../designs/eventDesigns';
import { useLiveQuery } from './useLiveQuery';

/** Returns `{design, singlePhotoDesign}` for `event`; both are undefined while loading. */
export const useEventDesigns = (event) => {
  const key = [event?.designId, event?.singlePhotoDesignId, event?.printSize];
  return (
    useLiveQuery(['design'], key, async (database) => event && loadEventDesigns(database, event))
      .data ?? {}
  );
};
