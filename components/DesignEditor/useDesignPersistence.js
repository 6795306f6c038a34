import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';
import { describeError } from '../../tools/api/errors';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import {
  deleteUnusedAssets,
  pickDesignFields,
  saveDesign,
} from '../../tools/designEditor/designStorage';
import { useUnsavedChangesGuard } from '../Common/useUnsavedChangesGuard';
import { useDeleteDesign } from './useDeleteDesign';

const DRAFT_DELAY_MS = 200;

/** Stores the draft as it changes, and returns the commands that end the editing session. */
export const useDesignPersistence = ({ editor, source, baseUpdatedAt, storeDraft }) => {
  const { design, addedAssetIds } = editor;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { showToast } = useFeedback();
  const draftTimerRef = useRef(null);
  const isOwnDesign = Boolean(source) && !source.isBuiltIn;
  const hasChanges = !isEqual(design, pickDesignFields(source));

  const writeDraft = useEffectEvent(() =>
    storeDraft(hasChanges ? { design, baseUpdatedAt, addedAssetIds } : null).catch((error) =>
      showToast(describeError(error), 'danger'),
    ),
  );
  useEffect(() => {
    draftTimerRef.current = setTimeout(writeDraft, DRAFT_DELAY_MS);
    return () => clearTimeout(draftTimerRef.current);
  }, [design]);

  const removeDraft = () => {
    clearTimeout(draftTimerRef.current);
    return storeDraft(null);
  };
  const [discardDraft] = useAction(async () => {
    await removeDraft();
    await deleteUnusedAssets(workspace, addedAssetIds);
  });
  const allowLeaving = useUnsavedChangesGuard(hasChanges, discardDraft);
  const showOwnDesigns = () =>
    navigation.popTo('Tabs', { screen: 'Designs', params: { collection: 'mine' } });

  const [deleteDesign] = useDeleteDesign(source, async () => {
    await discardDraft();
    allowLeaving();
    showOwnDesigns();
  });

  const saveWithName = async (name) => {
    await saveDesign(workspace, {
      designId: source?.id,
      design: { ...design, name },
      baseUpdatedAt,
      addedAssetIds,
    });
    await removeDraft();
    showToast('Design saved.');
    allowLeaving();
    if (isOwnDesign) {
      navigation.goBack();
    } else {
      showOwnDesigns();
    }
  };

  return { saveWithName, deleteDesign: isOwnDesign ? deleteDesign : undefined };
};
