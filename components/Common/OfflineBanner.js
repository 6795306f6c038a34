import { useSyncStatus } from '../../tools/contexts/WorkspaceContext';
import Banner from './Banner';

const OfflineBanner = ({
  message = 'Photos and emails are saved here and sent when you reconnect.',
}) =>
  !useSyncStatus().isOnline && (
    <Banner icon="cloud-offline-outline" message={`You’re offline. ${message}`} />
  );

export default OfflineBanner;
