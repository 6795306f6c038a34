import { FormProvider, useForm } from 'react-hook-form';
import { describeError } from '../../tools/api/errors';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { requireText } from '../../tools/formRules';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import Sheet from '../Common/Sheet';

const SaveSheet = ({ defaultName, onSave, onClose }) => {
  const form = useForm({ defaultValues: { name: defaultName } });
  const [saveDesign, isSaving] = useAction(
    ({ name }) => onSave(name.trim()),
    (error) => form.setError('name', { message: describeError(error) }),
  );
  const submitForm = form.handleSubmit(saveDesign);

  return (
    <Sheet title="Save to your designs" onClose={onClose}>
      <FormProvider {...form}>
        <FormTextField
          name="name"
          label="Design name"
          hint="Guests don’t see this name."
          rules={requireText('Give the design a name.')}
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </FormProvider>
      <Button title="Save design" isLoading={isSaving} onPress={submitForm} />
    </Sheet>
  );
};

export default SaveSheet;
