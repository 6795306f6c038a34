import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FeedbackContext } from '../../tools/contexts/FeedbackContext';
import { useTimeout } from '../../tools/contexts/useTimeout';
import ConfirmSheet from './ConfirmSheet';
import Toast from './Toast';
import { ToastContext } from './ToastOutlet';

const TOAST_DURATIONS_MS = { success: 2500, warning: 6000, danger: 8000 };

const FeedbackProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);
  const [outletIds, setOutletIds] = useState([]);

  const feedback = useMemo(
    () => ({
      showToast: (message, tone = 'success') => {
        setToast({ message, tone });
        AccessibilityInfo.announceForAccessibility(message);
      },
      confirmAction: (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    }),
    [],
  );

  const registerOutlet = useCallback((outletId) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useTimeout(() => setToast(null), toast && TOAST_DURATIONS_MS[toast.tone], toast);

  const answerQuestion = (isConfirmed) => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={{ toast, activeOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
        {question && <ConfirmSheet question={question} onAnswer={answerQuestion} />}
        {toast && outletIds.length === 0 && <Toast {...toast} />}
      </ToastContext>
    </FeedbackContext>
  );
};

export default FeedbackProvider;
