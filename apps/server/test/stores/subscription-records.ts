import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@overlap/domain';
import type { PurchaseInput, SubscriptionEvent } from './loopback-store.ts';

/** The store-independent state that each loopback API serializes in its own format. */
export interface SubscriptionRecord extends PurchaseInput {
  subscriptionId: string;
  status: 'active' | 'grace_period' | 'billing_retry' | 'expired' | 'revoked';
  willRenew: boolean;
  gracePeriodExpiresAt?: Date;
  lastEventType: SubscriptionEvent['type'] | 'purchase' | 'plan_change';
}

export const PERIOD_MS = 30 * DAY_MS;
export const EXPIRES_AT = new Date('2040-02-01T00:00:00Z');
export const LATER_EXPIRES_AT = new Date('2040-03-01T00:00:00Z');
export const QUARTERLY_PLAN = { productId: 'premium_quarterly', expiresAt: LATER_EXPIRES_AT };

export function buildRecord(
  subscriptionId: string,
  input: Partial<PurchaseInput> = {},
): SubscriptionRecord {
  return {
    subscriptionId,
    userId: randomUUID(),
    productId: 'premium_monthly',
    expiresAt: new Date(Date.now() + PERIOD_MS),
    status: 'active',
    willRenew: true,
    lastEventType: 'purchase',
    ...input,
  };
}

export function getRecord<StoreRecord>(records: Map<string, StoreRecord>, subscriptionId: string) {
  const record = records.get(subscriptionId);
  if (!record) {
    throw new Error(`No loopback subscription has subscriptionId ${subscriptionId}`);
  }
  return record;
}

export function applyEvent(record: SubscriptionRecord, event: SubscriptionEvent) {
  Object.assign(record, getChanges(event), { lastEventType: event.type });
}

function getChanges(event: SubscriptionEvent): Partial<SubscriptionRecord> {
  switch (event.type) {
    case 'renewal':
      return {
        status: 'active',
        willRenew: true,
        expiresAt: event.expiresAt,
        gracePeriodExpiresAt: undefined,
      };
    case 'grace_period':
      return { status: 'grace_period', gracePeriodExpiresAt: event.gracePeriodExpiresAt };
    case 'billing_retry':
      return { status: 'billing_retry' };
    case 'cancellation':
      return { willRenew: false };
    case 'expiry':
      return { status: 'expired', willRenew: false };
    case 'refund':
    case 'revocation':
      return { status: 'revoked', willRenew: false };
    case 'refund_reversal':
      return { status: 'active' };
    case 'earlier_period_refund':
      return {};
  }
}
