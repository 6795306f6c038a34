import { useSession } from '../tools/contexts/SessionContext';
import { useScreenSize } from '../tools/screenSize';
import Avatar from './Common/Avatar';
import Button from './Common/Button';
import ListCard from './Common/ListCard';
import ListRow from './Common/ListRow';
import Screen from './Common/Screen';
import AreaTiles from './More/AreaTiles';
import { useAreaStatuses } from './More/useAreaStatuses';
import { useSignOut } from './Settings/useSignOut';

const AREA_GROUPS = [
  { overline: 'Your business', screenNames: ['Portfolio', 'Contacts', 'Analytics', 'Team'] },
  { overline: 'Equipment', screenNames: ['Printer', 'Devices', 'Sync', 'Storage'] },
  { overline: 'Account', screenNames: ['Help', 'Settings'] },
];

const More = () => {
  const { user } = useSession().profile;
  const signOut = useSignOut();
  const statuses = useAreaStatuses();
  const { isWide, isLandscape } = useScreenSize();
  return (
    <Screen title="More">
      {AREA_GROUPS.map((group) => (
        <AreaTiles
          key={group.overline}
          {...group}
          columnCount={isWide && isLandscape ? group.screenNames.length : 2}
          statuses={statuses}
          isLarge={isWide}
        />
      ))}
      <ListCard>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={user.email}
          subtitleLineCount={1}
          trailing={<Button variant="plain" title="Sign out" onPress={signOut} />}
        />
      </ListCard>
    </Screen>
  );
};

export default More;
