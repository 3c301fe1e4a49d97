import {
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { acquireAdvisoryLock } from '../../database/locks.ts';
import type { DB, Matches } from '../../database/schema.generated.ts';
import { NotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';

export type Match = Selectable<Matches>;

export function getPartnerId(match: Match, userId: string): string {
  return match.firstUserId === userId ? match.secondUserId : match.firstUserId;
}

export function sortPair(
  userId: string,
  otherId: string,
): Pick<Match, 'firstUserId' | 'secondUserId'> {
  return userId < otherId
    ? { firstUserId: userId, secondUserId: otherId }
    : { firstUserId: otherId, secondUserId: userId };
}

/** Restricts `match_members` to the member's side of each of `matchIds`. */
export function buildOwnSideFilter(userId: string, matchIds: string[]): RawBuilder<SqlBool> {
  // With `=`, the planner prefers an index on `user_id`, and reads all of the member's matches.
  return sql`match_id = any (${matchIds}) and user_id is not distinct from ${userId}`;
}

function selectActiveMatch(
  { transaction, userId }: RequestContext,
  matchId: string,
): SelectQueryBuilder<DB, 'matches', Match> {
  return transaction
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', matchId)
    .where('endedAt', 'is', null)
    .where((expression) => expression.or({ firstUserId: userId, secondUserId: userId }));
}

/** Throws `not_found` unless the match is active and the member belongs to it. */
export function getActiveMatch(context: RequestContext, matchId: string): Promise<Match> {
  return selectActiveMatch(context, matchId).executeTakeFirstOrThrow(
    () => new NotFoundError('matchId', matchId),
  );
}

/** Like `getActiveMatch`, with the row lock that serializes every change in the match. */
export function getActiveMatchForUpdate(context: RequestContext, matchId: string): Promise<Match> {
  return selectActiveMatch(context, matchId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('matchId', matchId));
}

/** For jobs: locks the match, whether it is active or ended. */
export function findMatchForUpdate(
  transaction: Transaction,
  matchId: string,
): Promise<Match | undefined> {
  return transaction
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', matchId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Serializes a pair's likes and blocks, which READ COMMITTED would hide from each other. */
export async function lockPair(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  const { firstUserId, secondUserId } = sortPair(userId, otherId);
  await acquireAdvisoryLock(transaction, firstUserId + secondUserId);
}
