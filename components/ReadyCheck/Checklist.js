import { randomUUID } from 'expo-crypto';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useKiosk } from '../../tools/contexts/useKiosk';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import CameraAccessNeeded from '../Booth/CameraAccessNeeded';
import { useBoothPermissions } from '../Booth/useBoothPermissions';
import Button from '../Common/Button';
import ButtonPair from '../Common/ButtonPair';
import HeroLayout from '../Common/HeroLayout';
import ListCard from '../Common/ListCard';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import Section from '../Common/Section';
import Skeleton from '../Common/Skeleton';
import { GuestProvider } from '../Guest/GuestContext';
import { usePinRequirement } from '../Pin/usePinRequirement';
import AppPinningRow from './AppPinningRow';
import { describeOfflineDelays } from './describeOfflineDelays';
import { BatteryRow, CameraRow, PrinterRow, StorageRow } from './DeviceRows';
import { AssetsRow, MicrophoneRow, OpeningHoursRow, PinRow } from './EventRows';
import EventSummary from './EventSummary';

const Checklist = ({ event, designs, navigation, onStartTest }) => {
  const { store } = useWorkspace();
  const { openKiosk } = useKiosk();
  const permissions = useBoothPermissions(event);
  const [openBooth] = useAction(async () => {
    await store.updateRecord('event', event.id, { status: 'live' });
    await openKiosk({ screenName: 'Booth', event, boothId: randomUUID() });
  });
  const [startBooth, pinSheet] = usePinRequirement(openBooth);

  if (permissions?.hasCamera === false) {
    // The owner reads this one, so it is in the app's language rather than the guests'.
    return (
      <GuestProvider event={{ ...event, language: 'en' }} {...designs} source="booth">
        <CameraAccessNeeded>
          <Button variant="plain" title="Not now" onPress={navigation.goBack} />
        </CameraAccessNeeded>
      </GuestProvider>
    );
  }

  return (
    <Screen
      title="Ready check"
      onBack={navigation.goBack}
      footer={
        permissions && (
          <ButtonPair
            secondary={<Button variant="secondary" title="Test shot" onPress={onStartTest} />}
            primary={<Button title="Start Booth" onPress={startBooth} />}
          />
        )
      }
    >
      <OfflineBanner message={describeOfflineDelays(event)} />
      <HeroLayout
        hero={<EventSummary event={event} design={designs.singlePhotoDesign} />}
        first={
          permissions ? (
            <Section overline="This device">
              <ListCard>
                <CameraRow />
                <MicrophoneRow event={event} hasMicrophone={permissions.hasMicrophone} />
                {event.printSize !== 'none' && <PrinterRow navigation={navigation} />}
                <StorageRow navigation={navigation} />
                <BatteryRow />
              </ListCard>
            </Section>
          ) : (
            <Skeleton />
          )
        }
        second={
          <Section overline="This event">
            <ListCard>
              <AssetsRow event={event} designs={designs} />
              {event.openingHours && <OpeningHoursRow event={event} />}
              <PinRow event={event} />
              <AppPinningRow />
            </ListCard>
          </Section>
        }
      />
      {pinSheet}
    </Screen>
  );
};

export default Checklist;
