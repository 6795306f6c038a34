import { useEffect } from 'react';
import { useAction } from '../tools/contexts/FeedbackContext';
import { useKiosk } from '../tools/contexts/useKiosk';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import BoothSession from './Booth/BoothSession';
import CameraAccessNeeded from './Booth/CameraAccessNeeded';
import { useBoothPermissions } from './Booth/useBoothPermissions';
import { GuestProvider } from './Guest/GuestContext';

const Booth = ({ event, design, singlePhotoDesign, isTestMode, hasStarted }) => {
  const { store } = useWorkspace();
  const { kiosk, openKiosk, closeKiosk } = useKiosk();
  const permissions = useBoothPermissions(event);

  // `hasStarted` is stored with the kiosk, so a restart after midnight does not undo "ended".
  const [startEvent] = useAction(async () => {
    await openKiosk({ ...kiosk, hasStarted: true });
    await store.updateRecord('event', event.id, { status: 'live' });
  });
  useEffect(() => {
    if (permissions?.hasCamera && !hasStarted && !isTestMode) {
      startEvent();
    }
  });

  const [exitBooth] = useAction(async () => {
    await closeKiosk();
    if (hasStarted) {
      await store.updateRecord('event', event.id, { status: 'ended' });
    }
  });

  return (
    <GuestProvider
      event={event}
      design={design}
      singlePhotoDesign={singlePhotoDesign}
      source="booth"
      isTestMode={isTestMode}
    >
      {permissions?.hasCamera === true && (
        <BoothSession hasMicrophone={permissions.hasMicrophone} onUnlock={exitBooth} />
      )}
      {permissions?.hasCamera === false && (
        <CameraAccessNeeded hasStarted={hasStarted} onExit={exitBooth} />
      )}
    </GuestProvider>
  );
};

export default Booth;
