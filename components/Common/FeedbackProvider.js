import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { FeedbackContext } from '../../tools/contexts/FeedbackContext';
import { useTimeout } from '../../tools/contexts/useTimeout';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';

const TOAST_DURATIONS_MS = { success: 2500, warning: 6000, danger: 8000 };

const FeedbackProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      confirmAction: (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    }),
    [],
  );

  useTimeout(() => setToast(null), toast && TOAST_DURATIONS_MS[toast.tone], toast);

  const answerQuestion = (isConfirmed) => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answerQuestion(false)}>
          <AppText tone="textSecondary">{question.message}</AppText>
          <Button
            variant={question.isDestructive ? 'danger' : 'primary'}
            title={question.confirmLabel}
            onPress={() => answerQuestion(true)}
          />
          <Button
            variant="secondary"
            title={question.cancelLabel ?? 'Cancel'}
            onPress={() => answerQuestion(false)}
          />
        </Sheet>
      )}
      {toast && (
        <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
          <Banner {...toast} icon={toast.tone === 'success' ? 'checkmark-circle' : undefined} />
        </View>
      )}
    </FeedbackContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    width: '92%',
    maxWidth: 480,
    alignSelf: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.print,
    pointerEvents: 'none',
  },
});

export default FeedbackProvider;
