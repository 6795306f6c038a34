import xor from 'lodash/xor';
import SwitchRow from '../Common/SwitchRow';
import SecondsRow from './SecondsRow';
import SettingsGroup from './SettingsGroup';
import SoundtrackRow from './SoundtrackRow';
import { useVideoSettings } from './useVideoSettings';

const StabilizationRow = ({ modeId }) => {
  const bindSetting = useVideoSettings();
  const { value: modeIds, onChange } = bindSetting('stabilizedModes');
  return (
    <SwitchRow
      title="Steady the picture"
      subtitle="For a handheld or roaming booth."
      value={modeIds.includes(modeId)}
      onChange={() => onChange(xor(modeIds, [modeId]))}
    />
  );
};

export const BoomerangSettings = () => {
  const bindSetting = useVideoSettings();
  return (
    <SettingsGroup>
      <SoundtrackRow isOptional {...bindSetting('boomerangSoundtrackId')} />
      <StabilizationRow modeId="boomerang" />
    </SettingsGroup>
  );
};

export const SlowMotionSettings = () => {
  const bindSetting = useVideoSettings();
  return (
    <SettingsGroup>
      <SecondsRow title="Record for" min={3} max={10} {...bindSetting('slowmoDurationS')} />
      <SoundtrackRow isOptional {...bindSetting('slowmoSoundtrackId')} />
      <StabilizationRow modeId="slowmo" />
    </SettingsGroup>
  );
};

export const VideoSettings = () => {
  const bindSetting = useVideoSettings();
  return (
    <SettingsGroup>
      <SecondsRow
        title="Video length"
        min={5}
        max={60}
        step={5}
        {...bindSetting('videoDurationS')}
      />
      <StabilizationRow modeId="video" />
    </SettingsGroup>
  );
};
