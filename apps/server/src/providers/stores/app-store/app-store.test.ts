import { setTimeout as delay } from 'node:timers/promises';
import { decodeJwt, UnsecuredJWT } from 'jose';
import {
  startLoopbackAppStore,
  type LoopbackAppStore,
} from '../../../../test/stores/loopback-app-store.ts';
import { FAULTS } from '../../../../test/stores/loopback-store.ts';
import { StoreUnavailableError, StoreVerificationError } from '../subscription-store.ts';
import { createAppStore } from './app-store.ts';
import type { AppStoreOptions } from './options.ts';

let loopback: LoopbackAppStore;

beforeAll(async () => {
  loopback = await startLoopbackAppStore();
});
afterEach(() => loopback.setFault(null));
afterAll(() => loopback.close());

function createStore(overrides: Partial<AppStoreOptions>) {
  return createAppStore({ ...loopback.options, ...overrides });
}

async function buildTransaction(overrides: object) {
  const { purchaseToken } = await loopback.createPurchase();
  return { ...decodeJwt(purchaseToken), ...overrides };
}

test('verifies a Sandbox purchase without the production API', async () => {
  const { purchaseToken } = await loopback.createSandboxPurchase();
  loopback.setFault('server_error', /api\.storekit\.apple\.com/);

  const subscription = await loopback.store.verifyPurchase(purchaseToken);

  expect(subscription.state).toBe('active');
});

test('verifies a Sandbox notification, which has no appAppleId', async () => {
  const { subscriptionId } = await loopback.createSandboxPurchase();
  const { body } = await loopback.buildNotification(subscriptionId);

  const notification = await loopback.store.verifyNotification(body, {});

  expect(notification.subscription?.subscriptionId).toBe(subscriptionId);
});

test('converts appAccountToken to lower case', async () => {
  const userId = 'abcdef00-0000-4000-8000-000000000000';
  const { purchaseToken } = await loopback.createPurchase({ userId: userId.toUpperCase() });

  const subscription = await loopback.store.verifyPurchase(purchaseToken);

  expect(subscription.userId).toBe(userId);
});

test('sets observedAt before the status request', async () => {
  const { purchaseToken } = await loopback.createPurchase();
  let requestTimestamp = 0;
  const store = createStore({
    fetch: async (input, init) => {
      requestTimestamp = Date.now();
      await delay(5);
      return loopback.options.fetch(input, init);
    },
  });

  const { observedAt } = await store.verifyPurchase(purchaseToken);

  expect(observedAt.getTime()).toBeLessThanOrEqual(requestTimestamp);
});

test.each([
  { bundleId: 'com.example.other' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
  { type: 'Consumable' },
])('rejects a signed transaction with %j', async (overrides) => {
  const token = await loopback.certificateChain.signPayload(await buildTransaction(overrides));

  await expect(loopback.store.verifyPurchase(token)).rejects.toThrow(StoreVerificationError);
});

test.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
  'rejects an unsigned transaction in environment %s',
  async (environment) => {
    const token = new UnsecuredJWT(await buildTransaction({ environment })).encode();

    await expect(loopback.store.verifyPurchase(token)).rejects.toThrow(StoreVerificationError);
  },
);

test('rejects a transaction whose payload was replaced after signing', async () => {
  const [header, , signature] = (await loopback.createPurchase()).purchaseToken.split('.');
  const [, otherPayload] = (await loopback.createPurchase()).purchaseToken.split('.');
  const token = [header, otherPayload, signature].join('.');

  await expect(loopback.store.verifyPurchase(token)).rejects.toThrow(StoreVerificationError);
});

test('rejects a transaction signed with a revoked certificate', async () => {
  const revokedLoopback = await startLoopbackAppStore();
  const { purchaseToken } = await revokedLoopback.createPurchase();
  await revokedLoopback.certificateChain.revokeLeaf();

  const result = revokedLoopback.store.verifyPurchase(purchaseToken).finally(revokedLoopback.close);

  await expect(result).rejects.toThrow(StoreVerificationError);
});

test.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }])(
  'rejects the notification of another app when configured with %j',
  async (overrides) => {
    const { body } = await loopback.buildTestNotification();

    const result = createStore(overrides).verifyNotification(body, {});

    await expect(result).rejects.toThrow(StoreVerificationError);
    await expect(result).rejects.toThrow('INVALID_APP_IDENTIFIER in Production');
  },
);

test.each([{ keyId: 'OTHER' }, { issuerId: 'other' }])(
  'reports the invalid credential %j as retryable',
  async (overrides) => {
    const { purchaseToken } = await loopback.createPurchase();

    const result = createStore(overrides).verifyPurchase(purchaseToken);

    await expect(result).rejects.toThrow(StoreUnavailableError);
    await expect(result).rejects.toThrow('HTTP 401');
  },
);

test.each(
  FAULTS.flatMap((fault) => [
    { fault, requestName: 'status request', urlPattern: /inApps/ },
    { fault, requestName: 'OCSP request', urlPattern: /ocsp/ },
  ]),
)('reports $fault of the $requestName as retryable', async ({ fault, requestName, urlPattern }) => {
  const { purchaseToken } = await loopback.createPurchase();
  loopback.setFault(fault, urlPattern);

  const result = createStore({ timeoutMs: 2000 }).verifyPurchase(purchaseToken);

  await expect(result).rejects.toThrow(StoreUnavailableError);
  await expect(result).rejects.toThrow(requestName);
});
