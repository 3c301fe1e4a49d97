import {
  Environment,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import {
  StoreUnavailableError,
  StoreVerificationError,
  type StoreSubscription,
  type SubscriptionStore,
} from '../subscription-store.ts';
import { AppStoreApiClient } from './api-client.ts';
import type { AppStoreOptions, SignedEnvironment } from './options.ts';
import { mapAppStoreSubscription } from './subscription-mapping.ts';
import { AppStoreVerifier } from './verifier.ts';

interface AppStoreEnvironment {
  name: SignedEnvironment;
  verifier: AppStoreVerifier;
  apiClient: AppStoreApiClient;
}

const ENVIRONMENT_NAMES: SignedEnvironment[] = [Environment.PRODUCTION, Environment.SANDBOX];

const notificationBodySchema = z.object({ signedPayload: z.string() });

export function createAppStore(options: AppStoreOptions): SubscriptionStore {
  const environments = ENVIRONMENT_NAMES.map((name) => ({
    name,
    verifier: new AppStoreVerifier(options, name),
    apiClient: new AppStoreApiClient(options, name),
  }));

  return {
    // On iOS, expo-iap's `purchaseToken` is the JWS of the StoreKit transaction.
    async verifyPurchase(purchaseToken) {
      const subscription = await findSubscription(environments, purchaseToken);
      if (!subscription) {
        throw new StoreVerificationError('purchaseToken is not an auto-renewable subscription');
      }
      return subscription;
    },

    // The phone finishes the transaction, and the App Store does not refund an unfinished one.
    async acknowledgePurchase() {},

    async verifyNotification(body) {
      const parsedBody = notificationBodySchema.safeParse(body);
      if (!parsedBody.success) {
        throw new StoreVerificationError('App Store notification body lacks signedPayload');
      }
      const { payload } = await verifySignedData(environments, (verifier) =>
        verifier.verifyAndDecodeNotification(parsedBody.data.signedPayload),
      );
      const notificationId = payload.notificationUUID;
      if (!notificationId) {
        throw new StoreVerificationError('App Store notification lacks notificationUUID');
      }
      const signedTransaction = payload.data?.signedTransactionInfo;
      if (!signedTransaction) {
        return { notificationId };
      }
      const subscription = await findSubscription(environments, signedTransaction);
      return { notificationId, subscription };
    },
  };
}

/** Returns undefined if `signedTransaction` is for another product type than a subscription. */
async function findSubscription(
  environments: AppStoreEnvironment[],
  signedTransaction: string,
): Promise<StoreSubscription | undefined> {
  const { payload, environment } = await verifySignedData(environments, (verifier) =>
    verifier.verifyAndDecodeTransaction(signedTransaction),
  );
  if (payload.type !== Type.AUTO_RENEWABLE_SUBSCRIPTION || !payload.originalTransactionId) {
    return undefined;
  }
  return fetchSubscription(environment, payload.originalTransactionId);
}

async function fetchSubscription(
  { apiClient, verifier }: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<StoreSubscription> {
  const observedAt = new Date();
  const item = await apiClient.findLastTransaction(originalTransactionId);
  if (!item?.status || !item.signedTransactionInfo || !item.signedRenewalInfo) {
    throw new StoreUnavailableError('App Store status response lacks the requested subscription');
  }
  const [transaction, renewalInfo] = await Promise.all([
    verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
    verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
  ]).catch((cause: unknown) => {
    throw new StoreUnavailableError('App Store status response failed verification', { cause });
  });
  return mapAppStoreSubscription({ status: item.status, transaction, renewalInfo }, observedAt);
}

/**
 * Returns the payload with the environment whose verifier accepts it. Querying the production API
 * first cannot identify the environment: it answers 401 until the app's first release.
 */
async function verifySignedData<Payload>(
  environments: AppStoreEnvironment[],
  decodePayload: (verifier: AppStoreVerifier) => Promise<Payload>,
): Promise<{ payload: Payload; environment: AppStoreEnvironment }> {
  const failures: string[] = [];
  for (const environment of environments) {
    try {
      return { payload: await decodePayload(environment.verifier), environment };
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new StoreUnavailableError('App Store OCSP request failed', { cause: error });
      }
      failures.push(`${VerificationStatus[error.status]} in ${environment.name}`);
    }
  }
  throw new StoreVerificationError(`App Store JWS failed verification: ${failures.join(', ')}`);
}
