import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { formatAge } from '../../tools/dates';
import { joinLines } from '../../tools/formatting';
import Button from '../Common/Button';
import CaptureListRow from '../Common/CaptureListRow';
import ListCard from '../Common/ListCard';

const TextCard = ({ share, canSend, onSend }) => {
  const event = useRecord('event', share.eventId).data;
  const capture = useRecord('capture', share.captureId).data;
  const phoneNumber = formatIncompletePhoneNumber(share.recipient);

  return (
    <ListCard>
      <CaptureListRow
        capture={capture}
        icon="chatbubble-outline"
        title={phoneNumber}
        subtitle={joinLines(event?.name, formatAge(share.createdAt))}
        trailing={
          canSend && (
            <Button
              variant="secondary"
              title="Send"
              label={`Send to ${phoneNumber}`}
              onPress={() => onSend(share)}
            />
          )
        }
      />
    </ListCard>
  );
};

export default TextCard;
