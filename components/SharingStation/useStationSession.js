import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { isApproved } from '../../tools/galleries/approval';
import { useGuest } from '../Guest/GuestContext';

const IDLE_TIMEOUT_MS = 60000;
const GRID_STATE = { step: 'grid', capture: null };

/** `step` is "grid", "preview", "share" or "survey". A minute with no interaction resets it. */
export const useStationSession = () => {
  const { event } = useGuest();
  const [{ step, capture }, setState] = useState(GRID_STATE);
  const listRef = useRef(null);
  const { data: record } = useRecord('capture', capture?.id);

  const reportInteraction = useMemo(
    () =>
      debounce(() => {
        setState(GRID_STATE);
        listRef.current?.scrollToOffset({ offset: 0 });
      }, IDLE_TIMEOUT_MS),
    [],
  );
  useEffect(() => {
    reportInteraction();
    return reportInteraction.cancel;
  }, [reportInteraction, step]);

  // A capture that the owner hides or deletes leaves the screen even while a guest has it open.
  const isAvailable = Boolean(record && isApproved(record, event));
  useEffect(() => {
    if (!isAvailable) {
      setState(GRID_STATE);
    }
  }, [isAvailable]);

  return {
    step,
    capture,
    listRef,
    reportInteraction,
    selectCapture: (selected) => setState({ step: 'preview', capture: selected }),
    openStep: (nextStep) => setState({ step: nextStep, capture }),
    closeCapture: () => setState(GRID_STATE),
  };
};
