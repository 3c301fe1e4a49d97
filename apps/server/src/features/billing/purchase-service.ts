import type { IncomingHttpHeaders } from 'node:http';
import { SUBSCRIPTION_PLANS, type DevicePlatform, type SubscriptionPlan } from '@overlap/domain';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { Dependencies, Settings } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import {
  StoreUnavailableError,
  StoreVerificationError,
  type SubscriptionStore,
} from '../../providers/stores/subscription-store.ts';
import type { PurchaseInput } from './schemas.ts';
import { saveSubscription } from './subscription-service.ts';

function getConfiguredStore(
  { providers }: Dependencies,
  storePlatform: DevicePlatform,
): SubscriptionStore {
  const store = providers.stores[storePlatform];
  if (!store) {
    throw new ApiError(404, 'store_not_configured', `storePlatform ${storePlatform} has no store`);
  }
  return store;
}

function throwAsApiError(error: unknown): never {
  if (error instanceof StoreVerificationError) {
    throw new ApiError(400, 'store_verification_failed', error.message);
  }
  if (error instanceof StoreUnavailableError) {
    throw new ApiError(503, 'store_unavailable', error.message);
  }
  throw error;
}

function findPlan({ productIds }: Settings, productId: string): SubscriptionPlan | undefined {
  return SUBSCRIPTION_PLANS.find((plan) => productIds[plan] === productId);
}

export async function submitPurchase(
  dependencies: Dependencies,
  userId: string,
  { storePlatform, purchaseToken }: PurchaseInput,
): Promise<void> {
  const store = getConfiguredStore(dependencies, storePlatform);
  const subscription = await store.verifyPurchase(purchaseToken).catch(throwAsApiError);
  const plan = findPlan(dependencies.settings, subscription.productId);
  if (!plan) {
    throw new ApiError(400, 'unknown_product', `productId ${subscription.productId} has no plan`);
  }
  const ownerId = await runSystemTransaction(dependencies, (context) =>
    saveSubscription(context, { ...subscription, storePlatform, plan }, userId),
  );
  if (ownerId !== userId) {
    throw new ApiError(409, 'purchase_in_use', 'the purchase belongs to another account');
  }
}

/**
 * A redelivered notification needs no deduplication: the adapter reads the subscription's current
 * state, and saving that twice has the same result.
 */
export async function processStoreNotification(
  dependencies: Dependencies,
  storePlatform: DevicePlatform,
  { body, headers }: { body: unknown; headers: IncomingHttpHeaders },
): Promise<void> {
  const store = getConfiguredStore(dependencies, storePlatform);
  const { notificationId, subscription } = await store
    .verifyNotification(body, headers)
    .catch(throwAsApiError);
  if (!subscription) {
    return;
  }
  const { productId } = subscription;
  const plan = findPlan(dependencies.settings, productId);
  if (!plan) {
    // An error response would make the store redeliver the notification for days.
    dependencies.logger.warn({ storePlatform, notificationId, productId }, 'productId has no plan');
    return;
  }
  await runSystemTransaction(dependencies, (context) =>
    saveSubscription(context, { ...subscription, storePlatform, plan }),
  );
}
