import { TRUST_RULES, type TrustReason } from '@overlap/domain';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/transaction.ts';

interface TrustAdjustment {
  userId: string;
  reason: TrustReason;
  /** The verification, date plan, report or flagged text that causes the adjustment. */
  sourceId: string;
}

/**
 * Applies the adjustment at most once. It locks the user's row, so adjust several users in
 * ascending order of `userId`.
 */
export async function adjustTrust(
  context: TransactionContext,
  { userId, reason, sourceId }: TrustAdjustment,
): Promise<void> {
  const { points, maxCount = null } = TRUST_RULES[reason];
  await sql`
    select apply_trust_adjustment(
      ${userId}, ${reason}, ${sourceId}, ${points}, ${maxCount}, ${context.currentTime}
    )
  `.execute(context.transaction);
  context.queueSignal(userId, { type: 'account_changed' });
}
