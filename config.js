export const API_URL = process.env.EXPO_PUBLIC_API_URL;

export const REQUEST_TIMEOUT_MS = 10000;
export const SYNC_TIMEOUT_MS = 30000;
// An upload is cancelled when it reports no progress for this long.
export const UPLOAD_STALL_TIMEOUT_MS = 60000;
export const SYNC_POLL_INTERVAL_MS = 15000;
