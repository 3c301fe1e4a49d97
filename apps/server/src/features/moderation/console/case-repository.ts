import type { CaseKind } from '@overlap/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../../database/pagination.ts';
import type { DB } from '../../../database/schema.generated.ts';
import type { CaseCategory, QueueCount } from './schemas.ts';

export interface CaseKey {
  caseKind: CaseKind;
  caseId: string;
}

export interface OpenCase {
  kind: CaseKind;
  id: string;
  /** The member whom the case is about. */
  targetId: string;
  categories: CaseCategory[];
  isUrgent: boolean;
  createdAt: Date;
  queueTime: Date;
}

// A moderator whose own report counted against the member does not review the ban.
const REVIEWABLE_BANS = sql`
  select id, user_id, created_at from sanctions
  where kind = 'ban' and ended_at is null and not exists (
    select from report_strikes
    where target_id = user_id and reporter_id = (select current_user_id())
  )`;

// One view over all kinds would be shorter, but PostgreSQL then sorts a whole queue for each page.
const CASE_QUERIES: Record<CaseKind, RawBuilder<unknown>> = {
  report: sql`
    select id, target_id, array[reason::text], is_urgent, created_at from reports
    where state = 'open'`,
  flagged_text: sql`
    select id, author_id, categories, is_urgent, created_at from flagged_texts
    where state = 'pending'`,
  photo: sql`
    select id, user_id, '{}'::text[], false, created_at from photos where state = 'pending'`,
  verification: sql`
    select id, user_id, '{}'::text[], false, submitted_at from verifications
    where state = 'pending'`,
  appeal: sql`
    select ban_id, user_id, '{}'::text[], false, appeals.created_at
    from appeals join (${REVIEWABLE_BANS}) as bans on bans.id = ban_id
    where rejection_reason is null`,
  ban: sql`
    select id, user_id, '{}'::text[], false, created_at from (${REVIEWABLE_BANS}) as bans`,
};

/** With the row-level policies, this omits every case by or about the current moderator. */
function selectOpenCases(
  transaction: Transaction,
  caseKind: CaseKind,
): SelectQueryBuilder<DB & { cases: OpenCase }, 'cases', object> {
  const cases = sql<OpenCase>`(
    select ${caseKind}::case_kind as kind, *, get_queue_time(created_at, is_urgent) as queue_time
    from (${CASE_QUERIES[caseKind]}) as source (id, target_id, categories, is_urgent, created_at)
    where target_id <> (select current_user_id())
  )`;
  return transaction.selectFrom(cases.as('cases'));
}

export function findOpenCase(
  transaction: Transaction,
  { caseKind, caseId }: CaseKey,
): Promise<OpenCase | undefined> {
  return selectOpenCases(transaction, caseKind)
    .selectAll()
    .where('id', '=', caseId)
    .executeTakeFirst();
}

/** Lists urgent cases first, then the oldest. */
export function listOpenCases(
  transaction: Transaction,
  caseKind: CaseKind,
  pageQuery: PageQuery,
): Promise<Page<OpenCase>> {
  return executePageQuery(
    selectOpenCases(transaction, caseKind).selectAll(),
    { timeColumn: 'queueTime', idColumn: 'id', direction: 'asc' },
    pageQuery,
  );
}

/** Returns the id of the open case that follows the given one in its queue. */
export async function findNextCaseId(
  transaction: Transaction,
  { kind, id, queueTime }: OpenCase,
): Promise<string | null> {
  const nextCase = await selectOpenCases(transaction, kind)
    .select('id')
    .where((expression) =>
      expression(expression.refTuple('queueTime', 'id'), '>', expression.tuple(queueTime, id)),
    )
    .orderBy('queueTime')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return nextCase?.id ?? null;
}

export function countOpenCases(
  transaction: Transaction,
  caseKind: CaseKind,
): Promise<Omit<QueueCount, 'kind'>> {
  return selectOpenCases(transaction, caseKind)
    .select([
      sql<number>`count(*)::integer`.as('caseCount'),
      sql<number>`count(*) filter (where is_urgent)::integer`.as('urgentCount'),
    ])
    .executeTakeFirstOrThrow();
}
