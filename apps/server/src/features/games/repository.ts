import { gameSessionSchema, type GameSession, type PromptUseCounts } from '@overlap/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { NotFoundError } from '../../http/api-error.ts';

export async function insertGameSession(
  transaction: Transaction,
  session: GameSession,
): Promise<void> {
  await transaction.insertInto('gameSessions').values(session).execute();
}

export async function updateGameSession(
  transaction: Transaction,
  { id, answers, state }: GameSession,
): Promise<void> {
  await transaction
    .updateTable('gameSessions')
    .set({ answers, state })
    .where('id', '=', id)
    .execute();
}

export async function getGameSession(
  transaction: Transaction,
  matchId: string,
  gameId: string,
): Promise<GameSession> {
  const row = await transaction
    .selectFrom('gameSessions')
    .selectAll()
    .where('id', '=', gameId)
    .where('matchId', '=', matchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('gameId', gameId));
  return gameSessionSchema.parse(row);
}

export async function listGameSessions(
  transaction: Transaction,
  gameIds: string[],
): Promise<GameSession[]> {
  if (gameIds.length === 0) {
    return [];
  }
  const rows = await transaction
    .selectFrom('gameSessions')
    .selectAll()
    .where('id', '=', sql<string>`any(${gameIds})`)
    .execute();
  return rows.map((row) => gameSessionSchema.parse(row));
}

export async function countPromptUses(
  transaction: Transaction,
  matchId: string,
): Promise<PromptUseCounts> {
  const promptId = sql<string>`prompt ->> 'id'`;
  const rows = await transaction
    .selectFrom('gameSessions')
    .select([promptId.as('promptId'), sql<number>`count(*)::integer`.as('useCount')])
    .where('matchId', '=', matchId)
    .where(promptId, 'is not', null)
    .groupBy('promptId')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.promptId, row.useCount]));
}
