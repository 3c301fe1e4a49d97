import type { TrustReason } from '@overlap/domain';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { RequestContext } from '../../http/request-context.ts';

export async function getTrustSummary({ transaction, userId }: RequestContext): Promise<{
  trustScore: number;
  isVerified: boolean;
  rewardedDateCount: number;
}> {
  const user = await transaction
    .selectFrom('users')
    .select(['trustScore', 'isVerified'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const rewardedDates = await transaction
    .selectFrom('trustAdjustments')
    .select('id')
    .where('userId', '=', userId)
    .where('reason', '=', 'date_met')
    .execute();
  return { ...user, rewardedDateCount: rewardedDates.length };
}

export function listTrustAdjustments(
  { transaction, userId }: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<{ id: string; reason: TrustReason; points: number; createdAt: Date }>> {
  return executePageQuery(
    transaction
      .selectFrom('trustAdjustments')
      .select(['id', 'reason', 'points', 'createdAt'])
      .where('userId', '=', userId),
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}
