import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';

export async function hasPremium(context: RequestContext): Promise<boolean> {
  const entitlement = await context.transaction
    .selectFrom('entitlements')
    .select('userId')
    .where('userId', '=', context.userId)
    .where('premiumExpiresAt', '>', context.currentTime)
    .executeTakeFirst();
  return entitlement !== undefined;
}

export async function requirePremium(context: RequestContext): Promise<void> {
  if (!(await hasPremium(context))) {
    throw new ApiError(402, 'premium_required', `userId ${context.userId} has no entitlement`);
  }
}
