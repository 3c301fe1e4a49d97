import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { Sessions } from '../../database/schema.generated.ts';
import type { Session } from '../../http/route-types.ts';

export async function insertSession(
  transaction: Transaction,
  session: Insertable<Sessions>,
): Promise<void> {
  await transaction.insertInto('sessions').values(session).execute();
}

export function findSessionByTokenHash(
  database: Database,
  tokenHash: Buffer,
): Promise<(Session & { lastUsedAt: Date }) | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'lastUsedAt', 'authId', 'role', 'status'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export function listSessionsUsedAfter(
  transaction: Transaction,
  userId: string,
  time: Date,
  pageQuery: PageQuery,
): Promise<Page<Omit<Selectable<Sessions>, 'userId' | 'tokenHash'>>> {
  return executePageQuery(
    transaction
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', userId)
      .where('lastUsedAt', '>', time),
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}

export async function updateLastUseTime(
  transaction: Transaction,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ lastUsedAt })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(
  transaction: Transaction,
  userId: string,
  sessionId: string,
): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteUserSessions(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionsUnusedSince(
  transaction: Transaction,
  time: Date,
): Promise<void> {
  await transaction.deleteFrom('sessions').where('lastUsedAt', '<=', time).execute();
}
