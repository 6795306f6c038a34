import { getMultiShotCount } from '../../tools/effects/stillSettings';
import SwitchRow from '../Common/SwitchRow';
import DesignSample from './DesignSample';
import OptionsRow from './OptionsRow';
import { useStillSettings } from './useStillSettings';

const MultiSettings = () => {
  const { event, design, settings, updateSettings } = useStillSettings();
  return (
    <OptionsRow
      title="Best of options"
      summary={design && `Guests keep ${design.photoSlots} of ${getMultiShotCount(design)} shots`}
    >
      <DesignSample design={design} event={event} />
      <SwitchRow
        title="Retake single shots"
        subtitle="Turn this off to keep a long line moving."
        value={settings.multiAllowsRetake}
        onChange={(multiAllowsRetake) => updateSettings({ multiAllowsRetake })}
      />
    </OptionsRow>
  );
};

export default MultiSettings;
