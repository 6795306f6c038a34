import { useAction } from '../../tools/contexts/FeedbackContext';

/** Returns `[submitForm, isSubmitting]`. A refused password is shown at the `password` field. */
export const usePasswordSubmit = (form, onSubmit) => {
  const [submitValues, isSubmitting] = useAction(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      if (error.code !== 'wrong_password') {
        throw error;
      }
      form.setError('password', { message: 'That isn’t your current password.' });
    }
  });
  return [form.handleSubmit(submitValues), isSubmitting];
};
