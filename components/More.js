import { useSession } from '../tools/contexts/SessionContext';
import Button from './Common/Button';
import ListCard from './Common/ListCard';
import ListRow from './Common/ListRow';
import Screen from './Common/Screen';
import AreaTiles from './More/AreaTiles';

const More = () => {
  const { profile, signOut } = useSession();
  return (
    <Screen title="More">
      <AreaTiles />
      <ListCard>
        <ListRow
          icon="person-outline"
          title={profile.user.name}
          subtitle={profile.user.email}
          trailing={<Button variant="plain" title="Sign out" onPress={signOut} />}
        />
      </ListCard>
    </Screen>
  );
};

export default More;
