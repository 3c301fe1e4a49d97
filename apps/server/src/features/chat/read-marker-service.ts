import { sql } from 'kysely';
import type { RequestContext } from '../../http/request-context.ts';
import { getActiveMatchForUpdate } from '../matches/index.ts';
import { prepareMatchChange } from './message-repository.ts';

/** Marks every change up to `sequence` as read. The marker never moves back. */
export async function advanceReadMarker(
  context: RequestContext,
  matchId: string,
  sequence: number,
): Promise<void> {
  const match = await getActiveMatchForUpdate(context, matchId);
  const { transaction, userId } = context;
  const readSequence = Math.min(sequence, match.lastSequence);
  // Either member can change a card, so the member's own cards can be unread too.
  const laterChangeCount = transaction
    .selectFrom('messages')
    .select((expression) => expression.fn.countAll().as('count'))
    .where('matchId', '=', matchId)
    .where('changeSequence', '>', readSequence)
    .where((expression) => expression('senderId', '<>', userId).or('kind', '<>', 'text'));
  const { numUpdatedRows } = await transaction
    .updateTable('matchMembers')
    .set({ readSequence, unreadCount: sql`least(unread_count, ${laterChangeCount})` })
    .where((expression) => expression.and({ matchId, userId }))
    .where('readSequence', '<', readSequence)
    // A marker is itself a change, so two open chats would otherwise exchange markers forever.
    .where('unreadCount', '>', 0)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await sql`select ${prepareMatchChange(context, match)}`.execute(transaction);
  }
}
