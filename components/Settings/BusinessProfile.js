import pick from 'lodash/pick';
import { FormProvider, useForm } from 'react-hook-form';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../../tools/screenSize';
import BusinessFields from '../BusinessSetup/BusinessFields';
import Button from '../Common/Button';
import Screen from '../Common/Screen';
import { useUnsavedChangesGuard } from '../Common/useUnsavedChangesGuard';

const FIELD_NAMES = ['businessName', 'logoAssetId', 'country', 'currency', 'timeZone'];

const BusinessProfile = ({ navigation }) => {
  const account = useAccount();
  const { store } = useWorkspace();
  const form = useForm({ defaultValues: pick(account, FIELD_NAMES) });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const [saveProfile, isSaving] = useAction(async (values) => {
    if (isDirty) {
      await store.updateRecord('account', account.id, pick(values, Object.keys(dirtyFields)));
    }
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      isNarrow={!useScreenSize().isLandscape}
      title="Business profile"
      onBack={navigation.goBack}
      footer={<Button title="Save" isLoading={isSaving} onPress={form.handleSubmit(saveProfile)} />}
    >
      <FormProvider {...form}>
        <BusinessFields note="Events end at midnight in this time zone. A proposal you’ve already sent keeps its currency." />
      </FormProvider>
    </Screen>
  );
};

export default BusinessProfile;
