import { ApiError } from './api-error.ts';

/** The member's words for each error code. */
export type ErrorMessages = Partial<Record<string, string>>;

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const COMMON_MESSAGES: ErrorMessages = {
  offline: "You're offline. Reconnect and try again.",
  unreachable: "We couldn't reach the server. Please try again.",
  rate_limited: "That's a lot at once. Please wait a little and try again.",
  not_found: 'This is no longer available.',
  invalid_request: "Something here doesn't look right. Check it and try again.",
  payload_too_large: "That's too large to send.",
  unauthenticated: 'Please sign in again.',
  account_banned: 'This account has been banned.',
};

export function getErrorMessage(error: unknown, featureMessages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  return featureMessages[error.code] ?? COMMON_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
}
