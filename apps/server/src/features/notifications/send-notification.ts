import { NOTIFICATION_TYPES } from '@overlap/domain';
import { z } from 'zod';
import type { TransactionContext } from '../../database/transaction.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job.ts';

const newNotificationSchema = z.object({
  userId: z.uuid(),
  type: z.enum(NOTIFICATION_TYPES),
  /** The match, message, date plan, photo or case. A repeated type and source is delivered once. */
  sourceId: z.uuid(),
  matchId: z.uuid().optional(),
  /** A moderator's reason. It is displayed in the app, never in a push. */
  reason: z.string().optional(),
});
export type NewNotification = z.infer<typeof newNotificationSchema>;

export const deliverNotificationJob: JobDefinition<NewNotification> = {
  name: 'deliver_notification',
  payloadSchema: newNotificationSchema,
};

/** Notifies the member in the app and by push, if the transaction commits. */
export function sendNotification(
  context: TransactionContext,
  notification: NewNotification,
): Promise<void> {
  return enqueueJob(context.transaction, deliverNotificationJob, notification);
}
