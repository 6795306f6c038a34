import { normalizeEmail } from './addresses';

export const MAX_NAME_LENGTH = 80;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 20000;

export const limitLength = (maxLength) => ({
  maxLength: { value: maxLength, message: `Use ${maxLength} characters or fewer.` },
});

export const requireText = (message, maxLength = MAX_NAME_LENGTH) => ({
  ...limitLength(maxLength),
  validate: (text) => Boolean(text?.trim()) || message,
});

export const EMAIL_RULES = {
  validate: (text) =>
    Boolean(normalizeEmail(text ?? '')) || 'Enter an email like name@example.com.',
};

export const OPTIONAL_EMAIL_RULES = {
  validate: (text) => !text?.trim() || EMAIL_RULES.validate(text),
};

export const NEW_PASSWORD_RULES = {
  ...limitLength(200),
  validate: (text) => text.length >= 8 || 'Use at least 8 characters.',
};
