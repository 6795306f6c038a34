import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { pickDesignFields } from '../../tools/designEditor/designStorage';
import { listAssetIds } from '../../tools/designEditor/layerEdits';
import EmptyState from '../Common/EmptyState';
import Screen from '../Common/Screen';
import EditorScreen from './EditorScreen';
import NewDesign from './NewDesign';
import { useStoredDraft } from './useStoredDraft';

/** Chooses what to edit: a stored draft, the `source` design, or a new one. */
const EditorSession = ({ params, source, baseUpdatedAt }) => {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [restoredDraft, storeDraft] = useStoredDraft(params);
  const [draft, setDraft] = useState(
    restoredDraft ?? (source && { design: pickDesignFields(source), baseUpdatedAt }),
  );

  useEffect(() => {
    if (restoredDraft) {
      showToast('Your unsaved changes are back.');
    }
  }, [restoredDraft, showToast]);

  if (draft) {
    return <EditorScreen source={source} initialDraft={draft} storeDraft={storeDraft} />;
  }
  if (!params.designId) {
    return (
      <NewDesign
        shouldImport={params.shouldImport}
        onCreate={(design) => setDraft({ design, addedAssetIds: listAssetIds(design) })}
      />
    );
  }
  return (
    <Screen title="Edit design" onBack={navigation.goBack}>
      <EmptyState
        icon="color-palette-outline"
        title="This design was deleted"
        message="It was removed on another device."
        actionTitle="Go back"
        onAction={navigation.goBack}
      />
    </Screen>
  );
};

export default EditorSession;
