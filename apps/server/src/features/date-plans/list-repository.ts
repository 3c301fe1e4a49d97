import {
  addDuration,
  MEETING_PROMPT_DELAY_MS,
  MEETING_PROMPT_TIMEOUT_MS,
  type DatePlan,
} from '@overlap/domain';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { executePageQuery, type Page } from '../../database/pagination.ts';
import type { DatePlans } from '../../database/schema.generated.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { selectDatePlans } from './repository.ts';
import type { DatePlanListQuery } from './schemas.ts';

type Section = DatePlanListQuery['section'];

const SECTION_DIRECTIONS = { unanswered: 'asc', upcoming: 'asc', past: 'desc' } as const;

/** Each of the member's plans is in exactly one section, whatever the partner has answered. */
function buildSectionFilters(
  { userId, currentTime }: RequestContext,
  section: Section,
): Record<'proposalFilter' | 'decidedFilter', RawBuilder<unknown>> {
  const latestPromptedSlot = addDuration(currentTime, -MEETING_PROMPT_DELAY_MS);
  const latestExpiredSlot = addDuration(latestPromptedSlot, -MEETING_PROMPT_TIMEOUT_MS);
  const hasOpenPrompt = sql`(
    state = 'confirmed'
    and latest_slot > ${latestExpiredSlot} and latest_slot <= ${latestPromptedSlot}
    and not exists (
      select from meeting_answers where date_plan_id = date_plans.id and user_id = ${userId}
    )
  )`;
  const isUpcomingDate = sql`(state = 'confirmed' and latest_slot > ${latestPromptedSlot})`;
  const filters = {
    unanswered: { proposalFilter: sql`recipient_id = ${userId}`, decidedFilter: hasOpenPrompt },
    upcoming: {
      proposalFilter: sql`proposer_id = ${userId} and latest_slot > ${currentTime}`,
      decidedFilter: isUpcomingDate,
    },
    past: {
      proposalFilter: sql`proposer_id = ${userId} and latest_slot <= ${currentTime}`,
      decidedFilter: sql`not (${hasOpenPrompt} or ${isUpcomingDate})`,
    },
  };
  return filters[section];
}

/** Each branch is an ordered index range. With `or`, a page would sort all of the member's plans. */
function selectSection(
  context: RequestContext,
  section: Section,
): RawBuilder<Selectable<DatePlans>> {
  const { proposalFilter, decidedFilter } = buildSectionFilters(context, section);
  const direction = sql.raw(SECTION_DIRECTIONS[section]);
  const isProposal = sql`state in ('proposed', 'countered')`;
  const branches = [
    sql`${isProposal} and ${proposalFilter}`,
    sql`not ${isProposal} and proposer_id = ${context.userId} and ${decidedFilter}`,
    sql`not ${isProposal} and recipient_id = ${context.userId} and ${decidedFilter}`,
  ].map(
    (filter) => sql`(
      select * from date_plans where ${filter} order by latest_slot ${direction}, id ${direction}
    )`,
  );
  return sql`(${sql.join(branches, sql` union all `)})`;
}

export function listSectionDatePlans(
  context: RequestContext,
  { section, ...pageQuery }: DatePlanListQuery,
): Promise<Page<DatePlan>> {
  return executePageQuery(
    selectDatePlans(context.transaction, selectSection(context, section)),
    { timeColumn: 'latestSlot', idColumn: 'id', direction: SECTION_DIRECTIONS[section] },
    pageQuery,
  );
}

export function countUnansweredDatePlans(
  context: RequestContext,
): Promise<{ unansweredCount: number }> {
  return context.transaction
    .selectFrom(selectSection(context, 'unanswered').as('unanswered'))
    .select(sql<number>`count(*)::integer`.as('unansweredCount'))
    .executeTakeFirstOrThrow();
}
