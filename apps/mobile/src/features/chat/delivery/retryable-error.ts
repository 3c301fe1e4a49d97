import { hasErrorCode, isTransientError } from '../../../api/api-error.ts';

/** `unauthenticated` counts, because the outbox is kept for the account's next session. */
export function isRetryableError(error: unknown): boolean {
  return isTransientError(error) || hasErrorCode(error, 'rate_limited', 'unauthenticated');
}
