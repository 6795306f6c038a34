import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';

export const DRAFTS_SETTING = 'designDrafts';

/**
 * Returns `[restoredDraft, storeDraft]` for the editor's route `params`. A draft is
 * `{design, baseUpdatedAt, addedAssetIds}`, and storing null removes it.
 */
export const useStoredDraft = (params) => {
  const { settings } = useWorkspace();
  const key = params.designId ?? (params.shouldImport ? 'import' : 'new');
  const [restoredDraft] = useState(() => settings.getValue(DRAFTS_SETTING)?.[key]);

  const storeDraft = (draft) =>
    settings.setValue(
      DRAFTS_SETTING,
      pickBy({ ...settings.getValue(DRAFTS_SETTING), [key]: draft && { ...draft, params } }),
    );

  return [restoredDraft, storeDraft];
};
