import { useEffect } from 'react';
import { AccountContext } from '../../tools/contexts/AccountContext';
import { useSession } from '../../tools/contexts/SessionContext';
import { useCompositionExport } from '../../tools/contexts/useCompositionExport';
import { useKiosk } from '../../tools/contexts/useKiosk';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import BusinessSetup from '../BusinessSetup';
import Kiosk from '../Navigation/Kiosk';
import RootNavigator from '../Navigation/RootNavigator';
import Splash from './Splash';

const AccountGate = () => {
  const { profile, isExpired, signOut } = useSession();
  const { data: account, error, retry } = useRecord('account', profile.account.id);
  const { kiosk } = useKiosk();
  useCompositionExport();

  // An expired session returns to Sign in only after the kiosk closes, so no guest sees it.
  useEffect(() => {
    if (isExpired && !kiosk) {
      signOut();
    }
  }, [isExpired, kiosk, signOut]);

  if (!account) {
    return <Splash error={error} onRetry={retry} />;
  }
  const OwnerScreens = account.businessName ? RootNavigator : BusinessSetup;
  return <AccountContext value={account}>{kiosk ? <Kiosk /> : <OwnerScreens />}</AccountContext>;
};

export default AccountGate;
