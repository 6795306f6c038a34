import { useFormContext } from 'react-hook-form';
import { joinDetails } from '../../tools/formatting';
import ChipGroup from '../Common/ChipGroup';
import ListRow from '../Common/ListRow';
import SwitchRow from '../Common/SwitchRow';
import RampChart from './RampChart';
import SecondsRow from './SecondsRow';
import SettingsGroup from './SettingsGroup';
import { useTemplate, useTemplatePicker } from './useTemplates';
import { useVideoSettings } from './useVideoSettings';

const TRIGGERS = [
  { value: 'delay', label: 'Delay', hint: 'By itself, after a countdown.' },
  { value: 'tap', label: 'Tap', hint: 'When someone taps anywhere on the screen.' },
  { value: 'motion', label: 'Arm turns', hint: 'Hands-free, as soon as the arm begins to turn.' },
];

const SpinSettings = () => {
  const { getValues } = useFormContext();
  const bindSetting = useVideoSettings();
  const duration = bindSetting('spinDurationS');
  const trigger = bindSetting('spinTrigger');
  const { label, hint } = TRIGGERS.find(({ value }) => value === trigger.value);
  const { value: templateId, onChange: setTemplateId } = bindSetting('spinTemplateId');
  const template = useTemplate(templateId);
  const openTemplatePicker = useTemplatePicker(setTemplateId);

  return (
    <SettingsGroup
      title="360 options"
      summary={joinDetails(template?.name, `${duration.value} s`, label)}
    >
      <ListRow
        leading={template && <RampChart speedRamps={template.speedRamps} />}
        title="Template"
        subtitle={template?.name}
        onPress={() => openTemplatePicker({ event: getValues(), templateId })}
      />
      <SecondsRow title="Spin length" min={5} max={20} {...duration} />
      <ListRow title="Start recording" subtitle={hint} />
      <ChipGroup options={TRIGGERS} {...trigger} />
      {trigger.value === 'delay' && (
        <SecondsRow title="Start delay" min={3} max={30} {...bindSetting('spinDelayS')} />
      )}
      <SwitchRow
        title="Capture only"
        subtitle="Skip review and get ready for the next group. Guests share at the Sharing Station."
        {...bindSetting('isSpinCaptureOnly')}
      />
    </SettingsGroup>
  );
};

export default SpinSettings;
