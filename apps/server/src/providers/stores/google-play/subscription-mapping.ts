import {
  grantsAccess,
  StoreUnavailableError,
  type StoreSubscription,
  type SubscriptionState,
} from '../subscription-store.ts';
import type { SubscriptionPurchase } from './api-client.ts';

type LineItem = NonNullable<SubscriptionPurchase['lineItems']>[number];

const STATES_BY_API_VALUE: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_ON_HOLD: 'billing_retry',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};

export function mapGooglePlaySubscription(
  purchaseToken: string,
  purchase: SubscriptionPurchase,
  observedAt: Date,
): StoreSubscription {
  const { subscriptionState, lineItems = [] } = purchase;
  const state = subscriptionState && STATES_BY_API_VALUE[subscriptionState];
  if (!state) {
    throw new StoreUnavailableError(
      `Google Play returned unknown subscriptionState ${subscriptionState}`,
    );
  }
  const hasAccess = grantsAccess(state);
  const lineItem = findCurrentLineItem(lineItems);
  if (!lineItem?.productId || (hasAccess && !lineItem.expiryTime)) {
    throw new StoreUnavailableError('Google Play line item lacks productId or expiryTime');
  }
  const isPaid =
    state !== 'pending' && subscriptionState !== 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';
  const isAutoRenewing = lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled);
  return {
    subscriptionId: purchaseToken,
    // An unpaid plan change already has `linkedPurchaseToken`, but the old plan stays in effect.
    replacedSubscriptionId: isPaid ? (purchase.linkedPurchaseToken ?? undefined) : undefined,
    userId: findUserId(purchase),
    productId: lineItem.productId,
    state,
    // Google Play extends `expiryTime` through a grace period.
    accessExpiresAt: hasAccess ? new Date(getExpiryTimestamp(lineItem)) : null,
    willRenew: state !== 'expired' && isAutoRenewing,
    needsAcknowledgement:
      hasAccess && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    observedAt,
  };
}

/** A deferred plan change lists both plans. The new one has no `expiryTime` until it starts. */
function findCurrentLineItem(lineItems: LineItem[]): LineItem | undefined {
  return lineItems.toSorted(
    (left, right) => getExpiryTimestamp(right) - getExpiryTimestamp(left),
  )[0];
}

function getExpiryTimestamp(lineItem: LineItem): number {
  return lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : 0;
}

/** A resubscription in the Play Store app has only the identifiers of the expired subscription. */
function findUserId(purchase: SubscriptionPurchase): string | undefined {
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return identifiers?.obfuscatedExternalAccountId ?? undefined;
}
