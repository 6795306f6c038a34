import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTranslator } from '../tools/translations';
import AttendantMenu from './Booth/AttendantMenu';
import BoothSession from './Booth/BoothSession';
import CameraAccessNeeded from './Booth/CameraAccessNeeded';
import Standby from './Booth/Standby';
import StatusReporter from './Booth/StatusReporter';
import { useBoothAvailability } from './Booth/useBoothAvailability';
import { useBoothPermissions } from './Booth/useBoothPermissions';
import { useCameraRecovery } from './Booth/useCameraRecovery';
import { GuestProvider } from './Guest/GuestContext';
import LockButton from './Pin/LockButton';

/** `boothId` identifies this run of the booth. Test mode has none, and runs outside a kiosk. */
const Booth = ({ event, design, singlePhotoDesign, boothId, isPaused, isTestMode }) => {
  // A guest keeps the event and designs that their visit began with, so edits apply between guests.
  const latestSetup = { event, design, singlePhotoDesign };
  const [visitSetup, setVisitSetup] = useState(null);
  const setup = visitSetup ?? latestSetup;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const permissions = useBoothPermissions(setup.event);
  const availability = useBoothAvailability({ event, isPaused, isTestMode });
  const cameraRecovery = useCameraRecovery();
  const isCameraUnavailable = permissions?.hasCamera === false || cameraRecovery.hasFailed;

  const renderGuestScreen = () => {
    if (!visitSetup && !permissions.hasCamera) {
      return <CameraAccessNeeded areSettingsHidden={event.dropOffLock} />;
    }
    if (!visitSetup && availability !== 'open') {
      return <Standby reason={availability} />;
    }
    return (
      <BoothSession
        hasMicrophone={permissions.hasMicrophone}
        cameraRecovery={cameraRecovery}
        onVisitChange={(hasGuest) => setVisitSetup(hasGuest ? latestSetup : null)}
      />
    );
  };

  return (
    <GuestProvider {...setup} source="booth" isTestMode={isTestMode}>
      {isMenuOpen ? (
        <AttendantMenu onClose={() => setIsMenuOpen(false)} />
      ) : (
        <View style={styles.guestArea}>
          {permissions && renderGuestScreen()}
          {!visitSetup && !isTestMode && (
            <LockButton
              translate={getTranslator(event.language)}
              onUnlock={() => setIsMenuOpen(true)}
            />
          )}
        </View>
      )}
      {boothId && (
        <StatusReporter
          boothId={boothId}
          event={event}
          activity={
            availability === 'open' && isCameraUnavailable ? 'camera_unavailable' : availability
          }
        />
      )}
    </GuestProvider>
  );
};

const styles = StyleSheet.create({
  guestArea: { flex: 1 },
});

export default Booth;
