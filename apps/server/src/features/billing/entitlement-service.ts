import { addDuration, BOOST_DURATION_MS, BOOST_INTERVAL_MS } from '@overlap/domain';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { findEntitlement, updateBoostExpiry, type Entitlement } from './entitlement-repository.ts';
import type { BillingStatus } from './schemas.ts';

function isEntitlementActive(entitlement: Entitlement | undefined, currentTime: Date): boolean {
  return entitlement?.premiumExpiresAt ? entitlement.premiumExpiresAt > currentTime : false;
}

function buildSubscriptionStatus(
  { plan, storePlatform, state, premiumExpiresAt: expiresAt, willRenew }: Entitlement,
  currentTime: Date,
): BillingStatus['subscription'] {
  // The stored state stays `active` until the store's notification arrives.
  const hasExpired = expiresAt !== null && expiresAt <= currentTime;
  return { plan, storePlatform, state: hasExpired ? 'expired' : state, expiresAt, willRenew };
}

function buildBoostStatus(boostExpiresAt: Date | null, currentTime: Date): BillingStatus['boost'] {
  if (!boostExpiresAt) {
    return { remainingMs: 0, nextAvailableAt: null };
  }
  const nextAvailableAt = addDuration(boostExpiresAt, BOOST_INTERVAL_MS - BOOST_DURATION_MS);
  return {
    remainingMs: Math.max(0, boostExpiresAt.getTime() - currentTime.getTime()),
    nextAvailableAt: nextAvailableAt > currentTime ? nextAvailableAt : null,
  };
}

export async function hasPremium(context: RequestContext): Promise<boolean> {
  const entitlement = await findEntitlement(context.transaction, context.userId);
  return isEntitlementActive(entitlement, context.currentTime);
}

export async function assertPremium(context: RequestContext): Promise<void> {
  if (!(await hasPremium(context))) {
    throw new ApiError(402, 'premium_required', `userId ${context.userId} has no entitlement`);
  }
}

export async function getBillingStatus(context: RequestContext): Promise<BillingStatus> {
  const { transaction, userId, currentTime } = context;
  const entitlement = await findEntitlement(transaction, userId);
  return {
    isPremium: isEntitlementActive(entitlement, currentTime),
    subscription: entitlement ? buildSubscriptionStatus(entitlement, currentTime) : null,
    boost: buildBoostStatus(entitlement?.boostExpiresAt ?? null, currentTime),
  };
}

/** A request during a running boost returns that boost, so a retry succeeds. */
export async function startBoost(context: RequestContext): Promise<BillingStatus> {
  await assertPremium(context);
  const boostExpiresAt = addDuration(context.currentTime, BOOST_DURATION_MS);
  await updateBoostExpiry(context.transaction, context.userId, {
    boostExpiresAt,
    maxPreviousExpiry: addDuration(boostExpiresAt, -BOOST_INTERVAL_MS),
  });
  const status = await getBillingStatus(context);
  if (status.boost.remainingMs === 0) {
    const nextAvailableAt = status.boost.nextAvailableAt?.toISOString();
    throw new ApiError(409, 'boost_unavailable', `no boost is available before ${nextAvailableAt}`);
  }
  return status;
}
