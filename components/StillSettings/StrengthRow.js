import StepperRow from '../Common/StepperRow';
import { useStillSettings } from './useStillSettings';

/** Edits the percentage in the still setting `name`. */
const StrengthRow = ({ name, ...props }) => {
  const { settings, updateSettings } = useStillSettings();
  return (
    <StepperRow
      min={0}
      max={100}
      step={10}
      value={settings[name]}
      formatValue={(percent) => `${percent}%`}
      onChange={(percent) => updateSettings({ [name]: percent })}
      {...props}
    />
  );
};

export default StrengthRow;
