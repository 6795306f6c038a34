import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { describeError } from '../../tools/api/errors';
import { useAction } from '../../tools/contexts/FeedbackContext';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';

/** A short form in a Sheet. It closes when `onSubmit(values)` resolves, and shows a rejection. */
const FormSheet = ({ title, defaultValues, submitTitle, onSubmit, onClose, children }) => {
  const form = useForm({ defaultValues });
  const [error, setError] = useState(null);
  const [submitValues, isSubmitting] = useAction(async (values) => {
    setError(null);
    await onSubmit(values);
    onClose();
  }, setError);

  return (
    <Sheet title={title} onClose={onClose}>
      <FormProvider {...form}>{children}</FormProvider>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Button
        title={submitTitle}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(submitValues)}
      />
    </Sheet>
  );
};

export default FormSheet;
