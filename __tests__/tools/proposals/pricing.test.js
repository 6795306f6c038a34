import examples from '../../../test/examples/pricing.json';
import { formatMoney } from '../../../tools/money';
import {
  computeBalanceDue,
  computeDeposit,
  getItemAmount,
  priceItems,
} from '../../../tools/proposals/pricing';

test.each(examples.deposits)(
  'a $depositPct% deposit on $totalCents is $expected',
  ({ totalCents, depositPct, expected }) => {
    expect(computeDeposit(totalCents, depositPct)).toBe(expected);
  },
);

test.each(examples.lineItems)('$name', ({ items, expected }) => {
  expect(priceItems(items).map(getItemAmount)).toEqual(expected);
});

test.each(examples.formats)('$amount $currency is $expected', ({ amount, currency, expected }) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [485000, '$4,850'],
  [485050, '$4,850.50'],
])('compact %d is %s', (amount, expected) => {
  expect(formatMoney(amount, 'USD', { isCompact: true })).toBe(expected);
});

test.each([
  [10000, 27500],
  [90000, 0],
])('a recorded payment of %d leaves a balance of %d', (amountCents, expected) => {
  const proposal = { totalCents: 50000, cardPaidCents: 12500 };

  expect(computeBalanceDue(proposal, [{ amountCents }])).toBe(expected);
});
