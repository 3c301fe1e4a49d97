import { z } from 'zod';
import { RuleViolationError } from '../rule-violation-error.ts';
import type { DatePlanErrorCode } from './date-plan-error.ts';
import { findConfirmedPhase } from './date-plan-timing.ts';
import { DATE_PLAN_STATES, datePlanPinSchema, isParticipant, type DatePlan } from './date-plan.ts';

export const datePlanViewSchema = z.object({
  id: z.uuid(),
  matchId: z.uuid(),
  state: z.enum(DATE_PLAN_STATES),
  revision: z.int(),
  isProposer: z.boolean(),
  title: z.string(),
  place: z.string(),
  pin: datePlanPinSchema.nullable(),
  slots: z.array(z.iso.datetime()),
  chosenSlot: z.iso.datetime().nullable(),
  /** As of the time when the view was built. */
  isMeetingPromptOpen: z.boolean(),
  viewerMeetingAnswer: z.boolean().nullable(),
});
export type DatePlanView = z.infer<typeof datePlanViewSchema>;

/** Builds what `viewerId` may know of `datePlan`. It never reads the partner's meeting answer. */
export function buildDatePlanView(
  datePlan: DatePlan,
  viewerId: string,
  currentTime: Date,
): DatePlanView {
  if (!isParticipant(datePlan, viewerId)) {
    throw new RuleViolationError<DatePlanErrorCode>(
      'date_plan_not_participant',
      'The user id is neither proposerId nor recipientId',
    );
  }
  const phase = findConfirmedPhase(datePlan, currentTime);
  const viewerMeetingAnswer = datePlan.meetingAnswers[viewerId] ?? null;
  // In both cases the stored state remains `confirmed` until `resolveDatePlan` runs.
  const isNotMet = viewerMeetingAnswer === false || phase === 'expired';
  return {
    id: datePlan.id,
    matchId: datePlan.matchId,
    state: isNotMet ? 'not_met' : datePlan.state,
    revision: datePlan.revision,
    isProposer: viewerId === datePlan.proposerId,
    title: datePlan.title,
    place: datePlan.place,
    pin: datePlan.pin,
    slots: datePlan.slots.map((slot) => slot.toISOString()),
    chosenSlot: datePlan.chosenSlot?.toISOString() ?? null,
    isMeetingPromptOpen: phase === 'prompt_open' && !isNotMet,
    viewerMeetingAnswer,
  };
}
