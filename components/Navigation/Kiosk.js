import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useEventDesigns } from '../../tools/contexts/useEventDesigns';
import { useKiosk } from '../../tools/contexts/useKiosk';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useBackHandler } from '../Common/useBackHandler';
import Splash from '../Main/Splash';
import KioskRecovery from './KioskRecovery';
import { KIOSK_SCREENS } from './screens';

/** Renders the open kiosk's screen with `event`, its designs and the kiosk's other options. */
const Kiosk = () => {
  const { screenName, event: openedEvent, ...options } = useKiosk().kiosk;
  // The stored copy keeps the kiosk running if the event is deleted or unassigned meanwhile.
  const event = useRecord('event', openedEvent.id).data ?? openedEvent;
  const designs = useEventDesigns(event);
  const KioskScreen = KIOSK_SCREENS[screenName];
  useKeepAwake(screenName, { suppressDeactivateWarnings: true });
  useBackHandler(true);

  return (
    <>
      <StatusBar hidden />
      <ErrorBoundary FallbackComponent={KioskRecovery}>
        {designs.design ? <KioskScreen event={event} {...designs} {...options} /> : <Splash />}
      </ErrorBoundary>
    </>
  );
};

export default Kiosk;
