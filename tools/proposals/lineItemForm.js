// Converts between a line item and the text of its form: `name`, `qty`, `unit` and `amount`.
import { MAX_QUANTITY } from '../../constants/proposals';
import {
  formatPercentage,
  formatTypedPrice,
  getDecimalSeparator,
  parseInteger,
  parsePercentage,
  parsePrice,
} from './typedAmounts';

export const NEW_LINE_VALUES = {
  item: { name: '', qty: '1', unit: 'money', amount: '' },
  discount: { name: 'Discount', qty: '1', unit: 'percent', amount: '' },
  tax: { name: 'Tax', qty: '1', unit: 'percent', amount: '' },
};

export const parseQuantity = (text) => parseInteger(text, { min: 1, max: MAX_QUANTITY });

export const parseLineAmount = (text, unit, currency) =>
  unit === 'percent' ? parsePercentage(text) : parsePrice(text, currency, getDecimalSeparator());

export const getLineValues = ({ name, qty, unitPrice, ratePpm, fixedAmount }, currency) => {
  const separator = getDecimalSeparator();
  const price =
    ratePpm === null
      ? { unit: 'money', amount: formatTypedPrice(fixedAmount ?? unitPrice, currency, separator) }
      : { unit: 'percent', amount: formatPercentage(ratePpm, separator) };
  return { name, qty: String(qty), ...price };
};

/** `priceItems` computes the `unitPrice` of a discount or a tax. */
export const buildLineItem = (kind, { name, qty, unit, amount }, currency) => {
  const { value } = parseLineAmount(amount, unit, currency);
  return {
    kind,
    name: name.trim(),
    qty: parseQuantity(qty).value,
    unitPrice: kind === 'item' ? value : 0,
    ratePpm: unit === 'percent' ? value : null,
    fixedAmount: kind !== 'item' && unit === 'money' ? value : null,
  };
};
