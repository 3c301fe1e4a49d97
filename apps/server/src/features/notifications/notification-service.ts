import type { TransactionContext } from '../../database/transaction.ts';
import { insertNotification } from './notification-repository.ts';
import type { PushSubject } from './push-message.ts';
import { enqueuePushes } from './push-service.ts';

interface NewNotification extends PushSubject {
  /** Distinguishes repeated events of one source, such as each counter of a date plan. */
  sourceRevision?: number;
  /** A moderator's reason. It is displayed in the app, never in a push. */
  reason?: string;
}

/**
 * Notifies the member in the app and by push, if the transaction commits. A repeated type, source
 * and revision is delivered once. `new_message` is only pushed, and is not deduplicated.
 */
export async function sendNotification(
  context: TransactionContext,
  notification: NewNotification,
): Promise<void> {
  const { transaction, currentTime: createdAt } = context;
  const { userId, type, sourceId, matchId, slot } = notification;
  if (type !== 'new_message') {
    const isInserted = await insertNotification(transaction, { ...notification, type, createdAt });
    if (!isInserted) {
      return;
    }
    context.queueSignal(userId, { type: 'notifications_changed' });
  }
  await enqueuePushes(transaction, { userId, type, sourceId, matchId, slot });
}
