import type { SubscriptionStore } from '../../src/providers/stores/subscription-store.ts';

export interface Plan {
  productId: string;
  expiresAt: Date;
}

export interface PurchaseInput extends Plan {
  /** Pass `undefined` for a purchase that is bound to no member. */
  userId: string | undefined;
}

export interface Purchase {
  subscriptionId: string;
  /** The value that expo-iap returns on the phone. */
  purchaseToken: string;
}

export type SubscriptionEvent =
  | { type: 'renewal'; expiresAt: Date }
  | { type: 'grace_period'; gracePeriodExpiresAt: Date }
  | { type: 'billing_retry' | 'cancellation' | 'expiry' }
  | { type: 'refund' | 'earlier_period_refund' | 'refund_reversal' | 'revocation' };

/** A webhook request. Pass it to `verifyNotification`, or post `body` as JSON with `headers`. */
export interface NotificationRequest {
  body: Record<string, unknown>;
  headers: Record<string, string>;
}

export const FAULTS = [
  'timeout',
  'server_error',
  'connection_reset',
  'malformed_response',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface LoopbackStoreOptions {
  /** The adapter's `timeoutMs`, which is how long the `timeout` fault lasts. Defaults to 10,000. */
  timeoutMs?: number;
}

/** The control interface of `startLoopbackAppStore` and `startLoopbackGooglePlay`. */
export interface LoopbackStore {
  /** The production adapter, connected to the loopback server. */
  store: SubscriptionStore;
  /** Starts an active subscription. Omitted fields have defaults. */
  createPurchase: (input?: Partial<PurchaseInput>) => Promise<Purchase>;
  /** Changes the plan immediately. Google Play issues a new `subscriptionId`; Apple keeps it. */
  changePlan: (subscriptionId: string, plan: Plan) => Promise<Purchase>;
  /** Changes the state that the store's API reports. Sends no notification. */
  updateSubscription: (subscriptionId: string, event: SubscriptionEvent) => void;
  /**
   * Builds the notification of the subscription's latest event, with a new notification id.
   * Deliver the result twice for a duplicate, or after a later one for a reordering.
   */
  buildNotification: (subscriptionId: string) => Promise<NotificationRequest>;
  /** Like `buildNotification`, signed with a key that the adapter does not trust. */
  buildForgedNotification: (subscriptionId: string) => Promise<NotificationRequest>;
  buildTestNotification: () => Promise<NotificationRequest>;
  /** Fails every request, or those whose URL matches `urlPattern`, until called with `null`. */
  setFault: (fault: Fault | null, urlPattern?: RegExp) => void;
  close: () => Promise<void>;
}
