import { createMember } from '../../../test/factories.ts';
import { getBillingStatus, isPremium, setUpBillingServer } from '../../../test/features/billing.ts';
import type { SubscriptionEvent } from '../../../test/stores/loopback-store.ts';
import {
  EXPIRES_AT,
  LATER_EXPIRES_AT,
  QUARTERLY_PLAN,
} from '../../../test/stores/subscription-records.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { runSystemTransaction } from '../../database/transaction.ts';
import { saveSubscription } from './subscription-service.ts';

const { server, appStore, googlePlay } = await setUpBillingServer();
const stores = [appStore, googlePlay];

const EXPIRED_SUBSCRIPTION = { state: 'expired', expiresAt: null, willRenew: false };
const EVENT_CASES: { event: SubscriptionEvent; isPremium: boolean; subscription: object }[] = [
  {
    event: { type: 'renewal', expiresAt: LATER_EXPIRES_AT },
    isPremium: true,
    subscription: { state: 'active', expiresAt: LATER_EXPIRES_AT.toISOString(), willRenew: true },
  },
  {
    event: { type: 'grace_period', gracePeriodExpiresAt: LATER_EXPIRES_AT },
    isPremium: true,
    subscription: { state: 'grace_period', expiresAt: LATER_EXPIRES_AT.toISOString() },
  },
  {
    event: { type: 'cancellation' },
    isPremium: true,
    subscription: { state: 'active', expiresAt: EXPIRES_AT.toISOString(), willRenew: false },
  },
  { event: { type: 'billing_retry' }, isPremium: false, subscription: { state: 'billing_retry' } },
  { event: { type: 'expiry' }, isPremium: false, subscription: EXPIRED_SUBSCRIPTION },
  { event: { type: 'refund' }, isPremium: false, subscription: EXPIRED_SUBSCRIPTION },
  { event: { type: 'revocation' }, isPremium: false, subscription: EXPIRED_SUBSCRIPTION },
];

test.each(stores.flatMap((store) => EVENT_CASES.map((eventCase) => ({ store, ...eventCase }))))(
  '$store.name: $event.type updates the status',
  async ({ store, event, ...expectedStatus }) => {
    const { member, subscriptionId } = await store.createSubscriber();
    store.updateSubscription(subscriptionId, event);

    await store.sendNotification(subscriptionId);

    expect(await getBillingStatus(member)).toMatchObject(expectedStatus);
  },
);

test.each(stores)('$name: a refund reversal restores premium', async (store) => {
  const { member, subscriptionId } = await store.createSubscriber();
  store.updateSubscription(subscriptionId, { type: 'refund' });
  await store.sendNotification(subscriptionId);
  store.updateSubscription(subscriptionId, { type: 'refund_reversal' });

  await store.sendNotification(subscriptionId);

  expect(await isPremium(member)).toBe(true);
});

test.each(stores)(
  '$name: a plan change outlasts a late notification of the old plan',
  async (store) => {
    const { member, subscriptionId } = await store.createSubscriber();
    const lateNotification = await store.buildNotification(subscriptionId);
    const newPurchase = await store.changePlan(subscriptionId, QUARTERLY_PLAN);

    await store.sendNotification(newPurchase.subscriptionId);
    await store.deliverNotification(lateNotification);

    expect(await getBillingStatus(member)).toMatchObject({
      isPremium: true,
      subscription: { plan: 'quarterly', expiresAt: LATER_EXPIRES_AT.toISOString() },
    });
  },
);

test.each(stores)(
  '$name: a notification grants a purchase that was never submitted',
  async (store) => {
    const member = await createMember(server);
    const { subscriptionId } = await store.createPurchase({ userId: member.id });

    await store.sendNotification(subscriptionId);

    expect(await isPremium(member)).toBe(true);
  },
);

test.each(stores)('$name: duplicate notifications extend the subscription once', async (store) => {
  const { member, subscriptionId } = await store.createSubscriber();
  store.updateSubscription(subscriptionId, { type: 'renewal', expiresAt: LATER_EXPIRES_AT });
  const notification = await store.buildNotification(subscriptionId);

  const responses = await Promise.all([notification, notification].map(store.deliverNotification));

  expect(responses.map((response) => response.statusCode)).toEqual([204, 204]);
  expect((await getBillingStatus(member)).subscription?.expiresAt).toBe(
    LATER_EXPIRES_AT.toISOString(),
  );
});

test.each(stores)(
  '$name: a renewal delivered after a later refund grants nothing',
  async (store) => {
    const { member, subscriptionId } = await store.createSubscriber();
    store.updateSubscription(subscriptionId, { type: 'renewal', expiresAt: LATER_EXPIRES_AT });
    const renewalNotification = await store.buildNotification(subscriptionId);
    store.updateSubscription(subscriptionId, { type: 'refund' });
    await store.sendNotification(subscriptionId);

    await store.deliverNotification(renewalNotification);

    expect(await isPremium(member)).toBe(false);
  },
);

test.each(stores)('$name: a state observed before the stored one is discarded', async (store) => {
  const { member, subscriptionId, purchaseToken } = await store.createSubscriber();
  const activeState = await store.store.verifyPurchase(purchaseToken);
  store.updateSubscription(subscriptionId, { type: 'refund' });
  await store.sendNotification(subscriptionId);

  await runSystemTransaction(server.dependencies, (context) =>
    saveSubscription(context, {
      ...activeState,
      storePlatform: store.storePlatform,
      plan: 'monthly',
    }),
  );

  expect(await isPremium(member)).toBe(false);
});

test.each(stores)('$name: a bad signature changes nothing', async (store) => {
  const { member, subscriptionId } = await store.createSubscriber();
  const expectedStatus = await getBillingStatus(member);
  store.updateSubscription(subscriptionId, { type: 'refund' });

  const response = await store.deliverNotification(
    await store.buildForgedNotification(subscriptionId),
  );

  expect(response.statusCode).toBe(400);
  expect(await getBillingStatus(member)).toEqual(expectedStatus);
});

test.each(stores)('$name: an outage answers 503, so that the store redelivers', async (store) => {
  const { subscriptionId } = await store.createSubscriber();
  store.setFault('server_error', /subscriptions/);

  const response = await store.sendNotification(subscriptionId);

  expect(response.statusCode).toBe(503);
});

test.each(stores)('$name: a test notification is accepted', async (store) => {
  const response = await store.deliverNotification(await store.buildTestNotification());

  expect(response.statusCode).toBe(204);
});

test.each(stores)('$name: a notification without an owner is accepted', async (store) => {
  const { subscriptionId } = await store.createPurchase({ userId: undefined });

  expect((await store.sendNotification(subscriptionId)).statusCode).toBe(204);
});

test.each(stores)('$name: a notification for an unknown product is ignored', async (store) => {
  const member = await createMember(server);
  const purchase = await store.createPurchase({ userId: member.id, productId: 'other_product' });

  const response = await store.sendNotification(purchase.subscriptionId);

  expect(response.statusCode).toBe(204);
  expect(await isPremium(member)).toBe(false);
});

test("a notification signals the member's sockets", async () => {
  const member = await createMember(server);
  const { subscriptionId } = await appStore.createPurchase({ userId: member.id });
  const { waitForMessage } = await connectSocket(server.url, member.token);

  await appStore.sendNotification(subscriptionId);

  expect(await waitForMessage('account_changed')).toEqual({ type: 'account_changed' });
});
