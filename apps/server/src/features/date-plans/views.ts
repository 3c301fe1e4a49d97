import { buildDatePlanView, type DatePlanView } from '@overlap/domain';
import type { RequestContext } from '../../http/request-context.ts';
import { selectDatePlans } from './repository.ts';

/** Loads the member's view of each plan in one query. A plan's id is its message's id. */
export async function loadDatePlanViews(
  { transaction, userId, currentTime }: RequestContext,
  messageIds: string[],
): Promise<Map<string, DatePlanView>> {
  if (messageIds.length === 0) {
    return new Map();
  }
  const datePlans = await selectDatePlans(transaction).where('id', 'in', messageIds).execute();
  return new Map(
    datePlans.map((datePlan) => [datePlan.id, buildDatePlanView(datePlan, userId, currentTime)]),
  );
}
