import { parsePhoneNumberFromString } from 'libphonenumber-js';

const ADDRESS_CHARACTER = '[^\\s@<>()[\\],;:"\\\\.\\x00-\\x1f]';
const DOTTED_NAME = `${ADDRESS_CHARACTER}+(\\.${ADDRESS_CHARACTER}+)*`;
const EMAIL_PATTERN = new RegExp(`^${DOTTED_NAME}@${DOTTED_NAME}\\.${ADDRESS_CHARACTER}{2,}$`);
const MAX_EMAIL_LENGTH = 254;

/** Returns the trimmed, lower-case address, or null if `text` is not one. */
export const normalizeEmail = (text) => {
  const email = text.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
};

/** Returns the E.164 number, or null. `country` applies when `text` has no calling code. */
export const normalizePhone = (text, country) => {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
};

export const formatPhone = (e164Number) =>
  parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
