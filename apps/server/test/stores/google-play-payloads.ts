import type { SubscriptionPurchase } from '../../src/providers/stores/google-play/api-client.ts';
import type { SubscriptionRecord } from './subscription-records.ts';

export interface GooglePlayRecord extends SubscriptionRecord {
  acknowledgementCount: number;
  isTokenExpired?: boolean;
  linkedPurchaseToken?: string;
  responseOverrides?: SubscriptionPurchase;
}

export const PACKAGE_NAME = 'com.example.overlap';

const SUBSCRIPTION_STATES = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  grace_period: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  billing_retry: 'SUBSCRIPTION_STATE_ON_HOLD',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  revoked: 'SUBSCRIPTION_STATE_EXPIRED',
};

const NOTIFICATION_TYPES = {
  // Google Play has no refund reversal. SUBSCRIPTION_RECOVERED lets one scenario serve both stores.
  refund_reversal: 1,
  renewal: 2,
  cancellation: 3,
  purchase: 4,
  plan_change: 4,
  billing_retry: 5,
  grace_period: 6,
  revocation: 12,
  expiry: 13,
};

export function buildSubscriptionPurchase(record: GooglePlayRecord): SubscriptionPurchase {
  const isCancelled = record.status === 'active' && !record.willRenew;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: isCancelled
      ? 'SUBSCRIPTION_STATE_CANCELED'
      : SUBSCRIPTION_STATES[record.status],
    acknowledgementState:
      record.acknowledgementCount > 0
        ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
        : 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken: record.linkedPurchaseToken,
    externalAccountIdentifiers: record.userId
      ? { obfuscatedExternalAccountId: record.userId }
      : undefined,
    lineItems: [
      {
        productId: record.productId,
        expiryTime: (record.gracePeriodExpiresAt ?? record.expiresAt).toISOString(),
        // The API omits a boolean field that is false.
        autoRenewingPlan: record.willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
    ...record.responseOverrides,
  };
}

export function buildDeveloperNotification(record: GooglePlayRecord) {
  const { subscriptionId: purchaseToken, lastEventType } = record;
  if (lastEventType === 'refund' || lastEventType === 'earlier_period_refund') {
    const orderId = 'GPA.0000-0000-0000-00000';
    return {
      voidedPurchaseNotification: { purchaseToken, orderId, productType: 1, refundType: 1 },
    };
  }
  const notificationType = NOTIFICATION_TYPES[lastEventType];
  return { subscriptionNotification: { version: '1.0', notificationType, purchaseToken } };
}
