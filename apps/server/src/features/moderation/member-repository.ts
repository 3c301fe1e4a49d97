import type { PromptAnswer } from '@overlap/domain';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { acquireAdvisoryLock } from '../../database/locks.ts';
import type { Users, UserStatus } from '../../database/schema.generated.ts';

/**
 * Serializes the moderation of one member. Locking the `users` row instead could deadlock: a ban
 * goes on to lock matches, and a chat request locks its match before that row.
 */
export async function lockMemberModeration(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `moderation:${userId}`);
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

export interface ProfileDescription {
  bio: string;
  prompts: PromptAnswer[];
}

export function findProfileBasics(
  transaction: Transaction,
  userId: string,
): Promise<{ name: string; birthdate: string } | undefined> {
  return transaction
    .selectFrom('profiles')
    .select(['name', 'birthdate'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function findProfileDescription(
  transaction: Transaction,
  userId: string,
): Promise<ProfileDescription | undefined> {
  return transaction
    .selectFrom('profileDescriptions')
    .select(['bio', 'prompts'])
    .where('userId', '=', userId)
    .$castTo<ProfileDescription>()
    .executeTakeFirst();
}
