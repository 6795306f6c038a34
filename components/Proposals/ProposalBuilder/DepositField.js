import { useState } from 'react';
import { parseInteger } from '../../../tools/proposals/typedAmounts';
import ChipGroup from '../../Common/ChipGroup';
import FormSheet from '../../Common/FormSheet';
import Section from '../../Common/Section';
import { useFormValue } from '../../Common/useFormValue';
import NumberField from '../NumberField';

const PRESETS = [0, 25, 50, 100].map((value) => ({ value, label: `${value}%` }));
const CUSTOM = 'custom';

const parseDeposit = (text) => parseInteger(text, { min: 0, max: 100 });

const DepositField = () => {
  const [depositPct, setDepositPct] = useFormValue('depositPct');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = PRESETS.some(({ value }) => value === depositPct);

  return (
    <Section overline="Deposit">
      <ChipGroup
        options={[...PRESETS, { value: CUSTOM, label: isPreset ? 'Other' : `${depositPct}%` }]}
        value={isPreset ? depositPct : CUSTOM}
        onChange={(value) => (value === CUSTOM ? setIsSheetOpen(true) : setDepositPct(value))}
      />
      {isSheetOpen && (
        <FormSheet
          title="Deposit"
          submitTitle="Set deposit"
          defaultValues={{ percentage: String(depositPct) }}
          onSubmit={({ percentage }) => setDepositPct(parseDeposit(percentage).value)}
          onClose={() => setIsSheetOpen(false)}
        >
          <NumberField
            autoFocus
            name="percentage"
            label="Percent of the total"
            unit="%"
            inputMode="numeric"
            parseText={parseDeposit}
          />
        </FormSheet>
      )}
    </Section>
  );
};

export default DepositField;
