import type { ErrorMessages } from '../../api/error-messages.ts';

export const PENDING_PAYMENT_MESSAGE =
  'Your payment is waiting for approval. Premium starts as soon as it goes through.';

export const PREMIUM_ERROR_MESSAGES: ErrorMessages = {
  purchase_in_use:
    "This phone's subscription belongs to another account. Sign in to that account to use it.",
  store_unavailable: "We couldn't check with the store. Please try again in a few minutes.",
  store_verification_failed:
    "The store couldn't confirm this purchase. If you were charged, please contact support.",
  boost_unavailable: "You've already used this week's boost.",
};
