import { ONBOARDING_CHAPTER_COUNT, type AnalyticsEvent, type CrashReport } from '@overlap/domain';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { TransactionContext } from '../../database/transaction.ts';
import type { RequestContext } from '../../http/request-context.ts';

interface FunnelStepCount {
  /** 0 is sign-up, followed by the chapters, a match and a met date. */
  stepIndex: number;
  memberCount: number;
}

export interface CrashGroup {
  errorName: string;
  stackFrames: string[];
  platform: string;
  appVersion: string;
  reportCount: number;
  fatalCount: number;
  lastReportedAt: Date;
}

export async function insertAnalyticsEvent(
  { transaction, userId, currentTime }: RequestContext,
  event: AnalyticsEvent,
): Promise<void> {
  await transaction
    .insertInto('analyticsEvents')
    .values({ ...event, userId, createdAt: currentTime })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function insertCrashReport(
  { transaction, currentTime }: TransactionContext,
  id: string,
  report: CrashReport,
): Promise<void> {
  await transaction
    .insertInto('crashReports')
    .values({ ...report, id, createdAt: currentTime })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteRowsBefore(
  transaction: Transaction,
  table: 'analyticsEvents' | 'crashReports',
  cutoffTime: Date,
): Promise<void> {
  await transaction.deleteFrom(table).where('createdAt', '<', cutoffTime).execute();
}

/**
 * Counts the members who signed up since `startTime`, by their furthest step. A match and a met date
 * count for the partner too, because only the phone that completes one reports it.
 */
export async function countMembersByFurthestStep(
  database: Database,
  startTime: Date,
): Promise<FunnelStepCount[]> {
  const { rows } = await sql<FunnelStepCount>`
    with member_events as (
      select user_id, name, chapter_number from analytics_events
      union all
      select partner_id, name, chapter_number
      from analytics_events join match_members using (user_id)
      where name = 'match_created'
        or (name = 'date_met' and match_id in (select match_id from date_plans where state = 'met'))
    )
    select step_index, count(*)::integer as member_count
    from (
      select max(
        case name
          when 'onboarding_chapter_done' then chapter_number
          when 'match_created' then ${ONBOARDING_CHAPTER_COUNT + 1}
          when 'date_met' then ${ONBOARDING_CHAPTER_COUNT + 2}
          else 0
        end
      ) as step_index
      from users left join member_events on user_id = users.id
      where users.created_at >= ${startTime}
      group by users.id
    ) as members
    group by step_index
  `.execute(database);
  return rows;
}

/** Groups by build too, because only that build's source map resolves the frames. */
export function listFrequentCrashes(
  database: Database,
  startTime: Date,
  limit: number,
): Promise<CrashGroup[]> {
  const groupColumns = ['errorName', 'stackFrames', 'platform', 'appVersion'] as const;
  return database
    .selectFrom('crashReports')
    .select(groupColumns)
    .select([
      sql<number>`count(*)::integer`.as('reportCount'),
      sql<number>`count(*) filter (where is_fatal)::integer`.as('fatalCount'),
      sql<Date>`max(created_at)`.as('lastReportedAt'),
    ])
    .where('createdAt', '>=', startTime)
    .groupBy(groupColumns)
    .orderBy('reportCount', 'desc')
    .orderBy('lastReportedAt', 'desc')
    .limit(limit)
    .execute();
}
