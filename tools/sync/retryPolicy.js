const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 300000;
const MAX_ATTEMPTS = 10;

// The retry state of an operation or an upload. A null `nextAttemptAt` waits for a manual retry.
export const INITIAL_RETRY_STATE = { attempts: 0, nextAttemptAt: 0, error: null };

export const recordFailure = (item, { code, message }, { isFinal = false } = {}) => {
  const attempts = item.attempts + 1;
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** item.attempts, MAX_RETRY_DELAY_MS);
  const nextAttemptAt = isFinal || attempts >= MAX_ATTEMPTS ? null : Date.now() + delay;
  return { ...item, attempts, nextAttemptAt, error: { code, message } };
};

export const hasFailed = (item) => item.nextAttemptAt === null;

/** A wait longer than the maximum delay means that the device clock was set back. */
export const isDue = (item) => {
  const waitMs = item.nextAttemptAt - Date.now();
  return !hasFailed(item) && (waitMs <= 0 || waitMs > MAX_RETRY_DELAY_MS);
};
