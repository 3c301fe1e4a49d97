import { z } from 'zod';
import { selectPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { NotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { endMatch } from './match-lifecycle.ts';

/** Identical for an unmatch, a block, a ban and a deletion, by either member. */
export const formerMatchSchema = z
  .object({
    id: z.uuid(),
    partnerId: z.uuid(),
    /** The name when the match ended. */
    partnerName: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'FormerMatch' });
type FormerMatch = z.infer<typeof formerMatchSchema>;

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
  return selectPage(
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
