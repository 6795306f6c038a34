import {
  checkBattery,
  checkPrinter,
  checkStorage,
  checkUnsentItems,
} from '../../tools/booth/deviceChecks';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { usePrinter } from '../../tools/contexts/PrintQueueContext';
import { useBattery } from '../../tools/contexts/useBattery';
import { useFreeSpace } from '../../tools/contexts/useFreeSpace';
import { useSyncStatus, useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useCameraFacing } from '../Booth/useCameraFacing';
import CheckRow from './CheckRow';

export const CameraRow = () => {
  const { facing, switchCamera } = useCameraFacing();
  return (
    <CheckRow
      icon="camera-outline"
      title="Camera"
      detail={facing === 'front' ? 'Front camera' : 'Back camera'}
      isPassed
      action={{ title: 'Switch', label: 'Switch camera', onPress: switchCamera }}
    />
  );
};

export const PrinterRow = ({ navigation }) => {
  const { printer, printerState } = usePrinter();
  const actionTitle = printer ? 'Manage' : 'Choose';
  const check = printerState
    ? checkPrinter({ printerState, sheetsLeft: printer?.sheetsLeft ?? null })
    : { detail: 'Checking…', isPassed: false };
  return (
    <CheckRow
      icon="print-outline"
      title="Printer"
      {...check}
      action={{
        title: actionTitle,
        label: `${actionTitle} printer`,
        onPress: () => navigation.navigate('Printer'),
      }}
    />
  );
};

export const StorageRow = ({ navigation }) => {
  const check = checkStorage(useFreeSpace());
  return (
    <CheckRow
      icon="server-outline"
      title="Storage"
      {...check}
      action={
        !check.isPassed && { title: 'Free up', onPress: () => navigation.navigate('Storage') }
      }
    />
  );
};

export const BatteryRow = () => (
  <CheckRow icon="battery-half-outline" title="Battery" {...checkBattery(useBattery())} />
);

export const SyncRow = () => {
  const { pendingCount, failedCount } = useSyncStatus();
  const [syncNow, isSyncing] = useAction(useWorkspace().sync.retryFailed);
  return (
    <CheckRow
      icon="cloud-upload-outline"
      title="Sync"
      {...checkUnsentItems({ unsentCount: pendingCount + failedCount })}
      action={{ title: 'Sync now', isLoading: isSyncing, onPress: syncNow }}
    />
  );
};
