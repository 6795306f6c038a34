import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import Button from '../Common/Button';
import ListCard from '../Common/ListCard';
import OfflineBanner from '../Common/OfflineBanner';
import PasswordField from '../Common/PasswordField';
import Screen from '../Common/Screen';
import SwitchRow from '../Common/SwitchRow';
import { usePasswordSubmit } from './usePasswordSubmit';

const ChangePassword = ({ navigation }) => {
  const { api } = useWorkspace();
  const { showToast } = useFeedback();
  const form = useForm({
    defaultValues: { password: '', newPassword: '', shouldSignOutOtherDevices: true },
  });

  const [submitForm, isSubmitting] = usePasswordSubmit(form, async ({ password, ...change }) => {
    await api.auth.changePassword({ currentPassword: password, ...change });
    showToast('Password changed');
    navigation.goBack();
  });

  return (
    <Screen
      isNarrow
      title="Change password"
      onBack={navigation.goBack}
      footer={<Button title="Save password" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <OfflineBanner message="Reconnect to change your password." />
      <FormProvider {...form}>
        <PasswordField label="Current password" />
        <PasswordField isNew name="newPassword" label="New password" />
        <ListCard>
          <Controller
            name="shouldSignOutOtherDevices"
            render={({ field }) => (
              <SwitchRow
                title="Sign out my other devices"
                subtitle="A running booth keeps taking photos, but sends nothing until you sign in again."
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      </FormProvider>
    </Screen>
  );
};

export default ChangePassword;
