import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {
  grantsAccess,
  StoreUnavailableError,
  type StoreSubscription,
  type SubscriptionState,
} from '../subscription-store.ts';

interface DecodedStatus {
  status: number;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload;
}

const STATES_BY_STATUS: Record<number, SubscriptionState> = {
  [Status.ACTIVE]: 'active',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'billing_retry',
  [Status.BILLING_GRACE_PERIOD]: 'grace_period',
  [Status.REVOKED]: 'expired',
};

export function mapAppStoreSubscription(
  { status, transaction, renewalInfo }: DecodedStatus,
  observedAt: Date,
): StoreSubscription {
  const state = STATES_BY_STATUS[status];
  if (!state) {
    throw new StoreUnavailableError(`App Store returned unknown subscription status ${status}`);
  }
  const { originalTransactionId, productId } = transaction;
  const expiryTimestamp =
    state === 'grace_period' ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate;
  if (!originalTransactionId || !productId || !expiryTimestamp) {
    throw new StoreUnavailableError(
      'App Store status lacks originalTransactionId, productId or an expiry date',
    );
  }
  const hasAccess = grantsAccess(state);
  return {
    subscriptionId: originalTransactionId,
    // Swift formats a UUID in upper case, PostgreSQL in lower case.
    userId: transaction.appAccountToken?.toLowerCase() || undefined,
    productId,
    state,
    accessExpiresAt: hasAccess ? new Date(expiryTimestamp) : null,
    willRenew: state !== 'expired' && renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
    needsAcknowledgement: false,
    observedAt,
  };
}
