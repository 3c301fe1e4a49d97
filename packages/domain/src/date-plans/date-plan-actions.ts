import type { DatePlanErrorCode } from './date-plan-error.ts';
import { findConfirmedPhase, findSlotViolation } from './date-plan-timing.ts';
import type { DatePlanView } from './date-plan-view.ts';
import { isOpenProposal } from './date-plan.ts';

const DATE_PLAN_ACTIONS = [
  'accept',
  'counter',
  'decline',
  'export_to_calendar',
  'cancel',
  'answer_meeting_prompt',
] as const;
export type DatePlanAction = (typeof DATE_PLAN_ACTIONS)[number];

/** Lists what the viewer may do at `currentTime`, which can be later than a cached `view`. */
export function listDatePlanActions(view: DatePlanView, currentTime: Date): DatePlanAction[] {
  return DATE_PLAN_ACTIONS.filter(
    (action) => findActionViolation(view, action, currentTime) === null,
  );
}

/**
 * Returns why `action` is refused, or null if it is allowed. It takes the view rather than the
 * stored plan so that no refusal can depend on the partner's meeting answer.
 */
export function findActionViolation(
  view: DatePlanView,
  action: DatePlanAction,
  currentTime: Date,
): DatePlanErrorCode | null {
  switch (action) {
    case 'accept':
      return findReplyViolation(view) ?? findExpiredSlotsViolation(view, currentTime);
    case 'counter':
    case 'decline':
      return findReplyViolation(view);
    case 'export_to_calendar':
      return findUpcomingViolation(view, currentTime);
    case 'cancel':
      return findCancelViolation(view, currentTime);
    case 'answer_meeting_prompt':
      return findMeetingAnswerViolation(view, currentTime);
  }
}

function findReplyViolation(view: DatePlanView): DatePlanErrorCode | null {
  if (!isOpenProposal(view.state)) {
    return 'date_plan_not_open';
  }
  return view.isProposer ? 'date_plan_not_recipient' : null;
}

function findExpiredSlotsViolation(
  view: DatePlanView,
  currentTime: Date,
): DatePlanErrorCode | null {
  const hasValidSlot = view.slots.some(
    (slot) => findSlotViolation(new Date(slot), currentTime) === null,
  );
  return hasValidSlot ? null : 'date_slot_in_past';
}

function findUpcomingViolation(view: DatePlanView, currentTime: Date): DatePlanErrorCode | null {
  return findConfirmedPhase(view, currentTime) === 'upcoming' ? null : 'date_plan_not_upcoming';
}

function findCancelViolation(view: DatePlanView, currentTime: Date): DatePlanErrorCode | null {
  if (isOpenProposal(view.state)) {
    return view.isProposer ? null : 'date_plan_not_proposer';
  }
  return findUpcomingViolation(view, currentTime);
}

function findMeetingAnswerViolation(
  view: DatePlanView,
  currentTime: Date,
): DatePlanErrorCode | null {
  if (view.viewerMeetingAnswer !== null) {
    return 'meeting_prompt_already_answered';
  }
  return findConfirmedPhase(view, currentTime) === 'prompt_open' ? null : 'meeting_prompt_not_open';
}
