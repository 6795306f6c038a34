import { PAYMENT_METHODS } from '../../../constants/proposals';
import { useAccount } from '../../../tools/contexts/AccountContext';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { getToday } from '../../../tools/dates';
import { MAX_SHORT_TEXT_LENGTH } from '../../../tools/formRules';
import { formatMoney } from '../../../tools/money';
import { getDecimalSeparator, parsePrice } from '../../../tools/proposals/typedAmounts';
import ChipGroup from '../../Common/ChipGroup';
import DateRow from '../../Common/DateRow';
import FormSheet from '../../Common/FormSheet';
import FormTextField from '../../Common/FormTextField';
import ListCard from '../../Common/ListCard';
import { useFormValue } from '../../Common/useFormValue';
import NumberField from '../NumberField';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHODS).map(([value, { label }]) => ({
  value,
  label,
}));

const MethodAndDateFields = () => {
  const [method, setMethod] = useFormValue('method');
  const [receivedOn, setReceivedOn] = useFormValue('receivedOn');
  return (
    <>
      <ChipGroup options={METHOD_OPTIONS} value={method} onChange={setMethod} />
      <ListCard>
        <DateRow title="Received" value={receivedOn} onChange={setReceivedOn} />
      </ListCard>
    </>
  );
};

const PaymentSheet = ({ proposal: { id: proposalId, currency }, balanceDue, onClose }) => {
  const { store } = useWorkspace();
  const today = getToday(useAccount().timeZone);
  const balanceText = formatMoney(balanceDue, currency);

  const parseAmount = (text) => {
    const result = parsePrice(text, currency, getDecimalSeparator());
    const isOutOfRange = result.value === 0 || result.value > balanceDue;
    return isOutOfRange ? { error: `Enter an amount above zero, up to ${balanceText}.` } : result;
  };

  const savePayment = ({ amount, note, ...fields }) =>
    store.createRecord('recordedPayment', {
      ...fields,
      proposalId,
      amountCents: parseAmount(amount).value,
      note: note.trim() || null,
    });

  return (
    <FormSheet
      title="Record a payment"
      submitTitle="Save payment"
      defaultValues={{ amount: '', method: 'cash', receivedOn: today, note: '' }}
      onSubmit={savePayment}
      onClose={onClose}
    >
      <NumberField
        name="amount"
        label="Amount"
        unit={currency}
        hint={`${balanceText} is still due.`}
        parseText={parseAmount}
      />
      <MethodAndDateFields />
      <FormTextField
        name="note"
        label="Note"
        placeholder="Only you see this"
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
    </FormSheet>
  );
};

export default PaymentSheet;
