import { FormProvider, useForm } from 'react-hook-form';
import { useAccount } from '../tools/contexts/AccountContext';
import { useAction } from '../tools/contexts/FeedbackContext';
import { useSession } from '../tools/contexts/SessionContext';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { getDeviceRegion } from '../tools/regions';
import { useScreenSize } from '../tools/screenSize';
import BusinessFields from './BusinessSetup/BusinessFields';
import Button from './Common/Button';
import Screen from './Common/Screen';

const BusinessSetup = () => {
  const account = useAccount();
  const { store } = useWorkspace();
  const { signOut } = useSession();
  const form = useForm({
    defaultValues: { businessName: '', logoAssetId: null, ...getDeviceRegion() },
  });
  const [saveBusiness, isSaving] = useAction((values) =>
    store.updateRecord('account', account.id, values),
  );

  return (
    <Screen
      isNarrow={!useScreenSize().isLandscape}
      overline="Welcome to Boothlight"
      title="Set up your business"
      footer={
        <Button title="Continue" isLoading={isSaving} onPress={form.handleSubmit(saveBusiness)} />
      }
    >
      <FormProvider {...form}>
        <BusinessFields note="Guests and clients see your name and logo on every email and page." />
      </FormProvider>
      <Button variant="plain" title="Use another account" onPress={signOut} />
    </Screen>
  );
};

export default BusinessSetup;
