import { useNavigation } from '@react-navigation/native';
import Button from '../../Common/Button';

const OpenEventButton = ({ eventId }) => {
  const navigation = useNavigation();
  return (
    <Button
      icon="calendar"
      title="Open event"
      onPress={() => navigation.navigate('EventDetail', { eventId })}
    />
  );
};

export default OpenEventButton;
