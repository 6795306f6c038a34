import { FormProvider, useForm } from 'react-hook-form';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { useSession } from '../../tools/contexts/SessionContext';
import { useRecordCount } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatCount } from '../../tools/formatting';
import Button from '../Common/Button';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import OfflineBanner from '../Common/OfflineBanner';
import PasswordField from '../Common/PasswordField';
import Screen from '../Common/Screen';
import { usePasswordSubmit } from './usePasswordSubmit';

const useCountText = (entity) => {
  const count = useRecordCount(entity).data;
  return count > 0 && formatCount(count, entity);
};

const DeleteAccount = ({ navigation }) => {
  const { businessName } = useAccount();
  const { deleteAccount } = useSession();
  const workspace = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const form = useForm({ defaultValues: { password: '' } });
  const countTexts = [
    useCountText('event'),
    useCountText('capture'),
    useCountText('contact'),
  ].filter(Boolean);
  const erasedText = countTexts.join(', ') || 'Your business profile';

  const [submitForm, isSubmitting] = usePasswordSubmit(form, async ({ password }) => {
    const isConfirmed = await confirmAction({
      title: 'Delete everything?',
      message: `${businessName} and all of its photos will be gone for good. This can’t be undone.`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(workspace, password);
      showToast('Your account was deleted');
    }
  });

  return (
    <Screen
      isNarrow
      title="Delete account"
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          title="Delete my account"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message="Reconnect to delete your account." />
      <ListCard>
        <ListRow
          icon="unlink-outline"
          title="Links stop at once"
          subtitle="Guests’ photos, galleries, proposals and your portfolio."
        />
        <ListRow
          icon="log-out-outline"
          title="Everyone is signed out"
          subtitle="You and your operators, on every device."
        />
        <ListRow
          icon="trash-outline"
          title="Data is erased within 30 days"
          subtitle={`${erasedText} and everything else. Export what you need first.`}
        />
      </ListCard>
      <FormProvider {...form}>
        <PasswordField hint="Enter your password to confirm it’s you." />
      </FormProvider>
    </Screen>
  );
};

export default DeleteAccount;
