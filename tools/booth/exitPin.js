import bcrypt from 'bcryptjs';
import { getRandomBytes } from 'expo-crypto';

export const PIN_LENGTH = 4;
export const PIN_LOCKOUT_SETTING = 'pinLockout';

// The PIN is a kiosk lock and never authorizes a request; cost 10 takes seconds on Hermes.
const HASH_COST = 6;
const MAX_FAILURE_COUNT = 5;
const BLOCK_DURATION_MS = 60000;

bcrypt.setRandomFallback((byteCount) => Array.from(getRandomBytes(byteCount)));

export const hashPin = (pin) => bcrypt.hashSync(pin, HASH_COST);

export const isPinCorrect = (pin, hash) => bcrypt.compareSync(pin, hash);

/** `lockout` is null or `{failureCount, blockedUntil}`. */
export const recordPinFailure = (lockout, now) => {
  const failureCount = (lockout?.failureCount ?? 0) + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, blockedUntil: 0 }
    : { failureCount: 0, blockedUntil: now + BLOCK_DURATION_MS };
};

/** A remaining time above the block's duration means that the device clock was set back. */
export const getBlockedSeconds = (lockout, now) => {
  const remainingMs = (lockout?.blockedUntil ?? 0) - now;
  return remainingMs > 0 && remainingMs <= BLOCK_DURATION_MS ? Math.ceil(remainingMs / 1000) : 0;
};
