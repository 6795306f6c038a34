import { useSession } from '../tools/contexts/SessionContext';
import Splash from './Main/Splash';
import Workspace from './Main/Workspace';
import SignIn from './SignIn';

const Main = () => {
  const { isRestoring, profile } = useSession();
  if (isRestoring) {
    return <Splash />;
  }
  return profile ? <Workspace key={profile.user.id} /> : <SignIn />;
};

export default Main;
