import EMAIL_EXAMPLES from '../../test/examples/emailAddresses.json';
import { normalizeEmail, normalizePhone } from '../../tools/addresses';

test.each(EMAIL_EXAMPLES)('the email %j is normalized to %j', (text, expected) => {
  expect(normalizeEmail(text)).toBe(expected);
});

test.each([
  ['(415) 555-0123', 'US', '+14155550123'],
  ['07911 123456', 'GB', '+447911123456'],
  ['+33 6 12 34 56 78', 'US', '+33612345678'],
  ['555-01', 'US', null],
])('the phone number %j in %s is normalized to %j', (text, country, expected) => {
  expect(normalizePhone(text, country)).toBe(expected);
});
