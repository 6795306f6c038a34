import { currencies } from 'countries-list/currencies';

// An amount is an integer of minor units, with the ISO 4217 exponent of its currency.
export const MAX_AMOUNT = 100000000000;

// Intl's own exponent follows CLDR, which differs from ISO 4217 for HUF, IDR and others.
export const getCurrencyExponent = (currency) => currencies[currency]?.decimals ?? 2;

/** Returns the ways in which a typed price may name `currency`, longest first. */
export const listCurrencySymbols = (currency) => {
  const { symbol, symbolNative } = currencies[currency] ?? {};
  const displayedSymbol = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  return [currency, displayedSymbol, symbol, symbolNative]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
};

/** With `isCompact`, a whole amount has no fraction: "$4,850". */
export const formatMoney = (amount, currency, { isCompact = false } = {}) => {
  const exponent = getCurrencyExponent(currency);
  const value = amount / 10 ** exponent;
  const digitCount = isCompact && Number.isInteger(value) ? 0 : exponent;
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(value);
};
