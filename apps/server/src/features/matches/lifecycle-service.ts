import type { Compatibility } from '@overlap/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MatchEndReason } from '../../database/schema.generated.ts';
import type { TransactionContext } from '../../database/transaction.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { enqueueJobs, type JobDefinition } from '../../jobs/job.ts';
import { sendNotification } from '../notifications/index.ts';
import { getPartnerId, sortPair, type Match } from './repository.ts';

/** The date-plans feature handles this job: it cancels the pair's upcoming dates. */
export const matchEndedJob: JobDefinition<{ matchId: string }> = {
  name: 'handle_ended_match',
  payloadSchema: z.object({ matchId: z.uuid() }),
};

export function queueMatchSignal(
  context: TransactionContext,
  match: Match,
  type: 'match_changed' | 'match_ended',
): void {
  context.queueSignal(match.firstUserId, { type, matchId: match.id });
  context.queueSignal(match.secondUserId, { type, matchId: match.id });
}

/** Inserts the match, without notifying its members. */
export async function insertMatch(
  { transaction, currentTime }: TransactionContext,
  userIds: [string, string],
  { totalScore, axisScores }: Compatibility,
): Promise<Match> {
  const match = await transaction
    .insertInto('matches')
    .values({ ...sortPair(...userIds), totalScore, axisScores, createdAt: currentTime })
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('matchMembers')
    .values(
      userIds.map((userId) => ({
        matchId: match.id,
        userId,
        partnerId: getPartnerId(match, userId),
        partnerKey: sql<number>`find_user_key(${getPartnerId(match, userId)})`,
        lastActivityAt: currentTime,
      })),
    )
    .execute();
  return match;
}

/** The caller holds the pair's lock and has found the reciprocal like. */
export async function createMatch(
  context: TransactionContext,
  userIds: [string, string],
  compatibility: Compatibility,
): Promise<Match> {
  const match = await insertMatch(context, userIds, compatibility);
  const matchId = match.id;
  queueMatchSignal(context, match, 'match_changed');
  for (const userId of userIds) {
    await sendNotification(context, { userId, type: 'new_match', sourceId: matchId, matchId });
  }
  return match;
}

/** Both members receive the same signal, whoever ended the match and why. */
async function announceEndedMatches(context: TransactionContext, matches: Match[]): Promise<void> {
  for (const match of matches) {
    queueMatchSignal(context, match, 'match_ended');
  }
  const payloads = matches.map(({ id }) => ({ matchId: id }));
  await enqueueJobs(context.transaction, matchEndedJob, payloads);
}

/** Permanently ends the member's match with `partnerId`, if there is one. */
export async function endMatch(
  context: RequestContext,
  partnerId: string,
  endReason: 'unmatch' | 'block',
): Promise<void> {
  const { transaction, userId, currentTime } = context;
  const match = await transaction
    .selectFrom('matches')
    .selectAll()
    .where((expression) => expression.and(sortPair(userId, partnerId)))
    // Replacing the reason `ban` keeps `restoreMatches` from undoing the member's decision.
    .where((expression) => expression('endedAt', 'is', null).or('endReason', '=', 'ban'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!match) {
    return;
  }
  await transaction
    .updateTable('matches')
    .set({ endedAt: match.endedAt ?? currentTime, endReason })
    .where('id', '=', match.id)
    .execute();
  // A second announcement would disclose that a ban had ended the match.
  if (!match.endedAt) {
    await announceEndedMatches(context, [match]);
  }
}

/** Ends every active match of a banned or deleting member. */
export async function endAllMatches(
  context: TransactionContext,
  userId: string,
  endReason: MatchEndReason,
): Promise<void> {
  const matches = await context.transaction
    .updateTable('matches')
    .set({ endedAt: context.currentTime, endReason })
    .where((expression) => expression.or({ firstUserId: userId, secondUserId: userId }))
    .where('endedAt', 'is', null)
    .returningAll()
    .execute();
  await announceEndedMatches(context, matches);
}

/** Restores the matches that a reversed ban ended, unless the partner is banned or deleting. */
export async function restoreMatches(context: TransactionContext, userId: string): Promise<void> {
  const matches = await context.transaction
    .updateTable('matches')
    .set({ endedAt: null, endReason: null })
    .where((expression) => expression.or({ firstUserId: userId, secondUserId: userId }))
    .where('endReason', '=', 'ban')
    .where((expression) =>
      expression.exists(
        expression
          .selectFrom('users as partners')
          .select('partners.id')
          .where('partners.id', 'in', [
            expression.ref('firstUserId'),
            expression.ref('secondUserId'),
          ])
          .where('partners.id', '<>', userId)
          .where('partners.status', 'in', ['active', 'warned'])
          // Without the lock, a concurrent ban of the partner would miss the restored match.
          .forShare(),
      ),
    )
    .returningAll()
    .execute();
  for (const match of matches) {
    queueMatchSignal(context, match, 'match_changed');
  }
}
