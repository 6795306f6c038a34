import { useEffect, useEffectEvent, useMemo } from 'react';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useGuest } from '../Guest/GuestContext';

const TEST_MODE_STORAGE = {
  createSession: async () => null,
  addFile: async (draft, { uri }) => uri,
  commitDraft: async () => {},
};

/**
 * Returns the booth's writes, and commits `draft` once the booth has moved on from it and
 * `waitForStepTask()` has resolved.
 */
export const useCaptureStorage = (draft, waitForStepTask) => {
  const { drafts, store } = useWorkspace();
  const { isTestMode, translate } = useGuest();
  const { showToast } = useFeedback();
  const showFailure = useEffectEvent(() => showToast(translate('booth.saveDelayed'), 'warning'));

  const storage = useMemo(
    () => ({
      ...drafts,
      createSession: (event) =>
        store.createRecord('boothSession', { eventId: event.id, source: 'booth' }),
      ...(isTestMode && TEST_MODE_STORAGE),
    }),
    [drafts, store, isTestMode],
  );

  const { id, eventId } = draft ?? {};
  useEffect(
    () => () => {
      if (id) {
        // After a failure the marker remains, and the next start-up recovers it.
        Promise.resolve(waitForStepTask?.())
          .then(() => storage.commitDraft({ id, eventId }))
          .catch(() => showFailure());
      }
    },
    [storage, id, eventId, waitForStepTask],
  );

  return storage;
};
