import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../../tools/contexts/FeedbackContext';

/** Asks before leaving a screen with unsaved edits. Call the returned function after a save. */
export const useUnsavedChangesGuard = (hasUnsavedChanges, onDiscard) => {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmAction(question)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
  };
};
