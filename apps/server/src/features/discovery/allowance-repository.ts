import type { Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { acquireAdvisoryLock } from '../../database/locks.ts';
import type { DailyLikeCounts } from '../../database/schema.generated.ts';

export type LikeCounts = Selectable<DailyLikeCounts>;

export function findLikeCounts(
  transaction: Transaction,
  userId: string,
): Promise<LikeCounts | undefined> {
  return transaction
    .selectFrom('dailyLikeCounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** An advisory lock, because the row does not exist before the member's first like. */
export async function lockLikeCounts(transaction: Transaction, userId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `daily_like_counts:${userId}`);
}

export async function upsertLikeCounts(
  transaction: Transaction,
  counts: LikeCounts,
): Promise<void> {
  await transaction
    .insertInto('dailyLikeCounts')
    .values(counts)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(counts))
    .execute();
}
