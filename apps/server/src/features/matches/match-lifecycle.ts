import type { Compatibility } from '@overlap/domain';
import { z } from 'zod';
import type { MatchEndReason } from '../../database/schema.generated.ts';
import type { TransactionContext } from '../../database/transaction.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job.ts';
import { sendNotification } from '../notifications/index.ts';
import { getPartnerId, sortPair, type Match } from './match-access.ts';

/** The date-plans feature handles this job: it cancels the pair's upcoming dates. */
export const matchEndedJob: JobDefinition<{ matchId: string }> = {
  name: 'handle_ended_match',
  payloadSchema: z.object({ matchId: z.uuid() }),
};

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
  for (const userId of userIds) {
    context.queueSignal(userId, { type: 'match_changed', matchId });
    await sendNotification(context, { userId, type: 'new_match', sourceId: matchId, matchId });
  }
  return match;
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
  for (const { id: matchId, firstUserId, secondUserId } of matches) {
    context.queueSignal(firstUserId, { type: 'match_ended', matchId });
    context.queueSignal(secondUserId, { type: 'match_ended', matchId });
    await enqueueJob(context.transaction, matchEndedJob, { matchId });
  }
}
