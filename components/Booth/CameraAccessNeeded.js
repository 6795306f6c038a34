import { useServices } from '../../tools/contexts/ServicesContext';
import GuestButton from '../Guest/GuestButton';
import { useGuest } from '../Guest/GuestContext';
import GuestMessage from '../Guest/GuestMessage';

const CameraAccessNeeded = ({ areSettingsHidden, children }) => {
  const { camera } = useServices();
  const { translate } = useGuest();

  return (
    <GuestMessage
      icon="camera-outline"
      title={translate('booth.cameraAccess.title')}
      message={translate(
        areSettingsHidden ? 'booth.cameraAccess.tellHost' : 'booth.cameraAccess.allow',
      )}
    >
      {!areSettingsHidden && (
        <GuestButton
          icon="settings-outline"
          title={translate('booth.cameraAccess.openSettings')}
          onPress={camera.openSettings}
        />
      )}
      {children}
    </GuestMessage>
  );
};

export default CameraAccessNeeded;
