import { datePlanProposalSchema, datePlanViewSchema } from '@overlap/domain';
import { z } from 'zod';
import { pageQuerySchema } from '../../database/pagination.ts';
import { idSchema } from '../../http/route-types.ts';
import { memberSummarySchema } from '../profiles/index.ts';

export const datePlanParamsSchema = z.object({ datePlanId: idSchema });

export const proposalRequestSchema = datePlanProposalSchema.extend({
  clientId: idSchema,
  isWarningConfirmed: z.boolean().default(false),
});
export type ProposalRequest = z.infer<typeof proposalRequestSchema>;

export const datePlanListQuerySchema = pageQuerySchema.extend({
  section: z.enum(['unanswered', 'upcoming', 'past']),
});
export type DatePlanListQuery = z.infer<typeof datePlanListQuerySchema>;

export const datePlanListItemSchema = z
  .object({ datePlan: datePlanViewSchema, partner: memberSummarySchema })
  .meta({ id: 'DatePlanListItem' });
export type DatePlanListItem = z.infer<typeof datePlanListItemSchema>;
