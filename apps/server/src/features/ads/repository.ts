import type { AdReportReason } from '@overlap/domain';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { AdImpressions, AdReports, Ads } from '../../database/schema.generated.ts';

type AdRow = Selectable<Ads>;

interface AdStatistics extends AdRow {
  impressionCount: number;
  tapCount: number;
  reportCounts: Partial<Record<AdReportReason, number>>;
}

export async function insertAd(database: Database, ad: Insertable<Ads>): Promise<void> {
  await database.insertInto('ads').values(ad).execute();
}

export function findAd(database: Database, adId: string): Promise<AdRow | undefined> {
  return database.selectFrom('ads').selectAll().where('id', '=', adId).executeTakeFirst();
}

export async function markAdRetired(
  database: Database,
  adId: string,
  retiredAt: Date,
): Promise<void> {
  await database
    .updateTable('ads')
    .set({ retiredAt })
    .where('id', '=', adId)
    .where('retiredAt', 'is', null)
    .execute();
}

/** Considers the active ads that the member has not reported. An unseen ad comes first. */
export function findLeastRecentlySeenAd(
  transaction: Transaction,
  userId: string,
): Promise<AdRow | undefined> {
  return transaction
    .selectFrom('ads')
    .selectAll()
    .where('retiredAt', 'is', null)
    .where('id', 'not in', (expression) =>
      expression.selectFrom('adReports').select('adId').where('userId', '=', userId),
    )
    .orderBy(
      sql`(select max(created_at) from ad_impressions where user_id = ${userId} and ad_id = ads.id)`,
      (order) => order.asc().nullsFirst(),
    )
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
}

export async function upsertImpression(
  transaction: Transaction,
  impression: Insertable<AdImpressions>,
): Promise<void> {
  await transaction
    .insertInto('adImpressions')
    .values(impression)
    .onConflict((conflict) =>
      conflict
        .columns(['adId', 'userId', 'idempotencyKey'])
        // The request for the impression can arrive after the one for its tap.
        .doUpdateSet({ isTapped: sql`ad_impressions.is_tapped or excluded.is_tapped` }),
    )
    .execute();
}

export async function insertAdReport(
  transaction: Transaction,
  report: Insertable<AdReports>,
): Promise<void> {
  await transaction
    .insertInto('adReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listAdStatistics(database: Database): Promise<AdStatistics[]> {
  const { rows } = await sql<AdStatistics>`
    select ads.*, impression_count, tap_count, report_counts
    from ads
    cross join lateral (
      select count(*)::integer as impression_count,
        count(*) filter (where is_tapped)::integer as tap_count
      from ad_impressions where ad_id = ads.id
    ) as impressions
    cross join lateral (
      select coalesce(json_object_agg(reason, report_count order by reason), '{}') as report_counts
      from (
        select reason, count(*) as report_count from ad_reports where ad_id = ads.id group by reason
      ) as reasons
    ) as reports
    order by created_at desc
  `.execute(database);
  return rows;
}
