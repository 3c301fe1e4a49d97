import { addDuration, DAY_MS } from '@overlap/domain';
import { createMember, queryAsMember } from '../../../test/factories.ts';
import { getBillingStatus, isPremium, setUpBillingServer } from '../../../test/features/billing.ts';
import { EXPIRES_AT } from '../../../test/stores/subscription-records.ts';
import { startTestServer } from '../../../test/test-server.ts';

const { server, appStore, googlePlay, logLines } = await setUpBillingServer();
const stores = [appStore, googlePlay];

test('a member who never subscribed has no subscription', async () => {
  const member = await createMember(server);

  expect(await getBillingStatus(member)).toEqual({
    isPremium: false,
    subscription: null,
    boost: { remainingMs: 0, nextAvailableAt: null },
  });
});

test.each(stores)('$name: a verified purchase grants premium', async (store) => {
  const member = await createMember(server);
  const purchase = await store.createPurchase({
    userId: member.id,
    productId: 'premium_quarterly',
    expiresAt: EXPIRES_AT,
  });

  const response = await store.submitPurchase(member, purchase);

  expect(response.json()).toMatchObject({
    isPremium: true,
    subscription: {
      plan: 'quarterly',
      storePlatform: store.storePlatform,
      state: 'active',
      expiresAt: EXPIRES_AT.toISOString(),
      willRenew: true,
    },
  });
});

test.each(stores)('$name: a repeated submission returns the same status', async (store) => {
  const { member, purchaseToken } = await store.createSubscriber();
  const expectedStatus = await getBillingStatus(member);

  const response = await store.submitPurchase(member, { purchaseToken });

  expect(response.json()).toEqual(expectedStatus);
});

test.each(stores)('$name: an invalid token grants nothing', async (store) => {
  const member = await createMember(server);

  const response = await store.submitPurchase(member, { purchaseToken: 'a.b.c\0' });

  expect(response.json().code).toBe('store_verification_failed');
  expect(await isPremium(member)).toBe(false);
});

test.each(stores)('$name: an unknown product grants nothing', async (store) => {
  const member = await createMember(server);
  const purchase = await store.createPurchase({ userId: member.id, productId: 'other_product' });

  const response = await store.submitPurchase(member, purchase);

  expect(response.json().code).toBe('unknown_product');
  expect(await isPremium(member)).toBe(false);
});

test.each(stores)('$name: a store outage answers 503 and grants nothing', async (store) => {
  const member = await createMember(server);
  const purchase = await store.createPurchase({ userId: member.id });
  store.setFault('server_error', /subscriptions/);

  const response = await store.submitPurchase(member, purchase);

  expect(response.statusCode).toBe(503);
  expect(await isPremium(member)).toBe(false);
});

test.each(stores)(
  '$name: the log of a failed verification omits the subscriptionId',
  async (store) => {
    const { member, purchaseToken, subscriptionId } = await store.createSubscriber();
    store.setFault('connection_reset', /subscriptions/);

    await store.submitPurchase(member, { purchaseToken });

    expect(logLines.join('')).toContain('store_unavailable');
    expect(logLines.join('')).not.toContain(subscriptionId);
  },
);

test('premium ends at the expiry time without a notification', async () => {
  const member = await createMember(server);
  const expiresAt = addDuration(server.clock.getCurrentTime(), DAY_MS);
  await appStore.submitPurchase(
    member,
    await appStore.createPurchase({ userId: member.id, expiresAt }),
  );

  server.clock.setTime(expiresAt);

  expect(await getBillingStatus(member)).toMatchObject({
    isPremium: false,
    subscription: { state: 'expired' },
  });
});

test('an expired purchase in one store leaves an active one in the other in effect', async () => {
  const { member } = await appStore.createSubscriber();
  const expiredPurchase = await googlePlay.createPurchase({ userId: member.id });
  googlePlay.updateSubscription(expiredPurchase.subscriptionId, { type: 'expiry' });

  const response = await googlePlay.submitPurchase(member, expiredPurchase);

  expect(response.json()).toMatchObject({
    isPremium: true,
    subscription: { storePlatform: 'ios' },
  });
});

test('a pending payment is reported and grants nothing', async () => {
  const member = await createMember(server);
  const purchase = await googlePlay.createPurchase({ userId: member.id });
  googlePlay.setResponseOverrides(purchase.subscriptionId, {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });

  const response = await googlePlay.submitPurchase(member, purchase);

  expect(response.json()).toMatchObject({ isPremium: false, subscription: { state: 'pending' } });
});

test('a job acknowledges a Google Play purchase once', async () => {
  const { subscriptionId } = await googlePlay.createSubscriber();
  await googlePlay.sendNotification(subscriptionId);

  await server.runDueJobs();

  expect(googlePlay.getAcknowledgementCount(subscriptionId)).toBe(1);
});

test('a purchase for an unconfigured store is refused', async () => {
  const member = await createMember(server);
  const { databaseUrl } = server;
  const serverWithoutStores = await startTestServer({ databaseUrl, providers: { stores: {} } });

  const response = await serverWithoutStores.anonymous
    .post(
      '/v1/billing/purchases',
      { storePlatform: 'ios', purchaseToken: 'a.b.c' },
      { authorization: `Bearer ${member.token}` },
    )
    .finally(serverWithoutStores.close);

  expect(response.json().code).toBe('store_not_configured');
});

test.each([
  "update entitlements set premium_expires_at = 'infinity'",
  'select subscription_id from store_subscriptions',
])('the member role cannot run: %s', async (statement) => {
  const { member } = await googlePlay.createSubscriber();

  await expect(queryAsMember(server, member, statement)).rejects.toThrow('permission denied');
});
