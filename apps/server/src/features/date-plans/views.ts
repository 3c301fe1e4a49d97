import { buildDatePlanView, type DatePlan, type DatePlanView } from '@overlap/domain';
import { sql } from 'kysely';
import type { Page } from '../../database/pagination.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { loadMemberSummaries } from '../profiles/index.ts';
import { listSectionDatePlans } from './list-repository.ts';
import { selectDatePlans } from './repository.ts';
import type { DatePlanListItem, DatePlanListQuery } from './schemas.ts';

/** Loads the member's view of each plan in one query. A plan's id is its message's id. */
export async function loadDatePlanViews(
  { transaction, userId, currentTime }: RequestContext,
  messageIds: string[],
): Promise<Map<string, DatePlanView>> {
  if (messageIds.length === 0) {
    return new Map();
  }
  const datePlans = await selectDatePlans(transaction)
    .where('id', '=', sql<string>`any (${messageIds})`)
    .execute();
  return new Map(
    datePlans.map((datePlan) => [datePlan.id, buildDatePlanView(datePlan, userId, currentTime)]),
  );
}

export async function listDatePlans(
  context: RequestContext,
  query: DatePlanListQuery,
): Promise<Page<DatePlanListItem>> {
  const { userId, currentTime } = context;
  const getPartnerId = ({ proposerId, recipientId }: DatePlan): string =>
    proposerId === userId ? recipientId : proposerId;

  const { items: datePlans, nextCursor } = await listSectionDatePlans(context, query);
  const partners = await loadMemberSummaries(context, datePlans.map(getPartnerId));
  const items = datePlans.flatMap((datePlan) => {
    const partner = partners.get(getPartnerId(datePlan));
    return partner ? [{ datePlan: buildDatePlanView(datePlan, userId, currentTime), partner }] : [];
  });
  return { items, nextCursor };
}
