import xor from 'lodash/xor';
import { joinDetails } from '../../tools/formatting';
import SwitchRow from '../Common/SwitchRow';
import SecondsRow from './SecondsRow';
import SettingsGroup from './SettingsGroup';
import SoundtrackRow from './SoundtrackRow';
import { useSoundtrack } from './useSoundtrack';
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

const useMusicSummary = (soundtrackId) => useSoundtrack(soundtrackId)?.title ?? 'No music';

export const BoomerangSettings = () => {
  const bindSetting = useVideoSettings();
  const music = bindSetting('boomerangSoundtrackId');
  return (
    <SettingsGroup title="Boomerang options" summary={useMusicSummary(music.value)}>
      <SoundtrackRow isOptional {...music} />
      <StabilizationRow modeId="boomerang" />
    </SettingsGroup>
  );
};

export const SlowMotionSettings = () => {
  const bindSetting = useVideoSettings();
  const duration = bindSetting('slowmoDurationS');
  const music = bindSetting('slowmoSoundtrackId');
  const summary = joinDetails(`${duration.value} s`, useMusicSummary(music.value));
  return (
    <SettingsGroup title="Slow motion options" summary={summary}>
      <SecondsRow title="Record for" min={3} max={10} {...duration} />
      <SoundtrackRow isOptional {...music} />
      <StabilizationRow modeId="slowmo" />
    </SettingsGroup>
  );
};

export const VideoSettings = () => {
  const bindSetting = useVideoSettings();
  const duration = bindSetting('videoDurationS');
  return (
    <SettingsGroup title="Video options" summary={`${duration.value} s, with sound`}>
      <SecondsRow title="Video length" min={5} max={60} step={5} {...duration} />
      <StabilizationRow modeId="video" />
    </SettingsGroup>
  );
};
