import { setTimeout as delay } from 'node:timers/promises';
import {
  startLoopbackGooglePlay,
  type LoopbackGooglePlay,
} from '../../../../test/stores/loopback-google-play.ts';
import { FAULTS } from '../../../../test/stores/loopback-store.ts';
import { QUARTERLY_PLAN } from '../../../../test/stores/subscription-records.ts';
import { StoreUnavailableError, StoreVerificationError } from '../subscription-store.ts';
import { createGooglePlay } from './google-play.ts';
import type { GooglePlayOptions } from './options.ts';

let loopback: LoopbackGooglePlay;

beforeAll(async () => {
  loopback = await startLoopbackGooglePlay();
});
afterEach(() => loopback.setFault(null));
afterAll(() => loopback.close());

function createStore(overrides: Partial<GooglePlayOptions>) {
  return createGooglePlay({ ...loopback.options, ...overrides });
}

test('reports that a new purchase needs acknowledgement', async () => {
  const { purchaseToken } = await loopback.createPurchase();

  const subscription = await loopback.store.verifyPurchase(purchaseToken);

  expect(subscription.needsAcknowledgement).toBe(true);
});

test('sends one acknowledgement for repeated calls', async () => {
  const { subscriptionId } = await loopback.createPurchase();

  await loopback.store.acknowledgePurchase(subscriptionId);
  await loopback.store.acknowledgePurchase(subscriptionId);

  expect(loopback.getAcknowledgementCount(subscriptionId)).toBe(1);
});

test('does not acknowledge a pending purchase', async () => {
  const { subscriptionId } = await loopback.createPurchase();
  loopback.setResponseOverrides(subscriptionId, {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });

  await loopback.store.acknowledgePurchase(subscriptionId);

  expect(loopback.getAcknowledgementCount(subscriptionId)).toBe(0);
});

test.each(['timeout', 'server_error'] as const)(
  'reports %s of the acknowledgement as retryable',
  async (fault) => {
    const { subscriptionId } = await loopback.createPurchase();
    loopback.setFault(fault, /:acknowledge/);

    const result = createStore({ timeoutMs: 2000 }).acknowledgePurchase(subscriptionId);

    await expect(result).rejects.toThrow(StoreUnavailableError);
  },
);

test('reports linkedPurchaseToken as replacedSubscriptionId', async () => {
  const { subscriptionId } = await loopback.createPurchase();
  const { purchaseToken } = await loopback.changePlan(subscriptionId, QUARTERLY_PLAN);

  const subscription = await loopback.store.verifyPurchase(purchaseToken);

  expect(subscription.replacedSubscriptionId).toBe(subscriptionId);
});

test('gives a delayed response an earlier observedAt than a later request', async () => {
  const { purchaseToken } = await loopback.createPurchase();
  const responseRelease = Promise.withResolvers<void>();
  const delayedStore = createStore({
    fetch: (input, init) =>
      loopback.options.fetch(input, init).finally(() => responseRelease.promise),
  });
  const delayedResult = delayedStore.verifyPurchase(purchaseToken);
  await delay(5);

  const laterSubscription = await loopback.store.verifyPurchase(purchaseToken);
  responseRelease.resolve();

  const { observedAt } = await delayedResult;
  expect(observedAt.getTime()).toBeLessThan(laterSubscription.observedAt.getTime());
});

test('rejects the purchaseToken of another packageName', async () => {
  const { purchaseToken } = await loopback.createPurchase();

  const result = createStore({ packageName: 'com.example.other' }).verifyPurchase(purchaseToken);

  await expect(result).rejects.toThrow(StoreVerificationError);
});

test.each([
  ['a query', (token: string) => `${token}?a=1`],
  ['a fragment', (token: string) => `${token}#a`],
  ['a relative path', (token: string) => `a/../${token}`],
  ['percent-encoding', (token: string) => token.replace('.', '%2E')],
])('rejects an alias of a valid purchaseToken made with %s', async (_description, buildAlias) => {
  const { purchaseToken } = await loopback.createPurchase();

  const result = loopback.store.verifyPurchase(buildAlias(purchaseToken));

  await expect(result).rejects.toThrow(StoreVerificationError);
});

test('rejects a purchaseToken for which the API answers 410', async () => {
  const { subscriptionId, purchaseToken } = await loopback.createPurchase();
  loopback.expirePurchaseToken(subscriptionId);

  await expect(loopback.store.verifyPurchase(purchaseToken)).rejects.toThrow(
    StoreVerificationError,
  );
});

test('accepts a notification without a subscription when the API answers 410', async () => {
  const { subscriptionId } = await loopback.createPurchase();
  const { body, headers } = await loopback.buildNotification(subscriptionId);
  loopback.expirePurchaseToken(subscriptionId);

  const notification = await loopback.store.verifyNotification(body, headers);

  expect(notification.subscription).toBeUndefined();
});

test('reports no subscription for a voided one-time product', async () => {
  const { purchaseToken } = await loopback.createPurchase();
  const { body, headers } = await loopback.buildPushRequest({
    voidedPurchaseNotification: { purchaseToken, productType: 2 },
  });

  const notification = await loopback.store.verifyNotification(body, headers);

  expect(notification.subscription).toBeUndefined();
});

test('rejects the notification of another packageName', async () => {
  const { body, headers } = await loopback.buildPushRequest({ packageName: 'com.example.other' });

  await expect(loopback.store.verifyNotification(body, headers)).rejects.toThrow(
    StoreVerificationError,
  );
});

test('reports invalid service account credentials as retryable', async () => {
  const { purchaseToken } = await loopback.createPurchase();

  const result = createStore({ clientEmail: 'other@example.com' }).verifyPurchase(purchaseToken);

  await expect(result).rejects.toThrow(StoreUnavailableError);
  await expect(result).rejects.toThrow('access token request failed: HTTP 400');
});

test.each(
  FAULTS.flatMap((fault) => [
    { fault, urlPattern: /oauth2/ },
    { fault, urlPattern: /subscriptionsv2/ },
  ]),
)('reports $fault at $urlPattern as retryable', async ({ fault, urlPattern }) => {
  const { purchaseToken } = await loopback.createPurchase();
  const store = createStore({ timeoutMs: 2000 });
  loopback.setFault(fault, urlPattern);

  await expect(store.verifyPurchase(purchaseToken)).rejects.toThrow(StoreUnavailableError);
});
