import type { Identifier } from '@overlap/domain';
import type { Database, Transaction } from '../../database/database.ts';
import type { UserRole, UserStatus } from '../../database/schema.generated.ts';

type StoredIdentifier = Identifier & { identifierHash: Buffer };

export function findUserByIdentifier(
  database: Database,
  identifier: Identifier,
): Promise<{ id: string; status: UserStatus } | undefined> {
  return database
    .selectFrom('identifiers')
    .innerJoin('users', 'users.id', 'identifiers.userId')
    .select(['users.id', 'users.status'])
    .where('identifiers.value', '=', identifier.value)
    .executeTakeFirst();
}

export function listIdentifiers(
  transaction: Transaction,
  userId: string,
): Promise<StoredIdentifier[]> {
  return transaction
    .selectFrom('identifiers')
    .select(['kind', 'value', 'identifierHash'])
    .where('userId', '=', userId)
    .orderBy('kind')
    .execute();
}

export async function upsertIdentifier(
  transaction: Transaction,
  userId: string,
  identifier: StoredIdentifier,
): Promise<void> {
  await transaction
    .insertInto('identifiers')
    .values({ ...identifier, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(identifier))
    .execute();
}

export async function isIdentifierBanned(
  transaction: Transaction,
  identifierHash: Buffer,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('bannedIdentifiers')
    .select('identifierHash')
    .where('identifierHash', '=', identifierHash)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns the new user's id. Signing up is the acceptance of the terms. */
export async function insertUser(
  transaction: Transaction,
  identifier: StoredIdentifier,
  currentTime: Date,
): Promise<string> {
  const { id: userId } = await transaction
    .insertInto('users')
    .values({ termsAcceptedAt: currentTime, lastActiveAt: currentTime, createdAt: currentTime })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('identifiers')
    .values({ ...identifier, userId })
    .execute();
  return userId;
}

export async function updateUserRole(
  database: Database,
  userId: string,
  role: UserRole,
): Promise<void> {
  await database.updateTable('users').set({ role }).where('id', '=', userId).execute();
}

export async function updateLastActiveTime(
  transaction: Transaction,
  userId: string,
  lastActiveAt: Date,
): Promise<void> {
  await transaction.updateTable('users').set({ lastActiveAt }).where('id', '=', userId).execute();
}
