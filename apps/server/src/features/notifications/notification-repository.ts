import { sql, type Insertable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../database/pagination.ts';
import type { Notifications } from '../../database/schema.generated.ts';
import type { RequestContext } from '../../http/request-context.ts';
import type { Notification } from './schemas.ts';

/** Returns false if the member already has this notification. */
export async function insertNotification(
  transaction: Transaction,
  notification: Insertable<Notifications>,
): Promise<boolean> {
  // RETURNING would fail: the sender may not select the recipient's row.
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('notifications')
    .values(notification)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** The row-level policy omits the notifications of ended matches, here and in the count. */
export function listNotifications(
  { transaction, userId }: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = transaction
    .selectFrom('notifications')
    .select(['id', 'type', 'matchId', 'slot', 'reason', 'isRead', 'createdAt'])
    .select(
      sql<string | null>`(
        select partner.name
        from match_members, list_member_summaries(array[partner_id]) as partner
        where match_id = notifications.match_id and user_id = notifications.user_id
      )`.as('partnerName'),
    )
    .where('userId', '=', userId);
  return executePageQuery(
    query,
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}

export function countUnreadNotifications({
  transaction,
  userId,
}: RequestContext): Promise<{ unreadCount: number }> {
  return transaction
    .selectFrom('notifications')
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where((expression) => expression.and({ userId, isRead: false }))
    .executeTakeFirstOrThrow();
}

/** Marks `newestId` and every older notification. One that arrived since then remains unread. */
export async function markNotificationsRead(
  { transaction, userId }: RequestContext,
  newestId: string,
): Promise<void> {
  const newestTime = transaction
    .selectFrom('notifications')
    .select('createdAt')
    .where('id', '=', newestId);
  await transaction
    .updateTable('notifications')
    .set({ isRead: true })
    .where((expression) => expression.and({ userId, isRead: false }))
    .where('createdAt', '<=', newestTime)
    .execute();
}

export async function deleteNotificationsBefore(
  transaction: Transaction,
  time: Date,
): Promise<void> {
  await transaction.deleteFrom('notifications').where('createdAt', '<', time).execute();
}
