import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { parseInteger } from '../../../tools/proposals/typedAmounts';
import Button from '../../Common/Button';
import ChipGroup from '../../Common/ChipGroup';
import Section from '../../Common/Section';
import Sheet from '../../Common/Sheet';
import { useFormValue } from '../../Common/useFormValue';
import NumberField from '../NumberField';

const PRESETS = [0, 25, 50, 100].map((value) => ({ value, label: value ? `${value}%` : 'None' }));
const CUSTOM = 'custom';

const parseDeposit = (text) => parseInteger(text, { min: 0, max: 100 });

const DepositSheet = ({ depositPct, onChange, onClose }) => {
  const form = useForm({ defaultValues: { percentage: String(depositPct) } });
  const submitForm = form.handleSubmit(({ percentage }) => {
    onChange(parseDeposit(percentage).value);
    onClose();
  });

  return (
    <Sheet title="Deposit" onClose={onClose}>
      <FormProvider {...form}>
        <NumberField
          autoFocus
          name="percentage"
          label="Percent of the total"
          inputMode="numeric"
          parseText={parseDeposit}
        />
      </FormProvider>
      <Button title="Set deposit" onPress={submitForm} />
    </Sheet>
  );
};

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
        <DepositSheet
          depositPct={depositPct}
          onChange={setDepositPct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
};

export default DepositField;
