/** The server's own JSON error. */
export class ServerError extends Error {
  constructor(status, { code, message }) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No reply came from the server: no network, a timeout, a proxy error or a captive portal. */
export class UnreachableError extends Error {
  code = 'unreachable';
}

export const toRequestError = (status, body) =>
  typeof body?.error?.code === 'string'
    ? new ServerError(status, body.error)
    : new UnreachableError(`The API did not answer (status=${status}).`);

const USER_MESSAGES = {
  unreachable: 'We can’t reach Boothlight. Check your connection and try again.',
  invalid_credentials: 'That email and password don’t match.',
  email_taken: 'There is already an account with this email.',
  rate_limited: 'Too many tries. Wait a minute, then try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'Your role doesn’t allow this change.',
  not_found: 'This was deleted on another device.',
  missing_parent: 'This is waiting for its event or photo to sync.',
  event_is_live: 'The event is live on another device, so it wasn’t deleted.',
  event_has_new_captures: 'Guests took new photos at this event, so it wasn’t deleted.',
  proposal_is_sent: 'This proposal was already sent, so it can’t be edited. Duplicate it instead.',
  proposal_is_closed: 'This proposal was declined or has expired. Duplicate it to send a new one.',
  slug_taken: 'Another business has this address. Try a different one.',
  too_large: 'This is over the size limit: 40 MB for a photo, 500 MB for a video.',
  unreadable_file: 'The file is damaged, too big or in a format we can’t read.',
  checksum_mismatch: 'The file was damaged on its way to the server.',
  server_error: 'The server had a problem. Try again in a moment.',
};

/** Returns the wording that an owner sees for `error`, which has a `code` or a `message`. */
export const describeError = (error) =>
  USER_MESSAGES[error.code] ?? `Something went wrong: ${error.message}`;
