import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { MessageKind, Messages } from '../../database/schema.generated.ts';
import type { TransactionContext } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { queueMatchSignal, type Match } from '../matches/index.ts';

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

/**
 * Signals both members, and returns the SQL expression that takes the match's next sequence
 * number. Embedding it in the statement that stores the change saves a round trip.
 */
export function prepareMatchChange(
  context: TransactionContext,
  match: Match,
  actorId?: string,
): RawBuilder<number> {
  queueMatchSignal(context, match, 'match_changed');
  return sql`record_match_change(${match.id}, ${actorId ?? null}, ${context.currentTime})`;
}

/**
 * Finds the message that an earlier attempt of the member's request stored.
 * Throws `client_id_conflict` if that message is not of `expectedKind`.
 */
export async function findMessageByClientId(
  { transaction, userId }: RequestContext,
  matchId: string,
  clientId: string,
  expectedKind: MessageKind,
): Promise<Message | undefined> {
  const message = await transaction
    .selectFrom('messages')
    .selectAll()
    .where((expression) => expression.and({ matchId, senderId: userId, clientId }))
    .executeTakeFirst();
  if (message && message.kind !== expectedKind) {
    const description = `clientId ${clientId} belongs to a message of kind ${message.kind}`;
    throw new ApiError(409, 'client_id_conflict', description);
  }
  return message;
}

/** The caller holds the lock of `match`, and sends the notification. */
export function appendMessage(
  context: TransactionContext,
  match: Match,
  message: NewMessage,
): Promise<Message> {
  const nextSequence = prepareMatchChange(context, match, message.senderId);
  return context.transaction
    .with('change', (query) => query.selectNoFrom(nextSequence.as('sequence')))
    .insertInto('messages')
    .values((expression) => ({
      ...message,
      matchId: match.id,
      sequence: expression.selectFrom('change').select('change.sequence'),
      changeSequence: expression.selectFrom('change').select('change.sequence'),
      createdAt: context.currentTime,
    }))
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
  await context.transaction
    .updateTable('messages')
    .set({ changeSequence: prepareMatchChange(context, match, actorId) })
    .where('id', '=', messageId)
    .execute();
}
