import sortBy from 'lodash/sortBy';
import { useSession } from '../tools/contexts/SessionContext';
import { useRecords } from '../tools/contexts/useLiveQuery';
import { useScreenSize } from '../tools/screenSize';
import AppText from './Common/AppText';
import EmptyState from './Common/EmptyState';
import Grid from './Common/Grid';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import DeviceCard from './Devices/DeviceCard';

const Devices = ({ navigation }) => {
  const { deviceId } = useSession().profile;
  const { isWide } = useScreenSize();

  return (
    <Screen title="Devices" onBack={navigation.goBack} refreshControl={useSyncRefreshControl()}>
      <OfflineBanner message="This list may be out of date." />
      <QueryResult
        query={useRecords('device')}
        empty={
          <EmptyState
            icon="tablet-portrait-outline"
            title="No devices yet"
            message="Signed-in phones and tablets appear here after the first sync."
          />
        }
      >
        {(devices) => (
          <Grid columnCount={isWide ? 2 : 1}>
            {sortBy(devices, ({ id }) => id !== deviceId).map((device) => (
              <DeviceCard key={device.id} device={device} isCurrent={device.id === deviceId} />
            ))}
          </Grid>
        )}
      </QueryResult>
      <AppText variant="caption" tone="textMuted" isCentered>
        To add a phone or tablet, sign in to Boothlight on it.
      </AppText>
    </Screen>
  );
};

export default Devices;
