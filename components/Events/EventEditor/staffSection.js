import union from 'lodash/union';
import xor from 'lodash/xor';
import AppText from '../../Common/AppText';
import Avatar from '../../Common/Avatar';
import ListCard from '../../Common/ListCard';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';
import InviteButton from '../../Team/InviteButton';
import { OPERATOR_ROLE_DESCRIPTION, useOperators } from '../../Team/useOperators';

const StaffFields = () => {
  const [operatorIds, setOperatorIds] = useFormValue('operatorIds');
  const { data: operators = [] } = useOperators();
  return (
    <>
      <AppText tone="textSecondary">{OPERATOR_ROLE_DESCRIPTION}</AppText>
      {operators.length > 0 && (
        <ListCard>
          {operators.map(({ id, name, email }) => (
            <SwitchRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={email ?? 'Hasn’t accepted the invitation yet'}
              value={operatorIds.includes(id)}
              onChange={() => setOperatorIds(xor(operatorIds, [id]))}
            />
          ))}
        </ListCard>
      )}
      <InviteButton
        variant="secondary"
        onInvited={({ id }) => setOperatorIds(union(operatorIds, [id]))}
      />
    </>
  );
};

const useSummary = ({ operatorIds }) => {
  const { data: operators = [] } = useOperators();
  const names = operators.filter(({ id }) => operatorIds.includes(id)).map(({ name }) => name);
  return names.join(', ') || 'Only you';
};

export default { title: 'Staff', icon: 'people-outline', useSummary, Fields: StaffFields };
