// The server has the same rules. Both run the examples in test/examples/pricing.json.
import sumBy from 'lodash/sumBy';

export const PARTS_PER_MILLION = 1000000;

export const getItemAmount = ({ qty, unitPrice }) => qty * unitPrice;

export const computeTotal = (items) => sumBy(items, getItemAmount);

/** Rounds half up. */
export const computeDeposit = (totalCents, depositPct) =>
  Math.floor((totalCents * depositPct + 50) / 100);

const computeAdjustment = ({ ratePpm = null, fixedAmount }, baseAmount) => {
  if (ratePpm === null) {
    return fixedAmount;
  }
  // baseAmount * ratePpm can exceed 2 ** 53, so the whole millions are multiplied separately.
  const millionCount = Math.floor(baseAmount / PARTS_PER_MILLION);
  const remainder = baseAmount % PARTS_PER_MILLION;
  return millionCount * ratePpm + Math.round((remainder * ratePpm) / PARTS_PER_MILLION);
};

/** Returns the items, then discounts on their subtotal, then taxes on what remains. */
export const priceItems = (items) => {
  const selectKind = (kind) => items.filter((item) => item.kind === kind);
  const pricedItems = selectKind('item');
  const subtotal = computeTotal(pricedItems);
  for (const discount of selectKind('discount')) {
    const amount = Math.min(computeAdjustment(discount, subtotal), computeTotal(pricedItems));
    // Negation would give -0, which is formatted with a minus sign.
    pricedItems.push({ ...discount, qty: 1, unitPrice: 0 - amount });
  }
  const taxableAmount = computeTotal(pricedItems);
  for (const tax of selectKind('tax')) {
    pricedItems.push({ ...tax, qty: 1, unitPrice: computeAdjustment(tax, taxableAmount) });
  }
  return pricedItems;
};

/** A draft's `totalCents` is the server's, and does not include edits that are still queued. */
export const getProposalTotal = (proposal) =>
  proposal.sentAt ? proposal.totalCents : computeTotal(proposal.items);

export const computeBalanceDue = (proposal, recordedPayments) =>
  Math.max(
    0,
    proposal.totalCents - proposal.cardPaidCents - sumBy(recordedPayments, 'amountCents'),
  );
