import { randomUUID } from 'node:crypto';
import type {
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { CertificateChain } from './certificate-chain.ts';
import { PERIOD_MS, type SubscriptionRecord } from './subscription-records.ts';

export interface AppStoreRecord extends SubscriptionRecord {
  environment: 'Production' | 'Sandbox';
}

export const BUNDLE_ID = 'com.example.overlap';
export const APP_APPLE_ID = 1234567890;

const STATUS_CODES = { active: 1, expired: 2, billing_retry: 3, grace_period: 4, revoked: 5 };

const NOTIFICATION_TYPES = {
  purchase: { notificationType: 'SUBSCRIBED', subtype: 'INITIAL_BUY' },
  renewal: { notificationType: 'DID_RENEW' },
  grace_period: { notificationType: 'DID_FAIL_TO_RENEW', subtype: 'GRACE_PERIOD' },
  billing_retry: { notificationType: 'DID_FAIL_TO_RENEW' },
  cancellation: { notificationType: 'DID_CHANGE_RENEWAL_STATUS', subtype: 'AUTO_RENEW_DISABLED' },
  expiry: { notificationType: 'EXPIRED', subtype: 'VOLUNTARY' },
  refund: { notificationType: 'REFUND' },
  earlier_period_refund: { notificationType: 'REFUND' },
  refund_reversal: { notificationType: 'REFUND_REVERSED' },
  revocation: { notificationType: 'REVOKE' },
  plan_change: { notificationType: 'DID_CHANGE_RENEWAL_PREF', subtype: 'UPGRADE' },
};

/** Apple omits `appAppleId` in Sandbox. */
export function buildAppIdentity(environment: AppStoreRecord['environment']) {
  const appAppleId = environment === 'Production' ? APP_APPLE_ID : undefined;
  return { environment, bundleId: BUNDLE_ID, appAppleId };
}

export function buildTransaction(record: AppStoreRecord): JWSTransactionDecodedPayload {
  const expiresDate = record.expiresAt.getTime();
  return {
    originalTransactionId: record.subscriptionId,
    transactionId: `${record.subscriptionId}${expiresDate}`,
    type: 'Auto-Renewable Subscription',
    bundleId: BUNDLE_ID,
    environment: record.environment,
    productId: record.productId,
    appAccountToken: record.userId,
    purchaseDate: expiresDate - PERIOD_MS,
    expiresDate,
    revocationDate: record.status === 'revoked' ? Date.now() : undefined,
    signedDate: Date.now(),
  };
}

function buildRenewalInfo(record: AppStoreRecord): JWSRenewalInfoDecodedPayload {
  return {
    originalTransactionId: record.subscriptionId,
    environment: record.environment,
    productId: record.productId,
    autoRenewProductId: record.productId,
    autoRenewStatus: record.willRenew ? 1 : 0,
    isInBillingRetryPeriod: record.status === 'billing_retry' || record.status === 'grace_period',
    gracePeriodExpiresDate: record.gracePeriodExpiresAt?.getTime(),
    signedDate: Date.now(),
  };
}

/** Builds the fields that a status response and a notification have in common. */
export async function buildSignedStatus(
  record: AppStoreRecord,
  chain: CertificateChain,
  transaction = buildTransaction(record),
) {
  // Read `record` before the first `await`: the caller may update it while signing is in progress.
  const status = STATUS_CODES[record.status];
  const [signedTransactionInfo, signedRenewalInfo] = await Promise.all([
    chain.signPayload(transaction),
    chain.signPayload(buildRenewalInfo(record)),
  ]);
  return { status, signedTransactionInfo, signedRenewalInfo };
}

export async function buildEventNotification(record: AppStoreRecord, chain: CertificateChain) {
  const transaction = buildTransaction(
    record.lastEventType === 'earlier_period_refund'
      ? {
          ...record,
          status: 'revoked',
          expiresAt: new Date(record.expiresAt.getTime() - PERIOD_MS),
        }
      : record,
  );
  return signNotification(chain, {
    ...NOTIFICATION_TYPES[record.lastEventType],
    data: {
      ...buildAppIdentity(record.environment),
      ...(await buildSignedStatus(record, chain, transaction)),
    },
  });
}

export async function signNotification(chain: CertificateChain, payload: object) {
  const signedPayload = await chain.signPayload({
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate: Date.now(),
    ...payload,
  });
  return { body: { signedPayload }, headers: {} };
}
