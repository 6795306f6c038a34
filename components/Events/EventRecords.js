import { useNavigation } from '@react-navigation/native';
import { isScreenAllowed } from '../../constants/access';
import { useRole } from '../../tools/contexts/AccountContext';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';

const ROWS = [
  { screenName: 'EventAnalytics', icon: 'bar-chart-outline', title: 'Event analytics' },
  { screenName: 'Contacts', icon: 'id-card-outline', title: 'Event contacts' },
  { screenName: 'PrintQueue', icon: 'print-outline', title: 'Print queue' },
];

const EventRecords = ({ event }) => {
  const navigation = useNavigation();
  const role = useRole();
  return (
    <ListCard>
      {ROWS.filter(({ screenName }) => isScreenAllowed(screenName, role)).map(
        ({ screenName, ...row }) => (
          <ListRow
            key={screenName}
            {...row}
            onPress={() => navigation.navigate(screenName, { eventId: event.id })}
          />
        ),
      )}
    </ListCard>
  );
};

export default EventRecords;
