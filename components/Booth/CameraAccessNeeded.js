import { useServices } from '../../tools/contexts/ServicesContext';
import Button from '../Common/Button';
import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestMessage from '../Guest/GuestMessage';
import LockButton from '../Pin/LockButton';

/** Before the booth has started, the owner is holding the device, so no PIN is needed. */
const CameraAccessNeeded = ({ hasStarted, onExit }) => {
  const { camera } = useServices();
  const { event } = useGuest();
  const areSettingsHidden = hasStarted && event.dropOffLock;

  return (
    <>
      <GuestMessage
        icon="camera-outline"
        title="Camera access needed"
        message={
          areSettingsHidden
            ? 'Please let the host know.'
            : 'Allow Boothlight to use the camera in Settings, then come back to start the booth.'
        }
      >
        {!areSettingsHidden && (
          <GuestButton
            icon="settings-outline"
            title="Open Settings"
            onPress={camera.openSettings}
          />
        )}
        {!hasStarted && <Button variant="plain" title="Not now" onPress={onExit} />}
      </GuestMessage>
      {hasStarted && <LockButton onUnlock={onExit} />}
    </>
  );
};

export default CameraAccessNeeded;
