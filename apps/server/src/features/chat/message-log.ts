import { sql, type Selectable } from 'kysely';
import type { MessageKind, Messages } from '../../database/schema.generated.ts';
import type { TransactionContext } from '../../database/transaction.ts';
import type { RequestContext } from '../../http/request-context.ts';
import type { Match } from '../matches/index.ts';

export type Message = Selectable<Messages>;

interface NewMessage {
  senderId: string;
  clientId: string;
  kind: MessageKind;
  /** Empty for a game or a date plan, whose own table references the message. */
  body: string;
  quotedText?: string;
  isFlagged: boolean;
}

/** Takes the match's next sequence number. A change by `actorId` is unread for the partner. */
async function recordChange(
  context: TransactionContext,
  match: Match,
  actorId: string | undefined,
): Promise<number> {
  const { lastSequence } = await context.transaction
    .updateTable('matches')
    .set({ lastSequence: sql`last_sequence + 1` })
    .where('id', '=', match.id)
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  if (actorId) {
    await context.transaction
      .updateTable('matchMembers')
      .set({
        lastActivityAt: context.currentTime,
        unreadCount: sql`unread_count + (user_id <> ${actorId})::integer`,
      })
      .where('matchId', '=', match.id)
      .execute();
  }
  for (const userId of [match.firstUserId, match.secondUserId]) {
    context.queueSignal(userId, { type: 'match_changed', matchId: match.id });
  }
  return lastSequence;
}

/** Finds the message that an earlier attempt of the member's request stored. */
export function findMessageByClientId(
  { transaction, userId }: RequestContext,
  matchId: string,
  clientId: string,
): Promise<Message | undefined> {
  return transaction
    .selectFrom('messages')
    .selectAll()
    .where((expression) => expression.and({ matchId, senderId: userId, clientId }))
    .executeTakeFirst();
}

/** The caller holds the lock of `match`, and sends the notification. */
export async function appendMessage(
  context: TransactionContext,
  match: Match,
  message: NewMessage,
): Promise<Message> {
  const sequence = await recordChange(context, match, message.senderId);
  return context.transaction
    .insertInto('messages')
    .values({
      ...message,
      matchId: match.id,
      sequence,
      changeSequence: sequence,
      createdAt: context.currentTime,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Makes both phones reload the card of a game or date plan. The caller holds the lock of `match`.
 * Without `actorId`, as for a job, the change is unread for neither member.
 */
export async function markMessageChanged(
  context: TransactionContext,
  match: Match,
  messageId: string,
  actorId?: string,
): Promise<void> {
  const changeSequence = await recordChange(context, match, actorId);
  await context.transaction
    .updateTable('messages')
    .set({ changeSequence })
    .where('id', '=', messageId)
    .execute();
}
