import { useNavigation } from '@react-navigation/native';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useSession } from '../../tools/contexts/SessionContext';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import MemberRow from '../Team/MemberRow';
import { useSignOut } from './useSignOut';

const SignInSettings = () => {
  const navigation = useNavigation();
  const { user } = useSession().profile;
  const isOwner = useIsOwner();
  const signOut = useSignOut();

  return (
    <Section overline="Your account">
      <ListCard>
        <MemberRow user={user} />
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} />
      </ListCard>
      {isOwner && (
        <ListCard>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      )}
    </Section>
  );
};

export default SignInSettings;
