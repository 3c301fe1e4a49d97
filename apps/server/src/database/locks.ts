import { sql } from 'kysely';
import type { Transaction } from './database.ts';

/** The lock is released when `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

export async function lockUserRow(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}
