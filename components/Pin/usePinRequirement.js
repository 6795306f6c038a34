import { useState } from 'react';
import { useAccount, useIsOwner } from '../../tools/contexts/AccountContext';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import ChoosePinSheet from './ChoosePinSheet';

/** Returns `[runAction, pinSheet]`; `action` runs once the account has an exit PIN. */
export const usePinRequirement = (action) => {
  const { exitPin } = useAccount();
  const isOwner = useIsOwner();
  const { showToast } = useFeedback();
  const [isChoosing, setIsChoosing] = useState(false);

  const runAction = () => {
    if (exitPin) {
      action();
    } else if (isOwner) {
      setIsChoosing(true);
    } else {
      showToast('Ask the owner to choose an exit PIN in Settings first.', 'warning');
    }
  };

  return [
    runAction,
    isChoosing && <ChoosePinSheet onSaved={action} onClose={() => setIsChoosing(false)} />,
  ];
};
