import { View } from 'react-native';
import { CAPTURE_MODES } from '../../../constants/captureModes';
import { joinDetails } from '../../../tools/formatting';
import { BOOTH_MODES } from '../../Booth/modes';
import ChipGroup from '../../Common/ChipGroup';
import ListCard from '../../Common/ListCard';
import Section from '../../Common/Section';
import StepperRow from '../../Common/StepperRow';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';
import { describeModes } from '../describeEvent';

const CaptureFields = () => {
  const [modes, setModes] = useFormValue('modes');
  const [defaultMode, setDefaultMode] = useFormValue('defaultMode');
  const [countdownS, setCountdownS] = useFormValue('countdownS');

  const toggleMode = (modeId, isEnabled) => {
    const nextModes = isEnabled ? [...modes, modeId] : modes.filter((id) => id !== modeId);
    setModes(nextModes);
    setDefaultMode(nextModes.includes(defaultMode) ? defaultMode : nextModes[0]);
  };

  return (
    <>
      <ListCard>
        <StepperRow
          icon="timer-outline"
          title="Countdown"
          min={3}
          max={10}
          value={countdownS}
          formatValue={(seconds) => `${seconds} s`}
          onChange={setCountdownS}
        />
      </ListCard>
      {modes.length > 1 && (
        <Section overline="Shown first">
          <ChipGroup
            options={modes.map((value) => ({ value, label: CAPTURE_MODES[value].label }))}
            value={defaultMode}
            onChange={setDefaultMode}
          />
        </Section>
      )}
      <Section overline="Modes">
        <ListCard>
          {Object.entries(BOOTH_MODES).map(([modeId, { description, Settings }]) => {
            const { icon, label } = CAPTURE_MODES[modeId];
            const isEnabled = modes.includes(modeId);
            return (
              <View key={modeId}>
                <SwitchRow
                  icon={`${icon}-outline`}
                  title={label}
                  subtitle={description}
                  value={isEnabled}
                  disabled={isEnabled && modes.length === 1}
                  onChange={(value) => toggleMode(modeId, value)}
                />
                {isEnabled && Settings && <Settings />}
              </View>
            );
          })}
        </ListCard>
      </Section>
    </>
  );
};

export default {
  title: 'Capture',
  icon: 'camera-outline',
  useSummary: (values) => joinDetails(describeModes(values), `${values.countdownS} s countdown`),
  Fields: CaptureFields,
};
