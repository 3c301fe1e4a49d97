import type { DatePlan } from '@overlap/domain';
import type { TransactionContext } from '../../database/transaction.ts';
import { sendNotification } from '../notifications/index.ts';

/**
 * Notifies the member of the slot. The notification has no `matchId`: it must outlive the
 * match, and must not disclose whether the partner cancelled, unmatched or blocked.
 */
export function sendCancellation(
  context: TransactionContext,
  userId: string,
  datePlan: DatePlan,
): Promise<void> {
  const slot = datePlan.chosenSlot?.toISOString();
  return sendNotification(context, { userId, type: 'date_cancelled', sourceId: datePlan.id, slot });
}
