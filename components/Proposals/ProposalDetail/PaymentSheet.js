import { FormProvider, useForm } from 'react-hook-form';
import { PAYMENT_METHODS } from '../../../constants/proposals';
import { describeError } from '../../../tools/api/errors';
import { useAccount } from '../../../tools/contexts/AccountContext';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { getToday } from '../../../tools/dates';
import { MAX_SHORT_TEXT_LENGTH } from '../../../tools/formRules';
import { formatMoney } from '../../../tools/money';
import { getDecimalSeparator, parsePrice } from '../../../tools/proposals/typedAmounts';
import Button from '../../Common/Button';
import ChipGroup from '../../Common/ChipGroup';
import DateRow from '../../Common/DateRow';
import FormTextField from '../../Common/FormTextField';
import ListCard from '../../Common/ListCard';
import Sheet from '../../Common/Sheet';
import NumberField from '../NumberField';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHODS).map(([value, { label }]) => ({
  value,
  label,
}));

const PaymentSheet = ({ proposal: { id: proposalId, currency }, balanceDue, onClose }) => {
  const { store } = useWorkspace();
  const today = getToday(useAccount().timeZone);
  const form = useForm({
    defaultValues: { amount: '', method: 'cash', receivedOn: today, note: '' },
  });
  const balanceText = formatMoney(balanceDue, currency);

  const parseAmount = (text) => {
    const result = parsePrice(text, currency, getDecimalSeparator());
    const isOutOfRange = result.value === 0 || result.value > balanceDue;
    return isOutOfRange ? { error: `Enter an amount above zero, up to ${balanceText}.` } : result;
  };

  const [savePayment, isSaving] = useAction(
    async ({ amount, note, ...fields }) => {
      await store.createRecord('recordedPayment', {
        ...fields,
        proposalId,
        amountCents: parseAmount(amount).value,
        note: note.trim() || null,
      });
      onClose();
    },
    (error) => form.setError('amount', { message: describeError(error) }),
  );

  return (
    <Sheet title="Record a payment" onClose={onClose}>
      <FormProvider {...form}>
        <NumberField
          name="amount"
          label="Amount"
          unit={currency}
          hint={`${balanceText} is still due.`}
          parseText={parseAmount}
        />
        <ChipGroup
          options={METHOD_OPTIONS}
          value={form.watch('method')}
          onChange={(method) => form.setValue('method', method)}
        />
        <ListCard>
          <DateRow
            title="Received"
            value={form.watch('receivedOn')}
            onChange={(date) => form.setValue('receivedOn', date)}
          />
        </ListCard>
        <FormTextField
          name="note"
          label="Note"
          placeholder="Only you see this"
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </FormProvider>
      <Button title="Save payment" isLoading={isSaving} onPress={form.handleSubmit(savePayment)} />
    </Sheet>
  );
};

export default PaymentSheet;
