import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';

/** Returns false if the status already was `deleting`. */
export async function markUserDeleting(transaction: Transaction, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({ status: 'deleting' })
    .where('id', '=', userId)
    .where('status', '<>', 'deleting')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteRateLimitCounters(
  transaction: Transaction,
  subjectKey: string,
): Promise<void> {
  await transaction
    .deleteFrom('rateLimits')
    .where(sql`split_part(key, ':', -1)`, '=', subjectKey)
    .execute();
}

/** Deletes the jobs that refer to the member or to one of their matches, except running ones. */
export async function deleteUserJobs(transaction: Transaction, userId: string): Promise<void> {
  await sql`
    select delete_referencing_jobs(
      array(select match_id from match_members where user_id = ${userId}) || ${userId}::uuid
    )
  `.execute(transaction);
}

/** Foreign keys delete the member's other rows, or remove the member's id from them. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  // The cascade over a long history can exceed the timeout that suits a request.
  await sql`set local statement_timeout = '10min'`.execute(transaction);
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
