import type { DatePlanErrorCode } from '@overlap/domain';

const PLAN_CHANGED_MESSAGE = 'This plan has just changed. Take another look.';

export const DATE_ERROR_MESSAGES: Record<DatePlanErrorCode, string> = {
  date_plan_not_participant: 'This plan is no longer available.',
  date_plan_not_recipient: PLAN_CHANGED_MESSAGE,
  date_plan_not_proposer: PLAN_CHANGED_MESSAGE,
  date_plan_not_open: PLAN_CHANGED_MESSAGE,
  date_plan_revision_mismatch: PLAN_CHANGED_MESSAGE,
  date_plan_not_upcoming: 'This date is no longer coming up.',
  date_slot_not_found: 'That time is no longer available.',
  date_slot_in_past: 'That time has passed. Pick a later one.',
  date_slot_too_far_ahead: 'Pick a time within the next year.',
  meeting_prompt_not_open: 'You can answer from 2 hours after the date starts, for a week.',
  meeting_prompt_already_answered: "You've already answered this.",
};
