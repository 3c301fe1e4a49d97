import { addDuration, DAY_MS } from '@overlap/domain';
import type { Clock } from '../src/clock.ts';
import type { Providers } from '../src/dependencies.ts';
import {
  StoreVerificationError,
  type SubscriptionStore,
} from '../src/providers/stores/subscription-store.ts';
import { DEVELOPMENT_SETTINGS } from './settings.ts';

/** `fake:<userId>:<productId>:<nonce>`, as issued by the phone's fake payment provider. */
const PURCHASE_TOKEN_PATTERN = /^fake:([\w-]{1,64}):([\w.]{1,64}):[\w-]{1,64}$/;

/** A subscription starts at its first verification and lasts one period. */
function createFakeStore(clock: Clock): SubscriptionStore {
  const startTimesByToken = new Map<string, Date>();

  return {
    async verifyPurchase(purchaseToken) {
      const [, userId, productId] = PURCHASE_TOKEN_PATTERN.exec(purchaseToken) ?? [];
      if (!productId) {
        throw new StoreVerificationError('purchaseToken is not from the fake payment provider');
      }
      const startTime = startTimesByToken.get(purchaseToken) ?? clock.getCurrentTime();
      startTimesByToken.set(purchaseToken, startTime);
      const dayCount = productId === DEVELOPMENT_SETTINGS.productIds.quarterly ? 90 : 30;
      return {
        subscriptionId: purchaseToken,
        userId,
        productId,
        state: 'active',
        accessExpiresAt: addDuration(startTime, dayCount * DAY_MS),
        willRenew: true,
        needsAcknowledgement: false,
        observedAt: clock.getCurrentTime(),
      };
    },

    async acknowledgePurchase() {},

    async verifyNotification() {
      throw new StoreVerificationError('the fake store sends no notifications');
    },
  };
}

export function createFakeStores(clock: Clock): Providers['stores'] {
  return { ios: createFakeStore(clock), android: createFakeStore(clock) };
}
