import { useIsOwner } from '../tools/contexts/AccountContext';
import Columns from './Common/Columns';
import Screen from './Common/Screen';
import BusinessSettings from './Settings/BusinessSettings';
import SignInSettings from './Settings/SignInSettings';

const Settings = ({ navigation }) => {
  const isOwner = useIsOwner();
  return (
    <Screen title="Settings" isNarrow={!isOwner} onBack={navigation.goBack}>
      {isOwner ? (
        <Columns first={<BusinessSettings />} second={<SignInSettings />} />
      ) : (
        <SignInSettings />
      )}
    </Screen>
  );
};

export default Settings;
