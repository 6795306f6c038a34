import { useAction } from '../../tools/contexts/FeedbackContext';
import { useKiosk } from '../../tools/contexts/useKiosk';
import Button from '../Common/Button';
import { usePinRequirement } from '../Pin/usePinRequirement';

const StartBoothButton = ({ event }) => {
  const { openKiosk } = useKiosk();
  const [openBooth] = useAction(() => openKiosk({ screenName: 'Booth', event }));
  const [startBooth, pinSheet] = usePinRequirement(openBooth);

  return (
    <>
      <Button icon="camera" title="Start Booth" onPress={startBooth} />
      {pinSheet}
    </>
  );
};

export default StartBoothButton;
