import Avatar from '../Common/Avatar';
import Badge from '../Common/Badge';
import ListRow from '../Common/ListRow';

const describeMembership = ({ role, invitedEmail, invitationExpiresAt }) => {
  if (role === 'owner') {
    return { label: 'Owner', tone: 'link' };
  }
  if (!invitedEmail) {
    return { label: 'Operator', tone: 'success' };
  }
  return Date.parse(invitationExpiresAt) > Date.now()
    ? { label: 'Invited', tone: 'warning' }
    : { label: 'Expired', tone: 'danger' };
};

const MemberRow = ({ user, ...props }) => (
  <ListRow
    leading={<Avatar name={user.name} />}
    title={user.name}
    subtitle={user.email ?? user.invitedEmail}
    subtitleLineCount={1}
    trailing={<Badge {...describeMembership(user)} />}
    {...props}
  />
);

export default MemberRow;
