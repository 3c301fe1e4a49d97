import type { DatePlan } from '@overlap/domain';
import type { TransactionContext } from '../../database/transaction.ts';
import { markMessageChanged } from '../chat/index.ts';
import type { Match } from '../matches/index.ts';
import { updateDatePlan } from './repository.ts';

/**
 * A job passes no `actorId`. An ended match records the change too: a reversed ban restores it,
 * and phones cache its cards.
 */
export async function saveDatePlanChange(
  context: TransactionContext,
  match: Match,
  datePlan: DatePlan,
  actorId?: string,
): Promise<void> {
  await updateDatePlan(context.transaction, datePlan);
  await markMessageChanged(context, match, datePlan.id, actorId);
}
