import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useKiosk } from '../../../tools/contexts/useKiosk';
import Button from '../../Common/Button';
import ButtonPair from '../../Common/ButtonPair';
import Columns from '../../Common/Columns';
import ListCard from '../../Common/ListCard';
import OfflineBanner from '../../Common/OfflineBanner';
import Screen from '../../Common/Screen';
import SwitchRow from '../../Common/SwitchRow';
import EventTotals from '../../Events/EventTotals';
import { useGuest } from '../../Guest/GuestContext';
import PrintQueueRow from '../../Printer/PrintQueueRow';
import {
  BatteryRow,
  CameraRow,
  PrinterRow,
  StorageRow,
  SyncRow,
} from '../../ReadyCheck/DeviceRows';
import { useExitBooth } from '../useExitBooth';
import LatestCaptures from './LatestCaptures';

const Overview = ({ navigation }) => {
  const { event } = useGuest();
  const { kiosk, openKiosk } = useKiosk();
  const exitBooth = useExitBooth();
  const [setIsPaused] = useAction((isPaused) => openKiosk({ ...kiosk, isPaused }));
  const hasPrints = event.printSize !== 'none';

  return (
    <Screen
      overline="Attendant menu"
      title={event.name}
      footer={
        <ButtonPair
          secondary={<Button variant="danger" title="Exit booth" onPress={exitBooth} />}
          primary={<Button icon="lock-closed" title="Back to booth" onPress={navigation.goBack} />}
        />
      }
    >
      <OfflineBanner />
      <Columns
        first={
          <>
            <EventTotals event={event} />
            <ListCard>
              <SwitchRow
                icon="pause-outline"
                title="Pause booth"
                subtitle="Guests see a short break"
                value={Boolean(kiosk?.isPaused)}
                onChange={setIsPaused}
              />
              <CameraRow />
              {hasPrints && <PrintQueueRow navigation={navigation} />}
            </ListCard>
          </>
        }
        second={
          <ListCard>
            {hasPrints && <PrinterRow navigation={navigation} />}
            <SyncRow />
            <BatteryRow />
            <StorageRow navigation={navigation} />
          </ListCard>
        }
      />
      <LatestCaptures navigation={navigation} />
    </Screen>
  );
};

export default Overview;
