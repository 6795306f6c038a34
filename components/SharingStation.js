import { useAction } from '../tools/contexts/FeedbackContext';
import { useCaptureFeed } from '../tools/contexts/useCaptureFeed';
import { useKiosk } from '../tools/contexts/useKiosk';
import { GuestProvider } from './Guest/GuestContext';
import StationSession from './SharingStation/StationSession';

const SharingStation = ({ event, design, singlePhotoDesign }) => {
  const [exitStation] = useAction(useKiosk().closeKiosk);
  useCaptureFeed(event);

  return (
    <GuestProvider
      event={event}
      design={design}
      singlePhotoDesign={singlePhotoDesign}
      source="station"
    >
      <StationSession onUnlock={exitStation} />
    </GuestProvider>
  );
};

export default SharingStation;
