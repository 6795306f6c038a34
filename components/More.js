import { useSession } from '../tools/contexts/SessionContext';
import Avatar from './Common/Avatar';
import Button from './Common/Button';
import ListCard from './Common/ListCard';
import ListRow from './Common/ListRow';
import Screen from './Common/Screen';
import AreaTiles from './More/AreaTiles';
import { useSignOut } from './Settings/useSignOut';

const More = () => {
  const { user } = useSession().profile;
  const signOut = useSignOut();
  return (
    <Screen title="More">
      <AreaTiles />
      <ListCard>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={user.email}
          trailing={<Button variant="plain" title="Sign out" onPress={signOut} />}
        />
      </ListCard>
    </Screen>
  );
};

export default More;
