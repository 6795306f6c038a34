import { FormProvider, useForm } from 'react-hook-form';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useSession } from '../../tools/contexts/SessionContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { MAX_LONG_TEXT_LENGTH, requireText } from '../../tools/formRules';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import { useUnsavedChangesGuard } from '../Common/useUnsavedChangesGuard';

const SupportForm = ({ navigation }) => {
  const { store, sync } = useWorkspace();
  const { email } = useSession().profile.user;
  const { showToast } = useFeedback();
  const form = useForm({ defaultValues: { subject: '', message: '' } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const [sendMessage, isSending] = useAction(async (values) => {
    await store.createRecord('supportRequest', values);
    showToast(
      sync.getStatus().isOnline
        ? 'Your message is on its way'
        : 'Saved. It will be sent when you reconnect.',
    );
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      isNarrow
      title="Contact support"
      onBack={navigation.goBack}
      footer={
        <Button
          icon="paper-plane"
          title="Send message"
          isLoading={isSending}
          onPress={form.handleSubmit(sendMessage)}
        />
      }
    >
      <OfflineBanner message="Your message will be sent when you reconnect." />
      <FormProvider {...form}>
        <FormTextField name="subject" label="Subject" rules={requireText('Say what it’s about.')} />
        <FormTextField
          multiline
          name="message"
          label="Message"
          hint={`We’ll reply to ${email}.`}
          rules={requireText('Tell us what happened.', MAX_LONG_TEXT_LENGTH)}
        />
      </FormProvider>
    </Screen>
  );
};

export default SupportForm;
