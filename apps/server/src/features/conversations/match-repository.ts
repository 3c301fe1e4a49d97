import { sql, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { DB } from '../../database/schema.generated.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { buildOwnSideFilter } from '../matches/index.ts';
import type { MatchSummary } from './schemas.ts';

export type MatchRow = Omit<MatchSummary, 'partner' | 'lastMessage'> & { partnerId: string };

function selectActiveMatches(
  transaction: Transaction,
): SelectQueryBuilder<DB, 'matchMembers' | 'matches', MatchRow> {
  return transaction
    .selectFrom('matchMembers')
    .innerJoin('matches', 'matches.id', 'matchMembers.matchId')
    .select(['id', 'totalScore', 'createdAt', 'lastSequence'])
    .select(['partnerId', 'lastActivityAt', 'unreadCount'])
    .select((expression) =>
      expression
        .selectFrom('matchMembers as partners')
        .select('partners.readSequence')
        .whereRef('partners.matchId', '=', 'matches.id')
        .whereRef('partners.userId', '=', 'matchMembers.partnerId')
        .$asScalar()
        .as('partnerReadSequence'),
    )
    .where('matchEndedAt', 'is', null);
}

export function listMatchRows(
  context: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<MatchRow>> {
  return executePageQuery(
    selectActiveMatches(context.transaction).where('userId', '=', context.userId),
    { timeColumn: 'lastActivityAt', idColumn: 'matchId', direction: 'desc' },
    pageQuery,
  );
}

export function listMatchRowsById(
  context: RequestContext,
  matchIds: string[],
): Promise<MatchRow[]> {
  return selectActiveMatches(context.transaction)
    .where(buildOwnSideFilter(context.userId, matchIds))
    .execute();
}

export async function countUnreadChanges({ transaction, userId }: RequestContext): Promise<number> {
  const { unreadCount } = await transaction
    .selectFrom('matchMembers')
    .select(sql<number>`coalesce(sum(unread_count), 0)::integer`.as('unreadCount'))
    .where('userId', '=', userId)
    .where('matchEndedAt', 'is', null)
    .where('unreadCount', '>', 0)
    .executeTakeFirstOrThrow();
  return unreadCount;
}
