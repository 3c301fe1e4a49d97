import { DEFAULT_NOTIFICATION_PREFERENCES, type NotificationPreferences } from '@overlap/domain';
import type { Transaction } from '../../database/database.ts';

export async function getPreferences(
  transaction: Transaction,
  userId: string,
): Promise<NotificationPreferences> {
  const preferences = await transaction
    .selectFrom('notificationPreferences')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
}

export function updatePreferences(
  transaction: Transaction,
  userId: string,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const changedColumns = { ...changes, userId };
  return transaction
    .insertInto('notificationPreferences')
    .values({ ...DEFAULT_NOTIFICATION_PREFERENCES, ...changedColumns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changedColumns))
    .returningAll()
    .executeTakeFirstOrThrow();
}
