import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { RequestContext } from '../../http/request-context.ts';
import type { JobDefinition } from '../../jobs/job.ts';
import type { PushToken } from './schemas.ts';

/** Replaces the session's token, and takes `token` from any other session. */
export async function registerPushToken(
  { transaction, sessionId }: RequestContext,
  { platform, token }: PushToken,
): Promise<void> {
  await sql`select register_push_token(${sessionId}, ${platform}, ${token})`.execute(transaction);
}

/** Adds each device's `sessionId` to `payload`. A member without a device gets no job. */
export async function enqueueDeviceJobs<Payload>(
  transaction: Transaction,
  userId: string,
  { name }: JobDefinition<Payload>,
  payload: Omit<NoInfer<Payload>, 'sessionId'>,
): Promise<void> {
  await sql`
    select enqueue_device_jobs(${userId}, ${name}, ${JSON.stringify(payload)})
  `.execute(transaction);
}

/** Finds the session's token and its member's time zone, unless the account is being deleted. */
export function findPushDevice(
  transaction: Transaction,
  sessionId: string,
): Promise<(PushToken & { timeZone: string }) | undefined> {
  return transaction
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['pushTokens.platform', 'token', 'timeZone'])
    .where('sessionId', '=', sessionId)
    .where('status', '<>', 'deleting')
    .executeTakeFirst();
}

export async function deletePushToken(
  transaction: Transaction,
  { platform, token }: PushToken,
): Promise<void> {
  await transaction
    .deleteFrom('pushTokens')
    .where((expression) => expression.and({ platform, token }))
    .execute();
}

/** Finds the other member of the match, unless the match has ended. */
export function findActivePartner(
  transaction: Transaction,
  matchId: string,
  userId: string,
): Promise<{ name: string } | undefined> {
  return transaction
    .selectFrom('matchMembers')
    .innerJoin('matches', 'matches.id', 'matchId')
    .innerJoin('profiles', 'profiles.userId', 'partnerId')
    .select('profiles.name')
    .where('matchId', '=', matchId)
    .where('matchMembers.userId', '=', userId)
    .where('matches.endedAt', 'is', null)
    .executeTakeFirst();
}

/** Finds a text message. A flagged one is omitted, so that abuse never reaches a lock screen. */
export function findPreviewMessage(
  transaction: Transaction,
  messageId: string,
): Promise<{ body: string } | undefined> {
  return transaction
    .selectFrom('messages')
    .select('body')
    .where((expression) => expression.and({ id: messageId, kind: 'text', isFlagged: false }))
    .executeTakeFirst();
}
