import { useFreeSpace } from '../../tools/contexts/useFreeSpace';
import { useRecordCount } from '../../tools/contexts/useLiveQuery';
import { useDeviceSetting } from '../../tools/contexts/WorkspaceContext';
import { formatByteSize, formatCount } from '../../tools/formatting';
import { PRINTER_SETTING } from '../../tools/printing/printerSettings';
import { useSyncSummary } from '../Sync/useSyncSummary';

const useCountStatus = (entity, noun, where) => {
  const count = useRecordCount(entity, { where }).data;
  return count > 0 ? { label: formatCount(count, noun) } : undefined;
};

const describeSync = ({ count, failedCount, isOnline, tone }) => {
  if (count > 0) {
    return { label: `${count} ${failedCount > 0 ? 'failed' : 'waiting'}`, tone };
  }
  if (tone === 'success') {
    return { label: 'Up to date', tone };
  }
  return { label: isOnline ? 'Delayed' : 'Offline', tone };
};

/** Maps a screen name to `{label, tone}`, for each area that has something to report. */
export const useAreaStatuses = () => {
  const isPublished = useRecordCount('portfolio', { where: { published: true } }).data > 0;
  const [printer] = useDeviceSetting(PRINTER_SETTING);
  const { freeBytes, isLow } = useFreeSpace();

  return {
    Portfolio: isPublished ? { label: 'Online', tone: 'success' } : undefined,
    Contacts: useCountStatus('contact', 'guest'),
    Team: useCountStatus('user', 'operator', { role: 'operator' }),
    Devices: useCountStatus('device', 'device'),
    Printer: printer ? undefined : { label: 'Not set up' },
    Sync: describeSync(useSyncSummary()),
    Storage: { label: `${formatByteSize(freeBytes)} free`, tone: isLow ? 'warning' : undefined },
  };
};
