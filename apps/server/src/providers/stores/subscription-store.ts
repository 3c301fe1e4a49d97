import type { IncomingHttpHeaders } from 'node:http';

/** The state of one subscription, as the store confirmed it. */
export interface StoreSubscription {
  /** App Store: `originalTransactionId`. Google Play: the purchase token. */
  subscriptionId: string;
  /** Google Play's `linkedPurchaseToken`: the subscription that this one replaces. */
  replacedSubscriptionId?: string;
  /** The member bound at purchase through `appAccountToken` or `obfuscatedAccountId`. */
  userId?: string;
  productId: string;
  /** The end of access, including a grace period. Null when the store grants no access. */
  accessExpiresAt: Date | null;
  willRenew: boolean;
  isInGracePeriod: boolean;
  /** When this state was true. The caller discards a state older than the stored one. */
  observedAt: Date;
}

export interface StoreNotification {
  /** Identical for each redelivery of one notification. */
  notificationId: string;
  /** Undefined for a test notification or one that concerns no subscription. */
  subscription?: StoreSubscription;
}

export interface SubscriptionStore {
  /** Verifies the `purchaseToken` that the phone received, and reads its current state. */
  verifyPurchase(purchaseToken: string): Promise<StoreSubscription>;
  /** Confirms to the store that the entitlement was granted. Idempotent. */
  acknowledgePurchase(subscriptionId: string, productId: string): Promise<void>;
  /** Authenticates a webhook request, whose `body` is parsed JSON. */
  verifyNotification(body: unknown, headers: IncomingHttpHeaders): Promise<StoreNotification>;
}

/** The token or notification is malformed, forged or for another app. A retry cannot succeed. */
export class StoreVerificationError extends Error {}

/** The store timed out or failed. A retry may succeed. */
export class StoreUnavailableError extends Error {}
