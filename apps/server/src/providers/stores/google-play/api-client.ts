import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { gaxios, JWT } from 'google-auth-library';
import { StoreUnavailableError } from '../subscription-store.ts';
import type { GooglePlayOptions } from './options.ts';

export type SubscriptionPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

interface GooglePlayApiClient {
  /** Returns undefined for a token that is unknown, another app's, or expired for over 60 days. */
  findPurchase(purchaseToken: string): Promise<SubscriptionPurchase | undefined>;
  acknowledgePurchase(purchaseToken: string, productId: string): Promise<void>;
}

const INVALID_TOKEN_STATUSES = new Set([400, 404, 410]);

export function createGooglePlayApiClient(options: GooglePlayOptions): GooglePlayApiClient {
  const { packageName } = options;
  // `GoogleAuth` would fall back to application default credentials and the metadata server.
  const auth = new JWT({
    email: options.clientEmail,
    key: options.privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: {
      fetchImplementation: options.fetch,
      timeout: options.timeoutMs,
      // The phone and Pub/Sub retry. The library's own retries would multiply `timeoutMs`.
      retryConfig: { retry: 0 },
    },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth });

  return {
    async findPurchase(token) {
      // Inside the `try`, the OAuth endpoint's 400 would be mistaken for an invalid purchase token.
      await auth.getAccessToken().catch((error: unknown) => {
        throw createUnavailableError('access token', error);
      });
      try {
        const response = await purchases.subscriptionsv2.get({ packageName, token });
        return response.data;
      } catch (error) {
        const status = findHttpStatus(error);
        if (status && INVALID_TOKEN_STATUSES.has(status)) {
          return undefined;
        }
        throw createUnavailableError('subscriptionsv2.get', error);
      }
    },

    async acknowledgePurchase(token, productId) {
      try {
        await purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId: productId,
          token,
        });
      } catch (error) {
        throw createUnavailableError('subscriptions.acknowledge', error);
      }
    },
  };
}

function findHttpStatus(error: unknown): number | undefined {
  return error instanceof gaxios.GaxiosError ? error.status : undefined;
}

// `error` is not attached as the cause: its request URL contains the purchase token.
function createUnavailableError(requestName: string, error: unknown): StoreUnavailableError {
  const status = findHttpStatus(error);
  const reason = status ? `HTTP ${status}` : String(error);
  return new StoreUnavailableError(`Google Play ${requestName} request failed: ${reason}`);
}
