import { createContext, useContext, useRef, useState } from 'react';
import { describeError } from '../api/errors';

export const FeedbackContext = createContext(null);

/**
 * Returns `showToast(message, tone)` and
 * `confirmAction({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves
 * to the user's answer.
 */
export const useFeedback = () => useContext(FeedbackContext);

/**
 * Returns `[runAction, isRunning]`. A call during a run is ignored. A failure goes to `onError`,
 * or by default is shown in a toast.
 */
export const useAction = (action, onError) => {
  const { showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const handleError = onError ?? ((error) => showToast(describeError(error), 'danger'));

  const runAction = async (...parameters) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      handleError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
