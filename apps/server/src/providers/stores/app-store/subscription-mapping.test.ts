import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { StoreUnavailableError } from '../subscription-store.ts';
import { mapAppStoreSubscription } from './subscription-mapping.ts';

function mapStatus(status: number, renewalInfo = {}) {
  const transaction = {
    originalTransactionId: '1',
    productId: 'premium_quarterly',
    expiresDate: 1,
  };
  return mapAppStoreSubscription({ status, transaction, renewalInfo }, new Date());
}

test('keeps the current productId until a deferred plan change starts', () => {
  const subscription = mapStatus(Status.ACTIVE, { autoRenewProductId: 'premium_monthly' });

  expect(subscription.productId).toBe('premium_quarterly');
});

test('reports no renewal for a revoked subscription whose autoRenewStatus is on', () => {
  const subscription = mapStatus(Status.REVOKED, { autoRenewStatus: AutoRenewStatus.ON });

  expect(subscription.willRenew).toBe(false);
});

test('throws for an unknown status instead of ending access', () => {
  expect(() => mapStatus(6)).toThrow(StoreUnavailableError);
});

test('throws for a grace period without gracePeriodExpiresDate', () => {
  expect(() => mapStatus(Status.BILLING_GRACE_PERIOD)).toThrow(StoreUnavailableError);
});
