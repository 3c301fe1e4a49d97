import { MAX_PURGE_DELAY_DAY_COUNT } from '@overlap/domain';
import type { ErrorMessages } from '../../api/error-messages.ts';

export const CODE_ERROR_MESSAGES: ErrorMessages = {
  invalid_code: "That code isn't right, or it has expired. Check it or send a new one.",
  code_delivery_failed: "We couldn't send a code there. Check it and try again.",
  sign_in_method_unavailable: "Phone numbers aren't available here. Please use your email.",
  rate_limited: 'Too many tries. Please wait a while, then try again.',
};

const CONNECTION_MESSAGE = "Can't sign in, retry";

export const SIGN_IN_ERROR_MESSAGES: ErrorMessages = {
  ...CODE_ERROR_MESSAGES,
  offline: CONNECTION_MESSAGE,
  unreachable: CONNECTION_MESSAGE,
  internal_error: CONNECTION_MESSAGE,
  service_unavailable: CONNECTION_MESSAGE,
  account_deleting: `This account is being deleted. You can start again once that is done, within ${MAX_PURGE_DELAY_DAY_COUNT} days.`,
};
