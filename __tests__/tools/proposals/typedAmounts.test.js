import {
  formatTypedPrice,
  parseInteger,
  parsePercentage,
  parsePrice,
} from '../../../tools/proposals/typedAmounts';

jest.mock('expo-localization', () => ({}));

test.each([
  ['150', 'USD', '.', 15000],
  ['150.00', 'USD', '.', 15000],
  ['19.99', 'USD', '.', 1999],
  ['.5', 'USD', '.', 50],
  ['0', 'USD', '.', 0],
  [' $1,500 ', 'USD', '.', 150000],
  ['1,500.25 usd', 'USD', '.', 150025],
  ['CA$1,500', 'CAD', '.', 150000],
  ['₹1,50,000', 'INR', '.', 15000000],
  ['CHF 1’500.50', 'CHF', '.', 150050],
  ['150,00', 'EUR', ',', 15000],
  ['150.00', 'EUR', ',', 15000],
  ['1.500', 'EUR', ',', 150000],
  ['1.500,5 €', 'EUR', ',', 150050],
  ['1\u202f500,50', 'EUR', ',', 150050],
  ['¥1,500', 'JPY', '.', 1500],
  ['1.500', 'KWD', '.', 1500],
])('%j in %s with the decimal separator %j is %d', (text, currency, separator, value) => {
  expect(parsePrice(text, currency, separator)).toEqual({ value });
});

test.each([
  ['1.500', 'USD', '.'],
  ['1,500', 'EUR', ','],
])('%j in %s with the decimal separator %j is ambiguous', (text, currency, separator) => {
  expect(parsePrice(text, currency, separator)).toEqual({
    error: 'That could be read two ways. For thousands, type 1500.',
  });
});

test.each(['', '.', '$', 'free', '-5', '1e3', '1,50', '15,00,0', '1.2.3', '€150', '1 50', '150k'])(
  '%j is not a dollar price',
  (text) => {
    expect(parsePrice(text, 'USD', '.')).toEqual({ error: 'Enter an amount like 1500.00.' });
  },
);

test.each([
  ['0.005', 'USD', 'USD has 2 decimal places.'],
  ['150.5', 'JPY', 'JPY has no decimal places.'],
  ['1000000000.01', 'USD', 'That amount is too large.'],
])('%j in %s is refused, not rounded', (text, currency, error) => {
  expect(parsePrice(text, currency, '.')).toEqual({ error });
});

test('a stored price is edited with the locale’s decimal separator', () => {
  expect(formatTypedPrice(150050, 'EUR', ',')).toBe('1500,50');
});

test.each([
  ['10', { value: 100000 }],
  ['8.875 %', { value: 88750 }],
  ['7,7', { value: 77000 }],
  ['100.01', { error: 'Enter a percentage from 0 to 100.' }],
  ['', { error: 'Enter a percentage from 0 to 100.' }],
  ['1.23456', { error: 'Use 4 decimal places or fewer.' }],
])('the percentage %j is %j', (text, expected) => {
  expect(parsePercentage(text)).toEqual(expected);
});

test.each(['', '0', '1.5', '10', '1e0'])('%j is not an integer from 1 to 9', (text) => {
  expect(parseInteger(text, { min: 1, max: 9 })).toEqual({
    error: 'Enter a whole number from 1 to 9.',
  });
});
