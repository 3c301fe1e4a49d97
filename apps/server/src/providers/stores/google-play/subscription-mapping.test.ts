import { StoreUnavailableError } from '../subscription-store.ts';
import type { SubscriptionPurchase } from './api-client.ts';
import { mapGooglePlaySubscription } from './subscription-mapping.ts';

const MONTHLY_ITEM = { productId: 'premium_monthly', expiryTime: '2040-02-01T00:00:00Z' };
const QUARTERLY_ITEM = {
  productId: 'premium_quarterly',
  autoRenewingPlan: { autoRenewEnabled: true },
};

function mapPurchase(overrides: SubscriptionPurchase) {
  const defaults = { subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE', lineItems: [MONTHLY_ITEM] };
  return mapGooglePlaySubscription('token', { ...defaults, ...overrides }, new Date());
}

test.each([
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'expired'],
  ['SUBSCRIPTION_STATE_PAUSED', 'paused'],
])('maps %s to %s without access', (subscriptionState, state) => {
  expect(mapPurchase({ subscriptionState })).toMatchObject({ state, accessExpiresAt: null });
});

test.each(['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'])(
  'replaces no subscription for a plan change in %s',
  (subscriptionState) => {
    const subscription = mapPurchase({
      subscriptionState,
      linkedPurchaseToken: 'previous-token',
      lineItems: [QUARTERLY_ITEM],
    });

    expect(subscription.replacedSubscriptionId).toBeUndefined();
  },
);

test('reports the old plan as renewing before a deferred plan change starts', () => {
  expect(mapPurchase({ lineItems: [QUARTERLY_ITEM, MONTHLY_ITEM] })).toMatchObject({
    productId: 'premium_monthly',
    accessExpiresAt: new Date(MONTHLY_ITEM.expiryTime),
    willRenew: true,
  });
});

test('reports the new plan after a deferred plan change starts', () => {
  const startedItem = { ...QUARTERLY_ITEM, expiryTime: '2040-05-01T00:00:00Z' };

  expect(mapPurchase({ lineItems: [MONTHLY_ITEM, startedItem] })).toMatchObject({
    productId: 'premium_quarterly',
    accessExpiresAt: new Date(startedItem.expiryTime),
  });
});

test('parses an expiryTime with nanoseconds', () => {
  const lineItems = [{ ...MONTHLY_ITEM, expiryTime: '2040-02-01T00:00:00.123456789Z' }];

  expect(mapPurchase({ lineItems }).accessExpiresAt).toEqual(new Date('2040-02-01T00:00:00.123Z'));
});

test('takes userId from the expired subscription for a resubscription outside the app', () => {
  const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: 'user-1' };

  const subscription = mapPurchase({
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
  });

  expect(subscription.userId).toBe('user-1');
});

test.each([
  { subscriptionState: 'SUBSCRIPTION_STATE_UNSPECIFIED' },
  { lineItems: [] },
  { lineItems: [{ productId: 'premium_monthly' }] },
])('throws for %j instead of ending access', (overrides) => {
  expect(() => mapPurchase(overrides)).toThrow(StoreUnavailableError);
});
