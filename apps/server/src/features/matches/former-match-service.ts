import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import { NotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { endMatch } from './lifecycle-service.ts';
import type { FormerMatch } from './schemas.ts';

/** Succeeds for a match that has already ended, so that a retry does too. */
export async function unmatchMember(context: RequestContext, matchId: string): Promise<void> {
  const { partnerId } = await context.transaction
    .selectFrom('matchMembers')
    .select('partnerId')
    .where((expression) => expression.and({ matchId, userId: context.userId }))
    .executeTakeFirstOrThrow(() => new NotFoundError('matchId', matchId));
  await endMatch(context, partnerId, 'unmatch');
}

export function listFormerMatches(
  context: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<FormerMatch>> {
  return executePageQuery(
    context.transaction
      .selectFrom('matchMembers')
      .innerJoin('matches', 'matches.id', 'matchMembers.matchId')
      .select(['id', 'partnerId', 'formerPartnerName as partnerName', 'createdAt'])
      .where('userId', '=', context.userId)
      .where('matchEndedAt', 'is not', null),
    { timeColumn: 'matchEndedAt', idColumn: 'matchId', direction: 'desc' },
    pageQuery,
  );
}
