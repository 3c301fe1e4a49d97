import {
  addDuration,
  MEETING_PROMPT_DELAY_MS,
  MEETING_PROMPT_TIMEOUT_MS,
  type DatePlan,
} from '@overlap/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectPage, type Page } from '../../database/pagination.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { selectDatePlans } from './repository.ts';
import type { DatePlanListQuery } from './schemas.ts';

/** Each of the member's plans is in exactly one section, whatever the partner has answered. */
function buildSectionFilter(
  { userId, currentTime }: RequestContext,
  section: DatePlanListQuery['section'],
): RawBuilder<SqlBool> {
  const latestPromptedSlot = addDuration(currentTime, -MEETING_PROMPT_DELAY_MS);
  const latestExpiredSlot = addDuration(latestPromptedSlot, -MEETING_PROMPT_TIMEOUT_MS);
  const unanswered = sql`(
    (state in ('proposed', 'countered') and recipient_id = ${userId})
    or (
      state = 'confirmed'
      and latest_slot > ${latestExpiredSlot} and latest_slot <= ${latestPromptedSlot}
      and not exists (
        select from meeting_answers where date_plan_id = date_plans.id and user_id = ${userId}
      )
    )
  )`;
  const upcoming = sql`(
    (state in ('proposed', 'countered') and proposer_id = ${userId} and latest_slot > ${currentTime})
    or (state = 'confirmed' and latest_slot > ${latestPromptedSlot})
  )`;
  const filters = { unanswered, upcoming, past: sql`not (${unanswered} or ${upcoming})` };
  return sql`${userId} in (proposer_id, recipient_id) and ${filters[section]}`;
}

export function selectDatePlanPage(
  context: RequestContext,
  { section, ...pageQuery }: DatePlanListQuery,
): Promise<Page<DatePlan>> {
  return selectPage(
    selectDatePlans(context.transaction).where(buildSectionFilter(context, section)),
    { timeColumn: 'latestSlot', idColumn: 'id', direction: section === 'past' ? 'desc' : 'asc' },
    pageQuery,
  );
}

export function countUnansweredDatePlans(
  context: RequestContext,
): Promise<{ unansweredCount: number }> {
  return context.transaction
    .selectFrom('datePlans')
    .select(sql<number>`count(*)::integer`.as('unansweredCount'))
    .where(buildSectionFilter(context, 'unanswered'))
    .executeTakeFirstOrThrow();
}
