import { MINUTE_MS } from '@overlap/domain';
import * as Iap from 'expo-iap';
import { createEmitter } from '../../../test/harness/emitter.ts';
import { createStorePaymentProvider } from './store-payment-provider.ts';

jest.mock('expo-iap');

const PLAN = { productId: 'premium_monthly', userId: 'user-id' };
const ANDROID_PRODUCT = {
  id: PLAN.productId,
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      displayPrice: 'Free',
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      displayPrice: '14,99 €',
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ],
};
const PURCHASE = { productId: PLAN.productId, purchaseToken: 'token', purchaseState: 'purchased' };

function setUpStore() {
  const iap = jest.mocked(Iap);
  const [purchases, errors] = [createEmitter(), createEmitter()];
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
  iap.requestPurchase.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockImplementation((listener) => ({
    remove: purchases.subscribe(listener),
  }));
  iap.purchaseErrorListener.mockImplementation((listener) => ({
    remove: errors.subscribe(listener),
  }));
  return { iap, purchases, errors, provider: createStorePaymentProvider() };
}

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

test("lists the price of Google Play's base plan, not that of a trial", async () => {
  const { provider } = setUpStore();

  expect(await provider.listProducts([PLAN.productId])).toMatchObject([
    { displayPrice: '14,99 €' },
  ]);
});

test('binds a purchase to the member in both stores', async () => {
  const { iap, purchases, provider } = setUpStore();
  iap.requestPurchase.mockImplementation(async () => purchases.emit(PURCHASE));

  await provider.startSubscription(PLAN);

  expect(iap.requestPurchase.mock.lastCall?.[0].request).toMatchObject({
    apple: { appAccountToken: PLAN.userId },
    google: { obfuscatedAccountId: PLAN.userId, subscriptionOffers: [{ offerToken: 'base' }] },
  });
});

test('returns a purchase without finishing its transaction', async () => {
  const { iap, purchases, provider } = setUpStore();
  iap.requestPurchase.mockImplementation(async () => purchases.emit(PURCHASE));

  const result = await provider.startSubscription(PLAN);

  expect(result).toMatchObject({ outcome: 'purchased', purchase: { purchaseToken: 'token' } });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
  [Iap.ErrorCode.NetworkError, 'timed_out'],
  [Iap.ErrorCode.BillingUnavailable, 'declined'],
])('maps the error %s to the outcome %s', async (code, outcome) => {
  const { iap, errors, provider } = setUpStore();
  iap.requestPurchase.mockImplementation(async () => errors.emit({ code }));

  expect(await provider.startSubscription(PLAN)).toEqual({ outcome });
});

test('times out if the store never answers', async () => {
  jest.useFakeTimers();
  const result = setUpStore().provider.startSubscription(PLAN);

  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

  expect(await result).toEqual({ outcome: 'timed_out' });
});

test.each([
  [{}, 1],
  [{ purchaseState: 'pending' }, 0],
  [{ isAcknowledgedAndroid: true }, 0],
])(
  'finishing a purchase with %j calls the store %d times',
  async (overrides, expectedCallCount) => {
    const { iap, provider } = setUpStore();
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);
    const { purchases } = await provider.getStatus();

    await purchases[0]?.finishTransaction();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('reports a failed store sign-in as false', async () => {
  const { iap, provider } = setUpStore();
  iap.restorePurchases.mockRejectedValue(new Error('sync failed'));

  expect(await provider.restorePurchases()).toBe(false);
});

test('connects again after a failed connection', async () => {
  const { iap, provider } = setUpStore();
  iap.initConnection.mockRejectedValueOnce(new Error('connection failed'));
  await expect(provider.listProducts([PLAN.productId])).rejects.toThrow('connection failed');

  await provider.listProducts([PLAN.productId]);

  expect(iap.initConnection).toHaveBeenCalledTimes(2);
});
