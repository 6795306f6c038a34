import { useGuest } from '../Guest/GuestContext';
import ClipPlayer from './ClipPlayer';

/** The `Result` of the video modes. */
const ClipResult = ({ result, size }) => {
  const { event, translate } = useGuest();
  return (
    <ClipPlayer
      uri={result.uri}
      playback={result.playback}
      event={event}
      bounds={size}
      translate={translate}
    />
  );
};

export default ClipResult;
