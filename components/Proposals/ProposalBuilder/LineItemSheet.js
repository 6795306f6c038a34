import { FormProvider, useForm } from 'react-hook-form';
import { requireText } from '../../../tools/formRules';
import {
  buildLineItem,
  getLineValues,
  NEW_LINE_VALUES,
  parseLineAmount,
  parseQuantity,
} from '../../../tools/proposals/lineItemForm';
import Button from '../../Common/Button';
import ChipGroup from '../../Common/ChipGroup';
import FormTextField from '../../Common/FormTextField';
import Grid from '../../Common/Grid';
import Sheet from '../../Common/Sheet';
import NumberField from '../NumberField';
import ReusableItems from './ReusableItems';

const UNIT_OPTIONS = [
  { value: 'percent', label: 'Percent off' },
  { value: 'money', label: 'Amount off' },
];
const AMOUNT_LABELS = { percent: 'Percent', money: 'Amount' };

/** Edits `item`, or with no `item` adds a line of `kind`. */
const LineItemSheet = ({
  kind,
  item,
  currency,
  reusableItems,
  isWithinLimit,
  onSave,
  onRemove,
  onClose,
}) => {
  const form = useForm({
    defaultValues: item ? getLineValues(item, currency) : NEW_LINE_VALUES[kind],
  });
  const unit = form.watch('unit');

  const submitForm = form.handleSubmit((values) => {
    const lineItem = buildLineItem(kind, values, currency);
    if (isWithinLimit(lineItem)) {
      onSave(lineItem);
    } else {
      form.setError('amount', { message: 'That makes the total too large.' });
    }
  });

  return (
    <Sheet title={`${item ? 'Edit' : 'New'} ${kind}`} onClose={onClose}>
      <FormProvider {...form}>
        <FormTextField name="name" label="Name" rules={requireText(`Give the ${kind} a name.`)} />
        {kind === 'discount' && (
          <ChipGroup
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(value) => form.setValue('unit', value)}
          />
        )}
        <Grid columnCount={kind === 'item' ? 2 : 1}>
          {kind === 'item' && (
            <NumberField
              name="qty"
              label="Quantity"
              inputMode="numeric"
              parseText={parseQuantity}
            />
          )}
          <NumberField
            name="amount"
            label={kind === 'item' ? 'Unit price' : AMOUNT_LABELS[unit]}
            unit={unit === 'percent' ? '%' : currency}
            parseText={(text) => parseLineAmount(text, form.getValues('unit'), currency)}
          />
        </Grid>
        <Button title={`Save ${kind}`} onPress={submitForm} />
        {item ? (
          <Button variant="danger" title={`Remove ${kind}`} onPress={onRemove} />
        ) : (
          <ReusableItems
            items={reusableItems}
            currency={currency}
            search={kind === 'item' ? form.watch('name') : ''}
            onSelect={(selected) => form.reset(getLineValues(selected, currency))}
          />
        )}
      </FormProvider>
    </Sheet>
  );
};

export default LineItemSheet;
