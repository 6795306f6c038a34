import { useState } from 'react';
import { CLOSED_STATUSES, PAYMENT_METHODS } from '../../../constants/proposals';
import { useAction, useFeedback } from '../../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { formatShortDate } from '../../../tools/dates';
import { joinDetails } from '../../../tools/formatting';
import { formatMoney } from '../../../tools/money';
import { computeBalanceDue } from '../../../tools/proposals/pricing';
import AddButton from '../../Common/AddButton';
import IconButton from '../../Common/IconButton';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import Section from '../../Common/Section';
import PaymentSheet from './PaymentSheet';

// Enough of the provider's reference to find the payment there.
const REFERENCE_SUFFIX_LENGTH = 6;

const CardPaymentRow = ({ proposal }) => (
  <ListRow
    icon="card-outline"
    title={formatMoney(proposal.cardPaidCents, proposal.currency)}
    subtitle={joinDetails(
      'Card',
      `Reference ends in ${proposal.paymentRef.slice(-REFERENCE_SUFFIX_LENGTH)}`,
    )}
  />
);

const RecordedPaymentRow = ({ payment, currency }) => {
  const { store } = useWorkspace();
  const { confirmAction } = useFeedback();
  const { label, icon } = PAYMENT_METHODS[payment.method];
  const amountText = formatMoney(payment.amountCents, currency);

  const [removePayment] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Remove this payment?',
      message: `${amountText} goes back on the balance due.`,
      confirmLabel: 'Remove payment',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('recordedPayment', payment.id);
    }
  });

  return (
    <ListRow
      icon={icon}
      title={amountText}
      subtitle={joinDetails(label, formatShortDate(payment.receivedOn), payment.note)}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="textMuted"
          label={`Remove ${amountText} payment`}
          onPress={removePayment}
        />
      }
    />
  );
};

const Payments = ({ proposal, payments }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const balanceDue = computeBalanceDue(proposal, payments);
  const canRecord = balanceDue > 0 && !CLOSED_STATUSES.includes(proposal.status);

  if (!canRecord && !proposal.paidAt && payments.length === 0) {
    return null;
  }
  return (
    <Section title="Payments">
      <ListCard>
        {proposal.paidAt && <CardPaymentRow proposal={proposal} />}
        {payments.map((payment) => (
          <RecordedPaymentRow key={payment.id} payment={payment} currency={proposal.currency} />
        ))}
        {canRecord && <AddButton title="Record a payment" onPress={() => setIsSheetOpen(true)} />}
      </ListCard>
      {isSheetOpen && (
        <PaymentSheet
          proposal={proposal}
          balanceDue={balanceDue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
};

export default Payments;
