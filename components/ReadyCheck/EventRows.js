import { countMissingAssets } from '../../tools/booth/boothAssets';
import { hasVideoMode } from '../../tools/booth/cameraFeatures';
import { describeOpeningHours, getScheduleState } from '../../tools/booth/openingHours';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatCount, joinDetails } from '../../tools/formatting';
import { usePinRequirement } from '../Pin/usePinRequirement';
import CheckRow from './CheckRow';

const SCHEDULE_WARNINGS = { outside_hours: 'closed now', finished: 'the last day has passed' };

export const MicrophoneRow = ({ event, hasMicrophone }) => {
  const isNeeded = hasVideoMode(event);
  const videoDetail = hasMicrophone ? 'Video modes are on' : 'Not allowed, so video modes are off';
  return (
    <CheckRow
      icon="mic-outline"
      title="Microphone"
      detail={isNeeded ? videoDetail : 'Not needed for this event'}
      isPassed={hasMicrophone || !isNeeded}
    />
  );
};

export const AssetsRow = ({ event, designs }) => {
  const sources = { account: useAccount(), event, designs: Object.values(designs) };
  const { data: missingCount } = useLiveQuery(['asset'], sources, (database) =>
    countMissingAssets(database, sources),
  );
  const describeAssets = () =>
    missingCount > 0
      ? `${formatCount(missingCount, 'file')} not on this device yet`
      : 'Saved on this device';
  return (
    <CheckRow
      icon="images-outline"
      title="Design and music"
      detail={missingCount === undefined ? 'Checking…' : describeAssets()}
      isPassed={missingCount === 0}
    />
  );
};

export const OpeningHoursRow = ({ event }) => {
  const { clock } = useWorkspace();
  const scheduleState = getScheduleState(event, useAccount().timeZone, clock.getServerTime());
  return (
    <CheckRow
      icon="time-outline"
      title="Opening hours"
      detail={joinDetails(
        describeOpeningHours(event.openingHours),
        SCHEDULE_WARNINGS[scheduleState],
      )}
      isPassed={scheduleState === 'open'}
    />
  );
};

export const PinRow = ({ event }) => {
  const hasPin = Boolean(useAccount().exitPin);
  const [choosePin, pinSheet] = usePinRequirement(() => {});
  return (
    <>
      <CheckRow
        icon="lock-closed-outline"
        title="Exit PIN"
        detail={hasPin ? `Drop-off lock is ${event.dropOffLock ? 'on' : 'off'}` : 'Not chosen yet'}
        isPassed={hasPin}
        action={!hasPin && { title: 'Choose', label: 'Choose PIN', onPress: choosePin }}
      />
      {pinSheet}
    </>
  );
};
