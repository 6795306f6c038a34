// Each parser returns `{value}`, an integer, or `{error}`, a message for the field.
import { getLocales } from 'expo-localization';
import { getCurrencyExponent, listCurrencySymbols, MAX_AMOUNT } from '../money';
import { PARTS_PER_MILLION } from './pricing';

// A percentage with four decimal places is an integer of parts per million.
const PERCENT_EXPONENT = 4;
// Plain digits, or groups with one kind of separator: 1,500,000 or the Indian 15,00,000.
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '])(\d{3}\2)*\d{3}|[1-9]\d?(,\d\d)+,\d{3})$/;

export const getDecimalSeparator = () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.');

/** Returns `{integer, fraction}` as digits, or null if `text` is not a number with `separator`. */
const splitNumber = (text, separator) => {
  const [integer, fraction = '', ...extraParts] = text.split(separator);
  const isValid =
    /\d/.test(text) &&
    extraParts.length === 0 &&
    INTEGER_PATTERN.test(integer) &&
    /^\d*$/.test(fraction);
  return isValid ? { integer: integer.replace(/\D/g, ''), fraction } : null;
};

// A decimal point is accepted in every locale, wherever it cannot be a group separator.
const readNumber = (text, decimalSeparator) =>
  splitNumber(text, decimalSeparator) ?? splitNumber(text, '.');

const scaleNumber = ({ integer, fraction }, exponent) =>
  Number(integer + fraction.padEnd(exponent, '0'));

const removeCurrencySymbol = (text, currency) => {
  const upperCaseText = text.toUpperCase();
  const symbol = listCurrencySymbols(currency)
    .map((candidate) => candidate.toUpperCase())
    .find((candidate) => upperCaseText.startsWith(candidate) || upperCaseText.endsWith(candidate));
  return upperCaseText.replace(symbol ?? '', '').trim();
};

export const formatTypedPrice = (amount, currency, decimalSeparator) => {
  const exponent = getCurrencyExponent(currency);
  return (amount / 10 ** exponent).toFixed(exponent).replace('.', decimalSeparator);
};

export const formatPercentage = (ratePpm, decimalSeparator = '.') =>
  String(ratePpm / 10 ** PERCENT_EXPONENT).replace('.', decimalSeparator);

export const parsePrice = (text, currency, decimalSeparator) => {
  const exponent = getCurrencyExponent(currency);
  const example = formatTypedPrice(1500 * 10 ** exponent, currency, decimalSeparator);
  const numberText = removeCurrencySymbol(text.trim(), currency)
    .replace(/\s/g, ' ')
    .replace(/’/g, "'");
  const number = readNumber(numberText, decimalSeparator);
  if (!number) {
    return { error: `Enter an amount like ${example}.` };
  }
  if (number.fraction.length > exponent) {
    const digits = number.integer + number.fraction;
    return INTEGER_PATTERN.test(numberText)
      ? { error: `That could be read two ways. For thousands, type ${digits}.` }
      : { error: `${currency} has ${exponent || 'no'} decimal places.` };
  }
  const value = scaleNumber(number, exponent);
  return value > MAX_AMOUNT ? { error: 'That amount is too large.' } : { value };
};

/** The value is in parts per million. A percentage has no groups, so a comma is a decimal one. */
export const parsePercentage = (text) => {
  const number = splitNumber(text.replace(/%\s*$/, '').replace(',', '.').trim(), '.');
  if (number && number.fraction.length > PERCENT_EXPONENT) {
    return { error: `Use ${PERCENT_EXPONENT} decimal places or fewer.` };
  }
  const value = number && scaleNumber(number, PERCENT_EXPONENT);
  return value === null || value > PARTS_PER_MILLION
    ? { error: 'Enter a percentage from 0 to 100.' }
    : { value };
};

export const parseInteger = (text, { min, max }) => {
  const value = Number(text);
  return /^\s*\d+\s*$/.test(text) && value >= min && value <= max
    ? { value }
    : { error: `Enter a whole number from ${min} to ${max}.` };
};
