import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Users, UserStatus } from '../../database/schema.generated.ts';

/**
 * Serializes the moderation of one member. Locking the `users` row instead could deadlock: a ban
 * goes on to lock matches, and a chat request locks its match before that row.
 */
export async function lockMember(transaction: Transaction, userId: string): Promise<void> {
  const lockName = `moderation:${userId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

export function getUser(transaction: Transaction, userId: string): Promise<Selectable<Users>> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function markUserVerified(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ isVerified: true })
    .where('id', '=', userId)
    .execute();
}

/** Changes the status only from one of `previousStatuses`. Returns whether it did. */
export async function updateUserStatus(
  transaction: Transaction,
  userId: string,
  previousStatuses: UserStatus[],
  status: UserStatus,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({ status })
    .where('id', '=', userId)
    .where('status', 'in', previousStatuses)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listPhotoIds(transaction: Transaction, userId: string): Promise<string[]> {
  const photos = await transaction
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
  return photos.map(({ id }) => id);
}
