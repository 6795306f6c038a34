import { useState } from 'react';
import { useSession } from '../tools/contexts/SessionContext';
import { useScreenSize } from '../tools/screenSize';
import Columns from './Common/Columns';
import EmptyState from './Common/EmptyState';
import ListCard from './Common/ListCard';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import SubScreen from './Common/SubScreen';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import InviteButton from './Team/InviteButton';
import MemberRow from './Team/MemberRow';
import OperatorDetail from './Team/OperatorDetail';
import { OPERATOR_ROLE_DESCRIPTION, useOperators } from './Team/useOperators';

const Team = ({ navigation }) => {
  const { user } = useSession().profile;
  const { isWide } = useScreenSize();
  const operatorsQuery = useOperators();
  const [openedId, setOpenedId] = useState(null);
  const openedOperator = operatorsQuery.data?.find(({ id }) => id === openedId);
  const shownOperator = openedOperator ?? operatorsQuery.data?.[0];

  return (
    <SubScreen
      title="Operator"
      content={openedOperator && !isWide && <OperatorDetail operator={openedOperator} />}
      onClose={() => setOpenedId(null)}
    >
      <Screen
        title="Team"
        onBack={navigation.goBack}
        footer={<InviteButton onInvited={({ id }) => setOpenedId(id)} />}
        refreshControl={useSyncRefreshControl()}
      >
        <OfflineBanner message="You can assign events, but not invite or remove people." />
        <QueryResult
          query={operatorsQuery}
          empty={
            <EmptyState
              icon="people-outline"
              title="Let someone else run the booth"
              message={OPERATOR_ROLE_DESCRIPTION}
            />
          }
        >
          {(operators) => (
            <Columns
              first={
                <ListCard>
                  <MemberRow user={user} />
                  {operators.map((operator) => (
                    <MemberRow
                      key={operator.id}
                      user={operator}
                      isSelected={isWide && operator === shownOperator}
                      onPress={() => setOpenedId(operator.id)}
                    />
                  ))}
                </ListCard>
              }
              second={isWide && <OperatorDetail operator={shownOperator} />}
            />
          )}
        </QueryResult>
      </Screen>
    </SubScreen>
  );
};

export default Team;
