import type { IncomingHttpHeaders } from 'node:http';

/**
 * A cancelled subscription stays `active`, with `willRenew` false, until its paid period ends.
 * `billing_retry` is Google Play's account hold. `expired` includes refunded and revoked.
 * Only Google Play reports `pending` (payment not yet received) and `paused`.
 */
export const SUBSCRIPTION_STATES = [
  'pending',
  'active',
  'grace_period',
  'billing_retry',
  'paused',
  'expired',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export function grantsAccess(state: SubscriptionState): boolean {
  return state === 'active' || state === 'grace_period';
}

/** The state of one subscription, as the store's API reported it. */
export interface StoreSubscription {
  /** App Store: `originalTransactionId`. Google Play: the purchase token, so never log it. */
  subscriptionId: string;
  /** Google Play's `linkedPurchaseToken`. The caller ends the access of that subscription. */
  replacedSubscriptionId?: string;
  /**
   * The value that the phone passed as `appAccountToken` or `obfuscatedAccountId`. A purchase made
   * outside the app may have none. It changes when one Apple Account resubscribes as another member.
   */
  userId?: string;
  productId: string;
  state: SubscriptionState;
  /** The end of access, which may be in the past. Null unless `active` or `grace_period`. */
  accessExpiresAt: Date | null;
  willRenew: boolean;
  /** Google Play refunds the purchase unless `acknowledgePurchase` follows within 3 days. */
  needsAcknowledgement: boolean;
  /**
   * When the API request started. The caller discards a state older than the stored one. The
   * response time is unsuitable: a delayed response would overwrite a newer state.
   */
  observedAt: Date;
}

export interface StoreNotification {
  /** Identical for each redelivery of one notification. */
  notificationId: string;
  /** Undefined for a test notification or one that concerns no existing subscription. */
  subscription?: StoreSubscription;
}

/**
 * Tokens and notifications only identify a subscription; its state is always read from the store's
 * API. Their own content can be replayed, arrive out of order or describe an earlier period.
 */
export interface SubscriptionStore {
  /** Verifies the `purchaseToken` that the phone received, and reads its current state. */
  verifyPurchase(purchaseToken: string): Promise<StoreSubscription>;
  /** Confirms to the store that the entitlement was granted. Idempotent. */
  acknowledgePurchase(subscriptionId: string): Promise<void>;
  /** Authenticates a webhook request, whose `body` is parsed JSON, and reads the current state. */
  verifyNotification(body: unknown, headers: IncomingHttpHeaders): Promise<StoreNotification>;
}

export interface StoreHttpOptions {
  /** The global `fetch`. The stores' client libraries hard-code their hosts. */
  fetch: typeof fetch;
  /** The timeout of each HTTP request. */
  timeoutMs: number;
}

/** The token or notification is malformed, forged or for another app. A retry cannot succeed. */
export class StoreVerificationError extends Error {}

/** The store timed out, failed or refused the server's credentials. A retry may succeed. */
export class StoreUnavailableError extends Error {}
