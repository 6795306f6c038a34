import { useNavigation } from '@react-navigation/native';
import Button from '../Common/Button';

const StartBoothButton = ({ event }) => {
  const navigation = useNavigation();
  return (
    <Button
      icon="camera"
      title="Start Booth"
      onPress={() => navigation.navigate('ReadyCheck', { eventId: event.id })}
    />
  );
};

export default StartBoothButton;
