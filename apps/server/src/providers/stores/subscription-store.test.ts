import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { startLoopbackAppStore } from '../../../test/stores/loopback-app-store.ts';
import { startLoopbackGooglePlay } from '../../../test/stores/loopback-google-play.ts';
import type {
  LoopbackStore,
  NotificationRequest,
  SubscriptionEvent,
} from '../../../test/stores/loopback-store.ts';
import {
  EXPIRES_AT,
  LATER_EXPIRES_AT,
  QUARTERLY_PLAN,
} from '../../../test/stores/subscription-records.ts';
import { StoreUnavailableError, StoreVerificationError } from './subscription-store.ts';

describe.each([
  ['App Store', startLoopbackAppStore],
  ['Google Play', startLoopbackGooglePlay],
])('%s', (_storeName, startLoopbackStore) => {
  let loopback: LoopbackStore;

  beforeAll(async () => {
    loopback = await startLoopbackStore();
  });
  afterEach(() => loopback.setFault(null));
  afterAll(() => loopback.close());

  function verifyNotification({ body, headers }: NotificationRequest) {
    return loopback.store.verifyNotification(body, headers);
  }

  async function getSubscriptionAfterEvents(...events: SubscriptionEvent[]) {
    const { subscriptionId } = await loopback.createPurchase({ expiresAt: EXPIRES_AT });
    for (const event of events) {
      loopback.updateSubscription(subscriptionId, event);
    }
    const notification = await verifyNotification(await loopback.buildNotification(subscriptionId));
    return notification.subscription;
  }

  test('verifies a new purchase', async () => {
    const userId = randomUUID();
    const { subscriptionId, purchaseToken } = await loopback.createPurchase({
      userId,
      productId: 'premium_quarterly',
      expiresAt: EXPIRES_AT,
    });

    expect(await loopback.store.verifyPurchase(purchaseToken)).toMatchObject({
      subscriptionId,
      userId,
      productId: 'premium_quarterly',
      state: 'active',
      accessExpiresAt: EXPIRES_AT,
      willRenew: true,
    });
  });

  test('reports no userId for a purchase that is bound to no member', async () => {
    const { purchaseToken } = await loopback.createPurchase({ userId: undefined });

    const subscription = await loopback.store.verifyPurchase(purchaseToken);

    expect(subscription.userId).toBeUndefined();
  });

  test('grants no access for a purchaseToken replayed after a refund', async () => {
    const { subscriptionId, purchaseToken } = await loopback.createPurchase();
    loopback.updateSubscription(subscriptionId, { type: 'refund' });

    const subscription = await loopback.store.verifyPurchase(purchaseToken);

    expect(subscription.accessExpiresAt).toBeNull();
  });

  test.each([
    ['an empty', ''],
    ['a dot-segment', '..'],
    ['an unknown', 'a.b.c'],
    ['a non-ASCII', 'token\ud800'],
    ['an oversized', 'a'.repeat(100_000)],
  ])('rejects %s purchaseToken', async (_description, purchaseToken) => {
    await expect(loopback.store.verifyPurchase(purchaseToken)).rejects.toThrow(
      StoreVerificationError,
    );
  });

  test('needs no acknowledgement after acknowledgePurchase', async () => {
    const { subscriptionId, purchaseToken } = await loopback.createPurchase();

    await loopback.store.acknowledgePurchase(subscriptionId);

    const subscription = await loopback.store.verifyPurchase(purchaseToken);
    expect(subscription.needsAcknowledgement).toBe(false);
  });

  test('extends access on renewal', async () => {
    const subscription = await getSubscriptionAfterEvents({
      type: 'renewal',
      expiresAt: LATER_EXPIRES_AT,
    });

    expect(subscription).toMatchObject({ state: 'active', accessExpiresAt: LATER_EXPIRES_AT });
  });

  test('extends access to the end of a grace period', async () => {
    const subscription = await getSubscriptionAfterEvents({
      type: 'grace_period',
      gracePeriodExpiresAt: LATER_EXPIRES_AT,
    });

    expect(subscription).toMatchObject({
      state: 'grace_period',
      accessExpiresAt: LATER_EXPIRES_AT,
    });
  });

  test('grants no access during billing retry', async () => {
    const subscription = await getSubscriptionAfterEvents({ type: 'billing_retry' });

    expect(subscription).toMatchObject({ state: 'billing_retry', accessExpiresAt: null });
  });

  test('keeps access to the end of the paid period after cancellation', async () => {
    const subscription = await getSubscriptionAfterEvents({ type: 'cancellation' });

    expect(subscription).toMatchObject({ accessExpiresAt: EXPIRES_AT, willRenew: false });
  });

  test.each(['expiry', 'refund', 'revocation'] as const)('ends access on %s', async (type) => {
    const subscription = await getSubscriptionAfterEvents({ type });

    expect(subscription).toMatchObject({ state: 'expired', accessExpiresAt: null });
  });

  test('restores access on refund reversal', async () => {
    const subscription = await getSubscriptionAfterEvents(
      { type: 'refund' },
      { type: 'refund_reversal' },
    );

    expect(subscription?.accessExpiresAt).toEqual(EXPIRES_AT);
  });

  test('keeps access when a refund concerns an earlier period', async () => {
    const subscription = await getSubscriptionAfterEvents(
      { type: 'renewal', expiresAt: LATER_EXPIRES_AT },
      { type: 'earlier_period_refund' },
    );

    expect(subscription?.accessExpiresAt).toEqual(LATER_EXPIRES_AT);
  });

  test('reports the new plan after a plan change', async () => {
    const purchase = await loopback.createPurchase({ productId: 'premium_monthly' });
    const { subscriptionId } = await loopback.changePlan(purchase.subscriptionId, QUARTERLY_PLAN);

    const notification = await verifyNotification(await loopback.buildNotification(subscriptionId));

    expect(notification.subscription).toMatchObject({
      productId: 'premium_quarterly',
      accessExpiresAt: LATER_EXPIRES_AT,
    });
  });

  test('reports the current state for a notification that arrives out of order', async () => {
    const { subscriptionId } = await loopback.createPurchase();
    const delayedRequest = await loopback.buildNotification(subscriptionId);
    loopback.updateSubscription(subscriptionId, { type: 'refund' });

    const notification = await verifyNotification(delayedRequest);

    expect(notification.subscription?.state).toBe('expired');
  });

  test('repeats notificationId only for a redelivery', async () => {
    const { subscriptionId } = await loopback.createPurchase();
    const request = await loopback.buildNotification(subscriptionId);

    const original = await verifyNotification(request);
    const redelivered = await verifyNotification(request);
    const distinct = await verifyNotification(await loopback.buildNotification(subscriptionId));

    expect(redelivered.notificationId).toBe(original.notificationId);
    expect(distinct.notificationId).not.toBe(original.notificationId);
  });

  test('accepts a test notification without a subscription', async () => {
    const notification = await verifyNotification(await loopback.buildTestNotification());

    expect(notification).toEqual({ notificationId: expect.any(String) });
  });

  test('rejects a forged notification', async () => {
    const { subscriptionId } = await loopback.createPurchase();
    const request = await loopback.buildForgedNotification(subscriptionId);

    await expect(verifyNotification(request)).rejects.toThrow(StoreVerificationError);
  });

  test.each([
    null,
    'text',
    {},
    { signedPayload: 1, message: 1 },
    { signedPayload: 'a.b.c', message: { messageId: '1', data: btoa('not JSON') } },
    { signedPayload: '', message: { messageId: '1', data: btoa('{}') } },
  ])('rejects the malformed notification body %j', async (body) => {
    const { headers } = await loopback.buildTestNotification();

    await expect(loopback.store.verifyNotification(body, headers)).rejects.toThrow(
      StoreVerificationError,
    );
  });

  test('accepts a notification redelivered after an API outage', async () => {
    const { subscriptionId } = await loopback.createPurchase();
    const request = await loopback.buildNotification(subscriptionId);
    loopback.setFault('server_error', /subscriptions/);
    await expect(verifyNotification(request)).rejects.toThrow(StoreUnavailableError);
    loopback.setFault(null);

    const notification = await verifyNotification(request);

    expect(notification.subscription?.state).toBe('active');
  });

  test.each(['server_error', 'connection_reset', 'malformed_response'] as const)(
    'omits purchaseToken and subscriptionId from the error for %s',
    async (fault) => {
      const { subscriptionId, purchaseToken } = await loopback.createPurchase();
      loopback.setFault(fault, /subscriptions/);

      const error = await loopback.store.verifyPurchase(purchaseToken).catch((reason) => reason);

      const serializedError = inspect(error, { depth: null });
      expect(serializedError).not.toContain(purchaseToken);
      expect(serializedError).not.toContain(subscriptionId);
    },
  );
});
