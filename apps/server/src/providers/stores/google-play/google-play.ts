import {
  StoreVerificationError,
  type StoreSubscription,
  type SubscriptionStore,
} from '../subscription-store.ts';
import { createGooglePlayApiClient } from './api-client.ts';
import type { GooglePlayOptions } from './options.ts';
import { parsePubSubMessage } from './pubsub-message.ts';
import { createPushAuthenticator } from './push-authenticator.ts';
import { mapGooglePlaySubscription } from './subscription-mapping.ts';

// Printable ASCII. The token is a URL path segment, so the minimum length excludes `.` and `..`.
const PURCHASE_TOKEN_PATTERN = /^[!-~]{3,4096}$/;

export function createGooglePlay(options: GooglePlayOptions): SubscriptionStore {
  const apiClient = createGooglePlayApiClient(options);
  const authenticatePush = createPushAuthenticator(options);

  async function findSubscription(purchaseToken: string): Promise<StoreSubscription | undefined> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new StoreVerificationError('purchaseToken is not 3 to 4096 printable ASCII characters');
    }
    const observedAt = new Date();
    const purchase = await apiClient.findPurchase(purchaseToken);
    if (purchase === undefined) {
      return undefined;
    }
    return mapGooglePlaySubscription(purchaseToken, purchase, observedAt);
  }

  return {
    async verifyPurchase(purchaseToken) {
      const subscription = await findSubscription(purchaseToken);
      if (!subscription) {
        throw new StoreVerificationError(
          `Google Play rejected purchaseToken for packageName ${options.packageName}`,
        );
      }
      return subscription;
    },

    async acknowledgePurchase(subscriptionId) {
      // The phone or an earlier attempt may have acknowledged since the caller read the state.
      const subscription = await findSubscription(subscriptionId);
      if (subscription?.needsAcknowledgement) {
        await apiClient.acknowledgePurchase(subscriptionId, subscription.productId);
      }
    },

    async verifyNotification(body, headers) {
      await authenticatePush(headers.authorization);
      const { messageId, packageName, purchaseToken } = parsePubSubMessage(body);
      if (packageName !== options.packageName) {
        throw new StoreVerificationError(
          `Notification packageName ${packageName} differs from ${options.packageName}`,
        );
      }
      if (purchaseToken === undefined) {
        return { notificationId: messageId };
      }
      return { notificationId: messageId, subscription: await findSubscription(purchaseToken) };
    },
  };
}
