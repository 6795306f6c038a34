import { useAccount, useIsOwner } from '../tools/contexts/AccountContext';
import { useScreenSize } from '../tools/screenSize';
import GuestPagePreview from './BusinessSetup/GuestPagePreview';
import HeroLayout from './Common/HeroLayout';
import Screen from './Common/Screen';
import BusinessSettings from './Settings/BusinessSettings';
import SignInSettings from './Settings/SignInSettings';

const Settings = ({ navigation }) => {
  const isOwner = useIsOwner();
  const { businessName, logoAssetId } = useAccount();
  const { isWide } = useScreenSize();
  return (
    <Screen title="Settings" isNarrow={!isOwner} onBack={navigation.goBack}>
      {isOwner ? (
        <HeroLayout
          hero={
            isWide && <GuestPagePreview businessName={businessName} logoAssetId={logoAssetId} />
          }
          first={<BusinessSettings />}
          second={<SignInSettings />}
        />
      ) : (
        <SignInSettings />
      )}
    </Screen>
  );
};

export default Settings;
