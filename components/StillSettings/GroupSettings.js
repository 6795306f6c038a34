import { getGroupCountdownS } from '../../tools/effects/stillSettings';
import Banner from '../Common/Banner';
import SecondsRow from '../Video/SecondsRow';
import DesignSample from './DesignSample';
import OptionsRow from './OptionsRow';
import { useStillSettings } from './useStillSettings';

const GroupSettings = () => {
  const { event, singlePhotoDesign, settings, updateSettings } = useStillSettings();
  return (
    <OptionsRow title="Group options" summary={`${getGroupCountdownS(event)} s countdown`}>
      <DesignSample design={singlePhotoDesign} event={event} />
      <SecondsRow
        title="Extra time"
        subtitle="Added to the countdown"
        min={2}
        max={10}
        value={settings.groupExtraCountdownS}
        onChange={(groupExtraCountdownS) => updateSettings({ groupExtraCountdownS })}
      />
      <Banner
        icon="tablet-landscape-outline"
        tone="link"
        message="Group photos are never cropped. Mount the booth sideways to fit the most people in."
      />
    </OptionsRow>
  );
};

export default GroupSettings;
